package test

import (
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/auth"
	"bobbin/server/internal/config"
	"bobbin/server/internal/jobs"
	"bobbin/server/internal/mail"
	"bobbin/server/test/harness"
)

// repeatSendCodeJob runs the job of the only challenge again, as at-least-once delivery may.
func repeatSendCodeJob(t *testing.T, server *harness.Instance) error {
	var challengeID string
	require.NoError(t, server.DB.Table("challenges").Pluck("id", &challengeID).Error)
	service := auth.Service{DB: server.DB}
	return service.SendCode(t.Context(), challengeID)
}

func deliverCode(t *testing.T, server *harness.Instance) {
	server.ObtainCode(email)
	harness.WaitUntil(t, "the job has finished", func() bool { return server.DB.Exec("SELECT FROM challenges WHERE sent").RowsAffected == 1 })
}

func TestEmailHasCodeAsTextAndHTML(t *testing.T) {
	server := startServer(t)
	server.Guest.RequestCode(email).RequireStatus(http.StatusNoContent)
	message := server.Mailbox.ReceiveMessage(email)
	code := harness.ExtractCode(message)
	require.Len(t, code, 6)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)

	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for _, expectedType := range []string{"text/plain", "text/html"} {
		part, err := parts.NextPart()
		require.NoError(t, err)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		assert.Contains(t, part.Header.Get("Content-Type"), expectedType)
		assert.Contains(t, string(content), code)
	}
}

func TestSentCodeIsNotSentAgain(t *testing.T) {
	server := startServer(t)
	deliverCode(t, server)

	assert.ErrorIs(t, repeatSendCodeJob(t, server), jobs.ErrObsolete)
}

func TestExpiredChallengeIsNotSent(t *testing.T) {
	server := startServer(t)
	deliverCode(t, server)
	server.ExecuteSQL("UPDATE challenges SET sent = false")
	backdateChallenges(server, 10*time.Minute)

	assert.ErrorIs(t, repeatSendCodeJob(t, server), jobs.ErrObsolete)
}

func TestMailerRequiresSTARTTLSByDefault(t *testing.T) {
	variables := newEnvironment(t).Variables
	delete(variables, "SMTP_SECURITY")
	settings, err := config.Load[config.SMTP](variables)
	require.NoError(t, err)
	mailer, err := mail.NewMailer(settings)
	require.NoError(t, err)

	assert.ErrorContains(t, mailer.SendCode(t.Context(), email, "123456", time.Minute), "STARTTLS")
}
