package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestStartupResponseIsCompressedForClientThatAcceptsGzip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resident := server.NewUser(api.RoleResident)
	expectedBody := resident.WithHeader("Accept-Encoding", "identity").Get("/startup").Body
	request := httptest.NewRequest(http.MethodGet, "/startup", nil)
	request.Header.Set("Authorization", "Bearer "+resident.Tokens.AccessToken)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	server.Router.ServeHTTP(recorder, request)

	require.Equal(t, "gzip", recorder.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(recorder.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.JSONEq(t, string(expectedBody), string(body))
}
