package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/jobs"
	"bobbin/server/test/harness"
)

func waitUntilOrphansAreErased(t *testing.T, server *harness.Instance) {
	harness.WaitUntil(t, "orphaned_objects is empty", func() bool { return server.CountRows("orphaned_objects") == 0 })
}

// collectMediaAfter simulates that dayCount days pass, then runs the collection job. An extra
// object that is overdue shows when the job has finished.
func collectMediaAfter(t *testing.T, server *harness.Instance, client *harness.Client, dayCount int) {
	advanceMediaClock(server, fmt.Sprintf("%d days", dayCount))
	overdueKey := client.CreateMedia(generateBytes(10))
	server.ExecuteSQL(fmt.Sprintf("UPDATE media SET released_at = '2000-01-01' WHERE media_key = '%s'", overdueKey))
	itemCount := server.CountRows("media")
	server.EnqueueJob(jobs.CollectMedia)
	harness.WaitUntil(t, "the overdue media is collected", func() bool { return server.CountRows("media") < itemCount })
	waitUntilOrphansAreErased(t, server)
}

func TestCollectionErasesMediaUnreferencedForThirtyDays(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	projectID, version := client.CreateProject(client.CreateMedia(generateBytes(100)))
	client.DeleteProject(projectID, version)

	collectMediaAfter(t, server, client, 0)
	collectMediaAfter(t, server, client, 31)

	assertNoMediaStored(t, server)
	assert.Zero(t, getStorageBytes(client))
}

func TestCollectionKeepsRecentlyUnreferencedMedia(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(100))

	collectMediaAfter(t, server, client, 0)
	collectMediaAfter(t, server, client, 29)

	client.DownloadMedia(mediaKey).RequireStatus(http.StatusOK)
}

func TestCollectionKeepsMediaReferencedAfterItWasMarked(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(100))
	collectMediaAfter(t, server, client, 0)

	client.CreateProject(mediaKey)
	collectMediaAfter(t, server, client, 31)
	collectMediaAfter(t, server, client, 31)

	client.DownloadMedia(mediaKey).RequireStatus(http.StatusOK)
}
