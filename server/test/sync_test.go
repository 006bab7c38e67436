package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

func TestPullReturnsWhatWasPut(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, edit := uuid.New(), harness.NewEdit(0, client.CreateMedia(generateBytes(10)))
	edit.Title = `'; -- <b>ثعلب</b> 狐 🦊`
	edit.Document = json.RawMessage(`{"angles":[0.10,-1e400,9007199254740993],"path":"C:\\u0000","tail":null}`)
	client.PutProject(projectID, edit).RequireStatus(http.StatusOK)

	expected := api.SyncRecord{
		ID:            projectID,
		RemoteVersion: 1,
		Title:         edit.Title,
		UpdatedAt:     edit.UpdatedAt,
		Document:      edit.Document,
		MediaKeys:     edit.MediaKeys,
	}
	assert.Equal(t, []api.SyncRecord{expected}, client.PullProjects(0).Projects)
}

func TestPutAtStoredVersionReplacesProject(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject()
	edit := harness.NewEdit(version)
	edit.Title = "Renamed"

	client.PutProject(projectID, edit).RequireStatus(http.StatusOK)

	projects := client.PullProjects(0).Projects
	require.Len(t, projects, 1)
	assert.Equal(t, "Renamed", projects[0].Title)
}

func TestPutAtOtherVersionConflicts(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject()

	for _, remoteVersion := range []int64{0, version + 1} {
		client.PutProject(projectID, harness.NewEdit(remoteVersion)).RequireError(http.StatusConflict, api.ErrorCodeVersionConflict)
	}
	assert.Empty(t, client.PullProjects(version).Projects)
}

func TestOneOfTwentyConcurrentPutsWins(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID := uuid.New()

	for remoteVersion := range int64(10) {
		responses := harness.SendConcurrently(20, func(int) harness.Response {
			return client.PutProject(projectID, harness.NewEdit(remoteVersion))
		})
		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, harness.CountByStatus(responses))
	}
}

func TestY2RetriedPutReturnsFirstResultAndWritesNothing(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, edit := uuid.New(), harness.NewEdit(0)
	first := harness.DecodeBody[api.PutRecordResult](client.PutProject(projectID, edit))
	later := harness.DecodeBody[api.PutRecordResult](client.PutProject(projectID, harness.NewEdit(first.RemoteVersion)))

	retried := harness.DecodeBody[api.PutRecordResult](client.PutProject(projectID, edit))

	assert.Equal(t, first, retried)
	assert.Empty(t, client.PullProjects(later.RemoteVersion).Projects)
}

func TestMutationIDIsScopedToItsRecord(t *testing.T) {
	client, edit := startServer(t).CreateAccount(), harness.NewEdit(0)

	client.PutProject(uuid.New(), edit)
	client.PutProject(uuid.New(), edit)

	assert.Len(t, client.PullProjects(0).Projects, 2)
}

func TestPutNamesMissingMedia(t *testing.T) {
	client := startServer(t).CreateAccount()
	missingKey := harness.ComputeMediaKey([]byte("missing"))
	edit := harness.NewEdit(0, client.CreateMedia([]byte("uploaded")), missingKey, missingKey)

	body := client.PutProject(uuid.New(), edit).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeMissingMedia)

	assert.Equal(t, []string{missingKey}, body.MissingMediaKeys)
	assert.Empty(t, client.PullProjects(0).Projects)
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	client, edit := startServer(t).CreateAccount(), harness.NewEdit(0)
	edit.Title = strings.Repeat("🦊", 60)

	client.PutProject(uuid.New(), edit).RequireStatus(http.StatusOK)
}

func TestDeleteLeavesTombstoneWithoutContent(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject(client.CreateMedia(generateBytes(10)))

	client.DeleteProject(projectID, version).RequireStatus(http.StatusNoContent)

	expected := api.SyncRecord{ID: projectID, RemoteVersion: version + 1, Deleted: true, UpdatedAt: harness.NewEdit(0).UpdatedAt, MediaKeys: []string{}}
	assert.Equal(t, []api.SyncRecord{expected}, client.PullProjects(version).Projects)
}

func TestRepeatedDeleteWritesNothing(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject()
	client.DeleteProject(projectID, version)

	client.DeleteProject(projectID, version).RequireStatus(http.StatusNoContent)

	assert.Equal(t, version+1, client.PullProjects(0).Cursor)
}

func TestDeleteOfUnknownProjectIsNotFound(t *testing.T) {
	client := startServer(t).CreateAccount()

	client.DeleteProject(uuid.New(), 0).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestY3DeleteAfterRemoteEditConflicts(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject()
	client.PutProject(projectID, harness.NewEdit(version))

	client.DeleteProject(projectID, version).RequireError(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestY3EditAfterRemoteDeleteConflicts(t *testing.T) {
	client := startServer(t).CreateAccount()
	projectID, version := client.CreateProject()
	client.DeleteProject(projectID, version)

	client.PutProject(projectID, harness.NewEdit(version)).RequireError(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestFilmsShareVersionCounterWithProjects(t *testing.T) {
	client := startServer(t).CreateAccount()
	_, projectVersion := client.CreateProject()

	client.Send(http.MethodPut, "/films/"+uuid.NewString(), harness.NewEdit(0)).RequireStatus(http.StatusOK)

	assert.Equal(t, projectVersion+1, client.PullFilms(0).Cursor)
}

func TestDeletingFilmKeepsProjectWithSameID(t *testing.T) {
	client := startServer(t).CreateAccount()
	sharedID, _ := client.CreateProject()
	filmPath := "/films/" + sharedID.String()
	client.Send(http.MethodPut, filmPath, harness.NewEdit(0)).RequireStatus(http.StatusOK)

	client.Send(http.MethodDelete, filmPath+"?remoteVersion=2", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, client.PullFilms(0).Films[0].Deleted)
	assert.False(t, client.PullProjects(0).Projects[0].Deleted)
}
