package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

var (
	deactivation = api.StaffPatch{Active: new(false)}
	reactivation = api.StaffPatch{Active: new(true)}
	demotion     = api.StaffPatch{Role: new(api.RoleOfficer)}
	promotion    = api.StaffPatch{Role: new(api.RoleAdmin)}
)

func patchStaff(admin, member *apitest.Client, patch api.StaffPatch) *apitest.Response {
	return admin.Patch("/staff/"+member.Actor.UID.String(), patch)
}

func TestPromotionAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewUser(api.RoleOfficer)

	patchStaff(server.NewUser(api.RoleAdmin), member, promotion)

	member.Get("/staff").RequireStatus(http.StatusOK)
}

func TestDemotionAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewUser(api.RoleAdmin)

	patchStaff(server.NewUser(api.RoleAdmin), member, demotion)

	member.Get("/staff").RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeactivationAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	officer := server.NewUser(api.RoleOfficer)

	patchStaff(server.NewUser(api.RoleAdmin), officer, deactivation)

	officer.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeactivatedOfficerCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	officer := server.NewUser(api.RoleOfficer)
	patchStaff(server.NewUser(api.RoleAdmin), officer, deactivation)

	server.SignIn(officer.Identifier).RequireProblem(http.StatusForbidden, api.ErrorCodeAccountDeactivated)
}

func TestReactivatedOfficerMustSignInAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, officer := server.NewUser(api.RoleAdmin), server.NewUser(api.RoleOfficer)
	patchStaff(admin, officer, deactivation)

	patchStaff(admin, officer, reactivation)

	officer.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.SignIn(officer.Identifier).RequireStatus(http.StatusOK)
}

func TestLastActiveAdministratorCannotBeRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(api.RoleAdmin)
	patchStaff(admin, server.NewUser(api.RoleAdmin), deactivation).RequireStatus(http.StatusOK)

	for _, patch := range []api.StaffPatch{deactivation, demotion} {
		patchStaff(admin, admin, patch).RequireProblem(http.StatusConflict, api.ErrorCodeLastAdministrator)

		require.Equal(t, api.RoleAdmin, getProfile(admin).Role)
	}
}

func TestLastAdministratorAcceptsPatchThatChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(api.RoleAdmin)

	patchStaff(admin, admin, api.StaffPatch{Active: new(true), Role: new(api.RoleAdmin)}).RequireStatus(http.StatusOK)
}

func TestConcurrentDemotionsLeaveOneAdministrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admins := make([]*apitest.Client, 12)
	for index := range admins {
		admins[index] = server.NewUser(api.RoleAdmin)
	}

	responses := apitest.SendConcurrently(len(admins), func(index int) *apitest.Response {
		return patchStaff(admins[index], admins[index], demotion)
	})

	require.Equal(t, map[int]int{http.StatusOK: 11, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestResidentCannotBePatchedAsStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := patchStaff(server.NewUser(api.RoleAdmin), server.NewResident(), promotion)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestStaffMemberCannotBecomeResident(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := patchStaff(server.NewUser(api.RoleAdmin), server.NewUser(api.RoleOfficer), api.StaffPatch{Role: new(api.RoleResident)})

	response.RequireFieldErrors(problem.Fields{"role": api.FieldErrorCodeInvalid})
}

func TestStaffUpdateIsLoggedWithActor(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	server := apitest.NewServer(t, apitest.WithLogRecorder(&logs))
	admin, officer := server.NewUser(api.RoleAdmin), server.NewUser(api.RoleOfficer)

	patchStaff(admin, officer, deactivation)

	expected := map[string]any{"actorUid": admin.Actor.UID.String(), "staffUid": officer.Actor.UID.String(), "role": "officer", "active": false}
	require.Equal(t, []map[string]any{expected}, logs.FindRecords(t, "staff member updated"))
}
