package apitest

import (
	"fmt"
	"net/http"
	"sync/atomic"

	"lontar/server/api"
)

var nikSerial atomic.Int64

// NewProfileInput returns a valid profile that passes every automatic check. Each call gives a
// different NIK.
func NewProfileInput(overrides ...func(*api.ProfileInput)) api.ProfileInput {
	input := api.ProfileInput{
		FullName:    "Siti Rahayu",
		NIK:         fmt.Sprintf("340407570890%04d", nikSerial.Add(1)%10000),
		KKNumber:    "3404070101150001",
		BirthDate:   "1990-08-17",
		Village:     "Caturtunggal",
		District:    "Depok",
		AddressLine: "Jl. Melati 12, RT 03 RW 05",
		Phone:       "+6281234567890",
	}
	for _, applyOverride := range overrides {
		applyOverride(&input)
	}
	return input
}

// NewAddressInput returns a valid delivery address.
func NewAddressInput() api.AddressInput {
	return api.AddressInput{
		Label:      "Rumah",
		Recipient:  "Siti Rahayu",
		Line:       "Jl. Melati 12, RT 03 RW 05",
		Village:    "Caturtunggal",
		District:   "Depok",
		PostalCode: "55281",
	}
}

// NewResident creates a signed-in resident with the profile of NewProfileInput.
func (s *Server) NewResident(overrides ...func(*api.ProfileInput)) *Client {
	s.t.Helper()
	resident := s.NewUser(api.RoleResident)
	resident.Put("/me", NewProfileInput(overrides...)).RequireStatus(http.StatusOK)
	return resident
}

// CreateAddress saves the address of NewAddressInput.
func (c *Client) CreateAddress() api.Address {
	c.server.t.Helper()
	return Decode[api.Address](c.Post("/me/addresses", NewAddressInput()))
}

// ListAccessLog returns the first page of the resident's access log, newest first.
func (c *Client) ListAccessLog() []api.AccessLogEntry {
	c.server.t.Helper()
	return Decode[api.AccessLogPage](c.Get("/me/access-log")).Items
}
