package snap

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"strconv"
)

const (
	timestampHeader = "X-TIMESTAMP"
	signatureHeader = "X-SIGNATURE"
	maxBodyBytes    = 64 << 10
)

// postTransaction sends a signed request. It retries once with a new token when the provider
// rejects the cached one, which can happen before its stated expiry.
func (g *Gateway) postTransaction(ctx context.Context, path string, payload, result any) error {
	body, err := encodeMinifiedJSON(payload)
	if err != nil {
		return err
	}
	accessToken, err := g.getAccessToken(ctx, "")
	if err != nil {
		return err
	}
	err = g.postWithToken(ctx, path, accessToken, body, result)
	if !hasResponseCode(err, invalidTokenCode) {
		return err
	}
	if accessToken, err = g.getAccessToken(ctx, accessToken); err != nil {
		return err
	}
	return g.postWithToken(ctx, path, accessToken, body, result)
}

func (g *Gateway) postWithToken(ctx context.Context, path, accessToken string, body []byte, result any) error {
	request, err := g.newRequest(ctx, path, body)
	if err != nil {
		return err
	}
	timestamp := formatTimestamp(g.clock.Now())
	stringToSign := buildTransactionStringToSign(request.Method, request.URL.RequestURI(), accessToken, body, timestamp)
	request.Header.Set("Authorization", "Bearer "+accessToken)
	request.Header.Set(timestampHeader, timestamp)
	request.Header.Set(signatureHeader, signWithHMAC(g.config.ClientSecret, stringToSign))
	request.Header.Set("X-PARTNER-ID", g.config.PartnerID)
	request.Header.Set("CHANNEL-ID", g.config.ChannelID)
	// The ID must be numeric and unique per day across all replicas.
	request.Header.Set("X-EXTERNAL-ID", strconv.FormatInt(rand.Int64(), 10))
	return g.sendRequest(request, result)
}

func (g *Gateway) newRequest(ctx context.Context, path string, body []byte) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.config.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build request for path %q: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/json")
	return request, nil
}

// sendRequest decodes a successful response into result, and returns a *responseError for a refusal.
func (g *Gateway) sendRequest(request *http.Request, result any) error {
	response, err := g.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxBodyBytes))
	if err != nil {
		return fmt.Errorf("read response body: %w", err)
	}

	var envelope responseEnvelope
	if err := json.Unmarshal(body, &envelope); err != nil {
		return fmt.Errorf("decode response with HTTP status %d: %w", response.StatusCode, err)
	}
	if !successCode.MatchString(envelope.ResponseCode) {
		return &responseError{httpStatus: response.StatusCode, responseEnvelope: envelope}
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("decode response with responseCode %s: %w", envelope.ResponseCode, err)
	}
	return nil
}

// encodeMinifiedJSON leaves &, < and > unescaped, so a provider that encodes the body again before
// hashing it gets the same bytes.
func encodeMinifiedJSON(payload any) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(payload); err != nil {
		return nil, fmt.Errorf("encode request body: %w", err)
	}
	return bytes.TrimSpace(buffer.Bytes()), nil
}
