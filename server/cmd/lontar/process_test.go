package main

import (
	"bufio"
	"crypto/tls"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/testkit/tlstest"
)

const runMainVariable = "LONTAR_TEST_RUN_MAIN"

// TestMain lets a test start this binary again as the lontar command.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		// SSL_CERT_FILE would do the same for the test's payment provider, but not on macOS.
		http.DefaultTransport.(*http.Transport).TLSClientConfig = newClientTLSConfig()
		main()
	}
	m.Run()
}

func newClientTLSConfig() *tls.Config {
	return &tls.Config{RootCAs: tlstest.NewRootCAs()}
}

// serverProcess is a running "lontar serve".
type serverProcess struct {
	command        *exec.Cmd
	apiAddress     string
	metricsAddress string
	exited         chan struct{}
}

// startProcess returns once the process listens. The process is killed when the test ends.
func startProcess(t *testing.T, environ []string) *serverProcess {
	t.Helper()
	process := &serverProcess{command: exec.Command(os.Args[0], "serve"), exited: make(chan struct{})}
	process.command.Env = slices.Concat(environ, []string{runMainVariable + "=true"})
	stderr, err := process.command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, process.command.Start())

	logReader := io.TeeReader(stderr, t.Output())
	process.readAddresses(logReader)
	go func() {
		// The errors of both calls only repeat the exit code.
		_, _ = io.Copy(io.Discard, logReader)
		_ = process.command.Wait()
		close(process.exited)
	}()
	t.Cleanup(process.kill)
	require.NotEmpty(t, process.apiAddress, "lontar serve exited before it listened")
	return process
}

func (p *serverProcess) readAddresses(logReader io.Reader) {
	for lines := bufio.NewScanner(logReader); lines.Scan(); {
		var record struct{ Msg, Address string }
		if json.Unmarshal(lines.Bytes(), &record) != nil {
			continue
		}
		switch record.Msg {
		case "serving metrics":
			p.metricsAddress = record.Address
		case "serving API":
			p.apiAddress = record.Address
			return
		}
	}
}

func (p *serverProcess) kill() {
	p.signalAndWait(os.Kill)
}

func (p *serverProcess) signalAndWait(signal os.Signal) (exitCode int) {
	// An error means that the process has already exited.
	_ = p.command.Process.Signal(signal)
	<-p.exited
	return p.command.ProcessState.ExitCode()
}
