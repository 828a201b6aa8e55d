package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/payment"
	"lontar/server/testkit/testdb"
)

func newSettings(t *testing.T) devSettings {
	return devSettings{DatabaseURL: testdb.AcquireDatabase(t), DataDirectory: t.TempDir()}
}

func startDevServer(t *testing.T, settings devSettings) *devServer {
	dev, err := newDevServer(t.Context(), settings, io.Discard)
	require.NoError(t, err)
	t.Cleanup(dev.db.Pool.Close)
	return dev
}

func (s *devServer) sendRequest(method, target, body string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, target, strings.NewReader(body))
	request.Header.Set("Origin", "http://localhost:8081")
	recorder := httptest.NewRecorder()
	s.ServeHTTP(recorder, request)
	return recorder
}

func TestLatestCodeIsFoundByAnySpellingOfIdentifier(t *testing.T) {
	t.Parallel()
	dev := startDevServer(t, newSettings(t))
	dev.sendRequest(http.MethodPost, "/auth/request-code", `{"identifier": "+62 812 3456 7890"}`)

	response := dev.sendRequest(http.MethodGet, "/dev/codes?identifier=0812-3456-7890", "")

	require.Regexp(t, `^{"code":"\d{6}"}`, response.Body.String())
}

func TestClockRouteAdvancesClock(t *testing.T) {
	t.Parallel()
	dev := startDevServer(t, newSettings(t))
	startTime := dev.clock.Now()

	dev.sendRequest(http.MethodPost, "/dev/clock", `{"advanceSeconds": 86400}`)

	require.Equal(t, 24*time.Hour, dev.Auth.Clock.Now().Sub(startTime).Round(time.Hour))
}

func TestDateHeaderFollowsDevClock(t *testing.T) {
	t.Parallel()
	dev := startDevServer(t, newSettings(t))
	dev.clock.Advance(24 * time.Hour)

	date, err := http.ParseTime(dev.sendRequest(http.MethodGet, "/health", "").Header().Get("Date"))

	require.NoError(t, err)
	require.Equal(t, 24*time.Hour, time.Until(date).Round(time.Hour))
}

func TestCheckoutURLServesCheckoutPage(t *testing.T) {
	t.Parallel()
	dev := startDevServer(t, newSettings(t))
	checkoutURL, err := dev.Payments.Gateway.CreateCharge(t.Context(), payment.Charge{ProviderRef: "REF1", Amount: 25_000})
	require.NoError(t, err)

	require.Contains(t, dev.sendRequest(http.MethodGet, checkoutURL, "").Body.String(), "Rp25.000")
}

func TestAnyOriginIsAllowed(t *testing.T) {
	t.Parallel()
	response := startDevServer(t, newSettings(t)).sendRequest(http.MethodGet, "/health", "")

	require.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
}
