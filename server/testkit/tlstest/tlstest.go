// Package tlstest provides a self-signed certificate for servers on 127.0.0.1.
package tlstest

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
)

// GetCertificate returns the certificate that every httptest TLS server uses.
var GetCertificate = sync.OnceValue(func() tls.Certificate {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	return server.TLS.Certificates[0]
})

// NewRootCAs returns a pool that trusts only GetCertificate.
func NewRootCAs() *x509.CertPool {
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(GetCertificate().Leaf)
	return rootCAs
}
