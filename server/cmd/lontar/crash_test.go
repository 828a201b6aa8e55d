package main

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const attachmentKind = "familyCard"

// killingReader kills the process when an upload reaches it.
type killingReader struct{ process *serverProcess }

func (r killingReader) Read([]byte) (int, error) {
	r.process.kill()
	return 0, io.ErrUnexpectedEOF
}

// killDuringUpload sends more bytes than the sockets can buffer, so the server is reading them.
func (d *deployment) killDuringUpload(process *serverProcess, upload api.AttachmentUpload) {
	firstPart := bytes.NewReader(apitest.NewJPEG(strings.Repeat("x", 5_000_000)))
	err := d.sendRequest(d.NewAnonymousClient(), http.MethodPut, upload.UploadURL, io.MultiReader(firstPart, killingReader{process}))
	require.Error(d.t, err)
}

// waitUntilApplicationIsPaid reads the database, so the restarted process receives no request.
func (d *deployment) waitUntilApplicationIsPaid(application *apitest.Application) {
	d.WaitUntil(func(collect *assert.CollectT) {
		stored, err := d.Applications.GetApplication(d.t.Context(), application.Resident.Actor, application.ID)
		require.NoError(collect, err)
		require.Equal(collect, api.StatePaid, stored.State)
	})
}

func TestKillDuringReplacementUploadKeepsAcknowledgedFile(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	process := deployment.startServer()
	draft := deployment.NewApplicationInState(api.StateDraft)
	acknowledged := draft.Resident.UploadFile(draft.ID, attachmentKind, apitest.NewJPEG("acknowledged"))

	deployment.killDuringUpload(process, draft.Resident.CreateAttachment(draft.ID, attachmentKind))
	deployment.startServer()

	require.Equal(t, apitest.NewJPEG("acknowledged"), draft.Resident.DownloadAttachment(acknowledged.ID))
}

func TestUploadInterruptedByKillSucceedsOnRetry(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	process := deployment.startServer()
	draft := deployment.NewApplicationInState(api.StateDraft)
	upload := draft.Resident.CreateAttachment(draft.ID, attachmentKind)
	deployment.killDuringUpload(process, upload)
	deployment.startServer()

	draft.Resident.Put(upload.UploadURL, apitest.NewJPEG("retried")).RequireStatus(http.StatusOK)

	require.Equal(t, apitest.NewJPEG("retried"), draft.Resident.DownloadAttachment(upload.ID))
}

func TestChargeCreatedJustBeforeKillIsFoundAndRecordedAsPaid(t *testing.T) {
	t.Parallel()
	provider := startPaymentProvider(t)
	deployment := newDeployment(t)
	process := deployment.startServer(provider.environ...)
	application := deployment.NewApplicationInState(api.StateAwaitingPayment)
	provider.runBeforeNextResponse(createChargePath, process.kill)

	require.Error(t, deployment.sendRequest(application.Resident, http.MethodPost, application.GetPath("payments"), nil))
	deployment.startServer(provider.environ...)

	deployment.waitUntilApplicationIsPaid(application)
}

func TestPaymentInterruptedByKillDuringStatusQueryIsRecordedAsPaid(t *testing.T) {
	t.Parallel()
	provider := startPaymentProvider(t)
	deployment := newDeployment(t)
	process := deployment.startServer(provider.environ...)
	application := deployment.NewApplicationInState(api.StateAwaitingPayment)
	// Otherwise the poll that runs at start-up could record the payment before the kill.
	deployment.WaitForJobs("poll_payments")
	payment := application.Resident.StartPayment(application.ID)
	provider.runBeforeNextResponse(chargeStatusPath, process.kill)

	require.Error(t, deployment.sendRequest(application.Resident, http.MethodPost, "/payments/"+payment.ID.String()+"/sync", nil))
	deployment.startServer(provider.environ...)

	deployment.waitUntilApplicationIsPaid(application)
}
