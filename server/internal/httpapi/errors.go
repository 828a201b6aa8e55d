package httpapi

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeBadRequest:              http.StatusBadRequest,
	api.ErrorCodeInvalidCode:             http.StatusBadRequest,
	api.ErrorCodeUnauthorized:            http.StatusUnauthorized,
	api.ErrorCodeForbidden:               http.StatusForbidden,
	api.ErrorCodeHTTPSRequired:           http.StatusForbidden,
	api.ErrorCodeAccountDeactivated:      http.StatusForbidden,
	api.ErrorCodeSignedURLInvalid:        http.StatusForbidden,
	api.ErrorCodeSignedURLExpired:        http.StatusForbidden,
	api.ErrorCodeNotFound:                http.StatusNotFound,
	api.ErrorCodePickupCodeUnknown:       http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:        http.StatusMethodNotAllowed,
	api.ErrorCodeProfileRequired:         http.StatusConflict,
	api.ErrorCodeAccountDeletionBlocked:  http.StatusConflict,
	api.ErrorCodeIdentifierInUse:         http.StatusConflict,
	api.ErrorCodeLastAdministrator:       http.StatusConflict,
	api.ErrorCodeOpenApplicationExists:   http.StatusConflict,
	api.ErrorCodeDocumentTypeInactive:    http.StatusConflict,
	api.ErrorCodeIllegalTransition:       http.StatusConflict,
	api.ErrorCodeRevisionConflict:        http.StatusConflict,
	api.ErrorCodeVersionConflict:         http.StatusConflict,
	api.ErrorCodeApplicationNotEditable:  http.StatusConflict,
	api.ErrorCodeFulfilmentRequired:      http.StatusConflict,
	api.ErrorCodePickupCodeUsed:          http.StatusConflict,
	api.ErrorCodeUploadCompleted:         http.StatusConflict,
	api.ErrorCodeRefundNotDue:            http.StatusConflict,
	api.ErrorCodeBodyTooLarge:            http.StatusRequestEntityTooLarge,
	api.ErrorCodeFileTooLarge:            http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedFileType:     http.StatusUnsupportedMediaType,
	api.ErrorCodeValidationFailed:        http.StatusUnprocessableEntity,
	api.ErrorCodeSignInMethodUnavailable: http.StatusUnprocessableEntity,
	api.ErrorCodeAddressLimitReached:     http.StatusUnprocessableEntity,
	api.ErrorCodeDraftLimitReached:       http.StatusUnprocessableEntity,
	api.ErrorCodeStorageLimitReached:     http.StatusUnprocessableEntity,
	api.ErrorCodePaymentsUnavailable:     http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	api.ErrorCodeTooManyAttempts:         http.StatusTooManyRequests,
	api.ErrorCodeResendCooldown:          http.StatusTooManyRequests,
	api.ErrorCodeInternalError:           http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:      http.StatusServiceUnavailable,
	api.ErrorCodeCodeDeliveryFailed:      http.StatusServiceUnavailable,
	api.ErrorCodeGatewayUnavailable:      http.StatusServiceUnavailable,
}

// writeError answers with the problem document for err, and logs an internal failure.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	problemErr := convertToProblem(err)
	isServerFault := problemErr.Code == api.ErrorCodeInternalError || database.IsUnavailable(err)
	if isServerFault && r.Context().Err() == nil {
		h.Logger.ErrorContext(r.Context(), "request failed", "requestId", w.Header().Get(requestIDHeader), "error", err)
	}
	writeProblem(w, problemErr)
}

func writeProblem(w http.ResponseWriter, problemErr *problem.Error) {
	status := statusByErrorCode[problemErr.Code]
	document := api.Problem{
		Title:     http.StatusText(status),
		Status:    status,
		Code:      problemErr.Code,
		Detail:    problemErr.Detail,
		RequestID: w.Header().Get(requestIDHeader),
	}
	if problemErr.Fields != nil {
		document.Fields = &problemErr.Fields
	}
	if problemErr.Params != nil {
		document.Params = &problemErr.Params
	}
	if problemErr.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(problemErr.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A write error means that the client disconnected.
	_ = json.NewEncoder(w).Encode(document)
}

// writeDecodeError reports a parameter or body that the generated code could not parse.
func (h *Handlers) writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = problem.New(api.ErrorCodeBadRequest, "%v", err)
	}
	h.writeError(w, r, err)
}

func convertToProblem(err error) *problem.Error {
	if problemErr, ok := errors.AsType[*problem.Error](err); ok {
		return problemErr
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(api.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", sizeErr.Limit).
			WithParam("limit", sizeErr.Limit)
	}
	// A data exception is input that PostgreSQL cannot represent, such as a NUL character.
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgerrcode.IsDataException(pgErr.Code) {
		return problem.New(api.ErrorCodeBadRequest, "request holds a value that cannot be stored (SQLSTATE %s)", pgErr.Code)
	}
	if database.IsUnavailable(err) {
		return problem.New(api.ErrorCodeServiceUnavailable, "database is unavailable")
	}
	return problem.New(api.ErrorCodeInternalError, "internal error; see the server log for requestId")
}
