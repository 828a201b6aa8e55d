package startup_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func getStartupData(client *apitest.Client) api.StartupData {
	return apitest.Decode[api.StartupData](client.Get("/startup"))
}

func TestResidentStartupDataEqualsSeparateResponses(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateReadyForPickup)
	resident := application.Resident

	data := getStartupData(resident)

	require.Equal(t, api.StartupData{
		ChangeCursor:  data.ChangeCursor,
		Profile:       apitest.Decode[api.UserProfile](resident.Get("/me")),
		Office:        apitest.Decode[api.Office](resident.Get("/office")),
		DocumentTypes: apitest.Decode[api.DocumentTypeList](resident.Get("/document-types")),
		Home: &api.HomeData{
			Applications:       apitest.Decode[api.ApplicationPage](resident.Get("/applications?limit=100")),
			ApplicationDetails: []api.Application{application.GetAs(resident)},
			Notifications:      apitest.Decode[api.NotificationPage](resident.Get("/notifications")),
		},
	}, data)
}

func TestStaffStartupDataEqualsSeparateResponses(t *testing.T) {
	t.Parallel()
	officer := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted).Officer

	data := getStartupData(officer)

	require.Equal(t, api.StartupData{
		ChangeCursor:  data.ChangeCursor,
		Profile:       apitest.Decode[api.UserProfile](officer.Get("/me")),
		Office:        apitest.Decode[api.Office](officer.Get("/office")),
		DocumentTypes: apitest.Decode[api.DocumentTypeList](officer.Get("/document-types")),
		Queue:         new(apitest.Decode[api.QueuePage](officer.Get("/queue?segment=review"))),
	}, data)
}

func TestStaffStartupWritesNoAccessLogEntry(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	getStartupData(application.Officer)

	require.Empty(t, application.Resident.ListAccessLog())
}

func TestStartupDataHasNoDetailOfFinishedApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateCollected, api.StateDelivered, api.StateRejected, api.StateCancelled} {
		resident := server.NewApplicationInState(state).Resident

		require.Empty(t, getStartupData(resident).Home.ApplicationDetails, state)
	}
}

func TestStartupDataHasAtMostFiveDetails(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()
	for range 6 {
		resident.CreateDraft()
	}

	home := getStartupData(resident).Home

	require.Len(t, home.Applications.Items, 6)
	require.Len(t, home.ApplicationDetails, 5)
}
