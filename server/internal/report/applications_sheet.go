package report

import (
	"context"

	"github.com/google/uuid"

	"lontar/server/internal/database"
	"lontar/server/internal/locale"
	"lontar/server/internal/spreadsheet"
)

type revisionKey struct {
	typeID   uuid.UUID
	revision int
}

// writeApplications lists the applications that were submitted in the period, oldest first.
func (e *exporter) writeApplications(ctx context.Context, workbook *spreadsheet.Workbook) error {
	typeNames, err := e.loadTypeNames(ctx)
	if err != nil {
		return err
	}
	table, err := workbook.AddTable(e.selectText("Permohonan", "Applications"), e.listApplicationColumns())
	if err != nil {
		return err
	}
	params := database.ListApplicationsForExportParams{AfterTime: e.period.startsAt, EndsAt: e.period.endsAt, RowLimit: exportBatchSize}
	for {
		rows, err := e.queries.ListApplicationsForExport(ctx, params)
		if err != nil {
			return err
		}
		for _, row := range rows {
			typeName := typeNames[revisionKey{row.TypeID, int(*row.TypeRevision)}]
			if err := table.AppendRow(e.listApplicationValues(row, typeName)...); err != nil {
				return err
			}
			params.AfterTime, params.AfterID = *row.SubmittedAt, row.ID
		}
		if len(rows) < exportBatchSize {
			return table.Flush()
		}
	}
}

func (e *exporter) loadTypeNames(ctx context.Context) (map[revisionKey]string, error) {
	revisions, err := e.queries.ListTypeRevisions(ctx)
	if err != nil {
		return nil, err
	}
	typeNames := map[revisionKey]string{}
	for _, revision := range revisions {
		typeNames[revisionKey{revision.TypeID, revision.Revision}] = e.localizeText(revision.Definition.Name)
	}
	return typeNames, nil
}

func (e *exporter) listApplicationColumns() []spreadsheet.Column {
	return []spreadsheet.Column{
		{Heading: e.selectText("Nomor permohonan", "Reference"), Width: 23, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Jenis dokumen", "Document"), Width: 32, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Alasan", "Reason"), Width: 18, Format: spreadsheet.FormatText},
		{Heading: "Status", Width: 25, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Diajukan", "Submitted"), Width: 19, Format: spreadsheet.FormatDateTime},
		{Heading: e.selectText("Siap", "Ready"), Width: 19, Format: spreadsheet.FormatDateTime},
		{Heading: e.selectText("Hari hingga siap", "Days to ready"), Width: 19, Format: spreadsheet.FormatDecimal},
		{Heading: e.selectText("Tepat waktu", "On time"), Width: 16, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Biaya", "Fee"), Width: 17, Format: spreadsheet.FormatRupiah},
		{Heading: e.selectText("Penyerahan", "Fulfilment"), Width: 18, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Kurir", "Courier"), Width: 20, Format: spreadsheet.FormatText},
		{Heading: e.selectText("Nomor resi", "Tracking number"), Width: 24, Format: spreadsheet.FormatText},
	}
}

func (e *exporter) listApplicationValues(row database.ListApplicationsForExportRow, typeName string) []any {
	var daysToReady, onTimeAnswer, fulfilmentName any
	if row.ReadyAt != nil {
		daysToReady = row.ReadyAt.Sub(*row.SubmittedAt).Hours() / 24
		onTimeAnswer = e.selectText("Ya", "Yes")
		if row.ReadyAt.After(*row.DueAt) {
			onTimeAnswer = e.selectText("Tidak", "No")
		}
	}
	if row.Fulfilment != nil {
		fulfilmentName = e.localizeText(locale.FulfilmentNames[*row.Fulfilment])
	}
	return []any{
		row.Reference,
		typeName,
		e.localizeText(locale.ReasonNames[row.Reason]),
		e.localizeText(locale.StateNames[row.State]),
		row.SubmittedAt,
		row.ReadyAt,
		daysToReady,
		onTimeAnswer,
		row.Fee,
		fulfilmentName,
		row.Courier,
		row.TrackingNo,
	}
}
