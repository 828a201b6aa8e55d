package report

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/locale"
	"lontar/server/internal/spreadsheet"
)

// exportBatchSize bounds the rows in memory. No connection is held between batches.
const exportBatchSize = 2000

// exporter writes the sheets of one export.
type exporter struct {
	queries  *database.Queries
	actor    auth.Actor
	language api.Language
	office   catalog.Office
	period   period
	localNow time.Time
}

// ExportOfficeReport returns an XLSX file in actor's language, with a period's figures, applications
// and payments. Reads of a downloaded file cannot be logged, so it holds no applicant data, form
// value or officer's note.
func (s *Service) ExportOfficeReport(ctx context.Context, actor auth.Actor, periodName api.ReportPeriod) (*bytes.Buffer, error) {
	exporter, err := s.newExporter(ctx, actor, periodName)
	if err != nil {
		return nil, err
	}
	report, err := s.computeReport(ctx, exporter.period)
	if err != nil {
		return nil, err
	}
	file, err := exporter.buildFile(ctx, report)
	if err != nil {
		return nil, err
	}
	s.Logger.InfoContext(ctx, "office report exported", "actorUid", actor.UID, "period", periodName)
	return file, nil
}

func (s *Service) newExporter(ctx context.Context, actor auth.Actor, periodName api.ReportPeriod) (*exporter, error) {
	user, err := s.DB.GetUser(ctx, actor.UID)
	if err != nil {
		return nil, fmt.Errorf("load user %s: %w", actor.UID, err)
	}
	office, err := catalog.LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return nil, err
	}
	localNow := s.Clock.Now().In(office.Location)
	period, err := newPeriod(periodName, localNow)
	if err != nil {
		return nil, err
	}
	return &exporter{queries: s.DB.Queries, actor: actor, language: user.Language, office: office, period: period, localNow: localNow}, nil
}

func (e *exporter) buildFile(ctx context.Context, report api.OfficeReport) (*bytes.Buffer, error) {
	workbook, err := spreadsheet.NewWorkbook(e.office.Location)
	if err != nil {
		return nil, fmt.Errorf("create workbook: %w", err)
	}
	defer workbook.Close()

	if err := workbook.WriteSummary(e.buildSummary(report)); err != nil {
		return nil, fmt.Errorf("write summary sheet: %w", err)
	}
	if err := e.writeApplications(ctx, workbook); err != nil {
		return nil, fmt.Errorf("write applications sheet: %w", err)
	}
	if err := e.writePayments(ctx, workbook); err != nil {
		return nil, fmt.Errorf("write payments sheet: %w", err)
	}
	return workbook.Encode()
}

func (e *exporter) localizeText(text api.LocalizedText) string {
	return locale.Localize(text, e.language)
}

func (e *exporter) selectText(indonesian, english string) string {
	return e.localizeText(locale.NewText(indonesian, english))
}
