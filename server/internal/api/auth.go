package api

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/gin-gonic/gin"
)

// RequestCode handles POST /auth/request-code.
func (h *Handler) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	clientIP, err := netip.ParseAddr(ctx.(*gin.Context).ClientIP())
	if err != nil {
		return nil, fmt.Errorf("parse client IP: %w", err)
	}
	if err := h.Auth.RequestCode(getRequestContext(ctx), request.Body.Email, clientIP); err != nil {
		return nil, err
	}
	return RequestCode204Response{}, nil
}

// VerifyCode handles POST /auth/verify.
func (h *Handler) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	tokens, err := h.Auth.VerifyCode(getRequestContext(ctx), request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return VerifyCode200JSONResponse(tokens), nil
}

// RefreshTokens handles POST /auth/refresh.
func (h *Handler) RefreshTokens(ctx context.Context, request RefreshTokensRequestObject) (RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshTokens(getRequestContext(ctx), request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return RefreshTokens200JSONResponse(tokens), nil
}

// SignOut handles POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	if err := h.Auth.SignOut(getRequestContext(ctx), request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return SignOut204Response{}, nil
}
