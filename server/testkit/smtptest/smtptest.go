// Package smtptest runs an SMTP server for a test.
package smtptest

import (
	"bytes"
	"crypto/tls"
	"io"
	"log"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/mail"
	"lontar/server/testkit/tlstest"
)

// The only credentials that the server accepts, and the only recipient that it refuses.
const (
	Username         = "lontar"
	Password         = "smtp-password"
	UnknownRecipient = "unknown@example.com"
)

// Message is an accepted email with its envelope.
type Message struct {
	*netmail.Message
	Sender      string
	Recipients  []string
	Username    string
	IsEncrypted bool
}

// StartServer listens on loopback, and returns a matching Config and the accepted messages.
func StartServer(t *testing.T, mode mail.TLSMode) (mail.Config, <-chan Message) {
	messages := make(chan Message, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{conn: conn, messages: messages}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	server.AllowInsecureAuth = true

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{tlstest.GetCertificate()}}
	switch mode {
	case mail.TLSModeStartTLS:
		server.TLSConfig = tlsConfig
	case mail.TLSModeImplicit:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	return mail.Config{
		Host:    "127.0.0.1",
		Port:    listener.Addr().(*net.TCPAddr).Port,
		TLSMode: mode,
		RootCAs: tlstest.NewRootCAs(),
		From:    "Disdukcapil <noreply@example.com>",
	}, messages
}

type smtpSession struct {
	conn     *smtp.Conn
	messages chan<- Message
	message  Message
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		s.message.Username = username
		return nil
	}), nil
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.message.Sender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such mailbox"}
	}
	s.message.Recipients = append(s.message.Recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	if s.message.Message, err = netmail.ReadMessage(bytes.NewReader(content)); err != nil {
		return err
	}
	_, s.message.IsEncrypted = s.conn.TLSConnectionState()
	s.messages <- s.message
	return nil
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
