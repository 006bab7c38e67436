package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/internal/jobs"
	"bobbin/server/test/harness"
)

func rotateTokens(client *harness.Client) *harness.Client {
	return client.WithTokens(harness.DecodeBody[api.Tokens](client.RefreshTokens()))
}

func requireRevoked(client *harness.Client) {
	client.GetAccount().RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	client.RefreshTokens().RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func parseClaims(t *testing.T, token string) jwt.MapClaims {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func signToken(t *testing.T, method jwt.SigningMethod, claims jwt.MapClaims, secret string) string {
	token, err := jwt.NewWithClaims(method, claims).SignedString([]byte(secret))
	require.NoError(t, err)
	return token
}

// replaceClaim returns token with one claim changed and a valid signature.
func replaceClaim(t *testing.T, server *harness.Instance, token, name string, value any) string {
	claims := parseClaims(t, token)
	claims[name] = value
	return signToken(t, jwt.SigningMethodHS256, claims, server.Variables["TOKEN_SECRET"])
}

func TestAccessTokenLastsFifteenMinutes(t *testing.T) {
	client := startServer(t).CreateAccount()

	assert.InDelta(t, time.Now().Add(15*time.Minute).Unix(), parseClaims(t, client.AccessToken)["exp"], 30)
}

func TestInvalidAccessTokenIsRejected(t *testing.T) {
	server := startServer(t)
	client := server.CreateAccount()
	claims := parseClaims(t, client.AccessToken)
	invalidTokens := map[string]string{
		"malformed":       "abc",
		"refresh token":   client.RefreshToken,
		"expired":         replaceClaim(t, server, client.AccessToken, "exp", time.Now().Unix()-1),
		"no expiry":       replaceClaim(t, server, client.AccessToken, "exp", nil),
		"other issuer":    replaceClaim(t, server, client.AccessToken, "iss", "other"),
		"other secret":    signToken(t, jwt.SigningMethodHS256, claims, strings.Repeat("x", 32)),
		"other algorithm": signToken(t, jwt.SigningMethodHS384, claims, server.Variables["TOKEN_SECRET"]),
	}
	for name, token := range invalidTokens {
		assert.Equal(t, http.StatusUnauthorized, client.WithTokens(api.Tokens{AccessToken: token}).GetAccount().Status, name)
	}
}

func TestAccessTokenCannotRefresh(t *testing.T) {
	client := startServer(t).CreateAccount()

	client.WithTokens(api.Tokens{RefreshToken: client.AccessToken}).RefreshTokens().RequireStatus(http.StatusUnauthorized)
}

func TestRefreshRotatesTokens(t *testing.T) {
	client := startServer(t).CreateAccount()

	rotated := rotateTokens(client)

	assert.NotEqual(t, client.RefreshToken, rotated.RefreshToken)
	rotated.GetAccount().RequireStatus(http.StatusOK)
}

func TestY2RetriedRefreshReturnsSameSuccessor(t *testing.T) {
	client := startServer(t).CreateAccount()

	responses := harness.SendConcurrently(5, func(int) harness.Response { return client.RefreshTokens() })

	successor := rotateTokens(client)
	for _, response := range responses {
		assert.Equal(t, successor.RefreshToken, harness.DecodeBody[api.Tokens](response).RefreshToken)
	}
	successor.RefreshTokens().RequireStatus(http.StatusOK)
}

func TestOlderRefreshTokenRevokesSession(t *testing.T) {
	original := startServer(t).CreateAccount()
	newest := rotateTokens(rotateTokens(original))

	original.RefreshTokens().RequireStatus(http.StatusUnauthorized)

	requireRevoked(newest)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.SignOut().RequireStatus(http.StatusNoContent)

	requireRevoked(phone)
	tablet.GetAccount().RequireStatus(http.StatusOK)
}

func TestSignOutSucceedsWithoutLiveSession(t *testing.T) {
	client := startServer(t).CreateAccount()
	client.SignOut()

	client.SignOut().RequireStatus(http.StatusNoContent)
	client.WithTokens(api.Tokens{RefreshToken: "abc"}).SignOut().RequireStatus(http.StatusNoContent)
}

func TestExpiryJobDeletesOnlyExpiredRows(t *testing.T) {
	server := startServer(t)
	server.CreateAccount().CreateProject()
	backdateChallenges(server, 25*time.Hour)
	server.ExecuteSQL("UPDATE sessions SET expires_at = now() - interval '1 second'")
	server.ExecuteSQL("UPDATE mutations SET created_at = now() - interval '31 days'")
	activeClient := server.CreateAccount()
	activeClient.CreateProject()

	server.EnqueueJob(jobs.ExpireRows)

	for _, table := range []string{"sessions", "challenges", "mutations"} {
		harness.WaitUntil(t, table+" has 1 row", func() bool { return server.CountRows(table) == 1 })
	}
	activeClient.GetAccount().RequireStatus(http.StatusOK)
}
