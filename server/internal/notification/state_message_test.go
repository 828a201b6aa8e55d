package notification_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/testkit/apitest"
)

var notifiedStates = []api.State{
	api.StateReturned, api.StateAwaitingPayment, api.StatePaid,
	api.StateReadyForPickup, api.StateDispatched, api.StateRejected,
}

type delivery struct {
	application *apitest.Application
	message     fakes.Message
}

// deliverMessageOfEachState takes one new resident's application to each of notifiedStates.
func deliverMessageOfEachState(t *testing.T, language api.Language, method api.SignInMethod) []delivery {
	t.Helper()
	server := apitest.NewServer(t)
	deliveries := make([]delivery, len(notifiedStates))
	for index, state := range notifiedStates {
		resident := server.NewResident()
		resident.Put("/me/language", api.LanguageInput{Language: language}).RequireStatus(http.StatusNoContent)
		if method == api.SignInMethodPhone {
			resident.Identifier = fmt.Sprintf("+628123456789%d", index)
			server.ExecuteSQL("UPDATE users SET identifier = $1 WHERE id = $2", resident.Identifier, resident.Actor.UID)
		}
		deliveries[index].application = server.NewApplicationInState(state, apitest.WithResident(resident))
	}

	server.StartBackgroundWork()
	server.WaitForJobs("notification")
	for index := range deliveries {
		messages := server.MessageSender.ListMessages(deliveries[index].application.Resident.Identifier)
		require.Len(t, messages, 1)
		deliveries[index].message = messages[0]
	}
	return deliveries
}

func TestSubjectNamesStateInLanguageOfResident(t *testing.T) {
	t.Parallel()
	for language, expectedSuffixes := range map[api.Language][]string{
		api.LanguageID: {"perlu diperbaiki", "menunggu pembayaran", "siap dicetak", "siap diambil", "sedang dikirim", "ditolak"},
		api.LanguageEn: {"needs a correction", "is awaiting payment", "is ready to print", "is ready for pickup", "is on its way", "was rejected"},
	} {
		for index, delivery := range deliverMessageOfEachState(t, language, api.SignInMethodEmail) {
			require.Contains(t, delivery.message.Subject, *delivery.application.Reference+" "+expectedSuffixes[index])
		}
	}
}

func TestSMSFitsOneASCIISegment(t *testing.T) {
	t.Parallel()
	for _, language := range []api.Language{api.LanguageID, api.LanguageEn} {
		for _, delivery := range deliverMessageOfEachState(t, language, api.SignInMethodPhone) {
			require.Regexp(t, `^[ -z]{1,160}$`, delivery.message.Body)
			require.Contains(t, delivery.message.Body, *delivery.application.Reference)
		}
	}
}

func TestMessageContainsNoConfidentialValue(t *testing.T) {
	t.Parallel()
	for _, method := range []api.SignInMethod{api.SignInMethodEmail, api.SignInMethodPhone} {
		for _, delivery := range deliverMessageOfEachState(t, api.LanguageID, method) {
			for _, value := range listConfidentialValues(delivery.application.Application) {
				require.NotContains(t, delivery.message.Subject+delivery.message.Body, value, method)
			}
		}
	}
}

func listConfidentialValues(application api.Application) []string {
	applicant := application.Applicant
	values := []string{applicant.FullName, applicant.NIK, applicant.KKNumber, applicant.AddressLine, applicant.Phone}
	for _, formValue := range application.FormData {
		values = append(values, formValue)
	}
	for _, event := range application.Events {
		if event.Note != "" {
			values = append(values, event.Note)
		}
	}
	for _, optionalValue := range []*string{application.PickupCode, application.RejectReason, application.TrackingNo} {
		if optionalValue != nil {
			values = append(values, *optionalValue)
		}
	}
	return values
}

func TestPaymentEmailStatesFee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment, apitest.WithFee(125_000))

	require.Contains(t, deliverMessages(server, application.Resident)[0].Body, "Bayar Rp125.000 hanya di aplikasi Lontar.")
}

func TestPickupEmailStatesWhereAndWhenToCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUser(api.RoleAdmin).Put("/office", api.OfficeInput{
		Name: api.LocalizedText{ID: "Disdukcapil"}, Regency: api.LocalizedText{ID: "Kabupaten Sukamaju"},
		Address: "Jl. Merdeka 1", Phone: new("0274 555123"), TimeZone: "Asia/Jakarta",
		Hours: []api.OpeningHours{{Weekday: 1, Opens: "08:00", Closes: "15:00"}, {Weekday: 5, Opens: "08:00", Closes: "11:00"}},
	}).RequireStatus(http.StatusOK)
	application := server.NewApplicationInState(api.StateReadyForPickup)

	require.Equal(t, `Dokumen KTP-27-00001 siap diambil. Bawa identitas Anda ke kantor dan tunjukkan kode pengambilan di aplikasi Lontar.

Jenis dokumen: `+application.DocumentType.Name.ID+`

Jam pelayanan:
Senin 08:00–15:00
Jumat 08:00–11:00

Disdukcapil
Kabupaten Sukamaju
Jl. Merdeka 1
0274 555123

Email ini dikirim otomatis oleh Lontar. Mohon tidak membalas.`, deliverMessages(server, application.Resident)[0].Body)
}
