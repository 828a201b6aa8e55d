// Package snap implements payment.Gateway over the direct debit operations of SNAP, Bank
// Indonesia's open payment API standard. It never calls the cancel operation, which can void a
// completed payment.
package snap

import (
	"fmt"
	"net/http"

	"golang.org/x/sync/semaphore"

	"lontar/server/internal/clock"
)

// Gateway is a client of one provider. It is safe for concurrent use.
type Gateway struct {
	config     Config
	httpClient *http.Client
	clock      clock.Clock
	// tokenLock guards token. Unlike a mutex, it stops waiting at the caller's deadline.
	tokenLock *semaphore.Weighted
	token     cachedToken
}

// NewGateway validates config and sends no request. The context of each call sets its timeout.
func NewGateway(config Config, httpClient *http.Client, clock clock.Clock) (*Gateway, error) {
	config.applyDefaults()
	config.normalizeSlashes()
	if err := config.validate(); err != nil {
		return nil, fmt.Errorf("validate SNAP configuration: %w", err)
	}
	return &Gateway{config: config, httpClient: httpClient, clock: clock, tokenLock: semaphore.NewWeighted(1)}, nil
}
