package httpapi

import (
	"context"
	"errors"
	"net/http"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

var indexToDottedPath = strings.NewReplacer("[", ".", "]", "")

// newValidationMiddleware checks each JSON body against the validate tags declared in openapi.yaml.
func newValidationMiddleware() (api.StrictMiddlewareFunc, error) {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(getJSONName)
	validate.RegisterAlias("registry_number", "len=16,number")
	err := errors.Join(
		validate.RegisterValidation("notblank", validators.NotBlank),
		validate.RegisterValidation("enum", isEnumMember),
	)

	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			// Generated request objects hold a JSON body as a struct pointer named Body.
			if body := reflect.ValueOf(request).FieldByName("Body"); body.Kind() == reflect.Pointer {
				if err := validate.Struct(body.Interface()); err != nil {
					return nil, convertValidationError(err)
				}
			}
			return next(ctx, w, r, request)
		}
	}, err
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func isEnumMember(field validator.FieldLevel) bool {
	enum, ok := field.Field().Interface().(interface{ Valid() bool })
	return ok && enum.Valid()
}

func convertValidationError(err error) error {
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := problem.Fields{}
	limit := ""
	for _, fieldErr := range fieldErrors {
		_, path, _ := strings.Cut(fieldErr.Namespace(), ".")
		fields[indexToDottedPath.Replace(path)] = getFieldErrorCode(fieldErr)
		if fieldErr.Tag() == "max" {
			limit = fieldErr.Param()
		}
	}
	if limit != "" {
		return problem.NewValidation(fields).WithParam("limit", limit)
	}
	return problem.NewValidation(fields)
}

func getFieldErrorCode(fieldErr validator.FieldError) api.FieldErrorCode {
	switch tag := fieldErr.Tag(); {
	case tag == "required", tag == "notblank":
		return api.FieldErrorCodeRequired
	case tag == "registry_number":
		return api.FieldErrorCodeNot16Digits
	case tag == "unique":
		return api.FieldErrorCodeDuplicate
	case tag == "min":
		return api.FieldErrorCodeTooSmall
	case tag == "max" && fieldErr.Kind() == reflect.String:
		return api.FieldErrorCodeTooLong
	case tag == "max" && fieldErr.Kind() == reflect.Int:
		return api.FieldErrorCodeTooLarge
	case tag == "max":
		return api.FieldErrorCodeTooMany
	default:
		return api.FieldErrorCodeInvalid
	}
}
