package snap

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// signatureVector is an entry of testdata/signatures.json, whose "source" field gives its origin.
type signatureVector struct {
	Method               string `json:"method"`
	Path                 string `json:"path"`
	AccessToken          string `json:"access_token"`
	ClientSecret         string `json:"client_secret"`
	Timestamp            string `json:"timestamp"`
	Body                 string `json:"body"`
	ExpectedStringToSign string `json:"expected_string_to_sign"`
	ExpectedSignature    string `json:"expected_signature"`
}

func loadSignatureVectors(t *testing.T) []signatureVector {
	t.Helper()
	content, err := os.ReadFile("testdata/signatures.json")
	require.NoError(t, err)
	var file struct{ Vectors []signatureVector }
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Vectors)
	return file.Vectors
}

func TestTransactionSignatureMatchesVectors(t *testing.T) {
	t.Parallel()
	for _, vector := range loadSignatureVectors(t) {
		stringToSign := buildTransactionStringToSign(vector.Method, vector.Path, vector.AccessToken, []byte(vector.Body), vector.Timestamp)

		require.Equal(t, vector.ExpectedStringToSign, stringToSign)
		require.Equal(t, vector.ExpectedSignature, signWithHMAC(vector.ClientSecret, stringToSign))
	}
}

func TestCreateRequestEncodesToTheBytesOfItsVector(t *testing.T) {
	t.Parallel()
	expectedBody := loadSignatureVectors(t)[0].Body
	var request createRequest
	require.NoError(t, json.Unmarshal([]byte(expectedBody), &request))

	body, err := encodeMinifiedJSON(request)

	require.NoError(t, err)
	require.Equal(t, expectedBody, string(body))
}
