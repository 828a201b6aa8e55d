package live_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// getChangeCursor also returns an open socket, whose ready message proves that the hub was listening.
func getChangeCursor(client *apitest.Client) (string, *apitest.Socket) {
	socket := client.SubscribeToUpdates()
	return apitest.Decode[api.StartupData](client.Get("/startup")).ChangeCursor, socket
}

func readReadyMessage(t *testing.T, client *apitest.Client, changeCursor string) string {
	socket := client.DialUpdates()
	require.NoError(t, socket.WriteJSON(map[string]string{"accessToken": client.Tokens.AccessToken, "changeCursor": changeCursor}))
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

func TestReadyMessageReportsUnchangedData(t *testing.T) {
	t.Parallel()
	_, application := startWithApplication(t, api.StateSubmitted)
	changeCursor, _ := getChangeCursor(application.Resident)

	message := readReadyMessage(t, application.Resident, changeCursor)

	require.JSONEq(t, `{"ready": true, "unchanged": true}`, message)
}

func TestReadyMessageRequiresRefetchAfterMissedChange(t *testing.T) {
	t.Parallel()
	_, application := startWithApplication(t, api.StateSubmitted)
	changeCursor, socket := getChangeCursor(application.Resident)
	cancelApplication(application)
	socket.ReadUpdate()

	message := readReadyMessage(t, application.Resident, changeCursor)

	require.JSONEq(t, `{"ready": true}`, message)
}

func TestReadyMessageRequiresRefetchAfterLostListenConnection(t *testing.T) {
	t.Parallel()
	replica, application := startWithApplication(t, api.StateSubmitted)
	changeCursor, socket := getChangeCursor(application.Resident)
	terminateListenConnection(t, replica)
	socket.RequireClosed(websocket.CloseTryAgainLater)

	message := readReadyMessage(t, application.Resident, changeCursor)

	require.JSONEq(t, `{"ready": true}`, message)
}
