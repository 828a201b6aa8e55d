package httpapi

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// A sign-in request sends a message or tries a code, so the default limit admits only 300 a minute.
const signInRequestWeight = 20

// RateLimit caps the requests that one replica accepts from one client IP address.
type RateLimit struct {
	RequestsPerMinute int
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []netip.Prefix
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	var cidrs []string
	for _, prefix := range trustedProxies {
		cidrs = append(cidrs, prefix.String())
	}
	return middleware.ClientIPFromXFF(cidrs...)
}

func weighSignInRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/auth/request-code" || r.URL.Path == "/auth/verify" {
			r = r.WithContext(httprate.WithIncrement(r.Context(), signInRequestWeight))
		}
		next.ServeHTTP(w, r)
	})
}

func limitRequestRate(requestsPerMinute int) func(http.Handler) http.Handler {
	getClientKey := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	}
	refuseRequest := func(w http.ResponseWriter, _ *http.Request) {
		writeProblem(w, problem.New(api.ErrorCodeRateLimited, "client IP address exceeds %d requests per minute", requestsPerMinute).
			WithParam("limit", requestsPerMinute))
	}
	return httprate.LimitBy(requestsPerMinute, time.Minute, getClientKey,
		httprate.WithLimitHandler(refuseRequest),
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}),
	)
}
