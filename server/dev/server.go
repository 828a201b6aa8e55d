package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/dev/sampledata"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/notification"
	"lontar/server/internal/server"
)

// Every end-to-end test connects from the same address and shares the SMS cap.
const highLimit = 1_000_000

type devServer struct {
	*server.Server
	db         *database.DB
	clock      *fakes.Clock
	codeSender *fakes.CodeSender
	gateway    *fakes.PaymentGateway
	logger     *slog.Logger
}

func newDevServer(ctx context.Context, settings devSettings, logOutput io.Writer) (*devServer, error) {
	logger := newLogger(logOutput, slog.LevelInfo)
	dev := &devServer{
		clock:      fakes.NewRunningClock(),
		codeSender: &fakes.CodeSender{Logger: logger},
		gateway:    fakes.NewPaymentGateway(),
		logger:     logger,
	}
	deps := dev.buildDependencies(newLogger(logOutput, slog.LevelWarn))
	err := addStorage(ctx, &deps, settings)
	if err != nil {
		return nil, err
	}
	dev.db = deps.DB
	if settings.LoadSampleData {
		if err := sampledata.Load(ctx, deps); err != nil {
			return nil, fmt.Errorf("load sample data (retry with RESET_DATABASE=true): %w", err)
		}
	}
	if err := dev.restoreCharges(ctx); err != nil {
		return nil, err
	}
	if dev.Server, err = server.New(deps); err != nil {
		return nil, err
	}
	dev.addRoutes()
	return dev, nil
}

func (s *devServer) buildDependencies(serverLogger *slog.Logger) server.Dependencies {
	messageSender := &fakes.MessageSender{Logger: s.logger}
	return server.Dependencies{
		Clock:  s.clock,
		Logger: serverLogger,
		CodeSenders: map[api.SignInMethod]auth.CodeSender{
			api.SignInMethodEmail: s.codeSender,
			api.SignInMethodPhone: s.codeSender,
		},
		MessageSenders: map[api.SignInMethod]notification.Sender{
			api.SignInMethodEmail: messageSender,
			api.SignInMethodPhone: messageSender,
		},
		PaymentGateway:  s.gateway,
		AllowedOrigins:  []string{"*"},
		RateLimit:       httpapi.RateLimit{RequestsPerMinute: highLimit},
		SMSCodesPerHour: highLimit,
	}
}
