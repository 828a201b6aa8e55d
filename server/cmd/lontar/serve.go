package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"

	"golang.org/x/sync/errgroup"

	"lontar/server/internal/config"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/listener"
	"lontar/server/internal/server"
)

func runServe(ctx context.Context, call invocation) error {
	defer runtime.KeepAlive(server.AllocateHeapBallast())
	settings, err := config.ParseServe(call.environ)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(call.stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	deps, err := buildDependencies(settings, logger)
	if err != nil {
		return err
	}
	// Binding first keeps a start with a wrong address or certificate from changing the database.
	apiSocket, err := bindAPIAddress(settings.Listener)
	if err != nil {
		return err
	}
	defer apiSocket.Close()
	if deps.DB, err = server.OpenDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	defer deps.DB.Pool.Close()
	if err := server.RegisterEncryptionKeys(ctx, deps.DB, deps.Keyring); err != nil {
		return err
	}
	replica, err := server.New(deps)
	if err != nil {
		return err
	}
	return runReplica(ctx, replica, apiSocket, settings.Listener, logger)
}

// runReplica blocks until ctx is cancelled or one of the listeners or the background work fails.
func runReplica(ctx context.Context, replica *server.Server, apiSocket net.Listener, settings config.Listener, logger *slog.Logger) error {
	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsSocket, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("bind METRICS_ADDR: %w", err)
		}
		logger.Info("serving metrics", "address", metricsSocket.Addr().String())
		group.Go(func() error { return listener.Serve(ctx, metricsSocket, newMonitoringHandler(replica), logger) })
	}
	logger.Info("serving API", "address", apiSocket.Addr().String())
	apiHandler := httpapi.RequireHTTPS(replica.Router, settings.TrustedProxies)
	group.Go(func() error { return listener.Serve(ctx, apiSocket, apiHandler, logger) })
	group.Go(func() error { return replica.RunBackgroundWork(ctx) })
	// A signal that arrives while the background work starts is not a failure.
	if err := group.Wait(); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

func bindAPIAddress(settings config.Listener) (net.Listener, error) {
	socket, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return nil, fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	if settings.TLSCertificateFile == "" {
		return socket, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
	if err != nil {
		socket.Close()
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return listener.WrapTLS(socket, certificate), nil
}

// newMonitoringHandler repeats the health routes for probes that do not use TLS.
func newMonitoringHandler(replica *server.Server) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", replica.Metrics)
	mux.Handle("GET /health", replica.Router)
	mux.Handle("GET /ready", replica.Router)
	return mux
}
