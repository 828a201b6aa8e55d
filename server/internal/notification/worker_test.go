package notification_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/notification"
	"lontar/server/internal/server"
	"lontar/server/testkit/apitest"
)

// deliverMessages runs the enqueued jobs and returns what resident received.
func deliverMessages(testServer *apitest.Server, resident *apitest.Client) []fakes.Message {
	testServer.StartBackgroundWork()
	testServer.WaitForJobs("notification")
	return testServer.MessageSender.ListMessages(resident.Identifier)
}

// failingSender fails every message until isAvailable is set.
type failingSender struct {
	next         notification.Sender
	isAvailable  atomic.Bool
	failureCount atomic.Int32
}

func (s *failingSender) SendMessage(ctx context.Context, identifier, subject, body string) error {
	if s.isAvailable.Load() {
		return s.next.SendMessage(ctx, identifier, subject, body)
	}
	s.failureCount.Add(1)
	return errors.New("SMTP server is unreachable")
}

func newServerWithMailOutage(t *testing.T) (*apitest.Server, *failingSender) {
	t.Helper()
	sender := &failingSender{}
	testServer := apitest.NewServer(t, func(deps *server.Dependencies) {
		sender.next = deps.MessageSenders[api.SignInMethodEmail]
		deps.MessageSenders[api.SignInMethodEmail] = sender
	})
	testServer.StartBackgroundWork()
	return testServer, sender
}

func (s *failingSender) requireFailure(collect *assert.CollectT) {
	require.Positive(collect, s.failureCount.Load())
}

func TestMailOutageDoesNotFailTransition(t *testing.T) {
	t.Parallel()
	testServer, sender := newServerWithMailOutage(t)

	application := testServer.NewApplicationInState(api.StateRejected)
	testServer.WaitUntil(sender.requireFailure)

	require.Equal(t, api.StateRejected, application.GetAs(application.Resident).State)
}

func TestMessageIsRetriedAfterMailOutage(t *testing.T) {
	t.Parallel()
	testServer, sender := newServerWithMailOutage(t)
	application := testServer.NewApplicationInState(api.StateRejected)
	testServer.WaitUntil(sender.requireFailure)

	sender.isAvailable.Store(true)
	testServer.WaitForJobs("notification")

	require.Len(t, testServer.MessageSender.ListMessages(application.Resident.Identifier), 1)
}

func TestMessageIsDroppedAfterLaterTransition(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t)
	application := testServer.NewApplicationInState(api.StateResubmitted)

	require.Empty(t, deliverMessages(testServer, application.Resident))
}

func TestPaidMessageIsDroppedAfterFulfilmentIsChosen(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t)
	application := testServer.NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentPickup))

	require.Empty(t, deliverMessages(testServer, application.Resident))
}

func TestMessageIsDroppedAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t)
	application := testServer.NewApplicationInState(api.StateRejected)
	application.Resident.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Empty(t, deliverMessages(testServer, application.Resident))
}

func TestMessageIsDroppedWhenItsSenderIsNotConfigured(t *testing.T) {
	t.Parallel()
	testServer := apitest.NewServer(t, func(deps *server.Dependencies) { delete(deps.MessageSenders, api.SignInMethodEmail) })
	application := testServer.NewApplicationInState(api.StateRejected)

	require.Empty(t, deliverMessages(testServer, application.Resident))
}
