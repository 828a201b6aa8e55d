package snap

import (
	"context"
	"encoding/json"
	"fmt"
	"time"
)

// tokenRenewalMargin keeps a token from expiring while a request is in transit.
const tokenRenewalMargin = 30 * time.Second

type cachedToken struct {
	value   string
	renewAt time.Time
}

type tokenResponse struct {
	AccessToken string `json:"accessToken"`
	// ExpiresIn is in seconds. Providers send a string or a number, and json.Number accepts both.
	ExpiresIn json.Number `json:"expiresIn"`
}

// getAccessToken returns the cached token unless it is due for renewal or equals rejectedToken.
func (g *Gateway) getAccessToken(ctx context.Context, rejectedToken string) (string, error) {
	if err := g.tokenLock.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for access token: %w", err)
	}
	defer g.tokenLock.Release(1)

	if g.token.value == rejectedToken || !g.clock.Now().Before(g.token.renewAt) {
		token, err := g.requestAccessToken(ctx)
		if err != nil {
			return "", fmt.Errorf("request access token: %w", err)
		}
		g.token = token
	}
	return g.token.value, nil
}

func (g *Gateway) requestAccessToken(ctx context.Context) (cachedToken, error) {
	now := g.clock.Now()
	timestamp := formatTimestamp(now)
	signature, err := signWithRSA(g.config.PrivateKey, g.config.ClientID+"|"+timestamp)
	if err != nil {
		return cachedToken{}, err
	}
	request, err := g.newRequest(ctx, g.config.TokenPath, []byte(`{"grantType":"client_credentials"}`))
	if err != nil {
		return cachedToken{}, err
	}
	request.Header.Set(timestampHeader, timestamp)
	request.Header.Set(signatureHeader, signature)
	request.Header.Set("X-CLIENT-KEY", g.config.ClientID)

	var response tokenResponse
	if err := g.sendRequest(request, &response); err != nil {
		return cachedToken{}, err
	}
	lifetimeSeconds, err := response.ExpiresIn.Int64()
	if err != nil {
		return cachedToken{}, fmt.Errorf("parse expiresIn: %w", err)
	}
	lifetime := time.Duration(lifetimeSeconds) * time.Second
	return cachedToken{value: response.AccessToken, renewAt: now.Add(lifetime - tokenRenewalMargin)}, nil
}
