package main

import (
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/config"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/mail"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
	"lontar/server/testkit/smtptest"
	"lontar/server/testkit/testdb"
	"lontar/server/testkit/tlstest"
)

// deployment is the environment of one office. After startServer, its clients call the new process.
type deployment struct {
	*apitest.Server
	t       *testing.T
	environ []string
	emails  <-chan smtptest.Message
}

func newDeployment(t *testing.T) *deployment {
	smtpConfig, emails := smtptest.StartServer(t, mail.TLSModeNone)
	certificatePath, keyPath := writeCertificateFiles(t)
	environ := []string{
		"DATABASE_URL=" + testdb.AcquireDatabase(t) + testdb.PoolSizeParameter,
		"ENCRYPTION_KEYS=1:" + encodeKey("a"),
		"HTTP_ADDR=127.0.0.1:0",
		"TLS_CERT_FILE=" + certificatePath,
		"TLS_KEY_FILE=" + keyPath,
		"BLOB_DIRECTORY=" + t.TempDir(),
		"SMTP_HOST=" + smtpConfig.Host,
		"SMTP_PORT=" + strconv.Itoa(smtpConfig.Port),
		"SMTP_TLS_MODE=none",
		"SMTP_FROM=" + smtpConfig.From,
	}
	settings, err := config.ParseServe(environ)
	require.NoError(t, err)
	db, err := database.Open(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Pool.Close)
	shareStorage := func(deps *server.Dependencies) { deps.DB, deps.Keyring = db, settings.Keyring }
	testServer := apitest.NewServer(t, shareStorage)
	// The process checks the factories' tokens against the system clock.
	testServer.Clock.Advance(time.Since(apitest.StartTime))
	return &deployment{Server: testServer, t: t, environ: environ, emails: emails}
}

func (d *deployment) startServer(overrides ...string) *serverProcess {
	d.t.Helper()
	process := startProcess(d.t, slices.Concat(d.environ, overrides))
	d.RouteClientsTo("https://"+process.apiAddress, newClientTLSConfig())
	return process
}

func (d *deployment) newCleartextClient(address string) *apitest.Client {
	d.RouteClientsTo("http://"+address, nil)
	return d.NewAnonymousClient().WithHeader("X-Forwarded-Proto", "https")
}

// sendRequest is for requests that may get no response, on which an apitest.Client fails the test.
func (d *deployment) sendRequest(client *apitest.Client, method, path string, body io.Reader) error {
	request, err := http.NewRequestWithContext(d.t.Context(), method, d.HTTP.URL+path, body)
	require.NoError(d.t, err)
	request.Header.Set("Authorization", "Bearer "+client.Tokens.AccessToken)
	response, err := d.HTTP.Client().Do(request)
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func (d *deployment) receiveEmail() smtptest.Message {
	d.t.Helper()
	d.WaitUntil(func(collect *assert.CollectT) { require.NotEmpty(collect, d.emails) })
	return <-d.emails
}

func encodeKey(letter string) string {
	return base64.StdEncoding.EncodeToString([]byte(strings.Repeat(letter, encryption.KeySize)))
}

func writeCertificateFiles(t *testing.T) (certificatePath, keyPath string) {
	certificate := tlstest.GetCertificate()
	keyDER, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)
	return writeTemporaryFile(t, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Leaf.Raw})),
		writeTemporaryFile(t, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}))
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
