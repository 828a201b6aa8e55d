// Package apitest runs the real server for a test and checks each response against openapi.yaml.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/auth"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/notification"
	"lontar/server/internal/server"
	"lontar/server/testkit/testdb"
)

// StartTime is the initial time of a Server's clock: Monday 4 January 2027, 09:00 in Jakarta.
var StartTime = time.Date(2027, time.January, 4, 2, 0, 0, 0, time.UTC)

// Server is a running API with its own database, a fixed clock and fake adapters.
type Server struct {
	*server.Server
	DB             *database.DB
	Clock          *fakes.Clock
	CodeSender     *fakes.CodeSender
	MessageSender  *fakes.MessageSender
	BlobDirectory  string
	PaymentGateway *fakes.PaymentGateway
	HTTP           *httptest.Server
	t              testing.TB
}

// Option replaces a dependency before the server is built.
type Option func(*server.Dependencies)

// NewServer starts a Server that stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	s := &Server{
		Clock:          fakes.NewFixedClock(StartTime),
		CodeSender:     &fakes.CodeSender{Logger: slog.New(slog.DiscardHandler)},
		MessageSender:  &fakes.MessageSender{Logger: slog.New(slog.DiscardHandler)},
		BlobDirectory:  t.TempDir(),
		PaymentGateway: fakes.NewPaymentGateway(),
		t:              t,
	}
	keyring, err := encryption.NewKeyring(map[byte][]byte{1: bytes.Repeat([]byte{1}, encryption.KeySize)})
	require.NoError(t, err)
	blobs, err := blobstore.NewDisk(s.BlobDirectory)
	require.NoError(t, err)

	deps := server.Dependencies{
		Blobs:   blobs,
		Keyring: keyring,
		Clock:   s.Clock,
		Logger:  slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		CodeSenders: map[api.SignInMethod]auth.CodeSender{
			api.SignInMethodEmail: s.CodeSender,
			api.SignInMethodPhone: s.CodeSender,
		},
		MessageSenders: map[api.SignInMethod]notification.Sender{
			api.SignInMethodEmail: s.MessageSender,
			api.SignInMethodPhone: s.MessageSender,
		},
		PaymentGateway: s.PaymentGateway,
		RateLimit:      httpapi.RateLimit{RequestsPerMinute: 1_000_000},
	}
	for _, applyOption := range options {
		applyOption(&deps)
	}
	if deps.DB == nil {
		deps.DB = testdb.Open(t)
	}
	s.DB = deps.DB

	s.Server, err = server.New(deps)
	require.NoError(t, err)
	s.installCatalog()
	s.HTTP = httptest.NewServer(s.Router)
	t.Cleanup(s.HTTP.Close)
	return s
}

// ExecuteSQL runs a statement on the test's database, for a state that the API cannot produce.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.DB.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// StartBackgroundWork runs jobs and live updates until the test ends.
func (s *Server) StartBackgroundWork() {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.RunBackgroundWork(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		if err := <-result; err != nil {
			require.ErrorIs(s.t, err, context.Canceled)
		}
	})
}

// StartLiveUpdates runs live updates until the test ends. No job runs, so none changes the test's data.
func (s *Server) StartLiveUpdates() {
	var hub sync.WaitGroup
	hub.Go(func() { s.LiveUpdates.Run(s.t.Context()) })
	s.t.Cleanup(hub.Wait)
}
