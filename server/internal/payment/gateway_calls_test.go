package payment_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runDuringGatewayCalls runs inspect inside the gateway call of Pay, reopen, sync and poll.
func (f *fixture) runDuringGatewayCalls(inspect func(ctx context.Context)) {
	f.t.Helper()
	hook := func(ctx context.Context) error {
		inspect(ctx)
		return nil
	}
	f.gateway.setHooks(gatewayHooks{afterCreate: hook, afterStatus: hook})
	f.startPayment()
	f.resident.SyncPayment(f.startPayment().ID)
	require.Len(f.t, f.pollPayments(), 1)
}

func TestGatewayCallsHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.runDuringGatewayCalls(func(context.Context) {
		assert.Zero(t, f.server.DB.Pool.Stat().AcquiredConns())
	})
}

func TestGatewayCallsHaveADeadline(t *testing.T) {
	t.Parallel()

	newFixture(t).runDuringGatewayCalls(func(ctx context.Context) {
		_, hasDeadline := ctx.Deadline()
		assert.True(t, hasDeadline)
	})
}
