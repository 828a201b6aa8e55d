package receipt_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestReceiptDefaultsToLanguageOfResident(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)
	for language, expectedTitle := range map[api.Language]string{
		api.LanguageID: "Tanda bukti permohonan",
		api.LanguageEn: "Application receipt",
	} {
		application.Resident.Put("/me/language", api.LanguageInput{Language: language}).RequireStatus(http.StatusNoContent)

		response := application.Resident.Get(application.GetPath("receipt"))

		require.Contains(t, extractText(t, response.Body), expectedTitle)
	}
}

func TestUnknownLanguageReturns422(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	response := application.Resident.Get(application.GetPath("receipt") + "?language=fr")

	response.RequireFieldErrors(problem.Fields{"language": api.FieldErrorCodeInvalid})
}

func TestReceiptOfDraftReturns404(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateDraft)

	application.Resident.Get(application.GetPath("receipt")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReceiptOfOtherResidentReturns404(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted)

	server.NewResident().Get(application.GetPath("receipt")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
