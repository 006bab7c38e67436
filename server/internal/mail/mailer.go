// Package mail implements auth.Mailer over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"bobbin/server/internal/config"
)

const smtpTimeout = 10 * time.Second

var (
	//go:embed code.txt code.html
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "code.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "code.html"))
)

type templateData struct {
	Code            string
	LifetimeMinutes int
}

// Mailer sends each message over a new SMTP connection.
type Mailer struct {
	client *gomail.Client
	from   string
}

// NewMailer returns a Mailer without contacting the relay.
func NewMailer(settings config.SMTP) (*Mailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: settings.From}, nil
}

// SendCode emails code as text and HTML.
func (m *Mailer) SendCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	message, err := m.composeMessage(email, templateData{Code: code, LifetimeMinutes: int(lifetime.Minutes())})
	if err == nil {
		err = m.client.DialAndSendWithContext(ctx, message)
	}
	if err != nil {
		// The error is logged, and both go-mail and the relay quote the recipient in it.
		return errors.New(strings.ReplaceAll(err.Error(), email, "[recipient]"))
	}
	return nil
}

func (m *Mailer) composeMessage(email string, data templateData) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(data.Code + " is your Bobbin code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.FromFormat("Bobbin", m.from),
		message.To(email),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
}
