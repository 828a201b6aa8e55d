package live

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/problem"
)

const databaseTimeout = 10 * time.Second

// StreamUpdates authenticates conn and sends it updates. It closes conn before it returns.
func (h *Hub) StreamUpdates(conn *websocket.Conn) {
	socket := socket{conn}
	authentication, err := socket.readAuthentication()
	if err != nil {
		socket.close(err)
		return
	}
	subscriber, err := h.subscribe(authentication.AccessToken)
	if err != nil {
		socket.close(err)
		return
	}
	defer h.registry.remove(subscriber)

	// A revocation between authentication and subscription has reached no subscriber.
	if err := h.checkAccess(subscriber); err != nil {
		socket.close(err)
		return
	}
	// subscriber is already registered, so a change that is not yet in the log arrives as an update.
	isUnchanged := h.registry.isUnchangedSince(authentication.ChangeCursor, subscriber.actor)
	socket.close(h.forwardUpdates(socket, subscriber, readyMessage{Ready: true, Unchanged: isUnchanged}))
}

func (h *Hub) subscribe(accessToken string) (*subscriber, error) {
	expiresAt, err := h.auth.GetAccessTokenExpiry(accessToken)
	if err != nil {
		return nil, errUnauthorized
	}
	actor, err := h.authenticate(accessToken)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	subscriber := newSubscriber(actor, accessToken, expiresAt)
	return subscriber, h.registry.add(ctx, subscriber)
}

// forwardUpdates returns the reason to close the socket.
func (h *Hub) forwardUpdates(socket socket, subscriber *subscriber, ready readyMessage) error {
	go func() { subscriber.disconnect(socket.readUntilClosed()) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	err := socket.writeMessage(ready)
	for err == nil {
		select {
		case err = <-subscriber.closeReason:
		case <-subscriber.accessChecks:
			err = h.checkAccess(subscriber)
		case message := <-subscriber.updates:
			if h.hasTokenExpired(subscriber) {
				return errUnauthorized
			}
			err = socket.writeMessage(message)
		case <-pingTicker.C:
			if h.hasTokenExpired(subscriber) {
				return errUnauthorized
			}
			err = socket.writePing()
		}
	}
	return err
}

func (h *Hub) hasTokenExpired(subscriber *subscriber) bool {
	return !h.clock.Now().Before(subscriber.expiresAt)
}

// checkAccess refuses a subscriber whose token is revoked or whose role has changed.
func (h *Hub) checkAccess(subscriber *subscriber) error {
	actor, err := h.authenticate(subscriber.accessToken)
	if err == nil && actor != subscriber.actor {
		return errUnauthorized
	}
	return err
}

func (h *Hub) authenticate(accessToken string) (auth.Actor, error) {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	actor, err := h.auth.Authenticate(ctx, accessToken)
	if problem.HasCode(err, api.ErrorCodeUnauthorized) {
		return actor, errUnauthorized
	}
	if err != nil {
		h.logger.WarnContext(ctx, "live updates could not authenticate a socket", "error", err)
		return actor, errUnavailable
	}
	return actor, nil
}
