package report

import (
	"fmt"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/locale"
	"lontar/server/internal/spreadsheet"
)

func (e *exporter) buildSummary(report api.OfficeReport) spreadsheet.Summary {
	return spreadsheet.Summary{
		SheetName: e.selectText("Ringkasan", "Summary"),
		Title:     e.selectText("Laporan pelayanan", "Office report"),
		Subtitles: []string{
			e.localizeText(e.office.Name) + ", " + e.localizeText(e.office.Regency),
			fmt.Sprintf("%s – %s", e.period.startsAt.Format("02/01/2006"), e.localNow.Format("02/01/2006 15:04 MST")),
		},
		Sections: []spreadsheet.Section{
			e.buildFiguresSection(report),
			e.buildBacklogSection(report.Backlog),
			e.buildReturnedItemsSection(report.MostReturnedItems),
			e.buildBucketsSection(report.Buckets),
		},
	}
}

func (e *exporter) buildFiguresSection(report api.OfficeReport) spreadsheet.Section {
	return spreadsheet.Section{
		Headings: []string{e.selectText("Kinerja pelayanan", "Service figures"), e.selectText("Nilai", "Value")},
		Rows: [][]spreadsheet.Cell{
			newLabelledRow(e.selectText("Permohonan masuk", "Applications received"), report.ReceivedCount, spreadsheet.FormatInteger),
			newLabelledRow(e.selectText("Permohonan selesai", "Applications completed"), report.CompletedCount, spreadsheet.FormatInteger),
			newLabelledRow(e.selectText("Median hari hingga siap", "Median days to ready"), report.MedianDaysToReady, spreadsheet.FormatDecimal),
			newLabelledRow(e.selectText("Selesai tepat waktu", "Completed on time"), report.OnTimeShare, spreadsheet.FormatPercent),
			newLabelledRow(e.selectText("Pembayaran lunas", "Payments received"), report.PaidCount, spreadsheet.FormatInteger),
			newLabelledRow(e.selectText("Total biaya dibayar", "Total fees paid"), report.PaidAmount, spreadsheet.FormatRupiah),
			newLabelledRow(e.selectText("Pengembalian dana tertunda", "Refunds due"), report.RefundDueCount, spreadsheet.FormatInteger),
		},
	}
}

func (e *exporter) buildBacklogSection(backlog []api.StateCount) spreadsheet.Section {
	section := spreadsheet.Section{
		Headings: []string{e.selectText("Permohonan dalam proses saat ini", "Applications open now"), e.selectText("Jumlah", "Count")},
	}
	for _, entry := range backlog {
		section.Rows = append(section.Rows, newLabelledRow(e.localizeText(locale.StateNames[entry.State]), entry.Count, spreadsheet.FormatInteger))
	}
	return section
}

func (e *exporter) buildReturnedItemsSection(items []api.ReturnedItemCount) spreadsheet.Section {
	section := spreadsheet.Section{
		Headings: []string{e.selectText("Paling sering perlu perbaikan", "Most returned items"), e.selectText("Jumlah", "Count")},
	}
	for _, item := range items {
		section.Rows = append(section.Rows, newLabelledRow(e.localizeText(getItemLabel(item)), item.Count, spreadsheet.FormatInteger))
	}
	return section
}

func (e *exporter) buildBucketsSection(buckets []api.ReportBucket) spreadsheet.Section {
	dateHeading, dateFormat := e.selectText("Tanggal", "Date"), spreadsheet.FormatDate
	if e.period.hasMonthlyBuckets() {
		dateHeading, dateFormat = e.selectText("Bulan", "Month"), spreadsheet.FormatMonth
	}
	section := spreadsheet.Section{
		Headings: []string{dateHeading, e.selectText("Masuk", "Received"), e.selectText("Selesai", "Completed")},
		HasChart: true,
	}
	startTimes, _ := e.period.listBuckets()
	for index, bucket := range buckets {
		section.Rows = append(section.Rows, []spreadsheet.Cell{
			{Value: startTimes[index], Format: dateFormat},
			{Value: bucket.ReceivedCount, Format: spreadsheet.FormatInteger},
			{Value: bucket.CompletedCount, Format: spreadsheet.FormatInteger},
		})
	}
	return section
}

func getItemLabel(item api.ReturnedItemCount) api.LocalizedText {
	if item.Label != nil {
		return *item.Label
	}
	_, profileKey, _ := strings.Cut(item.Item, ":")
	return locale.ProfileFieldNames[profileKey]
}

func newLabelledRow(label string, value any, format spreadsheet.Format) []spreadsheet.Cell {
	return []spreadsheet.Cell{{Value: label, Format: spreadsheet.FormatText}, {Value: value, Format: format}}
}
