package account

import (
	"context"
	"strings"
	"time"
	"unicode"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/identifier"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

// parseProfileInput applies the checks that validate tags cannot express, and normalizes input.
// A NIK that does not encode the birth date is accepted: submit flags it for the officer.
func (s *Service) parseProfileInput(ctx context.Context, input api.ProfileInput) (api.Applicant, error) {
	office, err := catalog.LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return api.Applicant{}, err
	}
	hasVillage, err := s.Catalog.HasVillage(ctx, input.District, input.Village)
	if err != nil {
		return api.Applicant{}, err
	}
	phone, isValidPhone := identifier.NormalizePhoneNumber(input.Phone)
	fullName := normalize.CollapseWhitespace(input.FullName)

	fields := problem.Fields{}
	if strings.ContainsFunc(fullName, unicode.IsControl) {
		fields["fullName"] = api.FieldErrorCodeInvalid
	}
	if today := s.Clock.Now().In(office.Location).Format(time.DateOnly); input.BirthDate > today {
		fields["birthDate"] = api.FieldErrorCodeFutureDate
	}
	if !hasVillage {
		fields["village"] = api.FieldErrorCodeUnknownOption
	}
	if !isValidPhone {
		fields["phone"] = api.FieldErrorCodeInvalid
	}
	if len(fields) > 0 {
		return api.Applicant{}, problem.NewValidation(fields)
	}

	return api.Applicant{
		FullName:    fullName,
		NIK:         input.NIK,
		KKNumber:    input.KKNumber,
		BirthDate:   input.BirthDate,
		Village:     input.Village,
		District:    input.District,
		AddressLine: normalize.CollapseWhitespace(input.AddressLine),
		Phone:       phone,
	}, nil
}
