package account

import (
	"context"
	"strings"
	"unicode"

	"lontar/server/api"
	"lontar/server/internal/identifier"
	"lontar/server/internal/problem"
)

// parseProfileInput normalizes input and applies the checks that validate tags cannot express.
// A NIK that does not encode the birth date is accepted: submit flags it for the officer.
func (s *Service) parseProfileInput(_ context.Context, input api.ProfileInput) (api.Applicant, error) {
	phone, isValidPhone := identifier.NormalizePhoneNumber(input.Phone)
	applicant := api.Applicant{
		FullName:    collapseWhitespace(input.FullName),
		NIK:         input.NIK,
		KKNumber:    input.KKNumber,
		BirthDate:   input.BirthDate,
		Village:     collapseWhitespace(input.Village),
		District:    collapseWhitespace(input.District),
		AddressLine: collapseWhitespace(input.AddressLine),
		Phone:       phone,
	}

	fields := problem.Fields{}
	if strings.ContainsFunc(applicant.FullName, unicode.IsControl) {
		fields["fullName"] = api.FieldErrorCodeInvalid
	}
	if !isValidPhone {
		fields["phone"] = api.FieldErrorCodeInvalid
	}
	if len(fields) > 0 {
		return api.Applicant{}, problem.NewValidation(fields)
	}
	return applicant, nil
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
