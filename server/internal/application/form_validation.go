package application

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// The decimal separator is a comma in Indonesian and a point in English.
var numberPattern = regexp.MustCompile(`^\d+([.,]\d+)?$`)

// selectFormValues returns the trimmed, non-empty values of fields and drops every other key.
func selectFormValues(formData api.FormData, fields []api.FieldDef) api.FormData {
	values := api.FormData{}
	for _, field := range fields {
		if value := strings.TrimSpace(formData[field.Key]); value != "" {
			values[field.Key] = value
		}
	}
	return values
}

// findFormErrors returns an error code, by item, for each missing or invalid value.
func findFormErrors(values api.FormData, fields []api.FieldDef, today api.CalendarDate) problem.Fields {
	itemErrors := problem.Fields{}
	for _, field := range fields {
		if code := findValueError(field, values[field.Key], today); code != "" {
			itemErrors[fieldItemPrefix+field.Key] = code
		}
	}
	return itemErrors
}

// findValueError returns "" for a valid value.
func findValueError(field api.FieldDef, value string, today api.CalendarDate) api.FieldErrorCode {
	switch {
	case value == "" && field.Required:
		return api.FieldErrorCodeRequired
	case value == "":
		return ""
	case field.Type == api.FieldTypeNumber && !numberPattern.MatchString(value):
		return api.FieldErrorCodeInvalid
	case field.Type == api.FieldTypeDate && !isCalendarDate(value):
		return api.FieldErrorCodeInvalid
	case field.Type == api.FieldTypeSelect && !hasOption(field, value):
		return api.FieldErrorCodeUnknownOption
	case field.Type == api.FieldTypeDate && !field.AllowsFutureDate && value > today:
		return api.FieldErrorCodeFutureDate
	default:
		return ""
	}
}

func isCalendarDate(value string) bool {
	_, err := time.Parse(time.DateOnly, value)
	return err == nil
}

func hasOption(field api.FieldDef, value string) bool {
	return slices.ContainsFunc(field.Options, func(option api.FieldOption) bool { return option.Value == value })
}
