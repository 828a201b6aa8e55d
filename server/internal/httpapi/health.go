package httpapi

import (
	"context"
	"time"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements GET /health.
func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /ready.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.PingDatabase(ctx); err != nil {
		h.Logger.WarnContext(ctx, "readiness check failed", "error", err)
		return nil, problem.New(api.ErrorCodeServiceUnavailable, "database is unreachable")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
