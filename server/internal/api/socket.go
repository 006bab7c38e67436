package api

import (
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"

	"bobbin/server/internal/auth"
)

const (
	maxSocketMessageBytes       = 4 << 10
	socketAuthenticationTimeout = 5 * time.Second
	socketWriteTimeout          = 5 * time.Second
	pongTimeout                 = 2 * pingInterval
)

var errDisconnected = errors.New("client has disconnected")

// socket is one client of GET /events. Its connection allows one reader and one writer at a time.
type socket struct {
	connection  *websocket.Conn
	sentVersion int64
}

func newSocket(connection *websocket.Conn) *socket {
	connection.SetReadLimit(maxSocketMessageBytes)
	return &socket{connection: connection, sentVersion: -1}
}

func (s *socket) readAccessToken() (string, error) {
	s.connection.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout))
	var message EventsAuthentication
	if err := s.connection.ReadJSON(&message); err != nil {
		return "", fmt.Errorf("%w: %w", auth.ErrUnauthorized, err)
	}
	return message.AccessToken, nil
}

// startReadLoop discards further messages, because pongs are processed only during a read.
// The returned channel closes when the client disconnects or stops answering pings.
func (s *socket) startReadLoop() <-chan struct{} {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = s.connection.NextReader()
		}
	}()
	return disconnected
}

func (s *socket) sendVersionIfChanged(version int64) error {
	if version == s.sentVersion {
		return nil
	}
	s.connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
	if err := s.connection.WriteJSON(ChangeEvent{Version: version}); err != nil {
		return fmt.Errorf("%w: %w", errDisconnected, err)
	}
	s.sentVersion = version
	return nil
}

func (s *socket) sendPing() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)); err != nil {
		return fmt.Errorf("%w: %w", errDisconnected, err)
	}
	return nil
}

// closeWithCode ignores write errors: the client may already be gone.
func (s *socket) closeWithCode(code int) {
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
	_ = s.connection.Close()
}
