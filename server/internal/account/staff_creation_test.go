package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func createOfficer(admin *apitest.Client, identifier string) *apitest.Response {
	return admin.Post("/staff", api.StaffInput{Identifier: identifier, FullName: "Ani Lestari", Role: api.RoleOfficer})
}

func TestStaffInputIsNormalized(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(api.RoleAdmin)

	response := admin.Post("/staff", api.StaffInput{Identifier: " Ani@Example.com", FullName: "Ani  Lestari ", Role: api.RoleOfficer})

	member := apitest.Decode[api.StaffMember](response)
	require.Equal(t, api.StaffMember{
		UID: member.UID, Identifier: "ani@example.com", FullName: "Ani Lestari",
		Role: api.RoleOfficer, Active: true, CreatedAt: apitest.StartTime,
	}, member)
}

func TestStaffPhoneNumberIsRefusedWithoutSMS(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t, apitest.WithoutSMSCodeSender).NewUser(api.RoleAdmin)

	response := createOfficer(admin, "0812-3456-7890")

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInMethodUnavailable)
}

func TestStaffListContainsOnlyStaffByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewResident()
	admin := server.NewUser(api.RoleAdmin)
	createOfficer(admin, "ani@example.com")

	members := apitest.Decode[api.StaffList](admin.Get("/staff")).Items

	require.Len(t, members, 2)
	require.Equal(t, "Ani Lestari", members[0].FullName)
	require.Equal(t, admin.Actor.UID, members[1].UID)
}

func TestAccountWithoutResidentDataBecomesStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser(api.RoleResident)

	member := apitest.Decode[api.StaffMember](createOfficer(server.NewUser(api.RoleAdmin), user.Identifier))

	require.Equal(t, user.Actor.UID, member.UID)
	require.Equal(t, api.RoleOfficer, member.Role)
}

func TestBecomingStaffRevokesResidentTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser(api.RoleResident)

	createOfficer(server.NewUser(api.RoleAdmin), user.Identifier)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestRequestAuthenticatedBeforeBecomingStaffCannotSaveProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser(api.RoleResident)
	createOfficer(server.NewUser(api.RoleAdmin), user.Identifier)

	_, err := server.Accounts.UpdateProfile(t.Context(), user.Actor, apitest.NewProfileInput())

	require.True(t, problem.HasCode(err, api.ErrorCodeUnauthorized), err)
}

func TestIdentifierOfStaffOrResidentWithDataIsInUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(api.RoleAdmin)
	addressOwner, draftOwner := server.NewUser(api.RoleResident), server.NewUser(api.RoleResident)
	addressOwner.CreateAddress()
	draftOwner.CreateDraft()

	for _, user := range []*apitest.Client{admin, server.NewResident(), addressOwner, draftOwner} {
		createOfficer(admin, user.Identifier).RequireProblem(http.StatusConflict, api.ErrorCodeIdentifierInUse)
	}
}

func TestStaffCreationIsLoggedWithActor(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := apitest.NewServer(t, apitest.WithLogRecorder(&logs)).NewUser(api.RoleAdmin)

	member := apitest.Decode[api.StaffMember](createOfficer(admin, "ani@example.com"))

	expected := map[string]any{"actorUid": admin.Actor.UID.String(), "staffUid": member.UID.String(), "role": "officer"}
	require.Equal(t, []map[string]any{expected}, logs.FindRecords(t, "staff member created"))
}

func TestCreateAdministratorNeedsNoExistingAccount(t *testing.T) {
	t.Parallel()
	member, err := apitest.NewServer(t).Accounts.CreateAdministrator(t.Context(), "ani@example.com", "Ani Lestari")

	require.NoError(t, err)
	require.Equal(t, api.RoleAdmin, member.Role)
}

func TestCreateAdministratorValidatesItsArguments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for identifier, fullName := range map[string]string{"ani": "Ani Lestari", "ani@example.com": " "} {
		_, err := server.Accounts.CreateAdministrator(t.Context(), identifier, fullName)

		require.True(t, problem.HasCode(err, api.ErrorCodeValidationFailed), err)
	}
}
