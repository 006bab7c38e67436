package harness

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"bobbin/server/internal/api"
)

// NewEdit returns a valid PUT body with a new mutationId.
func NewEdit(remoteVersion int64, mediaKeys ...string) api.PutRecordRequest {
	return api.PutRecordRequest{
		RemoteVersion: remoteVersion,
		MutationID:    uuid.NewString(),
		Title:         "Fox on the moon",
		UpdatedAt:     "2020-03-01T10:00:00.000Z",
		Document:      json.RawMessage(`{"schemaVersion":1}`),
		MediaKeys:     append([]string{}, mediaKeys...),
	}
}

// ComputeMediaKey returns the SHA-256 of content in hexadecimal.
func ComputeMediaKey(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}

// RequestCode calls POST /auth/request-code.
func (c *Client) RequestCode(email string) Response {
	return c.Send(http.MethodPost, "/auth/request-code", api.RequestCodeRequest{Email: email})
}

// VerifyCode calls POST /auth/verify.
func (c *Client) VerifyCode(email, code string) Response {
	return c.Send(http.MethodPost, "/auth/verify", api.VerifyCodeRequest{Email: email, Code: code})
}

// RefreshTokens calls POST /auth/refresh. The client keeps its tokens.
func (c *Client) RefreshTokens() Response {
	return c.Send(http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: c.RefreshToken})
}

// SignOut calls POST /auth/sign-out.
func (c *Client) SignOut() Response {
	return c.Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: c.RefreshToken})
}

// GetAccount calls GET /account.
func (c *Client) GetAccount() Response {
	return c.Send(http.MethodGet, "/account", nil)
}

// DeleteAccount calls DELETE /account.
func (c *Client) DeleteAccount() Response {
	return c.Send(http.MethodDelete, "/account", nil)
}

// PutProject calls PUT /projects/{id}.
func (c *Client) PutProject(projectID uuid.UUID, edit api.PutRecordRequest) Response {
	return c.Send(http.MethodPut, "/projects/"+projectID.String(), edit)
}

// DeleteProject calls DELETE /projects/{id}.
func (c *Client) DeleteProject(projectID uuid.UUID, remoteVersion int64) Response {
	return c.Send(http.MethodDelete, fmt.Sprintf("/projects/%s?remoteVersion=%d", projectID, remoteVersion), nil)
}

// CreateProject stores a new project, or fails the test.
func (c *Client) CreateProject(mediaKeys ...string) (projectID uuid.UUID, remoteVersion int64) {
	c.t.Helper()
	projectID = uuid.New()
	return projectID, DecodeBody[api.PutRecordResult](c.PutProject(projectID, NewEdit(0, mediaKeys...))).RemoteVersion
}

// PullProjects returns one page of GET /projects, or fails the test.
func (c *Client) PullProjects(since int64) api.ProjectPage {
	c.t.Helper()
	return DecodeBody[api.ProjectPage](c.Send(http.MethodGet, fmt.Sprintf("/projects?since=%d", since), nil))
}

// PullAllProjects pages through the changes after since and returns them with the last cursor.
func (c *Client) PullAllProjects(since int64) (projects []api.SyncRecord, cursor int64) {
	c.t.Helper()
	page := api.ProjectPage{Cursor: since, HasMore: true}
	for page.HasMore {
		page = c.PullProjects(page.Cursor)
		projects = append(projects, page.Projects...)
	}
	return projects, page.Cursor
}

// PullFilms returns one page of GET /films, or fails the test.
func (c *Client) PullFilms(since int64) api.FilmPage {
	c.t.Helper()
	return DecodeBody[api.FilmPage](c.Send(http.MethodGet, fmt.Sprintf("/films?since=%d", since), nil))
}

// UploadMedia calls PUT /media/{key} with the key of content.
func (c *Client) UploadMedia(content []byte) Response {
	return c.Send(http.MethodPut, "/media/"+ComputeMediaKey(content), content)
}

// CreateMedia uploads content and returns its key, or fails the test.
func (c *Client) CreateMedia(content []byte) string {
	c.t.Helper()
	c.UploadMedia(content).RequireStatus(http.StatusNoContent)
	return ComputeMediaKey(content)
}

// DownloadMedia calls GET /media/{key}.
func (c *Client) DownloadMedia(mediaKey string) Response {
	return c.Send(http.MethodGet, "/media/"+mediaKey, nil)
}
