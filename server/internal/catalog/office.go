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
)

// PrivacyNoticeVersion is recorded with each consent. Change it whenever the app's notice changes.
const PrivacyNoticeVersion = "1"

// Office is the office's details with its time zone resolved.
type Office struct {
	api.OfficeInput
	Location *time.Location
}

// LoadOffice returns the saved office, or a neutral default when none is saved.
func LoadOffice(ctx context.Context, queries *database.Queries) (Office, error) {
	details, err := queries.GetOfficeDetails(ctx)
	if errors.Is(err, pgx.ErrNoRows) {
		details = newDefaultOfficeDetails()
	} else if err != nil {
		return Office{}, fmt.Errorf("load office: %w", err)
	}
	location, err := time.LoadLocation(details.TimeZone)
	if err != nil {
		return Office{}, fmt.Errorf("load time zone %q: %w", details.TimeZone, err)
	}
	return Office{OfficeInput: details, Location: location}, nil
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
	}, nil
}

// UpdateOffice replaces the office's details. Due dates that are already stored do not move.
func (s *Service) UpdateOffice(ctx context.Context, actor auth.Actor, input api.OfficeInput) (api.Office, error) {
	details, err := normalizeOfficeInput(input)
	if err != nil {
		return api.Office{}, err
	}
	if err := s.DB.UpsertOfficeDetails(ctx, details); err != nil {
		return api.Office{}, fmt.Errorf("store office: %w", err)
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
