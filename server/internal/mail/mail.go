// Package mail sends plain-text email through an SMTP server.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const connectionTimeout = 10 * time.Second

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

const (
	// TLSModeStartTLS upgrades the connection, and fails when the server cannot. It is the default.
	TLSModeStartTLS TLSMode = "starttls"
	// TLSModeImplicit starts with the TLS handshake, as is usual on port 465.
	TLSModeImplicit TLSMode = "implicit"
	// TLSModeNone sends cleartext, for a relay on the same host.
	TLSModeNone TLSMode = "none"
)

// Config describes the SMTP server and the sender.
type Config struct {
	Host    string
	Port    int
	TLSMode TLSMode
	// RootCAs verifies the server's certificate. Nil selects the system's roots.
	RootCAs *x509.CertPool
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	// From is an address with an optional display name: "Disdukcapil <noreply@example.go.id>".
	From string
}

// Sender opens one SMTP connection per message. It is safe for concurrent use.
type Sender struct {
	client      *gomail.Client
	fromAddress *netmail.Address
}

// NewSender validates config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP sender address %q: %w", config.From, err)
	}
	tlsOption, err := getTLSOption(config.TLSMode)
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{
		tlsOption,
		gomail.WithPort(config.Port),
		gomail.WithTimeout(connectionTimeout),
		gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for host %q and port %d: %w", config.Host, config.Port, err)
	}
	return &Sender{client: client, fromAddress: fromAddress}, nil
}

// SendMessage sends one email to the address identifier. Its error never holds that address.
func (s *Sender) SendMessage(ctx context.Context, identifier, subject, body string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.fromAddress)
	message.ToMailAddress(&netmail.Address{Address: identifier})
	message.Subject(subject)
	// RFC 3834: this header suppresses out-of-office replies.
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, body)

	err := s.client.DialAndSendWithContext(ctx, message)
	// An error after the server accepted the message must not cause a retry and a duplicate.
	if message.IsDelivered() {
		return nil
	}
	// The text of a SendError quotes the recipient, and callers log errors.
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send email through %s: failed while %s (SMTP reply code %d)", s.client.ServerAddr(), sendErr.Reason, sendErr.ErrorCode())
	}
	return fmt.Errorf("send email through %s: %w", s.client.ServerAddr(), err)
}

func getTLSOption(mode TLSMode) (gomail.Option, error) {
	switch mode {
	case TLSModeStartTLS, "":
		return gomail.WithTLSPolicy(gomail.TLSMandatory), nil
	case TLSModeImplicit:
		return gomail.WithSSL(), nil
	case TLSModeNone:
		return gomail.WithTLSPolicy(gomail.NoTLS), nil
	default:
		return nil, fmt.Errorf("SMTP TLS mode is %q, expected %q, %q or %q", mode, TLSModeStartTLS, TLSModeImplicit, TLSModeNone)
	}
}
