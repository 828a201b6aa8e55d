package report

import (
	"context"

	"lontar/server/internal/application"
	"lontar/server/internal/database"
	"lontar/server/internal/locale"
	"lontar/server/internal/spreadsheet"
)

// writePayments lists the payments of the period, oldest first. Its paid rows sum to the summary's total.
func (e *exporter) writePayments(ctx context.Context, workbook *spreadsheet.Workbook) error {
	table, err := workbook.AddTable(e.selectText("Pembayaran", "Payments"), e.listPaymentColumns())
	if err != nil {
		return err
	}
	params := database.ListPaymentsForExportParams{AfterTime: e.period.startsAt, EndsAt: e.period.endsAt, RowLimit: exportBatchSize}
	for {
		rows, err := e.queries.ListPaymentsForExport(ctx, params)
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := table.AppendRow(e.listPaymentValues(row)...); err != nil {
				return err
			}
			params.AfterTime, params.AfterID = row.BookedAt, row.Payment.ID
		}
		if len(rows) < exportBatchSize {
			return table.Flush()
		}
	}
}

func (e *exporter) listPaymentColumns() []spreadsheet.Column {
	return []spreadsheet.Column{
		{Heading: e.selectText("Nomor permohonan", "Reference"), Width: 23, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Nomor transaksi", "Transaction number"), Width: 38, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Jumlah", "Amount"), Width: 17, Format: spreadsheet.FormatRupiah},
		{Heading: "Status", Width: 22, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Dibuat", "Created"), Width: 19, Format: spreadsheet.FormatDateTime},
		{Heading: e.selectText("Dibayar", "Paid"), Width: 19, Format: spreadsheet.FormatDateTime},
		{Heading: e.selectText("Dikembalikan", "Refunded"), Width: 19, Format: spreadsheet.FormatDateTime},
	}
}

func (e *exporter) listPaymentValues(row database.ListPaymentsForExportRow) []any {
	payment := application.ConvertPayment(row.Payment, e.actor, e.localNow)
	return []any{
		row.Reference,
		payment.ProviderRef,
		payment.Amount,
		e.localizeText(locale.PaymentStatusNames[payment.Status]),
		payment.CreatedAt,
		payment.PaidAt,
		payment.RefundedAt,
	}
}
