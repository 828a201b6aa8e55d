package snap_test

import (
	"context"
	"crypto"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/snap"
)

const (
	notificationPath      = "/v1.0/debit/notify"
	notificationTimestamp = "2027-01-04T09:05:00+07:00"
)

type notification struct{ body, timestamp, signature string }

func newNotificationBody(providerRef string) string {
	return fmt.Sprintf(`{"originalPartnerReferenceNo":%q,"latestTransactionStatus":"00"}`, providerRef)
}

func signNotification(t testing.TB, key *rsa.PrivateKey, path, body string) notification {
	t.Helper()
	digest := sha256.Sum256(fmt.Appendf(nil, "POST:%s:%x:%s", path, sha256.Sum256([]byte(body)), notificationTimestamp))
	signature, err := rsa.SignPKCS1v15(nil, key, crypto.SHA256, digest[:])
	require.NoError(t, err)
	return notification{body: body, timestamp: notificationTimestamp, signature: base64.StdEncoding.EncodeToString(signature)}
}

func newValidNotification(t testing.TB) notification {
	t.Helper()
	return signNotification(t, providerKey, notificationPath, newNotificationBody(providerRef))
}

// deliverNotification returns the response and each providerRef that the handler synced.
func deliverNotification(gateway *snap.Gateway, message notification, syncErr error) (*httptest.ResponseRecorder, []string) {
	var syncedRefs []string
	syncCharge := func(_ context.Context, providerRef string) error {
		syncedRefs = append(syncedRefs, providerRef)
		return syncErr
	}
	request := httptest.NewRequest(http.MethodPost, notificationPath, strings.NewReader(message.body))
	request.Header.Set("X-TIMESTAMP", message.timestamp)
	request.Header.Set("X-SIGNATURE", message.signature)
	response := httptest.NewRecorder()
	gateway.NewNotificationHandler(syncCharge, slog.New(slog.DiscardHandler)).ServeHTTP(response, request)
	return response, syncedRefs
}

func TestSignedNotificationSyncsItsCharge(t *testing.T) {
	t.Parallel()

	_, syncedRefs := deliverNotification(startProvider(t).newGateway(), newValidNotification(t), nil)

	require.Equal(t, []string{providerRef}, syncedRefs)
}

func TestSignedNotificationIsAcknowledged(t *testing.T) {
	t.Parallel()

	response, _ := deliverNotification(startProvider(t).newGateway(), newValidNotification(t), nil)

	require.Equal(t, http.StatusOK, response.Code)
	require.JSONEq(t, `{"responseCode":"2005600","responseMessage":"Successful"}`, response.Body.String())
}

func TestNotificationSignatureCoversTheMinifiedBody(t *testing.T) {
	t.Parallel()
	message := newValidNotification(t)
	message.body = strings.ReplaceAll(message.body, ",", ",\n  ") + "\n"

	response, _ := deliverNotification(startProvider(t).newGateway(), message, nil)

	require.Equal(t, http.StatusOK, response.Code)
}

func TestNotificationSignatureCoversThePathPrefixOfThePublicURL(t *testing.T) {
	t.Parallel()
	gateway := startProvider(t).newGateway(func(config *snap.Config) { config.PublicURL += "/api" })
	message := signNotification(t, providerKey, "/api"+notificationPath, newNotificationBody(providerRef))

	response, _ := deliverNotification(gateway, message, nil)

	require.Equal(t, http.StatusOK, response.Code)
}

func TestNotificationIsNotAcknowledgedWhenSyncFails(t *testing.T) {
	t.Parallel()

	response, _ := deliverNotification(startProvider(t).newGateway(), newValidNotification(t), errors.New("connection refused"))

	require.Equal(t, http.StatusInternalServerError, response.Code)
}

func TestInvalidNotificationIsRejectedWithoutSync(t *testing.T) {
	t.Parallel()
	valid := newValidNotification(t)
	signBody := func(body string) notification { return signNotification(t, providerKey, notificationPath, body) }
	testCases := map[string]struct {
		message        notification
		expectedStatus int
	}{
		"no signature":         {notification{valid.body, valid.timestamp, ""}, http.StatusUnauthorized},
		"signature not base64": {notification{valid.body, valid.timestamp, "%%%"}, http.StatusUnauthorized},
		"changed body":         {notification{newNotificationBody("OTHER"), valid.timestamp, valid.signature}, http.StatusUnauthorized},
		"changed timestamp":    {notification{valid.body, "2027-01-05T09:05:00+07:00", valid.signature}, http.StatusUnauthorized},
		"other key":            {signNotification(t, merchantKey, notificationPath, valid.body), http.StatusUnauthorized},
		"other path":           {signNotification(t, providerKey, "/other", valid.body), http.StatusUnauthorized},
		"malformed JSON":       {signBody("{"), http.StatusBadRequest},
		"no reference":         {signBody("{}"), http.StatusBadRequest},
		"numeric reference":    {signBody(`{"originalPartnerReferenceNo":1}`), http.StatusBadRequest},
		"NUL in reference":     {signBody(`{"originalPartnerReferenceNo":"A\u0000"}`), http.StatusBadRequest},
		"body above 64 KB":     {signBody(newNotificationBody(strings.Repeat("A", 64<<10))), http.StatusRequestEntityTooLarge},
	}
	gateway := startProvider(t).newGateway()
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			response, syncedRefs := deliverNotification(gateway, testCase.message, nil)

			require.Equal(t, testCase.expectedStatus, response.Code)
			require.Empty(t, syncedRefs)
		})
	}
}

func FuzzNotificationSyncsOnlyWhatTheProviderSigned(f *testing.F) {
	gateway := startProvider(f).newGateway()
	valid := newValidNotification(f)
	f.Add(valid.body, valid.timestamp, valid.signature)
	f.Add(newNotificationBody("OTHER"), valid.timestamp, valid.signature)
	f.Add("", "", "")

	f.Fuzz(func(t *testing.T, body, timestamp, signature string) {
		response, syncedRefs := deliverNotification(gateway, notification{body, timestamp, signature}, nil)

		require.Less(t, response.Code, http.StatusInternalServerError)
		if len(syncedRefs) > 0 {
			require.Equal(t, []string{providerRef}, syncedRefs)
			require.Equal(t, valid.timestamp, timestamp)
		}
	})
}

func FuzzSignedNotificationIsAcknowledgedOnlyAfterSync(f *testing.F) {
	gateway := startProvider(f).newGateway()
	for _, body := range []string{newNotificationBody(providerRef), "null", "[]", `{"originalPartnerReferenceNo":{}}`} {
		f.Add(body)
	}

	f.Fuzz(func(t *testing.T, body string) {
		response, syncedRefs := deliverNotification(gateway, signNotification(t, providerKey, notificationPath, body), nil)

		require.Less(t, response.Code, http.StatusInternalServerError)
		require.Equal(t, response.Code == http.StatusOK, len(syncedRefs) == 1)
	})
}
