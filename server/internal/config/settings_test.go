package config_test

import (
	"encoding/base64"
	"net/netip"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/config"
	"lontar/server/internal/encryption"
)

var encodedKey = base64.StdEncoding.EncodeToString([]byte(strings.Repeat("k", encryption.KeySize)))

func parseServe(overrides ...string) (config.Serve, error) {
	return config.ParseServe(append([]string{
		"DATABASE_URL=postgres:///lontar",
		"ENCRYPTION_KEYS=1:" + encodedKey,
		"TLS_CERT_FILE=certificate.pem",
		"TLS_KEY_FILE=key.pem",
		"BLOB_DIRECTORY=blobs",
		"SMTP_HOST=localhost",
		"SMTP_FROM=noreply@example.com",
	}, overrides...))
}

func TestOptionalAdaptersAreDisabledByDefault(t *testing.T) {
	t.Parallel()
	settings, err := parseServe()

	require.NoError(t, err)
	require.Nil(t, settings.S3)
	require.Nil(t, settings.Kannel)
	require.Nil(t, settings.SNAP)
}

// Many residents share one carrier address, and a sign-in request counts as 20 requests.
func TestDefaultIPLimitAllows300SignInRequestsPerMinute(t *testing.T) {
	t.Parallel()

	settings, err := parseServe()

	require.NoError(t, err)
	require.GreaterOrEqual(t, settings.RequestsPerMinute, 300*20)
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	t.Parallel()
	_, err := config.ParseServe(nil)

	for _, name := range []string{"DATABASE_URL", "ENCRYPTION_KEYS", "SMTP_HOST", "SMTP_FROM", "TLS_CERT_FILE", "BLOB_DIRECTORY"} {
		require.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingNamesItsVariable(t *testing.T) {
	t.Parallel()
	expectedErrors := map[string]string{
		"SMTP_HOST=":                        "SMTP_HOST is not set",
		"SMTP_PORT=smtp":                    `SMTP_PORT is invalid: "smtp" is not a positive integer`,
		"IP_REQUESTS_PER_MINUTE=0":          `IP_REQUESTS_PER_MINUTE is invalid: "0" is not a positive integer`,
		"LOG_LEVEL=verbose":                 "LOG_LEVEL is invalid",
		"TLS_KEY_FILE=":                     "TLS_CERT_FILE and TLS_KEY_FILE must be set together",
		"TRUSTED_PROXIES=localhost":         `TRUSTED_PROXIES is invalid: "localhost" is not an IP address`,
		"TRUSTED_PROXIES=0.0.0.0/0":         `TRUSTED_PROXIES is invalid: "0.0.0.0/0" matches every client`,
		"S3_ENDPOINT=localhost:8333":        `S3_ENDPOINT is invalid: "localhost:8333" is not an http or https URL`,
		"S3_BUCKET=lontar":                  "set either BLOB_DIRECTORY or the S3_ variables",
		"SNAP_PRIVATE_KEY_FILE=missing.pem": `"missing.pem" from variable SNAP_PRIVATE_KEY_FILE`,
		"SNAP_PRIVATE_KEY_FILE=settings.go": "SNAP_PRIVATE_KEY_FILE is invalid",
		"ENCRYPTION_KEYS=1:c2hvcnQ=":        "ENCRYPTION_KEYS is invalid: key 1 has 5 bytes, expected 32",
		"ENCRYPTION_KEYS=1:!":               "ENCRYPTION_KEYS is invalid: key 1 is not base64",
		"ENCRYPTION_KEYS=1:AAAA,1:AAAA":     "ENCRYPTION_KEYS is invalid: key 1 appears twice",
		"ENCRYPTION_KEYS=256:AAAA":          "ENCRYPTION_KEYS is invalid: entry 1 is not ID:BASE64",
	}
	for variable, expectedError := range expectedErrors {
		_, err := parseServe(variable)

		require.ErrorContains(t, err, expectedError, variable)
	}
}

func TestPartlyConfiguredAdapterNamesItsMissingVariables(t *testing.T) {
	t.Parallel()
	_, err := parseServe("KANNEL_USERNAME=lontar")

	require.EqualError(t, err, "KANNEL_URL is not set\nKANNEL_PASSWORD is not set")
}

func TestUnrelatedVariableWithAdapterPrefixIsIgnored(t *testing.T) {
	t.Parallel()
	settings, err := parseServe("SNAP_NAME=go")

	require.NoError(t, err)
	require.Nil(t, settings.SNAP)
}

func TestTrustedProxiesAcceptAddressesAndRanges(t *testing.T) {
	t.Parallel()
	settings, err := parseServe("TRUSTED_PROXIES= 192.0.2.0/28, ::1,")

	require.NoError(t, err)
	require.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/28"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
}

func TestEveryEncryptionKeyIsLoaded(t *testing.T) {
	t.Parallel()
	settings, err := parseServe("ENCRYPTION_KEYS=1:" + encodedKey + ", 2:" + encodedKey + "\r")

	require.NoError(t, err)
	require.Len(t, settings.Keyring.GetFingerprints(), 2)
}

func TestErrorDoesNotQuoteEncryptionKey(t *testing.T) {
	t.Parallel()
	_, err := parseServe("ENCRYPTION_KEYS=" + encodedKey)

	require.Error(t, err)
	require.NotContains(t, err.Error(), encodedKey)
}

func TestDeploymentGuideListsEveryVariable(t *testing.T) {
	t.Parallel()
	guide, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)

	for _, settings := range []any{&config.Serve{}, &config.S3{}, &config.Kannel{}, &config.SNAP{}} {
		fields, err := env.GetFieldParams(settings)
		require.NoError(t, err)
		for _, field := range fields {
			require.True(t, strings.Contains(string(guide), "`"+field.Key+"`"), "%s is not documented", field.Key)
		}
	}
}
