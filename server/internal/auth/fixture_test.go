package auth_test

import (
	"context"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

const (
	emailAddress = "siti@example.com"
	phoneNumber  = "+6281234567890"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

// signInServer adds the sign-in requests to apitest.Server.
type signInServer struct {
	*apitest.Server
}

func newSignInServer(t *testing.T, options ...apitest.Option) signInServer {
	return signInServer{apitest.NewServer(t, options...)}
}

func (s signInServer) requestCode(identifier string) *apitest.Response {
	return s.NewAnonymousClient().Post("/auth/request-code", api.CodeRequest{Identifier: identifier})
}

func (s signInServer) receiveCode(identifier string) string {
	s.requestCode(identifier).RequireStatus(http.StatusOK)
	return s.CodeSender.GetLatestCode(identifier)
}

func (s signInServer) verifyCode(identifier, code string) *apitest.Response {
	return s.NewAnonymousClient().Post("/auth/verify", api.CodeVerification{Identifier: identifier, Code: code})
}

func (s signInServer) sendWrongCodes(identifier string, attemptCount int) {
	for range attemptCount {
		s.verifyCode(identifier, wrongCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
}

func (s signInServer) obtainTokens(identifier string) api.TokenPair {
	return apitest.Decode[api.TokenPair](s.SignIn(identifier))
}

func (s signInServer) refreshTokens(tokens api.TokenPair) *apitest.Response {
	return s.NewAnonymousClient().Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: tokens.RefreshToken})
}

func (s signInServer) rotateTokens(tokens api.TokenPair) api.TokenPair {
	return apitest.Decode[api.TokenPair](s.refreshTokens(tokens))
}

func (s signInServer) signOut(tokens api.TokenPair) *apitest.Response {
	return s.NewAnonymousClient().Post("/auth/sign-out", api.RefreshTokenInput{RefreshToken: tokens.RefreshToken})
}

func (s signInServer) getProfile(tokens api.TokenPair) *apitest.Response {
	client := s.NewAnonymousClient()
	client.Tokens = tokens
	return client.Get("/me")
}

func requireRetryAfter(t *testing.T, response *apitest.Response, expectedCode api.ErrorCode, expectedDelay time.Duration) {
	t.Helper()
	response.RequireProblem(http.StatusTooManyRequests, expectedCode)
	require.Equal(t, strconv.Itoa(int(expectedDelay.Seconds())), response.Header.Get("Retry-After"))
}

type codeSenderFunc func(ctx context.Context, language api.Language) error

func (send codeSenderFunc) SendCode(ctx context.Context, _, _ string, language api.Language) error {
	return send(ctx, language)
}

func withSMSSender(send codeSenderFunc) apitest.Option {
	return func(deps *server.Dependencies) { deps.CodeSenders[api.SignInMethodPhone] = send }
}

func withSMSCodesPerHour(limit int) apitest.Option {
	return func(deps *server.Dependencies) { deps.SMSCodesPerHour = limit }
}
