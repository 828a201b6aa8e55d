package snap

import (
	"errors"
	"fmt"
	"regexp"
)

// A response code is an HTTP status, a two-digit service code and a two-digit case code.
var (
	successCode             = regexp.MustCompile(`^200\d\d00$`)
	invalidTokenCode        = regexp.MustCompile(`^401\d\d01$`)
	transactionNotFoundCode = regexp.MustCompile(`^404\d\d01$`)
)

// responseEnvelope holds the fields that every SNAP response has.
type responseEnvelope struct {
	ResponseCode    string `json:"responseCode"`
	ResponseMessage string `json:"responseMessage"`
}

// responseError is a response whose code is not successCode.
type responseError struct {
	responseEnvelope
	httpStatus int
}

func (e *responseError) Error() string {
	return fmt.Sprintf("HTTP status %d, responseCode %q, responseMessage %q", e.httpStatus, e.ResponseCode, e.ResponseMessage)
}

func hasResponseCode(err error, codePattern *regexp.Regexp) bool {
	responseErr, ok := errors.AsType[*responseError](err)
	return ok && codePattern.MatchString(responseErr.ResponseCode)
}
