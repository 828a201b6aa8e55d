package sampledata_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/sampledata"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

func signIn(testServer *apitest.Server, identifier string) *apitest.Client {
	client := testServer.NewAnonymousClient()
	client.Tokens = apitest.Decode[api.TokenPair](testServer.SignIn(identifier))
	return client
}

func queryValue[T any](t *testing.T, testServer *apitest.Server, query string) (value T) {
	require.NoError(t, testServer.DB.Pool.QueryRow(t.Context(), query).Scan(&value))
	return value
}

// The subtests share one load, which takes seconds.
func TestSampleData(t *testing.T) {
	t.Parallel()
	var deps *server.Dependencies
	testServer := apitest.NewServer(t, func(serverDeps *server.Dependencies) { deps = serverDeps })
	require.NoError(t, sampledata.Load(t.Context(), *deps))
	resident := signIn(testServer, "resident@example.test")
	administrator := signIn(testServer, "admin@example.test")

	t.Run("gives each test login its role", func(t *testing.T) {
		for identifier, expectedRole := range map[string]api.Role{
			"resident@example.test": api.RoleResident,
			"officer@example.test":  api.RoleOfficer,
			"officer2@example.test": api.RoleOfficer,
			"admin@example.test":    api.RoleAdmin,
		} {
			require.Equal(t, expectedRole, apitest.Decode[api.UserProfile](signIn(testServer, identifier).Get("/me")).Role)
		}
	})

	t.Run("has an application in every state except the transient Approved", func(t *testing.T) {
		require.ElementsMatch(t, []string{
			"Draft", "Submitted", "Returned", "Resubmitted", "AwaitingPayment", "Paid", "Printed",
			"ReadyForPickup", "Dispatched", "Collected", "Delivered", "Rejected", "Cancelled",
		}, queryValue[[]string](t, testServer, "SELECT array_agg(DISTINCT state) FROM applications"))
	})

	t.Run("has an attachment of every file type", func(t *testing.T) {
		mimeTypes := queryValue[[]string](t, testServer, "SELECT array_agg(DISTINCT mime) FROM attachments")
		require.ElementsMatch(t, []string{"image/jpeg", "image/png", "application/pdf"}, mimeTypes)
	})

	t.Run("gives the resident a varied history", func(t *testing.T) {
		page := apitest.Decode[api.ApplicationPage](resident.Get("/applications"))
		expectedCounts := map[string]int{"Draft": 1, "Submitted": 1, "AwaitingPayment": 1, "ReadyForPickup": 1, "Collected": 1, "Rejected": 1}
		require.Equal(t, expectedCounts, page.StateCounts)
	})

	t.Run("leaves the resident two unread notifications", func(t *testing.T) {
		require.Equal(t, 2, apitest.Decode[api.NotificationPage](resident.Get("/notifications")).UnreadCount)
	})

	t.Run("has two overdue applications in review", func(t *testing.T) {
		require.Equal(t, 2, apitest.Decode[api.QueuePage](administrator.Get("/queue")).Counts.Overdue)
	})

	t.Run("raises every automatic flag", func(t *testing.T) {
		items := apitest.Decode[api.QueuePage](administrator.Get("/queue?flagged=true")).Items
		require.True(t, slices.ContainsFunc(items, func(item api.QueueItem) bool { return !item.AutoCheck.NIKFormat }))
		require.True(t, slices.ContainsFunc(items, func(item api.QueueItem) bool { return !item.AutoCheck.AgeOk }))
		require.True(t, slices.ContainsFunc(items, func(item api.QueueItem) bool { return item.AutoCheck.DuplicateOpen }))
	})

	t.Run("has a document type with a fee", func(t *testing.T) {
		require.Positive(t, testServer.GetDocumentType(api.DocumentCodeKTP).Fee)
	})

	t.Run("has one refund due", func(t *testing.T) {
		require.Len(t, apitest.Decode[api.RefundPage](administrator.Get("/refunds")).Items, 1)
	})

	t.Run("leaves no message to send", func(t *testing.T) {
		require.Zero(t, queryValue[int](t, testServer, "SELECT count(*) FROM river_job WHERE kind = 'notification'"))
	})

	t.Run("is loaded only once", func(t *testing.T) {
		expectedCount := queryValue[int](t, testServer, "SELECT count(*) FROM applications")
		require.NoError(t, sampledata.Load(t.Context(), *deps))
		require.Equal(t, expectedCount, queryValue[int](t, testServer, "SELECT count(*) FROM applications"))
	})
}
