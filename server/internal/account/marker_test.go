package account_test

import (
	"bytes"
	"encoding/hex"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

var (
	encryptedMarkers  = []string{markerNIK, markerKKNumber, markerFormValue, markerFileContent, markerAddressLine}
	cleartextMarkers  = []string{markerName, markerEmail, markerPhone, markerTrackingNo}
	allMarkers        = slices.Concat(encryptedMarkers, cleartextMarkers)
	markerIdentifiers = []string{markerEmail, "+62" + markerPhone}
)

// findMarkers matches any letter case, and hex, which is how PostgreSQL prints bytea.
func findMarkers(text string) []string {
	text = strings.ToLower(text)
	var foundMarkers []string
	for _, marker := range allMarkers {
		if strings.Contains(text, strings.ToLower(marker)) || strings.Contains(text, hex.EncodeToString([]byte(marker))) {
			foundMarkers = append(foundMarkers, marker)
		}
	}
	return foundMarkers
}

func queryStrings(t *testing.T, server *apitest.Server, query string) []string {
	rows, err := server.DB.Pool.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

// dumpDatabase returns every row of every table, including the job queue.
func dumpDatabase(t *testing.T, server *apitest.Server) string {
	var rows []string
	for _, tableName := range queryStrings(t, server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rows = append(rows, queryStrings(t, server, "SELECT t::text FROM "+pgx.Identifier{tableName}.Sanitize()+" AS t")...)
	}
	return strings.Join(rows, "\n")
}

// listPopulatedBinaryColumns finds what a marker search cannot: ciphertexts, HMACs and hashes.
func listPopulatedBinaryColumns(t *testing.T, server *apitest.Server) []string {
	const columnsQuery = `SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND data_type = 'bytea' AND table_name NOT IN ('river_job', 'encryption_keys')`
	return slices.DeleteFunc(queryStrings(t, server, columnsQuery), func(column string) bool {
		tableName, _, _ := strings.Cut(column, ".")
		return len(queryStrings(t, server, "SELECT '' FROM "+tableName+" WHERE "+column+" IS NOT NULL")) == 0
	})
}

func TestMarkerSearchFindsUnencryptedBytea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewResident()

	server.ExecuteSQL("UPDATE users SET profile_ciphertext = $1", []byte(markerNIK))

	require.Equal(t, []string{markerNIK}, findMarkers(dumpDatabase(t, server)))
}

func TestDatabaseContainsNoEncryptedValueInCleartext(t *testing.T) {
	t.Parallel()
	f := newMarkerFixture(t, markerEmail)

	require.Equal(t, cleartextMarkers, findMarkers(dumpDatabase(t, f.Server)))
}

func TestBlobsContainNoCleartext(t *testing.T) {
	t.Parallel()
	blobs := newMarkerFixture(t, markerEmail).ReadBlobs()

	require.NotEmpty(t, blobs)
	require.Empty(t, findMarkers(string(bytes.Join(blobs, nil))))
}

func TestLogsContainNoPersonalData(t *testing.T) {
	t.Parallel()
	for _, identifier := range markerIdentifiers {
		f := newMarkerFixture(t, identifier)
		f.runQueuedJobs()
		deleteAccount(f.resident)

		require.NotEmpty(t, f.logs.FindRecords(t, "account deleted"))
		require.Empty(t, findMarkers(f.logs.String()))
	}
}

func TestMetricsContainNoPersonalData(t *testing.T) {
	t.Parallel()
	f := newMarkerFixture(t, markerEmail)
	response := httptest.NewRecorder()

	f.Metrics.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	require.Contains(t, response.Body.String(), `route="/queue/search"`)
	require.Empty(t, findMarkers(response.Body.String()))
}

func TestDeletionLeavesNoPersonalDataInDatabase(t *testing.T) {
	t.Parallel()
	for _, identifier := range markerIdentifiers {
		f := newMarkerFixture(t, identifier)

		deleteAccount(f.resident)

		require.Empty(t, findMarkers(dumpDatabase(t, f.Server)))
	}
}

func TestDeletionLeavesNoCiphertextOrHash(t *testing.T) {
	t.Parallel()
	f := newMarkerFixture(t, markerEmail)
	f.admin.Post("/auth/sign-out", api.RefreshTokenInput{RefreshToken: f.admin.Tokens.RefreshToken})
	require.NotEmpty(t, listPopulatedBinaryColumns(t, f.Server))

	deleteAccount(f.resident)

	require.Empty(t, listPopulatedBinaryColumns(t, f.Server))
}

func TestDeletionLeavesNoBlob(t *testing.T) {
	t.Parallel()
	f := newMarkerFixture(t, markerEmail)

	deleteAccount(f.resident)
	f.runQueuedJobs()

	require.Empty(t, f.ReadBlobs())
}

func TestNotificationQueuedBeforeDeletionIsNotSent(t *testing.T) {
	t.Parallel()
	f := newMarkerFixture(t, markerEmail)

	deleteAccount(f.resident)
	f.runQueuedJobs()

	require.Empty(t, f.MessageSender.ListMessages(markerEmail))
}
