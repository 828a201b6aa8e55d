package apitest

import (
	"net/http"

	"lontar/server/api"
)

// SignIn requests a code for a normalized identifier and returns the response to its verification.
func (s *Server) SignIn(identifier string) *Response {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.Post("/auth/request-code", api.CodeRequest{Identifier: identifier}).RequireStatus(http.StatusOK)
	return client.Post("/auth/verify", api.CodeVerification{Identifier: identifier, Code: s.CodeSender.GetLatestCode(identifier)})
}
