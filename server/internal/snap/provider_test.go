package snap_test

import (
	"crypto"
	"crypto/hmac"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/sha512"
	"encoding/base64"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/dev/fakes"
	"lontar/server/internal/snap"
	"lontar/server/testkit/apitest"
)

const (
	clientID     = "test-client"
	clientSecret = "test-client-secret"
	providerRef  = "PAY0000000000000001"
	checkoutURL  = "https://provider.example/checkout/1"
	createdBody  = `{"responseCode":"2005400","webRedirectUrl":"` + checkoutURL + `"}`
)

var (
	merchantKey = generateKey()
	providerKey = generateKey()
)

func generateKey() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
}

// provider is a local SNAP server. It verifies signatures without the code under test, and answers
// each valid transaction with the handler that the test set.
type provider struct {
	t      testing.TB
	server *httptest.Server
	clock  *fakes.Clock
	// expiresInJSON is the lifetime in each token response.
	expiresInJSON string

	mutex              sync.Mutex
	validToken         string
	tokenRequests      []recordedRequest
	transactions       []recordedRequest
	transactionHandler http.HandlerFunc
}

type recordedRequest struct {
	path   string
	header http.Header
	body   string
}

func startProvider(t testing.TB) *provider {
	p := &provider{t: t, clock: fakes.NewFixedClock(apitest.StartTime), expiresInJSON: `"900"`}
	p.setTransactionStatus("03", "25000.00")
	p.server = httptest.NewTLSServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		p.selectHandler(recordedRequest{path: r.URL.Path, header: r.Header, body: string(body)})(w, r)
	}))
	t.Cleanup(p.server.Close)
	return p
}

func (p *provider) newConfig() snap.Config {
	return snap.Config{
		BaseURL:           p.server.URL,
		PublicURL:         "https://lontar.example",
		ClientID:          clientID,
		ClientSecret:      clientSecret,
		PartnerID:         "test-partner",
		MerchantID:        "test-merchant",
		ChannelID:         "95221",
		PrivateKey:        merchantKey,
		ProviderPublicKey: &providerKey.PublicKey,
	}
}

func (p *provider) newGateway(overrides ...func(*snap.Config)) *snap.Gateway {
	p.t.Helper()
	config := p.newConfig()
	for _, applyOverride := range overrides {
		applyOverride(&config)
	}
	gateway, err := snap.NewGateway(config, p.server.Client(), p.clock)
	require.NoError(p.t, err)
	return gateway
}

func (p *provider) selectHandler(request recordedRequest) http.HandlerFunc {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if request.body == `{"grantType":"client_credentials"}` {
		return p.issueToken(request)
	}
	if request.header.Get("Authorization") != "Bearer "+p.validToken {
		return newResponder(http.StatusUnauthorized, `{"responseCode":"4015501","responseMessage":"Invalid Token (B2B)"}`)
	}
	mac := hmac.New(sha512.New, []byte(clientSecret))
	fmt.Fprintf(mac, "POST:%s:%s:%x:%s", request.path, p.validToken, sha256.Sum256([]byte(request.body)), request.header.Get("X-TIMESTAMP"))
	if request.header.Get("X-SIGNATURE") != base64.StdEncoding.EncodeToString(mac.Sum(nil)) {
		return newResponder(http.StatusUnauthorized, `{"responseCode":"4015500","responseMessage":"Unauthorized. Signature"}`)
	}
	p.transactions = append(p.transactions, request)
	return p.transactionHandler
}

func (p *provider) issueToken(request recordedRequest) http.HandlerFunc {
	digest := sha256.Sum256([]byte(clientID + "|" + request.header.Get("X-TIMESTAMP")))
	signature, _ := base64.StdEncoding.DecodeString(request.header.Get("X-SIGNATURE"))
	err := rsa.VerifyPKCS1v15(&merchantKey.PublicKey, crypto.SHA256, digest[:], signature)
	if err != nil || request.header.Get("X-CLIENT-KEY") != clientID {
		return newResponder(http.StatusUnauthorized, `{"responseCode":"4017300","responseMessage":"Unauthorized. Signature"}`)
	}
	p.tokenRequests = append(p.tokenRequests, request)
	p.validToken = rand.Text()
	body := fmt.Sprintf(`{"responseCode":"2007300","accessToken":%q,"expiresIn":%s}`, p.validToken, p.expiresInJSON)
	return newResponder(http.StatusOK, body)
}

func newResponder(httpStatus int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(httpStatus)
		fmt.Fprint(w, body)
	}
}

func (p *provider) setHandler(handler http.HandlerFunc) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.transactionHandler = handler
}

func (p *provider) setResponse(httpStatus int, body string) {
	p.setHandler(newResponder(httpStatus, body))
}

func (p *provider) setTransactionStatus(transactionStatus, amountValue string) {
	p.setResponse(http.StatusOK, fmt.Sprintf(
		`{"responseCode":"2005500","latestTransactionStatus":%q,"transAmount":{"value":%q,"currency":"IDR"}}`,
		transactionStatus, amountValue,
	))
}

func (p *provider) expireToken() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.validToken = ""
}

func (p *provider) listTokenRequests() []recordedRequest {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.tokenRequests)
}

func (p *provider) listTransactions() []recordedRequest {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.transactions)
}
