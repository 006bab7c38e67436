package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour

	tokenIssuer     = "bobbin"
	accessAudience  = "access"
	refreshAudience = "refresh"
)

// Tokens are the credentials of one session.
type Tokens struct {
	AccessToken  string
	AccountID    uuid.UUID
	RefreshToken string
}

// tokenClaims has no issue time or nonce, so one session state always yields the same refresh token.
type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int64     `json:"gen"`
}

func (s *Service) issueTokens(current session) (Tokens, error) {
	accessToken, err := s.signToken(current, accessAudience, time.Now().Add(accessTokenLifetime))
	if err != nil {
		return Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	refreshToken, err := s.signToken(current, refreshAudience, current.ExpiresAt)
	if err != nil {
		return Tokens{}, fmt.Errorf("sign refresh token: %w", err)
	}
	return Tokens{AccessToken: accessToken, AccountID: current.AccountID, RefreshToken: refreshToken}, nil
}

func (s *Service) signToken(current session, audience string, expiresAt time.Time) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Subject:   current.AccountID.String(),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID:  current.ID,
		Generation: current.Generation,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
}

// parseToken fails only with ErrUnauthorized.
func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	getSecret := func(*jwt.Token) (any, error) { return s.TokenSecret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getSecret,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(audience),
	)
	if err != nil {
		return tokenClaims{}, fmt.Errorf("%w: %w", ErrUnauthorized, err)
	}
	return claims, nil
}
