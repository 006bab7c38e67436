package api

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"bobbin/server/internal/auth"
)

type (
	ownerIDContextKey   struct{}
	sessionIDContextKey struct{}
)

// sessionScopedOperations look their session up inside their transaction, which saves a round trip.
// Their context has no owner ID, so they cannot reach an account in any other way.
var sessionScopedOperations = []string{"putProject", "putFilm"}

// authenticateWith requires a bearer token unless the operation declares `security: []`.
func (o operationIndex) authenticateWith(service *auth.Service) func(*gin.Context) error {
	return func(c *gin.Context) error {
		operation := o.getRoute(c).Operation
		if security := operation.Security; security != nil && len(*security) == 0 {
			return nil
		}
		scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrUnauthorized
		}
		if slices.Contains(sessionScopedOperations, operation.OperationID) {
			sessionID, err := service.ParseSessionID(accessToken)
			setContextValue(c, sessionIDContextKey{}, sessionID)
			return err
		}
		identity, err := service.Authenticate(c.Request.Context(), accessToken)
		setContextValue(c, ownerIDContextKey{}, identity.AccountID)
		return err
	}
}

func setContextValue(c *gin.Context, contextKey any, id uuid.UUID) {
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), contextKey, id))
}

// getRequestContext unwraps the ctx of a strict handler. The generated code passes the
// *gin.Context, which is pooled and never reports cancellation.
func getRequestContext(ctx context.Context) context.Context {
	return ctx.(*gin.Context).Request.Context()
}

// getOwnerID returns the authenticated account of a request context.
func getOwnerID(ctx context.Context) uuid.UUID {
	return ctx.Value(ownerIDContextKey{}).(uuid.UUID)
}

// getSessionID returns the session of a request to one of sessionScopedOperations.
func getSessionID(ctx context.Context) uuid.UUID {
	return ctx.Value(sessionIDContextKey{}).(uuid.UUID)
}
