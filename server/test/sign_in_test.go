package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

func TestFirstSignInCreatesEmptyAccount(t *testing.T) {
	client := startServer(t).SignIn(email)

	expected := api.Account{AccountID: client.AccountID, Email: email, StorageBytes: 0, QuotaBytes: 10 << 30}
	assert.Equal(t, expected, harness.DecodeBody[api.Account](client.GetAccount()))
}

func TestSecondDeviceSignsInToSameAccount(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, server.SignIn(email).AccountID, server.SignIn(email).AccountID)
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := startServer(t)
	server.Guest.RequestCode(" Ada@Example.com\n").RequireStatus(http.StatusNoContent)

	server.Guest.VerifyCode("ADA@example.COM ", server.Mailbox.ReceiveCode(email)).RequireStatus(http.StatusOK)
}

func TestCodeMayContainSpacesAndHyphen(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)

	server.Guest.VerifyCode(email, " "+code[:3]+" - "+code[3:]).RequireStatus(http.StatusOK)
}

func TestStoredCodeDependsOnCodeSecret(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)
	otherSecret := server.StartInstance(harness.Variables{"CODE_SECRET": strings.Repeat("x", 32)})

	otherSecret.Guest.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeIsValidOnce(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)

	responses := harness.SendConcurrently(10, func(int) harness.Response { return server.Guest.VerifyCode(email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, harness.CountByStatus(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)
	backdateChallenges(server, 10*time.Minute)

	server.Guest.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	server := startServer(t)
	previousCode := server.ObtainCode(email)
	backdateChallenges(server, time.Minute)
	server.ObtainCode(email)

	server.Guest.VerifyCode(email, previousCode).RequireStatus(http.StatusBadRequest)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	server := startServer(t)

	server.Guest.VerifyCode("grace@example.com", server.ObtainCode(email)).RequireStatus(http.StatusBadRequest)
}

func TestKnownAndUnknownAddressesGetSameResponses(t *testing.T) {
	server := startServer(t)
	server.SignIn(email)
	collectResponses := func(address string) []any {
		return []any{
			server.Guest.VerifyCode(address, wrongCode).DecodeError(),
			server.Guest.RequestCode(address).Status,
			server.Guest.VerifyCode(address, wrongCode).DecodeError(),
		}
	}

	assert.Equal(t, collectResponses("unknown@example.com"), collectResponses(email))
}

func TestInvalidEmailIsRejected(t *testing.T) {
	server := startServer(t)
	for _, address := range []string{
		"", "ada", "ada@", "Ada <ada@example.com>", "ada@example.com, grace@example.com",
		"ada@example.com\r\nBcc: grace@example.com", "ada@[192.0.2.1]", strings.Repeat("a", 250) + "@example.com",
	} {
		body := server.Guest.RequestCode(address).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Contains(t, body.Message, "email")
	}
	assert.Zero(t, server.CountRows("challenges"))
}
