package application_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func acquireLease(officer *apitest.Client, application *apitest.Application) api.Lease {
	return apitest.Decode[api.Lease](officer.Put(application.GetPath("lease"), nil))
}

// newLeasedApplication returns a Submitted application that its Officer has leased.
func newLeasedApplication(server *apitest.Server) *apitest.Application {
	application := server.NewApplicationInState(api.StateSubmitted)
	acquireLease(application.Officer, application)
	return application
}

func startReview(officer *apitest.Client, application *apitest.Application) *apitest.Response {
	return officer.Post(application.GetPath("review"), nil)
}

func TestStartReviewReturnsApplicationWithOwnLease(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	response := startReview(application.Officer, application)

	require.Equal(t, application.Officer.Actor.UID, apitest.Decode[api.Application](response).Lease.OfficerUID)
}

func TestStartReviewKeepsColleaguesLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)

	response := startReview(server.NewUser(api.RoleOfficer), application)

	require.Equal(t, application.Officer.Actor.UID, apitest.Decode[api.Application](response).Lease.OfficerUID)
}

func TestStartReviewReturnsApplicationOutsideReviewWithoutLease(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)

	response := startReview(application.Officer, application)

	require.Nil(t, apitest.Decode[api.Application](response).Lease)
}

func TestStartReviewOfDraftIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft)

	startReview(server.NewUser(api.RoleOfficer), draft).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestQueueItemNamesLeaseHolder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)

	lease := listQueue(server.NewUser(api.RoleOfficer), "").Items[0].Lease

	require.Equal(t, application.Officer.Actor.UID, lease.OfficerUID)
	require.Equal(t, "Budi Santoso", lease.OfficerName)
}

func TestRenewalExtendsLeaseToTenMinutesFromNow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)
	server.Clock.Advance(4 * time.Minute)

	lease := acquireLease(application.Officer, application)

	require.Equal(t, apitest.StartTime.Add(14*time.Minute), lease.ExpiresAt.UTC())
}

func TestColleagueGetsUnexpiredLeaseUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)
	lease := acquireLease(application.Officer, application)
	server.Clock.Advance(9 * time.Minute)

	require.Equal(t, lease, acquireLease(server.NewUser(api.RoleOfficer), application))
}

func TestColleagueTakesExpiredLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)
	server.Clock.Advance(10 * time.Minute)
	colleague := server.NewUser(api.RoleOfficer)

	require.Equal(t, colleague.Actor.UID, acquireLease(colleague, application).OfficerUID)
}

func TestExpiredLeaseIsNotShown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)

	advanceClock(server, 10*time.Minute, application.Officer)

	require.Nil(t, application.GetAs(application.Officer).Lease)
}

func TestHolderReleasesLease(t *testing.T) {
	t.Parallel()
	application := newLeasedApplication(apitest.NewServer(t))

	application.Officer.Delete(application.GetPath("lease")).RequireStatus(http.StatusNoContent)

	require.Nil(t, application.GetAs(application.Officer).Lease)
}

func TestColleagueCannotReleaseLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)

	server.NewUser(api.RoleOfficer).Delete(application.GetPath("lease")).RequireStatus(http.StatusNoContent)

	require.NotNil(t, application.GetAs(application.Officer).Lease)
}

func TestLeaseDoesNotChangeVersion(t *testing.T) {
	t.Parallel()
	application := newLeasedApplication(apitest.NewServer(t))

	require.Equal(t, application.Version, application.GetAs(application.Officer).Version)
}

func TestLeaseDoesNotBlockColleaguesDecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := newLeasedApplication(server)
	application.Officer = server.NewUser(api.RoleOfficer)

	sendAction(application, api.ActionApprove).RequireStatus(http.StatusOK)
}

func TestLeavingReviewClearsLease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, action := range []api.Action{api.ActionApprove, api.ActionReturn, api.ActionReject, api.ActionCancel} {
		application := newLeasedApplication(server)

		performAction(application, action)

		require.Nil(t, application.GetAs(application.Officer).Lease, action)
	}
}

func TestApplicationOutsideReviewCannotBeLeased(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)

	application.Officer.Put(application.GetPath("lease"), nil).RequireProblem(http.StatusConflict, api.ErrorCodeIllegalTransition)
}
