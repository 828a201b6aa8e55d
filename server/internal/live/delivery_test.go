package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestTransitionReachesEachSocketOfOwnerAndStaff(t *testing.T) {
	t.Parallel()
	server, application := startWithApplication(t, api.StateSubmitted)
	sockets := []*apitest.Socket{
		application.Resident.SubscribeToUpdates(),
		application.Resident.SubscribeToUpdates(),
		application.Officer.SubscribeToUpdates(),
		server.NewUser(api.RoleAdmin).SubscribeToUpdates(),
	}

	expectedUpdate := cancelApplication(application)

	for _, socket := range sockets {
		require.Equal(t, expectedUpdate, socket.ReadUpdate())
	}
}

func TestDraftEditReachesOwnersOtherDevice(t *testing.T) {
	t.Parallel()
	_, draft := startWithApplication(t, api.StateDraft)
	socket := draft.Resident.SubscribeToUpdates()

	draft.Resident.Patch(draft.GetPath(), api.DraftPatch{UpdatedAt: draft.UpdatedAt.Add(time.Second)}).RequireStatus(http.StatusOK)

	require.Equal(t, apitest.Update{ApplicationID: draft.ID, Version: draft.Version + 1}, socket.ReadUpdate())
}

func TestDraftDeletionReachesOwnersOtherDevice(t *testing.T) {
	t.Parallel()
	_, draft := startWithApplication(t, api.StateDraft)
	socket := draft.Resident.SubscribeToUpdates()

	draft.Resident.Delete(draft.GetPath()).RequireStatus(http.StatusNoContent)

	require.Equal(t, draft.ID, socket.ReadUpdate().ApplicationID)
}

// Updates arrive in commit order, so receiving a later one first shows that the earlier was withheld.
func TestTransitionIsNotSentToOtherResidents(t *testing.T) {
	t.Parallel()
	server, application := startWithApplication(t, api.StateSubmitted)
	otherResident := server.NewResident()
	socket := otherResident.SubscribeToUpdates()

	cancelApplication(application)
	ownDraft := otherResident.CreateDraft()

	require.Equal(t, ownDraft.ID, socket.ReadUpdate().ApplicationID)
}

func TestDraftIsNotSentToStaff(t *testing.T) {
	t.Parallel()
	server, application := startWithApplication(t, api.StateSubmitted)
	socket := application.Officer.SubscribeToUpdates()

	server.NewResident().CreateDraft()
	laterUpdate := cancelApplication(application)

	require.Equal(t, laterUpdate, socket.ReadUpdate())
}

func TestLeaseIsNotSentToOwner(t *testing.T) {
	t.Parallel()
	_, application := startWithApplication(t, api.StateSubmitted)
	socket := application.Resident.SubscribeToUpdates()

	application.Officer.Put(application.GetPath("lease"), nil).RequireStatus(http.StatusOK)
	laterUpdate := cancelApplication(application)

	require.Equal(t, laterUpdate, socket.ReadUpdate())
}

func TestTakingAndReleasingLeaseReachStaffWithSameVersion(t *testing.T) {
	t.Parallel()
	server, application := startWithApplication(t, api.StateSubmitted)
	socket := server.NewUser(api.RoleOfficer).SubscribeToUpdates()

	application.Officer.Put(application.GetPath("lease"), nil).RequireStatus(http.StatusOK)
	application.Officer.Delete(application.GetPath("lease")).RequireStatus(http.StatusNoContent)

	update := apitest.Update{ApplicationID: application.ID, Version: application.Version}
	require.Equal(t, []apitest.Update{update, update}, []apitest.Update{socket.ReadUpdate(), socket.ReadUpdate()})
}

func TestLeaseRenewalIsNotAnnounced(t *testing.T) {
	t.Parallel()
	_, application := startWithApplication(t, api.StateSubmitted)
	socket := application.Officer.SubscribeToUpdates()
	application.Officer.Put(application.GetPath("lease"), nil).RequireStatus(http.StatusOK)
	socket.ReadUpdate()

	application.Officer.Put(application.GetPath("lease"), nil).RequireStatus(http.StatusOK)
	laterUpdate := cancelApplication(application)

	require.Equal(t, laterUpdate, socket.ReadUpdate())
}
