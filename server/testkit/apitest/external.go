package apitest

import (
	"crypto/tls"
	"net/http"
)

// RouteClientsTo makes every Client call another process, which must share the database and keys.
func (s *Server) RouteClientsTo(baseURL string, tlsConfig *tls.Config) {
	s.HTTP.URL = baseURL
	s.HTTP.Client().Transport = &http.Transport{TLSClientConfig: tlsConfig}
}

func (s *Server) getClientTLSConfig() *tls.Config {
	return s.HTTP.Client().Transport.(*http.Transport).TLSClientConfig
}
