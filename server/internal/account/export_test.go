package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/testkit/apitest"
)

func downloadExport(t *testing.T, resident *apitest.Client) *zip.Reader {
	response := resident.Get("/me/export")
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	return archive
}

func readEntry(t *testing.T, archive *zip.Reader, name string) []byte {
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return content
}

func decodeEntry[T any](t *testing.T, archive *zip.Reader, name string) T {
	var value T
	require.NoError(t, json.Unmarshal(readEntry(t, archive, name), &value))
	return value
}

func TestExportContainsSameRecordsAsAPI(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDelivered, apitest.WithFee(apitest.DefaultFee))
	resident := application.Resident

	archive := downloadExport(t, resident)

	require.Equal(t, getProfile(resident), decodeEntry[api.UserProfile](t, archive, "profile.json"))
	require.Equal(t, listAddresses(resident), decodeEntry[[]api.Address](t, archive, "addresses.json"))
	require.Equal(t, []any{apitest.Decode[any](resident.Get(application.GetPath()))}, decodeEntry[[]any](t, archive, "applications.json"))
	require.Equal(t, application.Events, decodeEntry[[]api.StageEvent](t, archive, "events.json"))
	require.Equal(t, application.Payments, decodeEntry[[]api.Payment](t, archive, "payments.json"))
}

func TestExportContainsConsentOfEachSubmission(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	application.Resident.CreateDraft(apitest.WithDocumentCode(api.DocumentCodeKK))

	archive := downloadExport(t, application.Resident)

	require.Equal(t, []map[string]string{{
		"applicationId": application.ID.String(),
		"noticeVersion": catalog.PrivacyNoticeVersion,
		"acceptedAt":    "2027-01-04T02:00:00Z",
	}}, decodeEntry[[]map[string]string](t, archive, "consents.json"))
}

func TestExportContainsEveryPageOfAccessLog(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	for range 45 {
		application.GetAs(server.NewUser(api.RoleOfficer))
	}

	entries := decodeEntry[[]api.AccessLogEntry](t, downloadExport(t, application.Resident), "access-log.json")

	require.Len(t, entries, 45)
	require.Equal(t, getAccessLogPage(application.Resident, "?limit=100").Items, entries)
}

func TestExportContainsDecryptedAttachmentsUnderReference(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	archive := downloadExport(t, application.Resident)

	require.NotEmpty(t, application.Attachments)
	for _, attachment := range application.Attachments {
		entryName := "attachments/" + *application.Reference + "/" + attachment.Kind + ".jpg"
		require.Equal(t, apitest.NewJPEG(attachment.Kind), readEntry(t, archive, entryName))
	}
}

func TestExportContainsOnlyFinishedUploadsOfDraft(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewApplicationInState(api.StateDraft)
	definitions := draft.DocumentType.RequiredAttachments
	draft.Resident.UploadFile(draft.ID, definitions[0].Kind, []byte("%PDF-1.7"))
	draft.Resident.CreateAttachment(draft.ID, definitions[1].Kind)

	entryNames, err := fs.Glob(downloadExport(t, draft.Resident), "attachments/*/*")

	require.NoError(t, err)
	require.Equal(t, []string{"attachments/draft-" + draft.ID.String() + "/" + definitions[0].Kind + ".pdf"}, entryNames)
}

func TestExportContainsNothingOfOtherResidents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateDelivered, apitest.WithFee(apitest.DefaultFee))

	archive := downloadExport(t, server.NewUser(api.RoleResident))

	require.Len(t, archive.File, 7)
	for _, name := range []string{"addresses", "applications", "events", "payments", "consents", "access-log"} {
		require.Equal(t, "[]", string(readEntry(t, archive, name+".json")), name)
	}
}

func TestMissingBlobAbortsExportDownload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)
	definitions := draft.DocumentType.RequiredAttachments
	// Random bytes do not compress, so they fill the write buffers and the response starts.
	randomBytes := make([]byte, 256<<10)
	_, _ = rand.NewChaCha8([32]byte{}).Read(randomBytes)
	draft.Resident.UploadFile(draft.ID, definitions[0].Kind, apitest.NewJPEG(string(randomBytes)))
	server.Clock.Advance(time.Second)
	lastAttachment := draft.Resident.UploadAttachment(draft.ID, definitions[1].Kind)
	server.ExecuteSQL("UPDATE attachments SET storage_key = gen_random_uuid() WHERE id = $1", lastAttachment.ID)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.HTTP.URL+"/me/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+draft.Resident.Tokens.AccessToken)

	response, err := server.HTTP.Client().Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
