package receipt_test

import (
	"net/http"
	"testing"

	"lontar/server/testkit/apitest"
)

func downloadEnglishReceipt(application *apitest.Application) []byte {
	response := application.Resident.Get(application.GetPath("receipt") + "?language=en")
	response.RequireStatus(http.StatusOK)
	return response.Body
}

func readEnglishReceipt(t *testing.T, application *apitest.Application) string {
	t.Helper()
	return extractText(t, downloadEnglishReceipt(application))
}
