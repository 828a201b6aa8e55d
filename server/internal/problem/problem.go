// Package problem defines the error that services return for a request they refuse.
// Any other error is an internal failure.
package problem

import (
	"errors"
	"fmt"
	"time"

	"lontar/server/api"
)

// Fields maps a field key to the reason why its value is invalid.
type Fields = map[string]api.FieldErrorCode

// Error is a refusal with a stable code. Detail is sent to the client and must hold no personal data.
type Error struct {
	Code       api.ErrorCode
	Detail     string
	Fields     Fields
	Params     map[string]string
	RetryAfter time.Duration
}

// New returns an Error with a formatted detail.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewValidation returns a validation_failed Error for fields.
func NewValidation(fields Fields) *Error {
	err := New(api.ErrorCodeValidationFailed, "invalid fields: %v", fields)
	err.Fields = fields
	return err
}

// NewNotFound returns the Error for a resource that is missing or belongs to another user.
// The two cases are indistinguishable by design.
func NewNotFound(resourceName string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resourceName)
}

// WithParam adds a value that the app interpolates into its message.
func (e *Error) WithParam(name string, value any) *Error {
	if e.Params == nil {
		e.Params = map[string]string{}
	}
	e.Params[name] = fmt.Sprint(value)
	return e
}

// WithRetryAfter sets the Retry-After header of the response.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	problemErr, ok := errors.AsType[*Error](err)
	return ok && problemErr.Code == code
}
