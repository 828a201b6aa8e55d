// Package live relays application changes from PostgreSQL notifications to WebSockets, so a change
// on one replica reaches the sockets of every replica.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
)

const (
	// accessChannel carries the UID of a user who may have lost access. Triggers publish on it.
	accessChannel  = "access_changes"
	reconnectDelay = time.Second
)

// Hub holds one replica's LISTEN connection and its sockets.
type Hub struct {
	db       *database.DB
	auth     *auth.Service
	clock    clock.Clock
	logger   *slog.Logger
	registry *registry
}

// NewHub returns a Hub that admits sockets while Run is running.
func NewHub(db *database.DB, authService *auth.Service, clock clock.Clock, logger *slog.Logger) *Hub {
	return &Hub{db: db, auth: authService, clock: clock, logger: logger, registry: newRegistry()}
}

// Run relays notifications until ctx is cancelled, then closes every socket. PostgreSQL does not
// replay notifications, so a lost connection also closes them: their clients reconnect and refetch.
func (h *Hub) Run(ctx context.Context) {
	defer h.registry.waitUntilEmpty()
	for {
		err := h.relayNotifications(ctx)
		if ctx.Err() != nil {
			h.registry.close(errShuttingDown)
			return
		}
		h.registry.close(errUnavailable)
		h.logger.WarnContext(ctx, "live updates lost the LISTEN connection", "error", err)

		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// GetChangeCursor returns the current position in the stream of changes. A client that reads its
// data after this call sends the cursor when it connects, to learn whether it must refetch.
func (h *Hub) GetChangeCursor() string {
	return h.registry.getChangeCursor()
}

// relayNotifications returns when ctx is cancelled or the connection fails. The connection is
// outside the pool because it is never released; TCP keepalive detects a silent failure.
func (h *Hub) relayNotifications(ctx context.Context) error {
	config := h.db.Pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = "lontar live updates"
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer conn.Close(ctx)

	for _, channel := range []string{application.ChangeChannel, accessChannel} {
		if _, err := conn.Exec(ctx, "LISTEN "+channel); err != nil {
			return fmt.Errorf("listen on channel %s: %w", channel, err)
		}
	}
	h.registry.open()
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		if err := h.dispatchNotification(notification); err != nil {
			h.logger.ErrorContext(ctx, "notification payload is malformed", "channel", notification.Channel, "error", err)
		}
	}
}

func (h *Hub) dispatchNotification(notification *pgconn.Notification) error {
	if notification.Channel == accessChannel {
		uid, err := uuid.Parse(notification.Payload)
		if err != nil {
			return err
		}
		h.registry.requestAccessCheck(uid)
		return nil
	}
	var change application.Change
	if err := json.Unmarshal([]byte(notification.Payload), &change); err != nil {
		return err
	}
	h.registry.publishChange(change)
	return nil
}
