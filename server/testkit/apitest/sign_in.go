package apitest

import (
	"net/http"

	"lontar/server/api"
	"lontar/server/internal/server"
)

// WithoutSMSCodeSender is the Option for an office that sends sign-in codes by email only.
func WithoutSMSCodeSender(deps *server.Dependencies) {
	delete(deps.CodeSenders, api.SignInMethodPhone)
}

// SignIn requests a code for a normalized identifier and returns the response to its verification.
func (s *Server) SignIn(identifier string) *Response {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.Post("/auth/request-code", api.CodeRequest{Identifier: identifier}).RequireStatus(http.StatusOK)
	return client.Post("/auth/verify", api.CodeVerification{Identifier: identifier, Code: s.CodeSender.GetLatestCode(identifier)})
}
