package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const closeUnauthorized = 4401

func signOut(client *apitest.Client, tokens api.TokenPair) {
	client.Post("/auth/sign-out", api.RefreshTokenInput{RefreshToken: tokens.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func TestSocketWithOriginHeaderReceivesUpdates(t *testing.T) {
	t.Parallel()
	resident := newRunningServer(t).NewResident()
	socket := resident.WithHeader("Origin", "https://lontar.example.com").SubscribeToUpdates()

	draft := resident.CreateDraft()

	require.Equal(t, draft.ID, socket.ReadUpdate().ApplicationID)
}

func TestRequestWithoutUpgradeReturns400(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewAnonymousClient().Get("/application-updates")

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeBadRequest)
}

func TestFirstMessageWithoutValidAccessTokenClosesSocket(t *testing.T) {
	t.Parallel()
	resident := newRunningServer(t).NewResident()

	for _, message := range []string{"hello", "{}", `{"accessToken": 1}`, `{"accessToken": "` + resident.Tokens.RefreshToken + `"}`} {
		socket := resident.DialUpdates()

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		socket.RequireClosed(closeUnauthorized)
	}
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	t.Parallel()
	socket := newRunningServer(t).NewAnonymousClient().DialUpdates()

	socket.SendAccessToken(strings.Repeat("a", 5000))

	socket.RequireClosed(websocket.CloseMessageTooBig)
}

func TestRevokedTokenIsRefused(t *testing.T) {
	t.Parallel()
	resident := newRunningServer(t).NewResident()
	signOut(resident, resident.Tokens)
	socket := resident.DialUpdates()

	socket.SendAccessToken(resident.Tokens.AccessToken)

	socket.RequireClosed(closeUnauthorized)
}

func TestExpiredTokenClosesSocketInsteadOfReceivingUpdate(t *testing.T) {
	t.Parallel()
	server := newRunningServer(t)
	resident := server.NewResident()
	socket := resident.SubscribeToUpdates()
	server.Clock.Advance(10 * time.Minute)
	resident.RenewTokens()

	resident.CreateDraft()

	socket.RequireClosed(closeUnauthorized)
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	resident := newRunningServer(t).NewResident()
	socket := resident.SubscribeToUpdates()

	signOut(resident, resident.Tokens)

	socket.RequireClosed(closeUnauthorized)
}

func TestSignOutKeepsSocketOfOtherDevice(t *testing.T) {
	t.Parallel()
	resident := newRunningServer(t).NewResident()
	firstDeviceTokens := resident.Tokens
	resident.RenewTokens()
	secondDeviceSocket := resident.SubscribeToUpdates()

	signOut(resident, firstDeviceTokens)
	draft := resident.CreateDraft()

	require.Equal(t, draft.ID, secondDeviceSocket.ReadUpdate().ApplicationID)
}

func TestDeactivationClosesOfficersSocket(t *testing.T) {
	t.Parallel()
	server := newRunningServer(t)
	officer := server.NewUser(api.RoleOfficer)
	socket := officer.SubscribeToUpdates()

	server.NewUser(api.RoleAdmin).Patch("/staff/"+officer.Actor.UID.String(), api.StaffPatch{Active: new(false)}).RequireStatus(http.StatusOK)

	socket.RequireClosed(closeUnauthorized)
}

func TestRoleChangeClosesSocket(t *testing.T) {
	t.Parallel()
	server := newRunningServer(t)
	officer := server.NewUser(api.RoleOfficer)
	socket := officer.SubscribeToUpdates()

	server.NewUser(api.RoleAdmin).Patch("/staff/"+officer.Actor.UID.String(), api.StaffPatch{Role: new(api.RoleAdmin)}).RequireStatus(http.StatusOK)

	socket.RequireClosed(closeUnauthorized)
}
