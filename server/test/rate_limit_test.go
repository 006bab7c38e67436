package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

// wrongCode has 7 digits, so it never equals a generated code.
const wrongCode = "0000000"

func backdateChallenges(server *harness.Instance, offset time.Duration) {
	server.ExecuteSQL(fmt.Sprintf("UPDATE challenges SET created_at = created_at - interval '%.0f seconds'", offset.Seconds()))
}

func sendWrongCodes(server *harness.Instance, attemptCount int) {
	for range attemptCount {
		server.Guest.VerifyCode(email, wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
}

func requestCodeForwardedFor(server *harness.Instance, clientIP string) harness.Response {
	request := server.Guest.NewRequest(http.MethodPost, "/auth/request-code", api.RequestCodeRequest{Email: uuid.NewString() + "@example.com"})
	request.Header.Set("X-Forwarded-For", clientIP)
	return server.Guest.SendRequest(request)
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)
	sendWrongCodes(server, 4)

	server.Guest.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestFiveFailuresInvalidateCode(t *testing.T) {
	server := startServer(t)
	code := server.ObtainCode(email)
	sendWrongCodes(server, 5)

	server.Guest.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestConcurrentGuessesCannotExceedAttemptLimit(t *testing.T) {
	server := startServer(t)
	server.ObtainCode(email)

	responses := harness.SendConcurrently(30, func(int) harness.Response { return server.Guest.VerifyCode(email, wrongCode) })

	countsByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		countsByCode[response.DecodeError().Code]++
	}
	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeInvalidCode: 5, api.ErrorCodeExpiredCode: 25}, countsByCode)
}

func TestNewCodeDoesNotResetDailyFailureCount(t *testing.T) {
	server := startServer(t)
	var code string
	for _, failureCount := range []int{4, 4, 2} {
		backdateChallenges(server, time.Hour)
		code = server.ObtainCode(email)
		sendWrongCodes(server, failureCount)
	}

	body := server.Guest.VerifyCode(email, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.InDelta(t, (22 * time.Hour).Seconds(), body.RetryAfterSeconds, 120)
}

func TestResendSucceedsAfterReportedDelay(t *testing.T) {
	server := startServer(t)
	server.ObtainCode(email)
	body := server.Guest.RequestCode(email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.LessOrEqual(t, body.RetryAfterSeconds, 60)

	backdateChallenges(server, time.Duration(body.RetryAfterSeconds)*time.Second)

	server.Guest.RequestCode(email).RequireStatus(http.StatusNoContent)
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	server := startServer(t)

	responses := harness.SendConcurrently(10, func(int) harness.Response { return server.Guest.RequestCode(email) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusTooManyRequests: 9}, harness.CountByStatus(responses))
}

func TestAddressGetsFiveCodesPerHour(t *testing.T) {
	server := startServer(t)
	for range 5 {
		server.SignIn(email)
	}

	server.Guest.RequestCode(email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestIPLimitIgnoresForwardedForOfUntrustedClient(t *testing.T) {
	server := newEnvironment(t).StartInstance(harness.Variables{"HOURLY_CODES_PER_IP": "3"})

	responses := harness.SendConcurrently(10, func(index int) harness.Response {
		return requestCodeForwardedFor(server, fmt.Sprintf("192.0.2.%d", index))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusTooManyRequests: 7}, harness.CountByStatus(responses))
}

func TestIPLimitSeparatesNetworksBehindTrustedProxy(t *testing.T) {
	server := newEnvironment(t).StartInstance(harness.Variables{"HOURLY_CODES_PER_IP": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	requestCodeForwardedFor(server, "2001:db8:0:1::1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(server, "2001:db8:0:1::2").RequireStatus(http.StatusTooManyRequests)
	requestCodeForwardedFor(server, "2001:db8:0:2::1").RequireStatus(http.StatusNoContent)
}
