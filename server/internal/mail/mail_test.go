package mail_test

import (
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/internal/mail"
	"lontar/server/testkit/smtptest"
)

const recipient = "siti@example.com"

func newSender(t *testing.T, config mail.Config) *mail.Sender {
	sender, err := mail.NewSender(config)
	require.NoError(t, err)
	return sender
}

func sendMessage(t *testing.T, config mail.Config) error {
	return newSender(t, config).SendMessage(t.Context(), recipient, "Subject", "Body")
}

func TestEnvelopeHasSenderAndRecipient(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeStartTLS)

	require.NoError(t, sendMessage(t, config))

	message := <-messages
	require.Equal(t, "noreply@example.com", message.Sender)
	require.Equal(t, []string{recipient}, message.Recipients)
}

func TestBodyArrivesAsUnchangedPlainText(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeStartTLS)
	const body = "Nur’aini <b>=1+1</b>\r\n.\r\nBaris terakhir\r\n"

	require.NoError(t, newSender(t, config).SendMessage(t.Context(), recipient, "Subject", body))

	message := <-messages
	receivedBody, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Equal(t, body, string(receivedBody))
	require.Equal(t, "text/plain; charset=UTF-8", message.Header.Get("Content-Type"))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeStartTLS)
	const subject = "KTP-el – siap\r\nBcc: budi@example.com"

	require.NoError(t, newSender(t, config).SendMessage(t.Context(), recipient, subject, "Body"))

	message := <-messages
	receivedSubject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, subject, receivedSubject)
	require.Empty(t, message.Header.Get("Bcc"))
}

func TestTLSModeSelectsEncryption(t *testing.T) {
	t.Parallel()
	for mode, expectsEncryption := range map[mail.TLSMode]bool{
		mail.TLSModeStartTLS: true,
		mail.TLSModeImplicit: true,
		mail.TLSModeNone:     false,
	} {
		config, messages := smtptest.StartServer(t, mode)

		require.NoError(t, sendMessage(t, config), mode)

		require.Equal(t, expectsEncryption, (<-messages).IsEncrypted, mode)
	}
}

func TestDefaultModeRefusesServerWithoutTLS(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeNone)
	config.TLSMode = ""

	require.ErrorContains(t, sendMessage(t, config), "STARTTLS")
	require.Empty(t, messages)
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.StartServer(t, mail.TLSModeStartTLS)
	config.RootCAs = x509.NewCertPool()

	require.ErrorAs(t, sendMessage(t, config), &x509.UnknownAuthorityError{})
}

func TestSenderAuthenticatesWithCredentials(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeStartTLS)
	config.Username, config.Password = smtptest.Username, smtptest.Password

	require.NoError(t, sendMessage(t, config))

	require.Equal(t, smtptest.Username, (<-messages).Username)
}

func TestWrongPasswordIsReported(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.StartServer(t, mail.TLSModeStartTLS)
	config.Username, config.Password = smtptest.Username, "wrong"

	require.ErrorContains(t, sendMessage(t, config), "SMTP AUTH failed")
}

func TestPasswordIsNotSentInCleartext(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeNone)
	config.Username, config.Password = smtptest.Username, smtptest.Password

	require.Error(t, sendMessage(t, config))
	require.Empty(t, messages)
}

func TestRefusalReportsReplyCodeWithoutRecipient(t *testing.T) {
	t.Parallel()
	config, _ := smtptest.StartServer(t, mail.TLSModeStartTLS)

	err := newSender(t, config).SendMessage(t.Context(), smtptest.UnknownRecipient, "Subject", "Body")

	require.ErrorContains(t, err, "SMTP reply code 550")
	require.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestConcurrentMessagesAllArrive(t *testing.T) {
	t.Parallel()
	config, messages := smtptest.StartServer(t, mail.TLSModeStartTLS)
	sender := newSender(t, config)

	var group errgroup.Group
	for range 10 {
		group.Go(func() error { return sender.SendMessage(t.Context(), recipient, "Subject", "Body") })
	}

	require.NoError(t, group.Wait())
	require.Len(t, messages, 10)
}

func TestNewSenderNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedText, config := range map[string]mail.Config{
		`sender address "noreply"`: {Host: "localhost", Port: 587, From: "noreply"},
		`TLS mode is "ssl"`:        {Host: "localhost", Port: 587, From: "noreply@example.com", TLSMode: "ssl"},
		`host ""`:                  {Port: 587, From: "noreply@example.com"},
		"port 70000":               {Host: "localhost", Port: 70000, From: "noreply@example.com"},
	} {
		_, err := mail.NewSender(config)

		require.ErrorContains(t, err, expectedText)
	}
}
