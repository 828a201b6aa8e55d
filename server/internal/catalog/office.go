package catalog

import (
	"context"
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/locale"
	"lontar/server/internal/problem"
)

// PrivacyNoticeVersion is recorded with each consent. Change it whenever the app's notice changes.
const PrivacyNoticeVersion = "1"

// Office is the office's details with its time zone resolved.
type Office struct {
	api.OfficeInput
	Location *time.Location
	// Revision is 0 until an administrator saves the office.
	Revision int
}

// LoadOffice returns the saved office, or a neutral default when none is saved.
func LoadOffice(ctx context.Context, queries *database.Queries) (Office, error) {
	row, err := queries.GetOffice(ctx)
	if errors.Is(err, pgx.ErrNoRows) {
		row = database.GetOfficeRow{Details: newDefaultOfficeDetails()}
	} else if err != nil {
		return Office{}, fmt.Errorf("load office: %w", err)
	}
	location, err := time.LoadLocation(row.Details.TimeZone)
	if err != nil {
		return Office{}, fmt.Errorf("load time zone %q: %w", row.Details.TimeZone, err)
	}
	return Office{OfficeInput: row.Details, Location: location, Revision: row.Revision}, nil
}

// GetOffice returns the office and the features that this deployment has.
func (s *Service) GetOffice(ctx context.Context) (api.Office, error) {
	office, err := LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return api.Office{}, err
	}
	_, utcOffsetSeconds := s.Clock.Now().In(office.Location).Zone()
	return api.Office{
		Name:                 office.Name,
		Regency:              office.Regency,
		Address:              office.Address,
		Phone:                office.Phone,
		Email:                office.Email,
		TimeZone:             office.TimeZone,
		UtcOffsetMinutes:     utcOffsetSeconds / 60,
		Hours:                office.Hours,
		Holidays:             office.Holidays,
		SignInMethods:        append([]api.SignInMethod{}, s.SignInMethods...),
		PaymentsEnabled:      s.PaymentsEnabled,
		PrivacyNoticeVersion: PrivacyNoticeVersion,
		Revision:             office.Revision,
	}, nil
}

// UpdateOffice replaces the office's details if input.ExpectedRevision is the current revision.
// Due dates that are already stored do not move.
func (s *Service) UpdateOffice(ctx context.Context, actor auth.Actor, input api.OfficeInput) (api.Office, error) {
	details, err := normalizeOfficeInput(input)
	if err != nil {
		return api.Office{}, err
	}
	rowCount, err := s.DB.UpsertOfficeDetails(ctx, database.UpsertOfficeDetailsParams{Details: details, ExpectedRevision: input.ExpectedRevision})
	if err != nil {
		return api.Office{}, fmt.Errorf("store office: %w", err)
	}
	if rowCount == 0 {
		return api.Office{}, problem.New(api.ErrorCodeRevisionConflict, "expectedRevision %d is not the current revision", input.ExpectedRevision)
	}
	s.Logger.InfoContext(ctx, "office updated", "actorUid", actor.UID)
	return s.GetOffice(ctx)
}

func newDefaultOfficeDetails() api.OfficeInput {
	details := api.OfficeInput{
		Name:     locale.NewText("Dinas Kependudukan dan Pencatatan Sipil", "Population and Civil Registration Office"),
		Regency:  locale.NewText("Pemerintah Kabupaten", "Regency Government"),
		TimeZone: "Asia/Jakarta",
		Holidays: []api.Holiday{},
	}
	for weekday := time.Monday; weekday <= time.Friday; weekday++ {
		details.Hours = append(details.Hours, api.OpeningHours{Weekday: int(weekday), Opens: "08:00", Closes: "15:00"})
	}
	return details
}
