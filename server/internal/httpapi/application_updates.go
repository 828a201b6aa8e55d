package httpapi

import (
	"net/http"

	"github.com/gorilla/websocket"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// Every message fits in this size, and the default buffers would cost 8 KB for each open socket.
const socketBufferBytes = 512

var socketUpgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The credential is a token in the first message, never a cookie, so another origin gains
	// nothing. Android sends an Origin header, which need not match the Host behind a proxy.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, _ *http.Request, _ int, reason error) {
		writeProblem(w, problem.New(api.ErrorCodeBadRequest, "%v", reason))
	},
}

// streamApplicationUpdates handles GET /application-updates.
func (h *Handlers) streamApplicationUpdates(w http.ResponseWriter, r *http.Request) {
	conn, err := socketUpgrader.Upgrade(w, r, nil)
	if err != nil {
		// Upgrade has written the response.
		return
	}
	// Returning frees the request's memory, and keeps the socket's lifetime out of the request metrics.
	go h.LiveUpdates.StreamUpdates(conn)
}
