package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func listAddresses(client *apitest.Client) []api.Address {
	return apitest.Decode[api.AddressList](client.Get("/me/addresses")).Items
}

func getAddressPath(address api.Address) string {
	return "/me/addresses/" + address.ID.String()
}

func TestListContainsOwnAddressesOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewResident().CreateAddress()
	resident := server.NewResident()

	expected := []api.Address{resident.CreateAddress(), resident.CreateAddress(), resident.CreateAddress()}

	require.Equal(t, expected, listAddresses(resident))
}

func TestAddressCanBeReplacedByOneOutsideRegency(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()
	address := resident.CreateAddress()

	resident.Put(getAddressPath(address), api.AddressInput{
		Label: "Kos", Recipient: "Budi", Line: "Jl. Cikini 5", Village: "Cikini", District: "Menteng", PostalCode: "10330",
	})

	require.Equal(t, []api.Address{{
		ID: address.ID, UID: resident.Actor.UID,
		Label: "Kos", Recipient: "Budi", Line: "Jl. Cikini 5", Village: "Cikini", District: "Menteng", PostalCode: "10330",
	}}, listAddresses(resident))
}

func TestAddressWhitespaceIsCollapsed(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()
	input := apitest.NewAddressInput()
	input.Line = " Jl. Melati 12\nRT  03 "

	address := apitest.Decode[api.Address](resident.Post("/me/addresses", input))

	require.Equal(t, "Jl. Melati 12 RT 03", address.Line)
}

func TestDeleteRemovesOnlyThatAddress(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()
	deletedAddress, keptAddress := resident.CreateAddress(), resident.CreateAddress()

	resident.Delete(getAddressPath(deletedAddress)).RequireStatus(http.StatusNoContent)

	require.Equal(t, []api.Address{keptAddress}, listAddresses(resident))
}

func TestAddressOfAnotherResidentReturns404(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := getAddressPath(server.NewResident().CreateAddress())

	for _, method := range []string{http.MethodPut, http.MethodDelete} {
		response := server.NewResident().Do(method, path, apitest.NewAddressInput())

		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestEleventhAddressIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()
	for range 10 {
		resident.CreateAddress()
	}

	response := resident.Post("/me/addresses", apitest.NewAddressInput())

	document := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAddressLimitReached)
	require.Equal(t, map[string]string{"limit": "10"}, *document.Params)
}

func TestAddressLimitHoldsUnderConcurrency(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response { return resident.Post("/me/addresses", apitest.NewAddressInput()) })

	require.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusUnprocessableEntity: 10}, apitest.CountStatuses(responses))
	require.Len(t, listAddresses(resident), 10)
}

func TestRepeatedProfileSetupSavesDeliveryAddressOnce(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	for range 2 {
		putProfile(resident, func(input *api.ProfileInput) { input.DeliveryAddress = new(apitest.NewAddressInput()) }).RequireStatus(http.StatusOK)
	}

	require.Len(t, listAddresses(resident), 1)
}

func TestProfileSetupValidatesDeliveryAddress(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	address := apitest.NewAddressInput()
	address.PostalCode = "5528"

	response := putProfile(resident, func(input *api.ProfileInput) { input.DeliveryAddress = &address })

	response.RequireFieldErrors(problem.Fields{"deliveryAddress.postalCode": api.FieldErrorCodeInvalid})
}
