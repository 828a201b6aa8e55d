package live

import (
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// closeUnauthorized makes the app refresh its token. It reconnects with backoff after any other code.
const closeUnauthorized = 4401

// The reasons for which the server closes a socket, sent in the close frame.
var (
	errUnauthorized = &closeError{closeUnauthorized, "accessToken is refused, expired or revoked"}
	errUnavailable  = &closeError{websocket.CloseTryAgainLater, "live updates are unavailable"}
	errSlowConsumer = &closeError{websocket.CloseTryAgainLater, "too many updates are pending"}
	errShuttingDown = &closeError{websocket.CloseGoingAway, "server is shutting down"}
)

type closeError struct {
	code int
	text string
}

func (e *closeError) Error() string { return e.text }

type authenticationMessage struct {
	AccessToken string `json:"accessToken"`
	// ChangeCursor is a result of Hub.GetChangeCursor, or empty.
	ChangeCursor string `json:"changeCursor"`
}

type readyMessage struct {
	Ready bool `json:"ready"`
	// Unchanged is true when the client has missed no change since its ChangeCursor.
	Unchanged bool `json:"unchanged,omitempty"`
}

type updateMessage struct {
	ApplicationID uuid.UUID `json:"applicationId"`
	Version       int       `json:"version"`
}
