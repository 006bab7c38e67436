package harness

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// PartialRequest is a PUT whose body the test sends piece by piece, or not at all.
type PartialRequest struct {
	t          testing.TB
	request    *http.Request
	connection *net.TCPConn
}

// BeginPut sends only the headers of a PUT that announces contentLength bytes.
func (c *Client) BeginPut(path string, contentLength int64) *PartialRequest {
	request := c.NewRequest(http.MethodPut, path, nil)
	connection, err := net.Dial("tcp", request.Host)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = fmt.Fprintf(connection,
		"PUT %s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\nContent-Type: application/json\r\nContent-Length: %d\r\n\r\n",
		path, request.Host, c.AccessToken, contentLength)
	require.NoError(c.t, err)
	return &PartialRequest{t: c.t, request: request, connection: connection.(*net.TCPConn)}
}

// WriteBody sends the next part of the body.
func (p *PartialRequest) WriteBody(part []byte) {
	_, err := p.connection.Write(part)
	require.NoError(p.t, err)
}

// TruncateBody closes the sending half of the connection.
func (p *PartialRequest) TruncateBody() {
	require.NoError(p.t, p.connection.CloseWrite())
}

// ReadResponse fails the test unless the response matches openapi.yaml.
func (p *PartialRequest) ReadResponse() Response {
	received, err := http.ReadResponse(bufio.NewReader(p.connection), p.request)
	require.NoError(p.t, err)
	response, err := readResponse(p.t, received)
	require.NoError(p.t, err)
	require.NoError(p.t, validateResponse(p.request, response))
	return response
}
