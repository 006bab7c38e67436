package harness

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"regexp"
	"strconv"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// Mailbox is an SMTP listener that keeps the latest message of each recipient.
type Mailbox struct {
	t                   testing.TB
	port                string
	messagesByRecipient sync.Map
}

func startMailbox(t testing.TB) *Mailbox {
	listener, port := listenOnLoopback(t)
	mailbox := &Mailbox{t: t, port: port}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	go server.Serve(listener)
	return mailbox
}

// ReceiveMessage waits for a message to recipient and removes it from the mailbox.
func (m *Mailbox) ReceiveMessage(recipient string) *mail.Message {
	m.t.Helper()
	var content any
	WaitUntil(m.t, "a message to "+recipient+" arrives", func() (hasArrived bool) {
		content, hasArrived = m.messagesByRecipient.LoadAndDelete(recipient)
		return hasArrived
	})
	message, err := mail.ReadMessage(bytes.NewReader(content.([]byte)))
	require.NoError(m.t, err)
	return message
}

// ReceiveCode returns the code of the next message to recipient.
func (m *Mailbox) ReceiveCode(recipient string) string {
	m.t.Helper()
	return ExtractCode(m.ReceiveMessage(recipient))
}

// ExtractCode returns the code in the subject of message.
func ExtractCode(message *mail.Message) string {
	return codePattern.FindString(message.Header.Get("Subject"))
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err == nil {
		s.mailbox.messagesByRecipient.Store(s.recipient, content)
	}
	return err
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               {}

// listenOnLoopback returns a listener on a free port that is closed when the test ends.
func listenOnLoopback(t testing.TB) (listener net.Listener, port string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener, strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
