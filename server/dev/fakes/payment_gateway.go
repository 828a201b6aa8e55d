package fakes

import (
	"context"
	"fmt"
	"sync"

	"lontar/server/internal/payment"
)

// PaymentGateway keeps charges in memory. A charge stays pending until SetOutcome changes it.
type PaymentGateway struct {
	mutex   sync.Mutex
	charges map[string]storedCharge
}

type storedCharge struct {
	payment.Charge
	Outcome payment.Outcome
}

// NewPaymentGateway returns a PaymentGateway without charges.
func NewPaymentGateway() *PaymentGateway {
	return &PaymentGateway{charges: map[string]storedCharge{}}
}

// CreateCharge stores a pending charge and returns its checkout URL, relative to the API URL.
func (g *PaymentGateway) CreateCharge(_ context.Context, charge payment.Charge) (string, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if _, exists := g.charges[charge.ProviderRef]; exists {
		return "", fmt.Errorf("charge %q already exists", charge.ProviderRef)
	}
	g.charges[charge.ProviderRef] = storedCharge{Charge: charge, Outcome: payment.OutcomePending}
	return ChargesPath + "/" + charge.ProviderRef + "/checkout", nil
}

// GetStatus returns the current outcome of a charge.
func (g *PaymentGateway) GetStatus(_ context.Context, providerRef string) (payment.ChargeStatus, error) {
	charge, exists := g.findCharge(providerRef)
	if !exists {
		return payment.ChargeStatus{Outcome: payment.OutcomeNotFound}, nil
	}
	return payment.ChargeStatus{Outcome: charge.Outcome, Amount: charge.Amount}, nil
}

// SetOutcome replaces the outcome of a charge at any time, which allows a late settlement.
// It does not notify the server.
func (g *PaymentGateway) SetOutcome(providerRef string, outcome payment.Outcome) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	charge, exists := g.charges[providerRef]
	if !exists {
		return fmt.Errorf("charge %q does not exist", providerRef)
	}
	charge.Outcome = outcome
	g.charges[providerRef] = charge
	return nil
}

func (g *PaymentGateway) findCharge(providerRef string) (storedCharge, bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	charge, exists := g.charges[providerRef]
	return charge, exists
}
