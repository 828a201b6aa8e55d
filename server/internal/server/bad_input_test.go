package server_test

import (
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

var (
	badJSONValues = []any{nil, "", "a\x00bc", "0000-01-01", -1, math.MinInt64, math.MaxInt64, []any{nil}, object{}}
	// The last two are the cursors of the JSON values null and {}.
	badQueryValues = []string{"", "a\x00bc", "\xff", "-1", "9223372036854775807", "bnVsbA", "e30"}
)

// validRequest is a request of accessTable, from a caller whom the route allows.
type validRequest struct {
	caller       *apitest.Client
	method, path string
	query        url.Values
	body         object
}

func newValidRequest(t *testing.T, testServer *apitest.Server, route string) validRequest {
	t.Helper()
	row, owner := accessTable[route], testServer.NewResident()
	input := row.arrange(fixture{Server: testServer, owner: owner})
	method, pattern, _ := strings.Cut(route, " ")
	allowedCallerName := callerNames[slices.Index(row.expected[:], slices.Min(row.expected[:]))]

	query, err := url.ParseQuery(strings.TrimPrefix(input.query, "?"))
	require.NoError(t, err)
	encodedBody, err := json.Marshal(input.body)
	require.NoError(t, err)
	var body object
	require.NoError(t, json.Unmarshal(encodedBody, &body))

	return validRequest{
		caller: newCaller(testServer, allowedCallerName, owner),
		method: method,
		path:   pathParameterPattern.ReplaceAllString(pattern, input.id.String()),
		query:  query,
		body:   body,
	}
}

func (r validRequest) sendWithProperty(name string, value any) *apitest.Response {
	body := maps.Clone(r.body)
	body[name] = value
	return r.caller.Do(r.method, r.path+"?"+r.query.Encode(), body)
}

func (r validRequest) sendWithParameter(name, value string) *apitest.Response {
	query := maps.Clone(r.query)
	query.Set(name, value)
	return r.caller.Do(r.method, r.path+"?"+query.Encode(), r.body)
}

func TestBadBodyPropertyNeverReturnsServerError(t *testing.T) {
	t.Parallel()
	runForEachRoute(t, listBodyProperties, func(t *testing.T, route string, propertyNames []string) {
		testServer := apitest.NewServer(t)
		request := newValidRequest(t, testServer, route)

		for _, name := range propertyNames {
			for _, value := range listMutations(request.body[name]) {
				response := request.sendWithProperty(name, value)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %#v", name, value)
				// An accepted request can change the state in which the next one is valid.
				if response.Status < http.StatusBadRequest {
					request = newValidRequest(t, testServer, route)
				}
			}
		}
	})
}

func TestBadQueryParameterNeverReturnsServerError(t *testing.T) {
	t.Parallel()
	runForEachRoute(t, listQueryParameters, func(t *testing.T, route string, parameterNames []string) {
		request := newValidRequest(t, apitest.NewServer(t), route)

		for _, name := range parameterNames {
			for _, value := range badQueryValues {
				assert.Less(t, request.sendWithParameter(name, value).Status, http.StatusInternalServerError, "%s = %q", name, value)
			}
		}
	})
}

// runForEachRoute runs a subtest for each route of openapi.yaml for which listInputNames returns a name.
func runForEachRoute(t *testing.T, listInputNames func(*openapi3.Operation) []string, runTest func(t *testing.T, route string, inputNames []string)) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for pattern, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route, inputNames := method+" "+pattern, listInputNames(operation)
			if len(inputNames) == 0 {
				continue
			}
			t.Run(route, func(t *testing.T) {
				t.Parallel()
				runTest(t, route, inputNames)
			})
		}
	}
}

func listBodyProperties(operation *openapi3.Operation) []string {
	if operation.RequestBody == nil {
		return nil
	}
	content, isJSON := operation.RequestBody.Value.Content["application/json"]
	if !isJSON {
		return nil
	}
	return slices.Sorted(maps.Keys(content.Schema.Value.Properties))
}

func listQueryParameters(operation *openapi3.Operation) []string {
	var names []string
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			names = append(names, parameter.Value.Name)
		}
	}
	return names
}

// listMutations returns copies of a JSON value, each with one node replaced by one of badJSONValues.
// It visits only the first element of an array.
func listMutations(value any) []any {
	mutations := slices.Clone(badJSONValues)
	if properties, isObject := value.(object); isObject {
		for _, name := range slices.Sorted(maps.Keys(properties)) {
			for _, mutatedProperty := range listMutations(properties[name]) {
				mutation := maps.Clone(properties)
				mutation[name] = mutatedProperty
				mutations = append(mutations, mutation)
			}
		}
	}
	if elements, isArray := value.([]any); isArray && len(elements) > 0 {
		for _, mutatedElement := range listMutations(elements[0]) {
			mutations = append(mutations, append([]any{mutatedElement}, elements[1:]...))
		}
	}
	return mutations
}
