package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

// multipartBytes is large enough for S3 to receive an upload in two parts.
const multipartBytes = 6 << 20

// beginUpload returns when the server is waiting for the body of content.
func beginUpload(t *testing.T, server *harness.Instance, client *harness.Client, content []byte) *harness.PartialRequest {
	upload := client.BeginPut("/media/"+harness.ComputeMediaKey(content), int64(len(content)))
	harness.WaitUntil(t, "the object name is reserved", func() bool { return server.CountRows("orphaned_objects") == 1 })
	return upload
}

func assertNoMediaStored(t *testing.T, server *harness.Instance) {
	t.Helper()
	assert.Zero(t, server.CountRows("media"))
	assert.Zero(t, server.CountObjects())
}

func downloadRange(client *harness.Client, mediaKey, byteRange string) harness.Response {
	request := client.NewRequest(http.MethodGet, "/media/"+mediaKey, nil)
	request.Header.Set("Range", byteRange)
	return client.SendRequest(request)
}

func TestDownloadReturnsUploadedBytes(t *testing.T) {
	client := startServer(t).CreateAccount()
	for _, byteCount := range []int{0, 1, multipartBytes} {
		mediaKey := client.CreateMedia(generateBytes(byteCount))

		downloaded := client.DownloadMedia(mediaKey).RequireStatus(http.StatusOK).Body

		assert.Equal(t, mediaKey, harness.ComputeMediaKey(downloaded), "%d bytes", byteCount)
	}
}

func TestDownloadServesRange(t *testing.T) {
	client := startServer(t).CreateAccount()
	mediaKey := client.CreateMedia([]byte("0123456789"))

	for byteRange, expected := range map[string]string{"bytes=2-4": "234", "bytes=7-": "789", "bytes=-2": "89"} {
		response := downloadRange(client, mediaKey, byteRange).RequireStatus(http.StatusPartialContent)
		assert.Equal(t, expected, string(response.Body))
	}
}

func TestDownloadOfLostObjectIsNotFound(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(10))
	server.ExecuteSQL("UPDATE media SET object_name = 'missing'")

	client.DownloadMedia(mediaKey).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInvalidRangeIsRejected(t *testing.T) {
	client := startServer(t).CreateAccount()
	mediaKey := client.CreateMedia([]byte("0123456789"))

	for _, byteRange := range []string{"bytes=10-", "bytes=a-b"} {
		downloadRange(client, mediaKey, byteRange).RequireError(http.StatusRequestedRangeNotSatisfiable, api.ErrorCodeInvalidRange)
	}
}

func TestUploadedHTMLIsNotServedAsPage(t *testing.T) {
	client := startServer(t).CreateAccount()

	header := client.DownloadMedia(client.CreateMedia([]byte("<!doctype html><p>Hello"))).Header

	assert.Equal(t, "application/octet-stream", header.Get("Content-Type"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestHeadReportsSize(t *testing.T) {
	client := startServer(t).CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(123))

	response := client.Send(http.MethodHead, "/media/"+mediaKey, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, "123", response.Header.Get("Content-Length"))
}

func TestRepeatedUploadsAreStoredOnce(t *testing.T) {
	server := startServer(t)
	client, content := server.CreateAccount(), generateBytes(100)

	responses := harness.SendConcurrently(8, func(int) harness.Response { return client.UploadMedia(content) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, harness.CountByStatus(responses))
	assert.Equal(t, 1, server.CountObjects())
	assert.EqualValues(t, 100, getStorageBytes(client))
}

func TestWrongDigestStoresNothing(t *testing.T) {
	server := startServer(t)

	response := server.CreateAccount().Send(http.MethodPut, "/media/"+harness.ComputeMediaKey([]byte("original")), []byte("corrupt"))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeDigestMismatch)
	assertNoMediaStored(t, server)
}

func TestWrongDigestKeepsStoredBytes(t *testing.T) {
	client := startServer(t).CreateAccount()
	mediaKey := client.CreateMedia([]byte("original"))

	client.Send(http.MethodPut, "/media/"+mediaKey, []byte("corrupt")).RequireError(http.StatusBadRequest, api.ErrorCodeDigestMismatch)

	assert.Equal(t, "original", string(client.DownloadMedia(mediaKey).Body))
}

func TestTruncatedUploadStoresNothing(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	for _, byteCount := range []int{100, multipartBytes} {
		content := generateBytes(byteCount)
		upload := beginUpload(t, server, client, content)

		upload.WriteBody(content[:byteCount-1])
		upload.TruncateBody()

		upload.ReadResponse().RequireError(http.StatusBadRequest, api.ErrorCodeIncompleteBody)
		assertNoMediaStored(t, server)
	}
}

func TestUploadRequiresContentLength(t *testing.T) {
	client, content := startServer(t).CreateAccount(), generateBytes(10)
	request := client.NewRequest(http.MethodPut, "/media/"+harness.ComputeMediaKey(content), content)
	request.ContentLength = -1

	client.SendRequest(request).RequireError(http.StatusLengthRequired, api.ErrorCodeLengthRequired)
}

func TestOversizedUploadIsRejectedBeforeItsBody(t *testing.T) {
	client := startServer(t).CreateAccount()

	response := client.BeginPut("/media/"+harness.ComputeMediaKey(nil), 2<<30+1).ReadResponse()

	assert.Equal(t, int64(2<<30), response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge).LimitBytes)
}

func TestUploadPastQuotaIsRejectedBeforeItsBody(t *testing.T) {
	client := newEnvironment(t).StartInstance(harness.Variables{"QUOTA_BYTES": "300"}).CreateAccount()

	response := client.BeginPut("/media/"+harness.ComputeMediaKey(nil), 1<<20).ReadResponse()

	assert.EqualValues(t, 300, response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded).LimitBytes)
}

func TestConcurrentUploadsCannotExceedQuota(t *testing.T) {
	server := newEnvironment(t).StartInstance(harness.Variables{"QUOTA_BYTES": "300"})
	client := server.CreateAccount()

	responses := harness.SendConcurrently(10, func(int) harness.Response { return client.UploadMedia(generateBytes(100)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusRequestEntityTooLarge: 7}, harness.CountByStatus(responses))
	assert.Equal(t, 3, server.CountObjects())
}

func TestRetriedUploadSucceedsAtFullQuota(t *testing.T) {
	client := newEnvironment(t).StartInstance(harness.Variables{"QUOTA_BYTES": "300"}).CreateAccount()
	content := generateBytes(300)
	client.CreateMedia(content)

	client.UploadMedia(content).RequireStatus(http.StatusNoContent)
}
