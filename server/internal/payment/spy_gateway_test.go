package payment_test

import (
	"context"
	"errors"
	"slices"
	"sync"

	"lontar/server/internal/payment"
)

var errGatewayOutage = errors.New("connection refused")

// gatewayHooks run around the calls to the fake gateway. A hook's error becomes the call's error.
type gatewayHooks struct {
	beforeCreate func(ctx context.Context) error
	afterCreate  func(ctx context.Context) error
	afterStatus  func(ctx context.Context) error
}

var outageHooks = gatewayHooks{beforeCreate: returnOutageError, afterStatus: returnOutageError}

func returnOutageError(context.Context) error { return errGatewayOutage }

func returnTimeoutError(context.Context) error { return context.DeadlineExceeded }

// spyGateway records the calls to a gateway and injects faults into them.
type spyGateway struct {
	delegate payment.Gateway

	mutex            sync.Mutex
	hooks            gatewayHooks
	collectedAmounts map[string]int
	createdCharges   []payment.Charge
	queriedRefs      []string
}

func (g *spyGateway) CreateCharge(ctx context.Context, charge payment.Charge) (string, error) {
	hooks := g.getHooks()
	if err := runHook(ctx, hooks.beforeCreate); err != nil {
		return "", err
	}
	checkoutURL, err := g.delegate.CreateCharge(ctx, charge)
	g.mutex.Lock()
	g.createdCharges = append(g.createdCharges, charge)
	g.mutex.Unlock()
	return checkoutURL, errors.Join(err, runHook(ctx, hooks.afterCreate))
}

func (g *spyGateway) GetStatus(ctx context.Context, providerRef string) (payment.ChargeStatus, error) {
	status, err := g.delegate.GetStatus(ctx, providerRef)
	g.mutex.Lock()
	g.queriedRefs = append(g.queriedRefs, providerRef)
	if amount, isOverridden := g.collectedAmounts[providerRef]; isOverridden {
		status.Amount = amount
	}
	g.mutex.Unlock()
	return status, errors.Join(err, runHook(ctx, g.getHooks().afterStatus))
}

func runHook(ctx context.Context, hook func(context.Context) error) error {
	if hook == nil {
		return nil
	}
	return hook(ctx)
}

func (g *spyGateway) getHooks() gatewayHooks {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.hooks
}

func (g *spyGateway) setHooks(hooks gatewayHooks) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.hooks = hooks
}

func (g *spyGateway) clearHooks() { g.setHooks(gatewayHooks{}) }

func (g *spyGateway) setCollectedAmount(providerRef string, amount int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.collectedAmounts[providerRef] = amount
}

func (g *spyGateway) listCreatedCharges() []payment.Charge {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.createdCharges)
}

// drainQueriedRefs returns the providerRef of each status query since the previous call.
func (g *spyGateway) drainQueriedRefs() []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	queriedRefs := g.queriedRefs
	g.queriedRefs = nil
	return queriedRefs
}
