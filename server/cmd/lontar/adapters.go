package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/clock"
	"lontar/server/internal/config"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/mail"
	"lontar/server/internal/notification"
	"lontar/server/internal/server"
	"lontar/server/internal/sms"
	"lontar/server/internal/snap"
)

// buildDependencies returns every dependency except the database. It opens no connection.
func buildDependencies(settings config.Serve, logger *slog.Logger) (server.Dependencies, error) {
	deps := server.Dependencies{
		Keyring:         settings.Keyring,
		Clock:           clock.System{},
		Logger:          logger,
		CodeSenders:     map[api.SignInMethod]auth.CodeSender{},
		MessageSenders:  map[api.SignInMethod]notification.Sender{},
		SMSCodesPerHour: settings.SMSCodesPerHour,
		RateLimit:       httpapi.RateLimit{RequestsPerMinute: settings.RequestsPerMinute, TrustedProxies: settings.TrustedProxies},
	}
	err := errors.Join(
		addBlobStore(&deps, settings),
		addMailSender(&deps, settings.SMTP),
		addSMSSender(&deps, settings.Kannel),
		addPaymentGateway(&deps, settings.SNAP),
	)
	return deps, err
}

func addBlobStore(deps *server.Dependencies, settings config.Serve) error {
	if s3 := settings.S3; s3 != nil {
		deps.Blobs = blobstore.NewS3(blobstore.S3Config{
			Endpoint:        s3.Endpoint.String(),
			Region:          s3.Region,
			Bucket:          s3.Bucket,
			AccessKeyID:     s3.AccessKeyID,
			SecretAccessKey: s3.SecretAccessKey,
			UseVirtualHost:  s3.UseVirtualHost,
		})
		return nil
	}
	disk, err := blobstore.NewDisk(settings.BlobDirectory)
	if err != nil {
		return fmt.Errorf("BLOB_DIRECTORY is invalid: %w", err)
	}
	deps.Blobs = disk
	return nil
}

func addMailSender(deps *server.Dependencies, settings config.SMTP) error {
	sender, err := mail.NewSender(mail.Config{
		Host:     settings.Host,
		Port:     settings.Port,
		TLSMode:  mail.TLSMode(settings.TLSMode),
		Username: settings.Username,
		Password: settings.Password,
		From:     settings.From,
	})
	if err != nil {
		return fmt.Errorf("SMTP_ variables are invalid: %w", err)
	}
	deps.MessageSenders[api.SignInMethodEmail] = sender
	deps.CodeSenders[api.SignInMethodEmail] = notification.CodeSender{Sender: sender}
	return nil
}

func addSMSSender(deps *server.Dependencies, settings *config.Kannel) error {
	if settings == nil {
		return nil
	}
	sender, err := sms.NewSender(sms.Config(*settings))
	if err != nil {
		return fmt.Errorf("KANNEL_URL is invalid: %w", err)
	}
	deps.MessageSenders[api.SignInMethodPhone] = sender
	deps.CodeSenders[api.SignInMethodPhone] = notification.CodeSender{Sender: sender.WithValidity(auth.CodeLifetime)}
	return nil
}

func addPaymentGateway(deps *server.Dependencies, settings *config.SNAP) error {
	if settings == nil {
		return nil
	}
	gateway, err := snap.NewGateway(snap.Config(*settings), &http.Client{}, deps.Clock)
	if err != nil {
		return fmt.Errorf("SNAP_ variables are invalid: %w", err)
	}
	deps.PaymentGateway = gateway
	return nil
}
