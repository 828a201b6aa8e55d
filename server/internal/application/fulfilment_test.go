package application_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func chooseDelivery(application *apitest.Application, addressID *uuid.UUID) *apitest.Response {
	input := api.FulfilmentInput{Fulfilment: api.FulfilmentDelivery, AddressID: addressID}
	return application.Resident.Post(application.GetPath("fulfilment"), input)
}

func TestDeliveryRequiresAddress(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)

	chooseDelivery(application, nil).RequireFieldErrors(problem.Fields{"addressId": api.FieldErrorCodeRequired})
}

func TestDeliveryRefusesAnotherResidentsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	address := server.NewResident().CreateAddress()

	response := chooseDelivery(server.NewApplicationInState(api.StatePaid), &address.ID)

	response.RequireFieldErrors(problem.Fields{"addressId": api.FieldErrorCodeUnknownOption})
}

func TestAddressDeletionDoesNotChangeDeliveryAddress(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)
	address := application.Resident.CreateAddress()
	chooseDelivery(application, &address.ID).RequireStatus(http.StatusOK)

	application.Resident.Delete("/me/addresses/" + address.ID.String()).RequireStatus(http.StatusNoContent)

	require.Equal(t, apitest.NewAddressInput(), *application.GetAs(application.Officer).DeliveryAddress)
}

func TestAddressEditDoesNotChangeDeliveryAddress(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentDelivery))
	editedAddress := apitest.NewAddressInput()
	editedAddress.Line = "Jl. Kenanga 3"

	application.Resident.Put("/me/addresses/"+application.AddressID.String(), editedAddress).RequireStatus(http.StatusOK)

	require.Equal(t, apitest.NewAddressInput(), *application.GetAs(application.Officer).DeliveryAddress)
}

func TestChangeToPickupRemovesAddress(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentDelivery))
	input := api.FulfilmentInput{Fulfilment: api.FulfilmentPickup}

	changed := apitest.Decode[api.Application](application.Resident.Post(application.GetPath("fulfilment"), input))

	require.Equal(t, api.FulfilmentPickup, *changed.Fulfilment)
	require.Nil(t, changed.AddressID)
	require.Nil(t, changed.DeliveryAddress)
}

func TestPrintedRequiresFulfilment(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)

	sendAction(application, api.ActionPrinted).RequireProblem(http.StatusConflict, api.ErrorCodeFulfilmentRequired)
}

func TestPrintedIsNotOfferedBeforeFulfilmentIsChosen(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid)

	require.Empty(t, application.GetAs(application.Officer).AllowedActions)
}

func TestPrintedPickupRecordsBothStages(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentPickup))

	performAction(application, api.ActionPrinted)

	expectedStates := []api.State{api.StateSubmitted, api.StateApproved, api.StatePaid, api.StatePrinted, api.StateReadyForPickup}
	require.Equal(t, expectedStates, listEventStates(application.Application))
}

func TestResidentSeesCourierAndTrackingNumber(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePrinted)
	input := api.TrackingInput{Courier: " Kurir Desa ", TrackingNo: "0012345678901234\n"}

	application.Officer.Post(application.GetPath("dispatch"), input).RequireStatus(http.StatusOK)

	dispatched := application.GetAs(application.Resident)
	require.Equal(t, "Kurir Desa", *dispatched.Courier)
	require.Equal(t, "0012345678901234", *dispatched.TrackingNo)
}

func TestTrackingCorrectionReplacesNumberWithoutEvent(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDispatched)
	input := api.TrackingInput{Courier: "Kurir Desa", TrackingNo: "KD-0043"}

	application.Officer.Post(application.GetPath("tracking"), input).RequireStatus(http.StatusOK)

	corrected := application.GetAs(application.Resident)
	require.Equal(t, "KD-0043", *corrected.TrackingNo)
	require.Equal(t, application.Events, corrected.Events)
}
