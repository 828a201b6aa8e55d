package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

type statusPair struct{ request, deletion int }

func sendDuringDeletion(resident *apitest.Client, method, path string, body any) statusPair {
	responses := apitest.SendConcurrently(2, func(index int) *apitest.Response {
		if index == 0 {
			return resident.Do(method, path, body)
		}
		return resident.Delete("/me")
	})
	return statusPair{request: responses[0].Status, deletion: responses[1].Status}
}

func TestEitherConcurrentSubmitOrDeletionSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 20 {
		draft := server.NewApplicationInState(api.StateDraft)
		draft.UploadRequiredAttachments()

		statuses := sendDuringDeletion(draft.Resident, http.MethodPost, draft.GetPath("submit"), api.SubmitInput{ConsentAccepted: true})

		require.Contains(t, []statusPair{
			{request: http.StatusOK, deletion: http.StatusConflict},
			{request: http.StatusUnauthorized, deletion: http.StatusNoContent},
		}, statuses)
	}
}

func TestUploadDuringDeletionLeavesNoBlob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 20 {
		draft := server.NewApplicationInState(api.StateDraft)
		upload := draft.Resident.CreateAttachment(draft.ID, draft.DocumentType.RequiredAttachments[0].Kind)

		statuses := sendDuringDeletion(draft.Resident, http.MethodPut, upload.UploadURL, apitest.NewJPEG("content"))

		require.Equal(t, http.StatusNoContent, statuses.deletion)
	}
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.Attachments.DeleteUnusedAttachments(t.Context()))
	require.Empty(t, server.ReadBlobs())
}
