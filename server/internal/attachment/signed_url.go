package attachment

import (
	"crypto/hmac"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const signedURLLifetime = 5 * time.Minute

// SignedRequest holds the parameters of a signed URL as a client sent them.
type SignedRequest struct {
	AttachmentID uuid.UUID
	// Expires is a Unix time in seconds.
	Expires   int64
	Signature string
}

func (s *Service) signURL(method string, attachmentID uuid.UUID) api.SignedURL {
	expiresAt := s.Clock.Now().Add(signedURLLifetime).Truncate(time.Second)
	signature := s.computeSignature(method, attachmentID, expiresAt.Unix())
	return api.SignedURL{
		URL:       fmt.Sprintf("/attachments/%s/content?expires=%d&signature=%s", attachmentID, expiresAt.Unix(), signature),
		ExpiresAt: expiresAt,
	}
}

func (s *Service) verifyRequest(method string, request SignedRequest) error {
	expectedSignature := s.computeSignature(method, request.AttachmentID, request.Expires)
	if !hmac.Equal([]byte(request.Signature), []byte(expectedSignature)) {
		return problem.New(api.ErrorCodeSignedURLInvalid, "signature does not match the method, id and expires of the request")
	}
	if s.Clock.Now().Unix() >= request.Expires {
		return problem.New(api.ErrorCodeSignedURLExpired, "URL expired at Unix time %d", request.Expires)
	}
	return nil
}

func (s *Service) computeSignature(method string, attachmentID uuid.UUID, expires int64) string {
	message := fmt.Sprintf("%s %s %d", method, attachmentID, expires)
	return base64.RawURLEncoding.EncodeToString(s.Keyring.ComputeHMAC("attachment-url", message))
}
