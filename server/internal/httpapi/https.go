package httpapi

import (
	"net/http"
	"net/netip"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// RequireHTTPS sets HSTS on requests that arrived over TLS, directly or at one of trustedProxies,
// and refuses all others.
func RequireHTTPS(next http.Handler, trustedProxies []netip.Prefix) http.Handler {
	refusalHandler := setCommonHeaders(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		writeProblem(w, problem.New(api.ErrorCodeHTTPSRequired,
			"cleartext is accepted only from a trusted proxy that sends X-Forwarded-Proto: https"))
	}))
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.TLS == nil && !isForwardedHTTPS(r, trustedProxies) {
			refusalHandler.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Strict-Transport-Security", "max-age=31536000")
		next.ServeHTTP(w, r)
	})
}

func isForwardedHTTPS(r *http.Request, trustedProxies []netip.Prefix) bool {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil || r.Header.Get("X-Forwarded-Proto") != "https" {
		return false
	}
	return slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool {
		return prefix.Contains(peer.Addr())
	})
}
