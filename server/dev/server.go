package main

import (
	"context"
	"io"
	"log/slog"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/auth"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/notification"
	"lontar/server/internal/server"
)

const (
	encryptionKey = "lontar development key, 32 bytes"
	// Every end-to-end test connects from the same address.
	requestsPerMinute = 1_000_000
)

type devServer struct {
	*server.Server
	db         *database.DB
	clock      *fakes.Clock
	codeSender *fakes.CodeSender
	gateway    *fakes.PaymentGateway
	logger     *slog.Logger
}

func newDevServer(ctx context.Context, settings devSettings, logOutput io.Writer) (*devServer, error) {
	blobDirectory, err := prepareStorage(ctx, settings)
	if err != nil {
		return nil, err
	}
	blobs, err := blobstore.NewDisk(blobDirectory)
	if err != nil {
		return nil, err
	}
	keyring, err := encryption.NewKeyring(map[byte][]byte{1: []byte(encryptionKey)})
	if err != nil {
		return nil, err
	}
	db, err := server.OpenDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := server.RegisterEncryptionKeys(ctx, db, keyring); err != nil {
		return nil, err
	}

	logger := newLogger(logOutput, slog.LevelInfo)
	dev := &devServer{
		db:         db,
		clock:      fakes.NewRunningClock(),
		codeSender: &fakes.CodeSender{Logger: logger},
		gateway:    fakes.NewPaymentGateway(),
		logger:     logger,
	}
	messageSender := &fakes.MessageSender{Logger: logger}
	dev.Server, err = server.New(server.Dependencies{
		DB:      db,
		Keyring: keyring,
		Clock:   dev.clock,
		Logger:  newLogger(logOutput, slog.LevelWarn),
		Blobs:   blobs,
		CodeSenders: map[api.SignInMethod]auth.CodeSender{
			api.SignInMethodEmail: dev.codeSender,
			api.SignInMethodPhone: dev.codeSender,
		},
		MessageSenders: map[api.SignInMethod]notification.Sender{
			api.SignInMethodEmail: messageSender,
			api.SignInMethodPhone: messageSender,
		},
		PaymentGateway: dev.gateway,
		AllowedOrigins: []string{"*"},
		RateLimit:      httpapi.RateLimit{RequestsPerMinute: requestsPerMinute},
	})
	if err != nil {
		return nil, err
	}
	dev.addRoutes()
	return dev, nil
}
