// Package config reads settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Parse fills the env-tagged fields of T from environ, which has the format of os.Environ.
// The error has one line for each missing or invalid variable.
func Parse[T any](environ []string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: readVariables(environ), FuncMap: valueParsers})
	aggregateErr, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	var errs []error
	for _, fieldErr := range aggregateErr.Errors {
		errs = append(errs, addVariableName[T](fieldErr))
	}
	return settings, errors.Join(errs...)
}

// parseOptional returns nil when no variable of T is set, so a partly set T is an error.
func parseOptional[T any](environ []string) (*T, error) {
	fields, err := env.GetFieldParams(new(T))
	if err != nil {
		return nil, err
	}
	variables := readVariables(environ)
	if !slices.ContainsFunc(fields, func(field env.FieldParams) bool { return variables[field.Key] != "" }) {
		return nil, nil
	}
	settings, err := Parse[T](environ)
	return &settings, err
}

func readVariables(environ []string) map[string]string {
	variables := env.ToMap(environ)
	for name, value := range variables {
		variables[name] = strings.TrimSpace(value)
	}
	return variables
}

// addVariableName rewrites errors of the env package, whose ParseError names only the Go field.
func addVariableName[T any](err error) error {
	if emptyErr, ok := errors.AsType[env.EmptyVarError](err); ok {
		return fmt.Errorf("%s is not set", emptyErr.Key)
	}
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseErr.Name)
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return fmt.Errorf("%s is invalid: %w", variableName, parseErr.Err)
	}
	return err
}
