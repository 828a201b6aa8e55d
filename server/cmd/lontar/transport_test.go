package main

import (
	"crypto/tls"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func dialWithTLSVersion(process *serverProcess, version uint16) error {
	tlsConfig := newClientTLSConfig()
	tlsConfig.MinVersion, tlsConfig.MaxVersion = version, version
	conn, err := tls.Dial("tcp", process.apiAddress, tlsConfig)
	if err != nil {
		return err
	}
	return conn.Close()
}

func TestResponsesCarryHSTS(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.startServer()

	response := deployment.NewAnonymousClient().Get("/health")

	require.Equal(t, "max-age=31536000", response.Header.Get("Strict-Transport-Security"))
}

func TestTLS12IsAccepted(t *testing.T) {
	t.Parallel()
	require.NoError(t, dialWithTLSVersion(newDeployment(t).startServer(), tls.VersionTLS12))
}

func TestTLS11IsRefused(t *testing.T) {
	t.Parallel()
	err := dialWithTLSVersion(newDeployment(t).startServer(), tls.VersionTLS11)

	require.EqualError(t, err, "remote error: tls: protocol version not supported")
}

func TestCleartextIsRefusedOnTLSAddress(t *testing.T) {
	t.Parallel()
	process := newDeployment(t).startServer()

	response, err := http.Get("http://" + process.apiAddress + "/health")

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestCleartextIsServedToTrustedProxy(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	process := deployment.startServer("TLS_CERT_FILE=", "TLS_KEY_FILE=", "TRUSTED_PROXIES=127.0.0.1")

	deployment.newCleartextClient(process.apiAddress).Get("/office").RequireStatus(http.StatusOK)
}

func TestCleartextIsRefusedFromOtherPeers(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	process := deployment.startServer("TLS_CERT_FILE=", "TLS_KEY_FILE=", "TRUSTED_PROXIES=127.0.0.2")

	response := deployment.newCleartextClient(process.apiAddress).Get("/office")

	response.RequireProblem(http.StatusForbidden, api.ErrorCodeHTTPSRequired)
}

func TestServeRefusesToStartWithoutTLSOrProxy(t *testing.T) {
	t.Parallel()
	result := runLontar(t, append(newDeployment(t).environ, "TLS_CERT_FILE=", "TLS_KEY_FILE="), "serve")

	result.requireFailure(t, "TLS is not configured")
}

func TestServeRefusesToStartWithUnreadableCertificate(t *testing.T) {
	t.Parallel()
	result := runLontar(t, append(newDeployment(t).environ, "TLS_CERT_FILE=missing.pem"), "serve")

	result.requireFailure(t, "load TLS_CERT_FILE and TLS_KEY_FILE: open missing.pem")
}
