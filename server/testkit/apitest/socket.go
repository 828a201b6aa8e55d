package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// socketReadTimeout only ends a test whose message never arrives.
const socketReadTimeout = time.Minute

// Socket is a client's connection to /application-updates. It closes when the test ends.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Update is the message that announces a change.
type Update struct {
	ApplicationID uuid.UUID `json:"applicationId"`
	Version       int       `json:"version"`
}

// DialUpdates opens a Socket and sends nothing.
func (c *Client) DialUpdates() *Socket {
	t := c.server.t
	t.Helper()
	url := strings.Replace(c.server.HTTP.URL, "http", "ws", 1) + "/application-updates"
	dialer := websocket.Dialer{TLSClientConfig: c.server.getClientTLSConfig()}
	conn, response, err := dialer.DialContext(t.Context(), url, c.header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	return &Socket{Conn: conn, t: t}
}

// SubscribeToUpdates returns an authenticated Socket. The server's live updates must be running.
func (c *Client) SubscribeToUpdates() *Socket {
	c.server.t.Helper()
	socket := c.DialUpdates()
	socket.SendAccessToken(c.Tokens.AccessToken)
	_, message, err := socket.ReadMessage()
	require.NoError(socket.t, err)
	require.JSONEq(socket.t, `{"ready": true}`, string(message))
	return socket
}

// SendAccessToken sends the first message of the protocol.
func (s *Socket) SendAccessToken(accessToken string) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(map[string]string{"accessToken": accessToken}))
}

// ReadUpdate waits for the next update.
func (s *Socket) ReadUpdate() Update {
	s.t.Helper()
	var update Update
	require.NoError(s.t, s.ReadJSON(&update))
	return update
}

// RequireClosed fails the test unless the next frame closes the socket with expectedCode.
func (s *Socket) RequireClosed(expectedCode int) {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got message %q, error %v", expectedCode, message, err)
}
