// Command dev runs the server over cleartext HTTP with stand-ins for mail, SMS and payments.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"lontar/server/internal/config"
	"lontar/server/internal/listener"
)

type devSettings struct {
	DatabaseURL    string `env:"DATABASE_URL" envDefault:"postgres:///lontar_dev"`
	HTTPAddress    string `env:"HTTP_ADDR" envDefault:":8080"`
	DataDirectory  string `env:"DATA_DIRECTORY" envDefault:".data"`
	LoadSampleData bool   `env:"LOAD_SAMPLE_DATA" envDefault:"true"`
	ResetDatabase  bool   `env:"RESET_DATABASE"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "Lontar dev server:", err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse[devSettings](os.Environ())
	if err != nil {
		return err
	}
	// Binding first makes a second instance exit before it can reset the first one's database.
	socket, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	// A signal must not leave the sample data partly loaded.
	dev, err := newDevServer(context.WithoutCancel(ctx), settings, os.Stdout)
	if err != nil {
		return err
	}
	defer dev.db.Pool.Close()

	dev.logger.Info("Lontar dev server is listening", "address", socket.Addr())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return dev.RunBackgroundWork(ctx) })
	group.Go(func() error { return listener.Serve(ctx, socket, dev, dev.logger) })
	return group.Wait()
}

func newLogger(output io.Writer, level slog.Level) *slog.Logger {
	omitTime := func(_ []string, attribute slog.Attr) slog.Attr {
		if attribute.Key == slog.TimeKey {
			return slog.Attr{}
		}
		return attribute
	}
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: omitTime}))
}
