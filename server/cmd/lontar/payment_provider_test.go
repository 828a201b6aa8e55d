package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"lontar/server/testkit/apitest"
)

const (
	createChargePath = "/create"
	chargeStatusPath = "/status"
)

// paymentProvider is a SNAP server on which every charge is paid.
type paymentProvider struct {
	environ     []string
	hooksByPath sync.Map
}

func startPaymentProvider(t *testing.T) *paymentProvider {
	provider := &paymentProvider{}
	responsesByPath := map[string]string{
		"/token":         `{"responseCode":"2007300","accessToken":"token","expiresIn":900}`,
		createChargePath: `{"responseCode":"2005400","webRedirectUrl":"https://provider.example/checkout"}`,
		chargeStatusPath: fmt.Sprintf(
			`{"responseCode":"2005500","latestTransactionStatus":"00","transAmount":{"value":"%d.00","currency":"IDR"}}`,
			apitest.DefaultFee),
	}
	httpServer := httptest.NewTLSServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if hook, ok := provider.hooksByPath.LoadAndDelete(r.URL.Path); ok {
			hook.(func())()
		}
		fmt.Fprint(w, responsesByPath[r.URL.Path])
	}))
	t.Cleanup(httpServer.Close)

	certificatePath, keyPath := writeCertificateFiles(t)
	provider.environ = []string{
		"SNAP_BASE_URL=" + httpServer.URL,
		"SNAP_PUBLIC_URL=https://lontar.example",
		"SNAP_CLIENT_ID=client",
		"SNAP_CLIENT_SECRET=secret",
		"SNAP_PARTNER_ID=partner",
		"SNAP_MERCHANT_ID=merchant",
		"SNAP_CHANNEL_ID=95221",
		"SNAP_PRIVATE_KEY_FILE=" + keyPath,
		"SNAP_PROVIDER_PUBLIC_KEY_FILE=" + certificatePath,
		"SNAP_TOKEN_PATH=/token",
		"SNAP_CREATE_PATH=" + createChargePath,
		"SNAP_STATUS_PATH=" + chargeStatusPath,
	}
	return provider
}

// runBeforeNextResponse calls hook once, after a request for path arrives and before it is answered.
func (p *paymentProvider) runBeforeNextResponse(path string, hook func()) {
	p.hooksByPath.Store(path, hook)
}
