package live

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
)

func newOfficerSubscriber() *subscriber {
	return newSubscriber(auth.Actor{UID: uuid.New(), Role: api.RoleOfficer}, "", time.Now().Add(10*time.Minute))
}

func TestOnlySlowConsumerIsDisconnected(t *testing.T) {
	t.Parallel()
	registry := newRegistry()
	registry.open()
	slowConsumer, fastConsumer := newOfficerSubscriber(), newOfficerSubscriber()
	require.NoError(t, registry.add(t.Context(), slowConsumer))
	require.NoError(t, registry.add(t.Context(), fastConsumer))

	for range maxPendingUpdates + 1 {
		registry.publishChange(application.Change{IsVisibleToStaff: true})
		<-fastConsumer.updates
	}

	require.Len(t, slowConsumer.closeReason, 1)
	require.Empty(t, fastConsumer.closeReason)
}

func TestRemovedSubscriberLeavesNoEntry(t *testing.T) {
	t.Parallel()
	registry := newRegistry()
	registry.open()
	subscriber := newOfficerSubscriber()
	require.NoError(t, registry.add(t.Context(), subscriber))

	registry.remove(subscriber)

	require.Empty(t, registry.byUID)
	require.Empty(t, registry.staff)
}

func TestSubscriberIsRefusedWhenRegistryDoesNotOpen(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.ErrorIs(t, newRegistry().add(ctx, newOfficerSubscriber()), errUnavailable)
}
