package receipt_test

import (
	"net/http"
	"testing"

	"lontar/server/api"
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

func saveOffice(server *apitest.Server, edit func(office *api.OfficeInput)) {
	office := api.OfficeInput{
		Name:     api.LocalizedText{ID: "Dinas Kependudukan dan Pencatatan Sipil"},
		Regency:  api.LocalizedText{ID: "Kabupaten Sukamaju"},
		Address:  "Jl. Merdeka No. 1, Sukamaju",
		TimeZone: "Asia/Jakarta",
		Hours:    []api.OpeningHours{{Weekday: 1, Opens: "08:00", Closes: "15:00"}},
	}
	edit(&office)
	server.NewUser(api.RoleAdmin).Put("/office", office).RequireStatus(http.StatusOK)
}
