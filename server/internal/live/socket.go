package live

import (
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxMessageBytes       = 4 << 10
	authenticationTimeout = 20 * time.Second
	writeTimeout          = 10 * time.Second
	// Proxies commonly close a connection after 60 idle seconds.
	pingInterval = 30 * time.Second
	pongTimeout  = 75 * time.Second
)

// socket bounds each read and write of a WebSocket. Network deadlines use the system time.
type socket struct {
	conn *websocket.Conn
}

func (s socket) readAuthentication() (authenticationMessage, error) {
	var message authenticationMessage
	s.conn.SetReadLimit(maxMessageBytes)
	if err := s.conn.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return message, err
	}
	_, payload, err := s.conn.ReadMessage()
	if err != nil {
		return message, err
	}
	if err := json.Unmarshal(payload, &message); err != nil {
		return message, errUnauthorized
	}
	return message, nil
}

// readUntilClosed processes control frames and discards messages. It returns when the client
// closes the socket or stops answering pings.
func (s socket) readUntilClosed() error {
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	for {
		if _, _, err := s.conn.NextReader(); err != nil {
			return err
		}
	}
}

func (s socket) writeMessage(message any) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(message)
}

func (s socket) writePing() error {
	return s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

// close sends a close frame for a closeError. Any other reason means that the connection failed.
func (s socket) close(reason error) {
	if closeErr, ok := errors.AsType[*closeError](reason); ok {
		frame := websocket.FormatCloseMessage(closeErr.code, closeErr.text)
		// A client that misses the frame reconnects, and then gets the same answer.
		_ = s.conn.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	}
	s.conn.Close()
}
