package test

import (
	"encoding/json"
	"net/http"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

func indexVersionsByID(records []api.SyncRecord) map[uuid.UUID]int64 {
	versions := map[uuid.UUID]int64{}
	for _, record := range records {
		versions[record.ID] = record.RemoteVersion
	}
	return versions
}

func TestEmptyPullKeepsCursor(t *testing.T) {
	client := startServer(t).CreateAccount()
	_, version := client.CreateProject()

	page := client.PullProjects(version)

	assert.Equal(t, api.ProjectPage{Projects: []api.SyncRecord{}, Cursor: version, Epoch: page.Epoch}, page)
}

func TestPageHoldsOneHundredRecords(t *testing.T) {
	client := startServer(t).CreateAccount()
	for range 101 {
		client.CreateProject()
	}

	assert.Len(t, client.PullProjects(0).Projects, 100)
	assert.True(t, client.PullProjects(0).HasMore)
	assert.False(t, client.PullProjects(1).HasMore)
}

func TestLargeDocumentsShortenPage(t *testing.T) {
	client, edit := startServer(t).CreateAccount(), harness.NewEdit(0)
	edit.Document = json.RawMessage(strconv.Quote(strings.Repeat("x", 1<<20)))
	client.PutProject(uuid.New(), edit).RequireStatus(http.StatusOK)
	client.PutProject(uuid.New(), edit).RequireStatus(http.StatusOK)
	client.CreateProject()

	page := client.PullProjects(0)

	assert.EqualValues(t, 2, page.Cursor)
	assert.True(t, page.HasMore)
}

func TestPagingDuringConcurrentWritesMissesNoChange(t *testing.T) {
	const writerCount, projectsPerWriter = 8, 30
	client := startServer(t).CreateAccount()
	var finishedWriterCount atomic.Int32
	for range writerCount {
		go func() {
			defer finishedWriterCount.Add(1)
			for range projectsPerWriter {
				client.PutProject(uuid.New(), harness.NewEdit(0))
			}
		}()
	}

	var pulled, changes []api.SyncRecord
	var cursor int64
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedWriterCount.Load() == writerCount
		changes, cursor = client.PullAllProjects(cursor)
		pulled = append(pulled, changes...)
	}

	assert.Len(t, indexVersionsByID(pulled), writerCount*projectsPerWriter)
}

func TestEpochSurvivesRestartAndVacuum(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	epoch := client.PullProjects(0).Epoch

	server.ExecuteSQL("VACUUM FULL FREEZE sync_epoch_seed")

	assert.Equal(t, epoch, client.WithURL(server.StartInstance(nil).URL).PullFilms(0).Epoch)
}

func TestEpochChangesWhenDumpIsRestored(t *testing.T) {
	server := startServer(t)
	client, restoredURL := server.CreateAccount(), harness.CreateDatabase(t)
	dumpPath := filepath.Join(t.TempDir(), "bobbin.dump")
	require.NoError(t, exec.Command("pg_dump", "--format=custom", "--file", dumpPath, server.Variables["DATABASE_URL"]).Run())
	require.NoError(t, exec.Command("pg_restore", "--dbname", restoredURL, dumpPath).Run())

	restored := server.StartInstance(harness.Variables{"DATABASE_URL": restoredURL})

	assert.NotEqual(t, client.PullProjects(0).Epoch, client.WithURL(restored.URL).PullProjects(0).Epoch)
}
