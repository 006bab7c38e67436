package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/api"
)

const closeCodeUnauthorized = 4401

func TestSocketStartsWithCurrentVersion(t *testing.T) {
	client := startServer(t).CreateAccount()
	_, version := client.CreateProject()

	assert.Equal(t, version, client.OpenSocket().ReadVersion())
}

func TestPutAndDeleteNotifySocket(t *testing.T) {
	client := startServer(t).CreateAccount()
	socket := client.SubscribeToChanges()

	projectID, version := client.CreateProject()
	assert.Equal(t, version, socket.ReadVersion())

	client.DeleteProject(projectID, version)
	assert.Equal(t, version+1, socket.ReadVersion())
}

func TestWriteNotifiesSocketOnOtherInstance(t *testing.T) {
	server := startServer(t)
	otherInstance := server.StartInstance(nil)
	client := server.CreateAccount()
	socket := client.WithURL(otherInstance.URL).SubscribeToChanges()

	_, version := client.CreateProject()

	assert.Equal(t, version, socket.ReadVersion())
}

func TestSocketGetsNoEventForOtherAccount(t *testing.T) {
	server := startServer(t)
	client, other := server.CreateAccount(), server.CreateAccount()
	other.CreateProject()
	socket := client.SubscribeToChanges()

	other.CreateProject()
	_, version := client.CreateProject()

	assert.Equal(t, version, socket.ReadVersion())
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	socket := startServer(t).Guest.OpenSocket()

	assert.Equal(t, closeCodeUnauthorized, socket.ReadCloseCode())
}

func TestSocketWithoutFirstMessageIsClosed(t *testing.T) {
	socket, _ := startServer(t).Guest.DialSocket(nil)

	assert.Equal(t, closeCodeUnauthorized, socket.ReadCloseCode())
}

func TestSocketClosesAtTokenExpiry(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	client.AccessToken = replaceClaim(t, server, client.AccessToken, "exp", time.Now().Unix()+4)

	assert.Equal(t, closeCodeUnauthorized, client.SubscribeToChanges().ReadCloseCode())
}

func TestSocketClosesOnSignOut(t *testing.T) {
	client := startServer(t).CreateAccount()
	socket := client.SubscribeToChanges()

	client.SignOut()

	assert.Equal(t, closeCodeUnauthorized, socket.ReadCloseCode())
}

func TestSocketClosesOnAccountDeletion(t *testing.T) {
	client := startServer(t).CreateAccount()
	socket := client.SubscribeToChanges()

	client.DeleteAccount()

	assert.Equal(t, closeCodeUnauthorized, socket.ReadCloseCode())
}

func TestEventsRequireUpgrade(t *testing.T) {
	startServer(t).Guest.Send(http.MethodGet, "/events", nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
