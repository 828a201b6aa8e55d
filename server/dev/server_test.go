package main

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/payment"
	"lontar/server/testkit/testdb"
)

// newSettings names a database that does not exist yet, and drops it when the test ends.
func newSettings(t *testing.T) devSettings {
	existingDatabaseURL := testdb.AcquireDatabase(t)
	conn, err := pgx.Connect(t.Context(), existingDatabaseURL)
	require.NoError(t, err)
	databaseName := "lontar_dev_test_" + rand.Text()
	t.Cleanup(func() {
		ctx := context.Background()
		require.NoError(t, errors.Join(dropDatabase(ctx, conn, databaseName), conn.Close(ctx)))
	})
	databaseURL, err := url.Parse(existingDatabaseURL)
	require.NoError(t, err)
	databaseURL.Path = "/" + databaseName
	return devSettings{DatabaseURL: databaseURL.String(), DataDirectory: t.TempDir()}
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

func countStaffAfterRestart(t *testing.T, resetDatabase bool) int {
	settings := newSettings(t)
	_, err := startDevServer(t, settings).Accounts.CreateAdministrator(t.Context(), "budi@example.com", "Budi Santoso")
	require.NoError(t, err)
	settings.ResetDatabase = resetDatabase
	staff, err := startDevServer(t, settings).Accounts.ListStaff(t.Context())
	require.NoError(t, err)
	return len(staff.Items)
}

func TestRestartKeepsData(t *testing.T) {
	t.Parallel()
	require.Equal(t, 1, countStaffAfterRestart(t, false))
}

func TestResetEmptiesDatabase(t *testing.T) {
	t.Parallel()
	require.Zero(t, countStaffAfterRestart(t, true))
}

func TestResetRemovesOnlyTheBlobsOfItsDatabase(t *testing.T) {
	t.Parallel()
	settings := newSettings(t)
	settings.ResetDatabase = true
	ownDirectory, err := prepareStorage(t.Context(), settings)
	require.NoError(t, err)
	otherDirectory := filepath.Join(settings.DataDirectory, "other_database")
	require.NoError(t, errors.Join(os.Mkdir(ownDirectory, 0o700), os.Mkdir(otherDirectory, 0o700)))

	_, err = prepareStorage(t.Context(), settings)

	require.NoError(t, err)
	require.NoDirExists(t, ownDirectory)
	require.DirExists(t, otherDirectory)
}

func TestUnreachablePostgreSQLNamesDatabaseURL(t *testing.T) {
	t.Parallel()
	emptySocketDirectory := t.TempDir()

	_, err := newDevServer(t.Context(), devSettings{DatabaseURL: "postgres:///lontar?host=" + emptySocketDirectory}, io.Discard)

	require.ErrorContains(t, err, "PostgreSQL is unreachable; start it or set DATABASE_URL")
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
