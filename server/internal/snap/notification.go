package snap

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"unicode"
)

const notificationServiceCode = "56"

var errInvalidSignature = errors.New(signatureHeader + " does not match ProviderPublicKey")

// SyncChargeFunc queries the status of a charge and records it.
type SyncChargeFunc func(ctx context.Context, providerRef string) error

// NotificationPath returns the path on this server to which the provider posts notifications.
func (g *Gateway) NotificationPath() string {
	return g.config.NotificationPath
}

// NewNotificationHandler returns the handler for NotificationPath. It ignores the status and amount
// in a notification and calls syncCharge instead, so a repeated or replayed one is harmless.
func (g *Gateway) NewNotificationHandler(syncCharge SyncChargeFunc, logger *slog.Logger) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		providerRef, err := g.parseNotification(r)
		if err != nil {
			logger.WarnContext(r.Context(), "payment notification rejected", "error", err)
			g.writeNotificationResponse(w, getRejectionStatus(err))
			return
		}
		if err := syncCharge(r.Context(), providerRef); err != nil {
			logger.ErrorContext(r.Context(), "payment notification failed", "providerRef", providerRef, "error", err)
			g.writeNotificationResponse(w, http.StatusInternalServerError)
			return
		}
		g.writeNotificationResponse(w, http.StatusOK)
	}
}

// parseNotification verifies the signature and returns the providerRef of the charge.
func (g *Gateway) parseNotification(r *http.Request) (string, error) {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return "", fmt.Errorf("read body: %w", err)
	}
	var minifiedBody bytes.Buffer
	if err := json.Compact(&minifiedBody, body); err != nil {
		return "", fmt.Errorf("minify body: %w", err)
	}
	// The provider signs the public path, from which a reverse proxy may have removed a prefix.
	publicURL, err := url.Parse(g.config.getNotificationURL())
	if err != nil {
		return "", fmt.Errorf("parse notification URL: %w", err)
	}
	stringToSign := buildNotificationStringToSign(r.Method, publicURL.Path, minifiedBody.Bytes(), r.Header.Get(timestampHeader))
	if err := verifyRSASignature(g.config.ProviderPublicKey, stringToSign, r.Header.Get(signatureHeader)); err != nil {
		return "", fmt.Errorf("%w: %w", errInvalidSignature, err)
	}

	var notification struct {
		OriginalPartnerReferenceNo string `json:"originalPartnerReferenceNo"`
	}
	if err := json.Unmarshal(body, &notification); err != nil {
		return "", fmt.Errorf("decode body: %w", err)
	}
	providerRef := notification.OriginalPartnerReferenceNo
	if providerRef == "" || strings.ContainsFunc(providerRef, unicode.IsControl) {
		return "", errors.New("originalPartnerReferenceNo is empty or has a control character")
	}
	return providerRef, nil
}

func getRejectionStatus(err error) int {
	if errors.Is(err, errInvalidSignature) {
		return http.StatusUnauthorized
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return http.StatusRequestEntityTooLarge
	}
	return http.StatusBadRequest
}

func (g *Gateway) writeNotificationResponse(w http.ResponseWriter, httpStatus int) {
	envelope := responseEnvelope{
		ResponseCode:    fmt.Sprintf("%d%s00", httpStatus, notificationServiceCode),
		ResponseMessage: http.StatusText(httpStatus),
	}
	if httpStatus == http.StatusOK {
		envelope.ResponseMessage = "Successful"
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set(timestampHeader, formatTimestamp(g.clock.Now()))
	w.WriteHeader(httpStatus)
	// A write error means that the provider disconnected, and it then repeats the notification.
	_ = json.NewEncoder(w).Encode(envelope)
}
