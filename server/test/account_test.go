package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"bobbin/server/test/harness"
)

func TestDeleteAccountRevokesEverySession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.DeleteAccount().RequireStatus(http.StatusNoContent)

	requireRevoked(phone)
	requireRevoked(tablet)
}

func TestDeleteAccountErasesRowsAndObjects(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(100))
	client.CreateProject(mediaKey)
	client.Send(http.MethodPut, "/films/"+uuid.NewString(), harness.NewEdit(0, mediaKey)).RequireStatus(http.StatusOK)

	client.DeleteAccount().RequireStatus(http.StatusNoContent)

	for _, table := range []string{"accounts", "sessions", "challenges", "records", "mutations", "media"} {
		assert.Zero(t, server.CountRows(table), table)
	}
	waitUntilOrphansAreErased(t, server)
	assert.Zero(t, server.CountObjects())
}

func TestDeleteAccountKeepsSameBytesOfOtherAccount(t *testing.T) {
	server := startServer(t)
	deleted, remaining, content := server.CreateAccount(), server.CreateAccount(), generateBytes(100)
	deleted.CreateMedia(content)
	mediaKey := remaining.CreateMedia(content)

	deleted.DeleteAccount().RequireStatus(http.StatusNoContent)

	waitUntilOrphansAreErased(t, server)
	assert.Equal(t, content, remaining.DownloadMedia(mediaKey).Body)
}

func TestUploadThatOutlivesItsAccountStoresNothing(t *testing.T) {
	server := startServer(t)
	client, content := server.CreateAccount(), generateBytes(100)
	upload := beginUpload(t, server, client, content)
	client.DeleteAccount().RequireStatus(http.StatusNoContent)

	upload.WriteBody(content)

	upload.ReadResponse().RequireStatus(http.StatusUnauthorized)
	assert.Zero(t, server.CountObjects())
}

func TestSignInAfterDeletionCreatesNewAccount(t *testing.T) {
	server := startServer(t)
	deleted := server.SignIn(email)
	deleted.DeleteAccount().RequireStatus(http.StatusNoContent)

	assert.NotEqual(t, deleted.AccountID, server.SignIn(email).AccountID)
}
