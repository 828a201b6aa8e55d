package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func getProfile(client *apitest.Client) api.UserProfile {
	return apitest.Decode[api.UserProfile](client.Get("/me"))
}

func TestSavedProfileIsReturnedUnchanged(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	input := apitest.NewProfileInput()

	resident.Put("/me", input)

	require.Equal(t, api.UserProfile{
		UID: resident.Actor.UID, Role: api.RoleResident, Identifier: resident.Identifier,
		Language: api.LanguageID, ProfileComplete: true, CreatedAt: apitest.StartTime,
		FullName: input.FullName, NIK: &input.NIK, KKNumber: &input.KKNumber, BirthDate: &input.BirthDate,
		Village: &input.Village, District: &input.District, AddressLine: &input.AddressLine, Phone: &input.Phone,
	}, getProfile(resident))
}
