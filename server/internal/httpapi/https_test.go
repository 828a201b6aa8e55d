package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/httpapi"
)

func sendCleartextRequest(peerAddress, forwardedProto string) *httptest.ResponseRecorder {
	next := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })
	request := httptest.NewRequest(http.MethodGet, "/health", nil)
	request.RemoteAddr = peerAddress
	request.Header.Set("X-Forwarded-Proto", forwardedProto)
	recorder := httptest.NewRecorder()
	httpapi.RequireHTTPS(next, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/28")}).ServeHTTP(recorder, request)
	return recorder
}

func TestHTTPSForwardedByTrustedProxyIsServedWithHSTS(t *testing.T) {
	t.Parallel()
	response := sendCleartextRequest("192.0.2.1:50000", "https")

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Equal(t, "max-age=31536000", response.Header().Get("Strict-Transport-Security"))
}

func TestOtherCleartextReturnsHTTPSRequired(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ peerAddress, forwardedProto string }{
		"untrusted peer claims HTTPS":  {"192.0.2.99:50000", "https"},
		"trusted proxy forwards HTTP":  {"192.0.2.1:50000", "http"},
		"trusted proxy omits protocol": {"192.0.2.1:50000", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := sendCleartextRequest(testCase.peerAddress, testCase.forwardedProto)

			require.Equal(t, http.StatusForbidden, response.Code)
			require.Contains(t, response.Body.String(), `"code":"https_required"`)
		})
	}
}
