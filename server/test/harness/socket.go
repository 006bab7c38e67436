package harness

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
)

// socketLifetime is below the server's 30 s ping, whose reread would hide a lost notification.
const socketLifetime = 28 * time.Second

// Socket is a client of GET /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket attempts the WebSocket handshake and returns its status. The socket is nil on failure.
func (c *Client) DialSocket(header http.Header) (*Socket, int) {
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.baseURL, "http")+"/events", header)
	if err != nil {
		require.ErrorIs(c.t, err, websocket.ErrBadHandshake)
		return nil, response.StatusCode
	}
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(socketLifetime)))
	return &Socket{Conn: connection, t: c.t}, response.StatusCode
}

// OpenSocket connects and sends the client's access token.
func (c *Client) OpenSocket() *Socket {
	socket, status := c.DialSocket(nil)
	require.Equal(c.t, http.StatusSwitchingProtocols, status)
	require.NoError(c.t, socket.WriteJSON(api.EventsAuthentication{AccessToken: c.AccessToken}))
	return socket
}

// SubscribeToChanges opens a socket and consumes its initial event.
func (c *Client) SubscribeToChanges() *Socket {
	socket := c.OpenSocket()
	socket.ReadVersion()
	return socket
}

// ReadVersion returns the version of the next event.
func (s *Socket) ReadVersion() int64 {
	s.t.Helper()
	var event api.ChangeEvent
	require.NoError(s.t, s.ReadJSON(&event))
	return event.Version
}

// ReadCloseCode fails the test unless the next frame closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
