package listener_test

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/listener"
)

// pipeListener keeps connections in memory, so synctest's virtual clock drives their deadlines.
type pipeListener struct {
	connections chan net.Conn
	closeOnce   sync.Once
}

func (l *pipeListener) Accept() (net.Conn, error) {
	conn, isOpen := <-l.connections
	if !isOpen {
		return nil, net.ErrClosed
	}
	return conn, nil
}

func (l *pipeListener) Close() error {
	l.closeOnce.Do(func() { close(l.connections) })
	return nil
}

func (l *pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// serveConnection returns the client's end of a connection that listener.Serve has accepted.
func serveConnection(ctx context.Context, t *testing.T, handler http.HandlerFunc) net.Conn {
	socket := &pipeListener{connections: make(chan net.Conn)}
	serveResult := make(chan error, 1)
	go func() { serveResult <- listener.Serve(ctx, socket, handler, slog.New(slog.DiscardHandler)) }()
	clientConn, serverConn := net.Pipe()
	socket.connections <- serverConn
	t.Cleanup(func() { require.NoError(t, <-serveResult) })
	return clientConn
}

func writeText(t *testing.T, conn net.Conn, text string) {
	_, err := io.WriteString(conn, text)
	require.NoError(t, err)
}

func readUntilClosed(t *testing.T, conn net.Conn) string {
	content, err := io.ReadAll(conn)
	require.NoError(t, err)
	return string(content)
}

func startUpload(ctx context.Context, t *testing.T, byteCount int) net.Conn {
	conn := serveConnection(ctx, t, func(w http.ResponseWriter, r *http.Request) {
		if _, err := io.Copy(io.Discard, r.Body); err != nil {
			w.WriteHeader(http.StatusRequestTimeout)
		}
	})
	writeText(t, conn, fmt.Sprintf("PUT / HTTP/1.0\r\nContent-Length: %d\r\n\r\n", byteCount))
	synctest.Wait()
	return conn
}

func TestLargestUploadCompletesAt64KilobitsPerSecond(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		const uploadBytes, bytesPerSecond = 5 << 20, 8 << 10
		conn := startUpload(t.Context(), t, uploadBytes)

		ticks := time.Tick(time.Second)
		for range uploadBytes / bytesPerSecond {
			<-ticks
			writeText(t, conn, strings.Repeat("x", bytesPerSecond))
		}

		require.Contains(t, readUntilClosed(t, conn), "200 OK")
	})
}

func TestLargestExportCompletesAt256KilobitsPerSecond(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		const exportBytes, bytesPerSecond = 200 << 20, 32 << 10
		conn := serveConnection(t.Context(), t, func(w http.ResponseWriter, _ *http.Request) {
			_, _ = w.Write(make([]byte, exportBytes))
		})
		defer conn.Close()
		writeText(t, conn, "GET / HTTP/1.0\r\n\r\n")

		ticks := time.Tick(time.Second)
		for range exportBytes / bytesPerSecond {
			<-ticks
			_, err := io.CopyN(io.Discard, conn, bytesPerSecond)
			require.NoError(t, err)
		}
	})
}

func TestStalledUploadTimesOut(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		conn := startUpload(t.Context(), t, 1)

		require.Contains(t, readUntilClosed(t, conn), "408 Request Timeout")
	})
}

func TestConnectionWithoutRequestIsClosed(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		conn := serveConnection(t.Context(), t, http.NotFound)

		require.Empty(t, readUntilClosed(t, conn))
	})
}

func TestShutdownWaitsForActiveRequest(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		ctx, startShutdown := context.WithCancel(t.Context())
		conn := startUpload(ctx, t, 1)

		startShutdown()
		synctest.Wait()
		writeText(t, conn, "x")

		require.Contains(t, readUntilClosed(t, conn), "200 OK")
	})
}

func TestShutdownClosesStalledConnection(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		ctx, startShutdown := context.WithCancel(t.Context())
		conn := startUpload(ctx, t, 1)

		startShutdown()

		require.Empty(t, readUntilClosed(t, conn))
	})
}
