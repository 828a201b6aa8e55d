package catalog

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/identifier"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

// normalizeOfficeInput trims text, sorts the calendar and checks what validate tags cannot express.
func normalizeOfficeInput(input api.OfficeInput) (api.OfficeInput, error) {
	fieldErrors := problem.Fields{}
	details := api.OfficeInput{
		Name:     trimText(input.Name),
		Regency:  trimText(input.Regency),
		Address:  strings.TrimSpace(input.Address),
		Phone:    normalize.TrimOptional(input.Phone),
		Email:    normalize.TrimOptional(input.Email),
		TimeZone: input.TimeZone,
		Holidays: []api.Holiday{},
	}
	if details.Email != nil {
		address, err := identifier.Normalize(*details.Email)
		if err != nil || identifier.GetMethod(address) != api.SignInMethodEmail {
			fieldErrors["email"] = api.FieldErrorCodeInvalid
		}
		details.Email = &address
	}
	for index, hours := range input.Hours {
		hours.Opens, hours.Closes = padClockTime(hours.Opens), padClockTime(hours.Closes)
		if hours.Closes <= hours.Opens {
			fieldErrors[fmt.Sprintf("hours.%d.closes", index)] = api.FieldErrorCodeTooSmall
		}
		details.Hours = append(details.Hours, hours)
	}
	for _, holiday := range input.Holidays {
		details.Holidays = append(details.Holidays, api.Holiday{Date: holiday.Date, Name: strings.TrimSpace(holiday.Name)})
	}
	if len(fieldErrors) > 0 {
		return api.OfficeInput{}, problem.NewValidation(fieldErrors)
	}

	slices.SortFunc(details.Hours, func(a, b api.OpeningHours) int { return cmp.Compare(a.Weekday, b.Weekday) })
	slices.SortFunc(details.Holidays, func(a, b api.Holiday) int { return cmp.Compare(a.Date, b.Date) })
	return details, nil
}

// padClockTime turns "8:00" into "08:00", so that clock times compare as strings.
func padClockTime(clockTime string) string {
	return fmt.Sprintf("%05s", clockTime)
}
