package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestExportListsAnApplicationInTheAdministratorsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateDispatched, apitest.WithReason(api.ReasonLost), apitest.WithFee(25_000))

	records := readRecords(t, exportWeek(t, server, api.LanguageID), "Permohonan")

	assert.Equal(t, []map[string]string{{
		"Nomor permohonan": *application.Reference,
		"Jenis dokumen":    "KTP Elektronik (KTP-el)",
		"Alasan":           "Hilang",
		"Status":           "Dalam Pengiriman",
		"Diajukan":         "04/01/2027 09:00",
		"Siap":             "04/01/2027 09:00",
		"Hari hingga siap": "0.0",
		"Tepat waktu":      "Ya",
		"Biaya":            "Rp25,000",
		"Penyerahan":       "Kirim ke Alamat",
		"Kurir":            *application.Courier,
		"Nomor resi":       *application.TrackingNo,
	}}, records)
}

func TestExportMarksALateApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	markPrintedAt(t, server, newPrintableApplication(server), "2027-01-08 21:00")

	records := readRecords(t, exportWeek(t, server, api.LanguageEn), "Applications")

	assert.Subset(t, records[0], map[string]string{"Days to ready": "4.5", "On time": "No"})
}

func TestExportKeepsAFormulaAndA16DigitNumberAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StatePrinted)
	tracking := api.TrackingInput{Courier: "=1+1", TrackingNo: "9876543210123457"}
	application.Officer.Post(application.GetPath("dispatch"), tracking).RequireStatus(http.StatusOK)

	file := exportWeek(t, server, api.LanguageEn)

	expectedValues := map[string]string{"Courier": tracking.Courier, "Tracking number": tracking.TrackingNo}
	assert.Subset(t, readRecords(t, file, "Applications")[0], expectedValues)
	for _, cellName := range []string{"K2", "L2"} {
		cellType, err := file.GetCellType("Applications", cellName)
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType, cellName)
	}
}

func TestExportOmitsDrafts(t *testing.T) {
	t.Parallel()
	server := newServerWithApplications(t, api.StateDraft)

	assert.Empty(t, readRecords(t, exportWeek(t, server, api.LanguageEn), "Applications"))
}

func TestExportOmitsRecordsBeforeThePeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StatePaid, apitest.WithFee(25_000))
	setClock(t, server, "2027-01-11 09:00")

	file := exportWeek(t, server, api.LanguageEn)

	assert.Empty(t, readRecords(t, file, "Applications"))
	assert.Empty(t, readRecords(t, file, "Payments"))
}

func TestExportListsAPaymentInThePeriodWhenItWasPaid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	setClock(t, server, "2027-01-04 23:58")
	application := server.NewApplicationInState(api.StateAwaitingPayment, apitest.WithFee(25_000))
	application.Resident.StartPayment(application.ID)
	setClock(t, server, "2027-01-05 00:02")
	payment := application.Resident.PayApplication(application.ID)
	setClock(t, server, "2027-01-11 09:00")

	records := readRecords(t, exportWeek(t, server, api.LanguageEn), "Payments")

	assert.Equal(t, []map[string]string{{
		"Reference":          *application.Reference,
		"Transaction number": payment.ProviderRef,
		"Amount":             "Rp25,000",
		"Status":             "Paid",
		"Created":            "04/01/2027 23:58",
		"Paid":               "05/01/2027 00:02",
	}}, records)
}

func TestExportShowsAPendingPaymentAsExpiredAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	application.Resident.StartPayment(application.ID)
	setClock(t, server, "2027-01-05 09:00")

	records := readRecords(t, exportWeek(t, server, api.LanguageEn), "Payments")

	assert.Equal(t, "Expired", records[0]["Status"])
}

func TestExportListsEveryRowWhenEqualTimesSpanSeveralBatches(t *testing.T) {
	t.Parallel()
	const copyCount = 2500
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateRejected)
	server.ExecuteSQL(`
		WITH copies AS (
			INSERT INTO applications (id, uid, type_id, type_revision, reference, reason, state, created_at, submitted_at, updated_at)
			SELECT gen_random_uuid(), uid, type_id, type_revision, 'COPY-' || serial, reason, state, created_at, submitted_at, updated_at
			FROM applications, generate_series(1, $1) AS serial
			RETURNING id, reference, created_at
		)
		INSERT INTO payments (id, application_id, amount, provider_ref, status, created_at, expires_at)
		SELECT gen_random_uuid(), id, 1000, reference, 'failed', created_at, created_at FROM copies`, copyCount)

	file := exportWeek(t, server, api.LanguageEn)

	assert.Len(t, readRecords(t, file, "Applications"), copyCount+1)
	assert.Len(t, readRecords(t, file, "Payments"), copyCount)
}

// readRecords returns the rows below the heading row, each with its values by heading.
func readRecords(t *testing.T, file *excelize.File, sheetName string) (records []map[string]string) {
	t.Helper()
	rows := readRows(t, file, sheetName)
	for _, row := range rows[1:] {
		record := map[string]string{}
		for index, value := range row {
			record[rows[0][index]] = value
		}
		records = append(records, record)
	}
	return records
}
