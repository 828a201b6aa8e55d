package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
)

// Client sends requests as one user.
type Client struct {
	Actor      auth.Actor
	Identifier string
	Tokens     api.TokenPair
	server     *Server
	header     http.Header
}

// NewAnonymousClient returns a Client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// NewUser creates an account with role, without a profile, and signs it in.
func (s *Server) NewUser(role api.Role) *Client {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.Actor = auth.Actor{UID: uuid.New(), Role: role}
	client.Identifier = client.Actor.UID.String() + "@example.com"

	user := database.InsertUserParams{ID: client.Actor.UID, Identifier: &client.Identifier, Role: role, CreatedAt: s.Clock.Now()}
	if client.Actor.IsStaff() {
		user.FullName = "Budi Santoso"
	}
	_, err := s.DB.InsertUser(s.t.Context(), user)
	require.NoError(s.t, err)
	client.RenewTokens()
	return client
}

// RenewTokens signs the user in again, for use after the clock passed the access token's expiry.
func (c *Client) RenewTokens() {
	t := c.server.t
	t.Helper()
	tokens, err := c.server.Auth.IssueTokens(t.Context(), c.Actor)
	require.NoError(t, err)
	c.Tokens = tokens
}

// WithHeader returns a copy of the Client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Do(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Do(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Do(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Do(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Do(http.MethodDelete, path, nil) }

// Do sends a request. A []byte body is sent as it is, and any other non-nil body as JSON.
func (c *Client) Do(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	payload, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		payload, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.HTTP.URL+path, bytes.NewReader(payload))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Tokens.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}

	httpResponse, err := c.server.HTTP.Client().Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	c.server.requireMatchesSpec(request, response)
	return response
}
