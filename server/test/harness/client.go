package harness

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
)

// Client calls one server with one set of tokens.
type Client struct {
	api.Tokens

	t          testing.TB
	baseURL    string
	httpClient *http.Client
}

// NewClient returns a client without tokens.
func NewClient(t testing.TB, baseURL string) *Client {
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}
	// A server that is shutting down would wait for connections that have sent no request.
	context.AfterFunc(t.Context(), httpClient.CloseIdleConnections)
	return &Client{t: t, baseURL: baseURL, httpClient: httpClient}
}

// WithTokens returns a copy of the client that uses tokens.
func (c *Client) WithTokens(tokens api.Tokens) *Client {
	copied := *c
	copied.Tokens = tokens
	return &copied
}

// WithURL returns a copy of the client that calls another server.
func (c *Client) WithURL(baseURL string) *Client {
	copied := *c
	copied.baseURL = baseURL
	return &copied
}

// NewRequest returns an authorized request. body is nil, raw bytes, an io.Reader or a value for JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, c.encodeBody(body))
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	return request
}

// Send builds a request with NewRequest and passes it to SendRequest.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	return c.SendRequest(c.NewRequest(method, path, body))
}

// SendRequest fails the test unless the response matches openapi.yaml.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	response, err := c.SendUnchecked(request)
	if assert.NoError(c.t, err) {
		assert.NoError(c.t, validateResponse(request, response))
	}
	return response
}

// SendUnchecked returns transport errors and skips the validation of the response.
func (c *Client) SendUnchecked(request *http.Request) (Response, error) {
	received, err := c.httpClient.Do(request)
	if err != nil {
		return Response{t: c.t}, err
	}
	return readResponse(c.t, received)
}

func (c *Client) encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case io.Reader:
		return body
	case []byte:
		return bytes.NewReader(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		return bytes.NewReader(encoded)
	}
}
