package receipt_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestHeaderNamesReferenceAndStateOfEverySubmittedApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for state, expectedLabel := range map[api.State]string{
		api.StateSubmitted:       "Submitted",
		api.StateReturned:        "Returned",
		api.StateResubmitted:     "Resubmitted",
		api.StateAwaitingPayment: "Awaiting payment",
		api.StatePaid:            "Paid",
		api.StatePrinted:         "Printed",
		api.StateReadyForPickup:  "Ready for pickup",
		api.StateDispatched:      "Dispatched",
		api.StateCollected:       "Collected",
		api.StateDelivered:       "Delivered",
		api.StateRejected:        "Rejected",
		api.StateCancelled:       "Cancelled",
	} {
		application := server.NewApplicationInState(state, apitest.WithFee(25_000))

		require.Contains(t, readEnglishReceipt(t, application), *application.Reference+" "+expectedLabel)
	}
}

func TestHeaderNamesFreeApplicationInPaidAsApproved(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFee(0))

	require.Contains(t, readEnglishReceipt(t, application), *application.Reference+" Approved")
}

func TestReceiptMasksNIK(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewResident(func(profile *api.ProfileInput) { profile.NIK = "3404074506929001" })

	text := readEnglishReceipt(t, server.NewApplicationInState(api.StateSubmitted, apitest.WithResident(resident)))

	require.Contains(t, text, "3404 •••• •••• 9001")
	require.NotContains(t, text, "450692")
}

func TestReceiptUsesTimeZoneOfOffice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SaveOffice(func(office *api.OfficeInput) { office.TimeZone = "Asia/Jayapura" })

	text := readEnglishReceipt(t, server.NewApplicationInState(api.StateSubmitted))

	require.Contains(t, text, "4 January 2027, 11:00 WIT")
}

func TestReceiptListsOnlyUploadedAttachments(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted, apitest.WithDocumentCode(api.DocumentCodeKIA))

	text := readEnglishReceipt(t, application)

	require.Contains(t, text, *application.DocumentType.RequiredAttachments[0].Label.En)
	require.NotContains(t, text, *application.DocumentType.OptionalAttachments[0].Label.En)
}

func TestProgressDatesOnlyCompletedSteps(t *testing.T) {
	t.Parallel()
	text := readEnglishReceipt(t, apitest.NewServer(t).NewApplicationInState(api.StateAwaitingPayment))

	require.Contains(t, text, "4 January 2027 Submission 4 January 2027 Verification Payment Printing Handover")
}

func TestProgressOfFreeApplicationHasNoPaymentDate(t *testing.T) {
	t.Parallel()
	text := readEnglishReceipt(t, apitest.NewServer(t).NewApplicationInState(api.StatePaid, apitest.WithFee(0)))

	require.Contains(t, text, "Verification No charge Payment")
}

func TestDispatchedReceiptShowsDeliveryDetails(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDispatched)

	text := readEnglishReceipt(t, application)

	for _, expected := range []string{application.DeliveryAddress.Line, *application.Courier, *application.TrackingNo} {
		require.Contains(t, text, expected)
	}
}

func TestReadyReceiptCarriesScannablePickupCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateReadyForPickup)
	// A fixed code gives the scanner the same image in every run.
	server.ExecuteSQL("UPDATE applications SET pickup_code = '7KQ4M9XD'")

	payloads := scanQRCodes(t, downloadEnglishReceipt(application))

	require.Equal(t, []string{"LONTAR:PICKUP:7KQ4M9XD"}, payloads)
}

func TestReceiptHasNoQRCodeOutsideReadyForPickup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StatePaid, api.StateCollected} {
		require.Empty(t, scanQRCodes(t, downloadEnglishReceipt(server.NewApplicationInState(state))))
	}
}
