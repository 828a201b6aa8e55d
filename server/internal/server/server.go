// Package server wires the services together. Each entry point supplies its own Dependencies.
package server

import (
	"context"
	"log/slog"
	"maps"
	"slices"

	"github.com/go-chi/chi/v5"
	"golang.org/x/sync/errgroup"

	"lontar/server/api"
	"lontar/server/internal/account"
	"lontar/server/internal/application"
	"lontar/server/internal/attachment"
	"lontar/server/internal/auth"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/httpapi"
	"lontar/server/internal/jobs"
	"lontar/server/internal/live"
	"lontar/server/internal/metrics"
	"lontar/server/internal/notification"
	"lontar/server/internal/payment"
	"lontar/server/internal/receipt"
	"lontar/server/internal/report"
	"lontar/server/internal/snap"
	"lontar/server/internal/startup"
)

// Dependencies are the resources and adapters that differ between entry points.
type Dependencies struct {
	DB             *database.DB
	Keyring        *encryption.Keyring
	Clock          clock.Clock
	Logger         *slog.Logger
	CodeSenders    map[api.SignInMethod]auth.CodeSender
	MessageSenders map[api.SignInMethod]notification.Sender
	Blobs          blobstore.Store
	AllowedOrigins []string
	RateLimit      httpapi.RateLimit
	// PaymentGateway is nil when the office collects no fees.
	PaymentGateway payment.Gateway
	// SMSCodesPerHour is zero for the default cap.
	SMSCodesPerHour int
}

// Server is one replica: its services, its routes and its background work.
type Server struct {
	httpapi.Services
	Router   chi.Router
	Metrics  *metrics.Registry
	jobQueue *jobs.Queue
}

// New builds a Server. It starts no goroutine.
func New(deps Dependencies) (*Server, error) {
	jobQueue, err := jobs.NewQueue(deps.DB, deps.Logger)
	if err != nil {
		return nil, err
	}
	services := newServices(deps, jobQueue)
	services.Auth.RegisterJobs(jobQueue)
	services.Attachments.RegisterJobs(jobQueue)
	services.Notifications.RegisterJobs(jobQueue)
	services.Payments.RegisterJobs(jobQueue)

	metricsRegistry := metrics.NewRegistry(deps.DB.Pool)
	router, err := httpapi.NewRouter(&httpapi.Handlers{
		Services:       services,
		Logger:         deps.Logger,
		AllowedOrigins: deps.AllowedOrigins,
		RateLimit:      deps.RateLimit,
		Metrics:        metricsRegistry,
		PingDatabase:   deps.DB.Pool.Ping,
	})
	if err != nil {
		return nil, err
	}
	// The SNAP standard defines this route, so it is not part of openapi.yaml.
	if gateway, isSNAP := deps.PaymentGateway.(*snap.Gateway); isSNAP {
		router.Post(gateway.NotificationPath(), gateway.NewNotificationHandler(services.Payments.SyncCharge, deps.Logger))
	}
	return &Server{Services: services, Router: router, Metrics: metricsRegistry, jobQueue: jobQueue}, nil
}

// RunBackgroundWork blocks until ctx is cancelled and the work has stopped.
func (s *Server) RunBackgroundWork(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.jobQueue.Run(ctx) })
	group.Go(func() error {
		s.LiveUpdates.Run(ctx)
		return nil
	})
	return group.Wait()
}

func newServices(deps Dependencies, jobQueue *jobs.Queue) httpapi.Services {
	var services httpapi.Services
	services.Auth = &auth.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger, Keyring: deps.Keyring,
		CodeSenders: deps.CodeSenders, SMSCodesPerHour: deps.SMSCodesPerHour,
	}
	services.Catalog = &catalog.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger,
		SignInMethods: slices.Sorted(maps.Keys(deps.CodeSenders)), PaymentsEnabled: deps.PaymentGateway != nil,
	}
	services.Applications = &application.Service{
		DB: deps.DB, Clock: deps.Clock, Keyring: deps.Keyring, Jobs: jobQueue,
		PaymentsEnabled: deps.PaymentGateway != nil,
	}
	services.Attachments = &attachment.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger, Keyring: deps.Keyring,
		Applications: services.Applications, Blobs: deps.Blobs,
	}
	services.Payments = &payment.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger, Keyring: deps.Keyring,
		Applications: services.Applications, Gateway: deps.PaymentGateway,
	}
	services.Accounts = &account.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger, Keyring: deps.Keyring,
		Auth: services.Auth, Catalog: services.Catalog, Applications: services.Applications, Attachments: services.Attachments,
	}
	services.Notifications = &notification.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger,
		Catalog: services.Catalog, Senders: deps.MessageSenders,
	}
	services.Receipts = &receipt.Service{
		DB: deps.DB, Clock: deps.Clock,
		Applications: services.Applications,
	}
	services.Reports = &report.Service{
		DB: deps.DB, Clock: deps.Clock, Logger: deps.Logger,
		Catalog: services.Catalog,
	}
	services.LiveUpdates = live.NewHub(deps.DB, services.Auth, deps.Clock, deps.Logger)
	services.Startup = &startup.Service{
		Accounts: services.Accounts, Catalog: services.Catalog, Applications: services.Applications,
		Notifications: services.Notifications, LiveUpdates: services.LiveUpdates,
	}
	return services
}
