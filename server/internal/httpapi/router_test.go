package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestProblemCarriesRequestID(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewAnonymousClient().Get("/me")

	document := response.RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	require.NotEmpty(t, document.RequestID)
	require.Equal(t, response.Header.Get("X-Request-Id"), document.RequestID)
}

func TestMalformedJSONReturns400(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	client.Post("/auth/verify", []byte("{")).RequireProblem(http.StatusBadRequest, api.ErrorCodeBadRequest)
}

func TestJSONBodyAbove64KBReturns413WithLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	response := client.Post("/auth/request-code", api.CodeRequest{Identifier: strings.Repeat("a", 64<<10)})

	document := response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	require.Equal(t, &map[string]string{"limit": "65536"}, document.Params)
}

func TestValidationNamesEachInvalidField(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	response := resident.Post("/me/addresses", api.AddressInput{
		Label: " ", Recipient: strings.Repeat("a", 501), Line: "Jl. Melati 1",
		Village: "Caturtunggal", District: "Depok", PostalCode: "5528",
	})

	response.RequireFieldErrors(problem.Fields{
		"label":      api.FieldErrorCodeRequired,
		"recipient":  api.FieldErrorCodeTooLong,
		"postalCode": api.FieldErrorCodeInvalid,
	})
}
