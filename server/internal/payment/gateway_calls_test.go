package payment_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runDuringGatewayCalls runs inspectCall inside the gateway call of Pay, reopen, sync and poll.
func (f *fixture) runDuringGatewayCalls(inspectCall func(ctx context.Context)) {
	f.t.Helper()
	var callCount atomic.Int32
	hook := func(ctx context.Context) error {
		callCount.Add(1)
		inspectCall(ctx)
		return nil
	}
	f.gateway.setHooks(gatewayHooks{afterCreate: hook, afterStatus: hook})
	f.startPayment()
	f.resident.SyncPayment(f.startPayment().ID)
	require.Len(f.t, f.pollPayments(), 1)
	require.EqualValues(f.t, 4, callCount.Load())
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
