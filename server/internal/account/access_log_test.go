package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func getAccessLogPage(resident *apitest.Client, query string) api.AccessLogPage {
	return apitest.Decode[api.AccessLogPage](resident.Get("/me/access-log" + query))
}

func TestAccessLogNamesOfficerApplicationAndTime(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	application.GetAs(application.Officer)

	require.Equal(t, []api.AccessLogEntry{{
		ID:            "1",
		ApplicationID: application.ID,
		Reference:     *application.Reference,
		TypeCode:      api.DocumentCodeKTP,
		TypeName:      application.DocumentType.Name,
		OfficerName:   getProfile(application.Officer).FullName,
		At:            apitest.StartTime,
	}}, application.Resident.ListAccessLog())
}

func TestAccessLogLabelsAttachmentRead(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReturned)
	definition := application.DocumentType.RequiredAttachments[0]
	attachment := application.Resident.UploadAttachment(application.ID, definition.Kind)

	application.Officer.DownloadAttachment(attachment.ID)

	require.Equal(t, &definition.Label, application.Resident.ListAccessLog()[0].AttachmentLabel)
}

func TestAccessLogOmitsEntriesOfOtherResidents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	application.GetAs(application.Officer)

	require.Empty(t, server.NewResident().ListAccessLog())
}

func TestAccessLogIsPaginatedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	application.GetAs(application.Officer)
	server.Clock.Advance(time.Minute)
	application.GetAs(server.NewUser(api.RoleOfficer))

	firstPage := getAccessLogPage(application.Resident, "?limit=1")
	lastPage := getAccessLogPage(application.Resident, "?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, apitest.StartTime.Add(time.Minute), firstPage.Items[0].At)
	require.Equal(t, apitest.StartTime, lastPage.Items[0].At)
	require.Nil(t, lastPage.NextCursor)
}
