package apitest

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is the expected problem document.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var document api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &document))
	require.Equal(r.t, expectedCode, document.Code)
	return document
}

// RequireFieldErrors fails the test unless the response is a 422 with exactly expectedFields.
func (r *Response) RequireFieldErrors(expectedFields problem.Fields) {
	r.t.Helper()
	document := r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.Equal(r.t, &expectedFields, document.Fields)
}

// RequireLimitError fails the test unless the response is a 422 for one field that names expectedLimit.
func (r *Response) RequireLimitError(expectedPath string, expectedCode api.FieldErrorCode, expectedLimit int) {
	r.t.Helper()
	document := r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.Equal(r.t, &problem.Fields{expectedPath: expectedCode}, document.Fields)
	require.Equal(r.t, &map[string]string{"limit": strconv.Itoa(expectedLimit)}, document.Params)
}

func (s *Server) requireMatchesSpec(request *http.Request, response *Response) {
	s.t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(s.t, err)
	pattern := s.Router.Find(chi.NewRouteContext(), request.Method, request.URL.Path)
	pathItem := spec.Paths.Value(pattern)
	if pathItem == nil {
		return
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: spec, PathItem: pathItem, Operation: pathItem.GetOperation(request.Method)},
		},
		Status: response.Status,
		Header: response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
	require.NoError(s.t, err, "%s %s does not match openapi.yaml", request.Method, pattern)
}
