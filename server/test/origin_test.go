package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/test/harness"
)

const previewOrigin = "http://localhost:8082"

func sendPreflight(t *testing.T, client *harness.Client) harness.Response {
	request := client.NewRequest(http.MethodOptions, "/account", nil)
	request.Header.Set("Origin", previewOrigin)
	request.Header.Set("Access-Control-Request-Method", http.MethodDelete)
	response, err := client.SendUnchecked(request)
	require.NoError(t, err)
	return response
}

func TestPreflightIsRefusedByDefault(t *testing.T) {
	sendPreflight(t, startServer(t).Guest).RequireStatus(http.StatusForbidden)
}

func TestPreflightAllowsConfiguredOrigin(t *testing.T) {
	server := newEnvironment(t).StartInstance(harness.Variables{"ALLOWED_ORIGINS": previewOrigin})

	response := sendPreflight(t, server.Guest).RequireStatus(http.StatusNoContent)

	assert.Equal(t, previewOrigin, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestSocketAllowsOnlyOwnAndConfiguredOrigins(t *testing.T) {
	server := newEnvironment(t).StartInstance(harness.Variables{"ALLOWED_ORIGINS": previewOrigin})
	for origin, expectedStatus := range map[string]int{
		server.URL:              http.StatusSwitchingProtocols,
		previewOrigin:           http.StatusSwitchingProtocols,
		"https://other.example": http.StatusForbidden,
	} {
		_, status := server.Guest.DialSocket(http.Header{"Origin": {origin}})
		assert.Equal(t, expectedStatus, status, origin)
	}
}
