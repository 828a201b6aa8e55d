package live

import (
	"time"

	"lontar/server/internal/auth"
)

const maxPendingUpdates = 256

// subscriber is the hub's side of one authenticated socket. None of its methods blocks, so a
// stalled socket never delays another.
type subscriber struct {
	actor       auth.Actor
	accessToken string
	expiresAt   time.Time

	updates      chan *updateMessage
	accessChecks chan struct{}
	closeReason  chan error
}

func newSubscriber(actor auth.Actor, accessToken string, expiresAt time.Time) *subscriber {
	return &subscriber{
		actor:        actor,
		accessToken:  accessToken,
		expiresAt:    expiresAt,
		updates:      make(chan *updateMessage, maxPendingUpdates),
		accessChecks: make(chan struct{}, 1),
		closeReason:  make(chan error, 1),
	}
}

func (s *subscriber) enqueueUpdate(message *updateMessage) {
	select {
	case s.updates <- message:
	default:
		s.disconnect(errSlowConsumer)
	}
}

func (s *subscriber) requestAccessCheck() {
	select {
	case s.accessChecks <- struct{}{}:
	default:
	}
}

// disconnect keeps the first reason.
func (s *subscriber) disconnect(reason error) {
	select {
	case s.closeReason <- reason:
	default:
	}
}
