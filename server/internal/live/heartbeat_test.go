package live

import (
	"bufio"
	"net"
	"net/http"
	"testing"
	"testing/synctest"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/internal/clock"
)

// pipeResponseWriter lets an Upgrader take over an in-memory connection, on which synctest can
// advance the time.
type pipeResponseWriter struct {
	http.ResponseWriter
	conn net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.conn, bufio.NewReadWriter(bufio.NewReader(w.conn), bufio.NewWriter(w.conn)), nil
}

func openSocketPair(t *testing.T) (serverSocket socket, client *websocket.Conn) {
	serverEnd, clientEnd := net.Pipe()
	var handshake errgroup.Group
	handshake.Go(func() error {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		if err != nil {
			return err
		}
		serverSocket.conn, err = new(websocket.Upgrader).Upgrade(pipeResponseWriter{conn: serverEnd}, request, nil)
		return err
	})
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.Dial("ws://localhost", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, handshake.Wait())
	return serverSocket, client
}

// openIdleStream returns the client of a stream that has no updates and a token valid for 10 minutes.
func openIdleStream(t *testing.T) *websocket.Conn {
	serverSocket, client := openSocketPair(t)
	hub := &Hub{clock: clock.System{}}
	go func() {
		serverSocket.close(hub.forwardUpdates(serverSocket, newOfficerSubscriber(), readyMessage{Ready: true}))
	}()
	require.NoError(t, client.ReadJSON(&readyMessage{}))
	return client
}

func TestIdleSocketThatAnswersPingsStaysOpenUntilTokenExpires(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		_, _, err := openIdleStream(t).ReadMessage()

		require.True(t, websocket.IsCloseError(err, closeUnauthorized), err)
	})
}

func TestSocketThatIgnoresPingsIsDropped(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		client := openIdleStream(t)
		client.SetPingHandler(func(string) error { return nil })

		_, _, err := client.ReadMessage()

		require.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
	})
}

func TestSocketThatSendsNoTokenIsDropped(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		serverSocket, client := openSocketPair(t)
		go new(Hub).StreamUpdates(serverSocket.conn)

		_, _, err := client.ReadMessage()

		require.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
	})
}
