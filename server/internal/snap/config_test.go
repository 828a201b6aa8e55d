package snap_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/snap"
)

func TestRequestsUseTheConfiguredPaths(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		override      func(*snap.Config)
		expectedPaths []string
	}{
		"defaults": {
			func(*snap.Config) {},
			[]string{"/v1.0/access-token/b2b", "/v1.0/debit/payment-host-to-host", "/v1.0/debit/status"},
		},
		"base URL with a prefix and a trailing slash": {
			func(config *snap.Config) { config.BaseURL += "/snap/" },
			[]string{"/snap/v1.0/access-token/b2b", "/snap/v1.0/debit/payment-host-to-host", "/snap/v1.0/debit/status"},
		},
		"custom paths with and without a leading slash": {
			func(config *snap.Config) {
				config.TokenPath, config.CreatePath, config.StatusPath = "/auth/token", "debit/create", "/debit/status.htm"
			},
			[]string{"/auth/token", "/debit/create", "/debit/status.htm"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			provider := startProvider(t)
			gateway := provider.newGateway(testCase.override)

			provider.createCharge(gateway)
			provider.setTransactionStatus("03", "25000.00")
			getStatus(t, gateway)

			transactions := provider.listTransactions()
			paths := []string{provider.listTokenRequests()[0].path, transactions[0].path, transactions[1].path}
			require.Equal(t, testCase.expectedPaths, paths)
		})
	}
}

func TestGetStatusSendsTheConfiguredServiceCode(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)

	getStatus(t, provider.newGateway(func(config *snap.Config) { config.StatusServiceCode = "55" }))

	require.Contains(t, provider.listTransactions()[0].body, `"serviceCode":"55"`)
}

func TestCreateChargeSendsAdditionalInfoMinified(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	gateway := provider.newGateway(func(config *snap.Config) { config.AdditionalInfo = []byte(`{ "title": "KTP & KK" }`) })

	provider.createCharge(gateway)

	require.Contains(t, provider.listTransactions()[0].body, `"additionalInfo":{"title":"KTP & KK"}`)
}

func TestNewGatewayNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	overrideByField := map[string]func(*snap.Config){
		"BaseURL":           func(config *snap.Config) { config.BaseURL = "http://provider.example" },
		"PublicURL":         func(config *snap.Config) { config.PublicURL = "lontar.example" },
		"PrivateKey":        func(config *snap.Config) { config.PrivateKey = nil },
		"ProviderPublicKey": func(config *snap.Config) { config.ProviderPublicKey = nil },
		"AdditionalInfo":    func(config *snap.Config) { config.AdditionalInfo = []byte(`["not an object"]`) },
	}
	provider := startProvider(t)
	for fieldName, applyOverride := range overrideByField {
		config := provider.newConfig()
		applyOverride(&config)

		_, err := snap.NewGateway(config, provider.server.Client(), provider.clock)

		require.ErrorContains(t, err, fieldName)
	}
}
