// Package listener serves HTTP with timeouts and graceful shutdown.
package listener

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 30 * time.Second
	// A 5 MB upload takes 11 minutes at 64 kbit/s.
	readTimeout = 15 * time.Minute
	// A 200 MB account export takes 110 minutes at 256 kbit/s.
	writeTimeout    = 2 * time.Hour
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// WrapTLS returns a listener that accepts only TLS 1.2 or later.
func WrapTLS(socket net.Listener, certificate tls.Certificate) net.Listener {
	return tls.NewListener(socket, &tls.Config{
		Certificates: []tls.Certificate{certificate},
		MinVersion:   tls.VersionTLS12,
		NextProtos:   []string{"h2", "http/1.1"},
	})
}

// Serve handles requests until ctx is cancelled, then waits up to shutdownTimeout for active ones.
func Serve(ctx context.Context, socket net.Listener, handler http.Handler, logger *slog.Logger) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelInfo),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpServer.Serve(socket) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP on %s: %w", socket.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownCtx); err != nil {
		logger.Warn("closing connections that are still active", "error", err)
		return httpServer.Close()
	}
	return nil
}
