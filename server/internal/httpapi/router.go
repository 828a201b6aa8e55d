// Package httpapi maps HTTP requests to service calls. It holds no SQL and no business rule.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"

	"lontar/server/api"
	"lontar/server/internal/account"
	"lontar/server/internal/application"
	"lontar/server/internal/attachment"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/live"
	"lontar/server/internal/metrics"
	"lontar/server/internal/notification"
	"lontar/server/internal/payment"
	"lontar/server/internal/problem"
	"lontar/server/internal/receipt"
	"lontar/server/internal/report"
	"lontar/server/internal/startup"
)

// Services are the domain services behind the API.
type Services struct {
	Auth          *auth.Service
	Accounts      *account.Service
	Catalog       *catalog.Service
	Applications  *application.Service
	Attachments   *attachment.Service
	Payments      *payment.Service
	Notifications *notification.Service
	Receipts      *receipt.Service
	Reports       *report.Service
	LiveUpdates   *live.Hub
	Startup       *startup.Service
}

// Handlers implements api.StrictServerInterface, with one file per resource.
type Handlers struct {
	Services
	Logger *slog.Logger
	// AllowedOrigins enables CORS for these origins. Phones need none.
	AllowedOrigins []string
	RateLimit      RateLimit
	Metrics        *metrics.Registry
	PingDatabase   func(context.Context) error
}

// NewRouter returns the API's routes with their middleware.
func NewRouter(h *Handlers) (chi.Router, error) {
	policies, err := loadOperationPolicies()
	if err != nil {
		return nil, err
	}
	validateBody, err := newValidationMiddleware()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(setCommonHeaders, h.Metrics.MeasureRequests, h.logRequests, h.recoverPanics)
	// The cors package treats an empty list as "allow every origin".
	if len(h.AllowedOrigins) > 0 {
		router.Use(allowOrigins(h.AllowedOrigins))
	}
	router.Use(resolveClientIP(h.RateLimit.TrustedProxies), weighSignInRequests, limitRequestRate(h.RateLimit.RequestsPerMinute))
	router.Use(compressLargeResponses())
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, problem.NewNotFound("route"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, problem.New(api.ErrorCodeMethodNotAllowed, "route does not accept %s", r.Method))
	})

	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{validateBody}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeDecodeError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []api.MiddlewareFunc{h.enforcePolicies(policies)},
		ErrorHandlerFunc: h.writeDecodeError,
	})
	router.Get("/application-updates", h.streamApplicationUpdates)
	return router, nil
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposedHeaders: []string{"Date", "Retry-After"},
		MaxAge:         600,
	})
}
