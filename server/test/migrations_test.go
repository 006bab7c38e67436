package test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/database"
	"bobbin/server/migrations"
	"bobbin/server/test/harness"
)

func TestConcurrentMigrationsSucceed(t *testing.T) {
	const instanceCount = 4
	t.Parallel()
	db, closeDatabase, err := database.Open(harness.CreateDatabase(t), instanceCount)
	require.NoError(t, err)
	defer closeDatabase()

	var instances sync.WaitGroup
	for range instanceCount {
		instances.Go(func() { assert.NoError(t, migrations.Apply(db)) })
	}
	instances.Wait()
}
