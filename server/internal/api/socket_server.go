package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"bobbin/server/internal/account"
	"bobbin/server/internal/auth"
	"bobbin/server/internal/events"
)

const (
	pingInterval          = 30 * time.Second
	closeCodeUnauthorized = 4401
)

// SocketServer owns the WebSockets of GET /events, which http.Server.Shutdown does not track.
type SocketServer struct {
	auth     *auth.Service
	bus      events.Bus
	shutdown chan struct{}
	handlers sync.WaitGroup
}

// NewSocketServer returns a SocketServer that serves until Close.
func NewSocketServer(authService *auth.Service, bus events.Bus) *SocketServer {
	return &SocketServer{auth: authService, bus: bus, shutdown: make(chan struct{})}
}

// Close closes every socket and waits for its handler. Call it after the HTTP server has stopped.
func (s *SocketServer) Close() {
	close(s.shutdown)
	s.handlers.Wait()
}

// streamEvents handles GET /events.
func (s *SocketServer) streamEvents(c *gin.Context) {
	s.handlers.Add(1)
	defer s.handlers.Done()
	upgrader := websocket.Upgrader{
		CheckOrigin: func(*http.Request) bool { return true }, // The checkOrigin middleware has run.
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			writeError(c, &requestError{reason.Error()})
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; Upgrade bypasses Gin's writer.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // upgrader.Error has written the response.
	}
	client := newSocket(connection)
	err = s.notifyClient(c.Request.Context(), client)
	client.closeWithCode(getCloseCode(err))
}

// notifyClient is the only writer of client. It returns nil when the server shuts down.
func (s *SocketServer) notifyClient(ctx context.Context, client *socket) error {
	accessToken, err := client.readAccessToken()
	if err != nil {
		return err
	}
	identity, err := s.auth.Authenticate(ctx, accessToken)
	if err != nil {
		return err
	}
	changes, unsubscribe := s.bus.Subscribe(identity.AccountID)
	defer unsubscribe()
	disconnected := client.startReadLoop()
	tokenExpired := time.After(time.Until(identity.ExpiresAt))
	pingTicks := time.Tick(pingInterval)

	// A ping also rereads the version, which covers the signals lost while Redis is down.
	for {
		if err := s.sendCurrentVersion(ctx, client, accessToken); err != nil {
			return err
		}
		select {
		case <-changes:
		case <-pingTicks:
			if err := client.sendPing(); err != nil {
				return err
			}
		case <-tokenExpired:
			return auth.ErrUnauthorized
		case <-disconnected:
			return errDisconnected
		case <-s.shutdown:
			return nil
		}
	}
}

// sendCurrentVersion authenticates again, so a revoked session learns of no later change.
func (s *SocketServer) sendCurrentVersion(ctx context.Context, client *socket, accessToken string) error {
	identity, err := s.auth.Authenticate(ctx, accessToken)
	if err != nil {
		return err
	}
	owner, err := s.auth.GetAccount(ctx, identity.AccountID)
	if err != nil {
		return err
	}
	return client.sendVersionIfChanged(owner.Version)
}

func getCloseCode(err error) int {
	switch {
	case err == nil, errors.Is(err, errDisconnected), errors.Is(err, context.Canceled):
		return websocket.CloseGoingAway
	case errors.Is(err, auth.ErrUnauthorized), errors.Is(err, account.ErrNotFound):
		return closeCodeUnauthorized
	default:
		slog.Error("event socket failed", "error", err)
		return websocket.CloseInternalServerErr
	}
}
