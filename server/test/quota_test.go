package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/api"
	"bobbin/server/internal/jobs"
	"bobbin/server/test/harness"
)

const (
	quotaBytes         = 300
	manifestQuotaBytes = 10_000
)

func startServerWithSmallQuotas(t *testing.T) (*harness.Instance, *harness.Client) {
	server := newEnvironment(t).StartInstance(harness.Variables{
		"QUOTA_BYTES":          strconv.Itoa(quotaBytes),
		"MANIFEST_QUOTA_BYTES": strconv.Itoa(manifestQuotaBytes),
	})
	return server, server.CreateAccount()
}

// createReleasedMedia stores content in a project and deletes the project.
func createReleasedMedia(client *harness.Client, content []byte) string {
	mediaKey := client.CreateMedia(content)
	client.DeleteProject(client.CreateProject(mediaKey)).RequireStatus(http.StatusNoContent)
	return mediaKey
}

func advanceMediaClock(server *harness.Instance, interval string) {
	server.ExecuteSQL(fmt.Sprintf("UPDATE media SET released_at = released_at - interval '%s'", interval))
}

func newEditOfSize(remoteVersion int64, documentBytes int) api.PutRecordRequest {
	edit := harness.NewEdit(remoteVersion)
	edit.Document = json.RawMessage(strconv.Quote(strings.Repeat("x", documentBytes)))
	return edit
}

func TestDeletedProjectNoLongerCountsAsStorage(t *testing.T) {
	client := startServer(t).CreateAccount()

	createReleasedMedia(client, generateBytes(100))

	assert.Zero(t, getStorageBytes(client))
}

func TestDeletingProjectFreesQuotaAtOnce(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)

	createReleasedMedia(client, generateBytes(quotaBytes))

	client.CreateProject(client.CreateMedia(generateBytes(quotaBytes)))
}

func TestRemovingMediaFromProjectFreesQuotaAtOnce(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	projectID, version := client.CreateProject(client.CreateMedia(generateBytes(quotaBytes)))

	client.PutProject(projectID, harness.NewEdit(version)).RequireStatus(http.StatusOK)

	client.UploadMedia(generateBytes(quotaBytes)).RequireStatus(http.StatusNoContent)
}

func TestMediaSharedWithRemainingProjectStillCounts(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	content := generateBytes(quotaBytes)
	client.CreateProject(client.CreateMedia(content))

	createReleasedMedia(client, content)

	client.UploadMedia(generateBytes(1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
}

func TestAbandonedUploadStopsCounting(t *testing.T) {
	server, client := startServerWithSmallQuotas(t)
	client.CreateMedia(generateBytes(quotaBytes))

	advanceMediaClock(server, "121 minutes")

	client.UploadMedia(generateBytes(quotaBytes)).RequireStatus(http.StatusNoContent)
}

func TestReferringToReleasedMediaCannotExceedQuota(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	releasedKey := createReleasedMedia(client, generateBytes(quotaBytes))
	client.CreateMedia(generateBytes(1))

	response := client.PutProject(uuid.New(), harness.NewEdit(0, releasedKey))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
}

func TestReleasedMediaStaysDownloadableWhileItsQuotaIsReused(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	releasedKey := createReleasedMedia(client, generateBytes(quotaBytes))

	client.CreateMedia(generateBytes(quotaBytes))

	client.DownloadMedia(releasedKey).RequireStatus(http.StatusOK)
}

func TestAccountStoresAtMostTwiceItsQuota(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	createReleasedMedia(client, generateBytes(quotaBytes))
	createReleasedMedia(client, generateBytes(quotaBytes))

	client.UploadMedia(generateBytes(1)).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestUploadPastStorageLimitSucceedsAfterRetryDelay(t *testing.T) {
	server, client := startServerWithSmallQuotas(t)
	createReleasedMedia(client, generateBytes(quotaBytes))
	createReleasedMedia(client, generateBytes(quotaBytes))
	refusal := client.UploadMedia(generateBytes(quotaBytes)).DecodeError()

	advanceMediaClock(server, fmt.Sprintf("%d seconds", refusal.RetryAfterSeconds))

	client.UploadMedia(generateBytes(quotaBytes)).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, server.CountRows("media"))
}

func TestReleasedMediaThatSyncUsesIsNotCollected(t *testing.T) {
	server, _ := startServerWithSmallQuotas(t)
	content := generateBytes(quotaBytes)
	path := "/media/" + harness.ComputeMediaKey(content)
	for _, use := range []route{{http.MethodHead, path, nil}, {http.MethodGet, path, nil}, {http.MethodPut, path, content}} {
		client := server.CreateAccount()
		mediaKey := client.CreateMedia(content)
		advanceMediaClock(server, "1 day")
		client.Send(use.method, use.path, use.body)

		client.CreateMedia(generateBytes(quotaBytes))

		assert.Equal(t, http.StatusOK, client.DownloadMedia(mediaKey).Status, use.method)
	}
}

func TestManifestPastQuotaNamesLimitAndStoresNothing(t *testing.T) {
	server, client := startServerWithSmallQuotas(t)

	response := client.PutProject(uuid.New(), newEditOfSize(0, manifestQuotaBytes))

	body := response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeManifestQuotaExceeded)
	assert.EqualValues(t, manifestQuotaBytes, body.LimitBytes)
	assert.Zero(t, server.CountRows("records"))
}

func TestConcurrentPutsCannotExceedManifestQuota(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)

	responses := harness.SendConcurrently(10, func(int) harness.Response { return client.PutProject(uuid.New(), newEditOfSize(0, 4000)) })

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusRequestEntityTooLarge: 8}, harness.CountByStatus(responses))
}

func TestReplacedManifestCountsOnce(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	projectID := uuid.New()

	for version := range 3 {
		client.PutProject(projectID, newEditOfSize(int64(version), 8000+version)).RequireStatus(http.StatusOK)
	}
}

func TestDeletingProjectFreesManifestQuota(t *testing.T) {
	_, client := startServerWithSmallQuotas(t)
	projectID := uuid.New()
	client.PutProject(projectID, newEditOfSize(0, 8000)).RequireStatus(http.StatusOK)

	client.DeleteProject(projectID, 1)

	client.PutProject(uuid.New(), newEditOfSize(0, 8000)).RequireStatus(http.StatusOK)
}

func TestEditThatAddsNothingSucceedsAboveLoweredQuotas(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(100))
	projectID, version := client.CreateProject(mediaKey)

	lowered := server.StartInstance(harness.Variables{"QUOTA_BYTES": "1", "MANIFEST_QUOTA_BYTES": "1"})

	client.WithURL(lowered.URL).PutProject(projectID, harness.NewEdit(version, mediaKey)).RequireStatus(http.StatusOK)
}

func TestAccountKeepsOnlyItsLatestMutations(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	client.CreateProject()
	server.ExecuteSQL("UPDATE accounts SET version = 200000")
	client.CreateProject()

	server.EnqueueJob(jobs.ExpireRows)

	harness.WaitUntil(t, "one mutation is left", func() bool { return server.CountRows("mutations") == 1 })
}
