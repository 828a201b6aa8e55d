// Package identifier normalizes the email addresses and phone numbers that identify accounts.
package identifier

import (
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"
	"github.com/nyaruka/phonenumbers/v2"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const indonesiaRegionCode = "ID"

var validate = validator.New()

// Normalize returns a lower-case email address or an Indonesian mobile number in E.164 format.
// Any other input gives a validation error on the identifier field.
func Normalize(input string) (string, error) {
	normalize := normalizeMobileNumber
	if GetMethod(input) == api.SignInMethodEmail {
		normalize = normalizeEmailAddress
	}
	normalized, isValid := normalize(input)
	if !isValid {
		return "", problem.NewValidation(problem.Fields{"identifier": api.FieldErrorCodeInvalid})
	}
	return normalized, nil
}

// GetMethod returns the sign-in method that delivers messages to identifier.
func GetMethod(identifier string) api.SignInMethod {
	if strings.Contains(identifier, "@") {
		return api.SignInMethodEmail
	}
	return api.SignInMethodPhone
}

// NormalizePhoneNumber returns a contact number in E.164 format. Unlike Normalize, it accepts
// landlines and foreign numbers, because no SMS is sent to a contact number.
func NormalizePhoneNumber(input string) (normalized string, isValid bool) {
	number, isValid := parsePhoneNumber(input)
	if !isValid {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

func normalizeMobileNumber(input string) (normalized string, isValid bool) {
	number, isValid := parsePhoneNumber(input)
	if !isValid {
		return "", false
	}
	isIndonesian := phonenumbers.IsValidNumberForRegion(number, indonesiaRegionCode)
	isMobile := phonenumbers.GetNumberType(number) == phonenumbers.MOBILE
	return phonenumbers.Format(number, phonenumbers.E164), isIndonesian && isMobile
}

// parsePhoneNumber refuses letters, which the library would drop or convert to keypad digits.
func parsePhoneNumber(input string) (number *phonenumbers.PhoneNumber, isValid bool) {
	if strings.ContainsFunc(input, unicode.IsLetter) {
		return nil, false
	}
	number, err := phonenumbers.Parse(input, indonesiaRegionCode)
	return number, err == nil && phonenumbers.IsValidNumber(number)
}

func normalizeEmailAddress(input string) (normalized string, isValid bool) {
	address := strings.ToLower(strings.TrimSpace(input))
	return address, validate.Var(address, `max=254,printascii,excludes=",email`) == nil
}
