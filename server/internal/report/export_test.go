package report_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestExportNamesItsSheetsInTheAdministratorsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, []string{"Ringkasan", "Permohonan", "Pembayaran"}, exportWeek(t, server, api.LanguageID).GetSheetList())
	assert.Equal(t, []string{"Summary", "Applications", "Payments"}, exportWeek(t, server, api.LanguageEn).GetSheetList())
}

func TestExportSummaryShowsTheReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateReadyForPickup, apitest.WithFee(25_000))
	server.NewApplicationInState(api.StateReturned, apitest.WithReturnedItems("profile:fullName", "attachment:familyCard"))

	rows := readRows(t, exportWeek(t, server, api.LanguageEn), "Summary")

	assert.Subset(t, rows, [][]string{
		{"29/12/2026 – 04/01/2027 09:00 WIB"},
		{"Applications received", "2"},
		{"Completed on time", "100.0%"},
		{"Total fees paid", "Rp25,000"},
		{"Ready for pickup", "1"},
		{"Family card", "1"},
		{"Full name", "1"},
		{"04/01/2027", "2", "1"},
	})
}

func TestExportContainsNoApplicantDataOrNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	delivered := server.NewApplicationInState(api.StateDelivered,
		apitest.WithFee(25_000), apitest.WithFormData(api.FormData{"occupation": "Pengrajin"}))
	rejected := server.NewApplicationInState(api.StateRejected)
	applicant := delivered.Applicant

	file := exportWeek(t, server, api.LanguageID)

	for _, sheetName := range file.GetSheetList() {
		text := fmt.Sprint(readRows(t, file, sheetName))
		for _, value := range []string{applicant.NIK, applicant.KKNumber, applicant.FullName, "Pengrajin", *rejected.RejectReason} {
			assert.NotContains(t, text, value, sheetName)
		}
	}
}

func TestExportLogsTheActor(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := apitest.NewServer(t, apitest.WithLogRecorder(&logs)).NewUser(api.RoleAdmin)

	admin.Get("/reports/office/export?period=year").RequireStatus(http.StatusOK)

	expectedRecords := []map[string]any{{"actorUid": admin.Actor.UID.String(), "period": "year"}}
	assert.Equal(t, expectedRecords, logs.FindRecords(t, "office report exported"))
}

func exportWeek(t *testing.T, server *apitest.Server, language api.Language) *excelize.File {
	t.Helper()
	admin := server.NewUser(api.RoleAdmin)
	admin.Put("/me/language", api.LanguageInput{Language: language}).RequireStatus(http.StatusNoContent)
	response := admin.Get("/reports/office/export?period=week")
	response.RequireStatus(http.StatusOK)

	file, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, file.Close()) })
	return file
}

func readRows(t *testing.T, file *excelize.File, sheetName string) [][]string {
	t.Helper()
	rows, err := file.GetRows(sheetName)
	require.NoError(t, err)
	return rows
}
