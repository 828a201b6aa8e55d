package attachment

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/encryption"
	"lontar/server/internal/problem"
)

var signingTime = time.Date(2027, time.January, 4, 2, 0, 0, 0, time.UTC)

func newSigningService(t testing.TB, keyByte byte) *Service {
	t.Helper()
	keyring, err := encryption.NewKeyring(map[byte][]byte{1: bytes.Repeat([]byte{keyByte}, encryption.KeySize)})
	require.NoError(t, err)
	return &Service{Keyring: keyring, Clock: fakes.NewFixedClock(signingTime)}
}

func newSignedGetRequest(service *Service) SignedRequest {
	request := SignedRequest{AttachmentID: uuid.UUID{1, 2, 3}, Expires: signingTime.Add(time.Minute).Unix()}
	request.Signature = service.computeSignature(http.MethodGet, request.AttachmentID, request.Expires)
	return request
}

func TestSignatureOfAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	request := newSignedGetRequest(newSigningService(t, 1))

	err := newSigningService(t, 2).verifyRequest(http.MethodGet, request)

	require.True(t, problem.HasCode(err, api.ErrorCodeSignedURLInvalid), "error: %v", err)
}

func FuzzVerifyRequestAcceptsOnlySignedValues(f *testing.F) {
	service := newSigningService(f, 1)
	signed := newSignedGetRequest(service)
	signedID := signed.AttachmentID[:]
	f.Add(http.MethodGet, signedID, signed.Expires, signed.Signature)
	f.Add(http.MethodPut, signedID, signed.Expires, signed.Signature)
	f.Add(http.MethodGet, []byte{9}, signed.Expires, signed.Signature)
	f.Add(http.MethodGet, signedID, signed.Expires+1, signed.Signature)
	f.Add(http.MethodGet, signedID, signed.Expires, signed.Signature+"=")
	f.Add(http.MethodGet, signedID, signed.Expires, "")

	f.Fuzz(func(t *testing.T, method string, idBytes []byte, expires int64, signature string) {
		request := SignedRequest{Expires: expires, Signature: signature}
		copy(request.AttachmentID[:], idBytes)

		err := service.verifyRequest(method, request)

		if method == http.MethodGet && request == signed {
			require.NoError(t, err)
		} else {
			require.True(t, problem.HasCode(err, api.ErrorCodeSignedURLInvalid), "error: %v", err)
		}
	})
}
