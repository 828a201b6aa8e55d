package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

var signInCodePattern = regexp.MustCompile(`\d{6}`)

func (d *deployment) signInByEmail(identifier string) *apitest.Client {
	client := d.NewAnonymousClient()
	client.Post("/auth/request-code", api.CodeRequest{Identifier: identifier}).RequireStatus(http.StatusOK)
	emailBody, err := io.ReadAll(d.receiveEmail().Body)
	require.NoError(d.t, err)
	verification := api.CodeVerification{Identifier: identifier, Code: string(signInCodePattern.Find(emailBody))}
	client.Tokens = apitest.Decode[api.TokenPair](client.Post("/auth/verify", verification))
	return client
}

func TestApplicationGoesFromSignInToPaidOverHTTPSAndWSS(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	require.Zero(t, runLontar(t, deployment.environ, "create-admin", "budi@example.com", "Budi Santoso").exitCode)
	deployment.startServer(startPaymentProvider(t).environ...)
	officer := deployment.signInByEmail("budi@example.com")
	resident := deployment.signInByEmail("siti@example.com")
	resident.Put("/me", apitest.NewProfileInput()).RequireStatus(http.StatusOK)
	application := deployment.NewApplicationInState(api.StateAwaitingPayment, apitest.WithResident(resident), apitest.WithOfficer(officer))
	socket := resident.SubscribeToUpdates()

	resident.SyncPayment(resident.StartPayment(application.ID).ID)

	paidApplication := application.GetAs(resident)
	require.Equal(t, api.StatePaid, paidApplication.State)
	update := socket.ReadUpdate()
	for update.Version < paidApplication.Version {
		update = socket.ReadUpdate()
	}
	require.Equal(t, apitest.Update{ApplicationID: application.ID, Version: paidApplication.Version}, update)
}

func TestMinimalSettingsOfferEmailSignInAndNoPayments(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.startServer()

	details := apitest.Decode[api.Office](deployment.NewAnonymousClient().Get("/office"))

	require.Equal(t, []api.SignInMethod{api.SignInMethodEmail}, details.SignInMethods)
	require.False(t, details.PaymentsEnabled)
}

// startRecordingServer answers every request with status.
func startRecordingServer(t *testing.T, status int) (baseURL string, requests <-chan *http.Request) {
	received := make(chan *http.Request, 10)
	httpServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		received <- r.Clone(r.Context())
		w.WriteHeader(status)
	}))
	t.Cleanup(httpServer.Close)
	return httpServer.URL, received
}

func TestKannelSettingsSendSignInCodesBySMS(t *testing.T) {
	t.Parallel()
	kannelURL, requests := startRecordingServer(t, http.StatusAccepted)
	deployment := newDeployment(t)
	deployment.startServer("KANNEL_URL="+kannelURL, "KANNEL_USERNAME=lontar", "KANNEL_PASSWORD=secret")

	response := deployment.NewAnonymousClient().Post("/auth/request-code", api.CodeRequest{Identifier: "0812-3456-7890"})

	response.RequireStatus(http.StatusOK)
	require.Equal(t, "+6281234567890", (<-requests).Header.Get("X-Kannel-To"))
}

func TestS3SettingsStoreAttachmentsInBucket(t *testing.T) {
	t.Parallel()
	endpoint, requests := startRecordingServer(t, http.StatusOK)
	deployment := newDeployment(t)
	deployment.startServer("BLOB_DIRECTORY=", "S3_ENDPOINT="+endpoint, "S3_BUCKET=registry", "S3_ACCESS_KEY_ID=id", "S3_SECRET_ACCESS_KEY=secret")
	draft := deployment.NewApplicationInState(api.StateDraft)

	draft.Resident.UploadAttachment(draft.ID, "familyCard")

	require.Len(t, requests, 1)
	require.Regexp(t, "^/registry/", (<-requests).URL.Path)
}

func TestServeRefusesReplacedEncryptionKey(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.startServer().kill()

	result := runLontar(t, append(deployment.environ, "ENCRYPTION_KEYS=1:"+encodeKey("b")), "serve")

	result.requireFailure(t, "ENCRYPTION_KEYS does not match the stored data: key 1 differs")
}

func TestTerminationSignalExitsCleanlyWithOpenWebSocket(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	process := deployment.startServer()
	deployment.NewResident().SubscribeToUpdates()

	require.Zero(t, process.signalAndWait(syscall.SIGTERM))
}
