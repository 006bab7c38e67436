package api

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"bobbin/server/internal/auth"
)

type ownerIDContextKey struct{}

// authenticateWith requires a bearer token unless the operation declares `security: []`.
func (o operationIndex) authenticateWith(service *auth.Service) func(*gin.Context) error {
	return func(c *gin.Context) error {
		if security := o.getRoute(c).Operation.Security; security != nil && len(*security) == 0 {
			return nil
		}
		scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrUnauthorized
		}
		ctx := c.Request.Context()
		identity, err := service.Authenticate(ctx, accessToken)
		if err != nil {
			return err
		}
		c.Request = c.Request.WithContext(context.WithValue(ctx, ownerIDContextKey{}, identity.AccountID))
		return nil
	}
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
