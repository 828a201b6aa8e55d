package mail_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/mail"
)

const (
	smtpUsername     = "lontar"
	smtpPassword     = "smtp-password"
	unknownRecipient = "unknown@example.com"
)

type receivedMessage struct {
	*netmail.Message
	sender      string
	recipients  []string
	username    string
	isEncrypted bool
}

// startSMTPServer listens on loopback, and returns a matching Config and the accepted messages.
func startSMTPServer(t *testing.T, mode mail.TLSMode) (mail.Config, <-chan receivedMessage) {
	messages := make(chan receivedMessage, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{conn: conn, messages: messages}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	server.AllowInsecureAuth = true

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	tlsConfig, rootCAs := loadTestCertificate()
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
		RootCAs: rootCAs,
		From:    "Disdukcapil <noreply@example.com>",
	}, messages
}

// loadTestCertificate returns httptest's certificate for 127.0.0.1 and a pool that trusts it.
func loadTestCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, rootCAs
}

type smtpSession struct {
	conn     *smtp.Conn
	messages chan<- receivedMessage
	message  receivedMessage
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.message.username = username
		return nil
	}), nil
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.message.sender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such mailbox"}
	}
	s.message.recipients = append(s.message.recipients, recipient)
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
	_, s.message.isEncrypted = s.conn.TLSConnectionState()
	s.messages <- s.message
	return nil
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
