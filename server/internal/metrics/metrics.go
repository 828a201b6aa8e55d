// Package metrics collects one replica's Prometheus metrics.
package metrics

import (
	"context"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds the metrics, and serves them as an http.Handler.
type Registry struct {
	http.Handler
	requestDuration *prometheus.HistogramVec
}

// NewRegistry registers the request, connection pool, Go runtime and process metrics.
func NewRegistry(pool *pgxpool.Pool) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerPoolMetrics(factory, pool)
	return &Registry{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "lontar_http_request_duration_seconds",
			Help: "Duration of HTTP requests.",
		}, []string{"method", "route", "code"}),
	}
}

// MeasureRequests is chi middleware. Its route label is the pattern, so no ID reaches a metric.
func (r *Registry) MeasureRequests(next http.Handler) http.Handler {
	getRoutePattern := func(ctx context.Context) string { return chi.RouteContext(ctx).RoutePattern() }
	return promhttp.InstrumentHandlerDuration(r.requestDuration, next, promhttp.WithLabelFromCtx("route", getRoutePattern))
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "lontar_database_connections_acquired",
		Help: "Pool connections in use.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "lontar_database_connections_max",
		Help: "Maximum size of the pool.",
	}, func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "lontar_database_acquire_wait_seconds_total",
		Help: "Time spent waiting for a connection while the pool was empty.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}
