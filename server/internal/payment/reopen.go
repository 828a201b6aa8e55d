package payment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/database"
)

const creationCheckInterval = 100 * time.Millisecond

// reopenPayment queries the gateway, so the resident is not sent to a checkout that has ended.
func (s *Service) reopenPayment(ctx context.Context, payment database.Payment) (database.Payment, error) {
	payment, err := s.waitForChargeCreation(ctx, payment)
	if err != nil {
		return payment, err
	}
	_, err = s.restartPolling(ctx, payment.ProviderRef)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return payment, err
	}
	return s.reconcilePayment(ctx, payment)
}

// waitForChargeCreation lets simultaneous Pay requests, on any replica, share one charge. It polls
// the row because waiting on a lock would hold a connection during the other request's gateway call.
func (s *Service) waitForChargeCreation(ctx context.Context, payment database.Payment) (database.Payment, error) {
	for isChargeBeingCreated(payment, s.Clock.Now()) {
		select {
		case <-ctx.Done():
			return payment, ctx.Err()
		case <-time.After(creationCheckInterval):
		}
		currentPayment, err := s.DB.GetPayment(ctx, payment.ID)
		if err != nil {
			return payment, fmt.Errorf("reload payment %s: %w", payment.ID, err)
		}
		payment = currentPayment
	}
	return payment, nil
}

func isChargeBeingCreated(payment database.Payment, now time.Time) bool {
	return payment.Status == api.PaymentStatusPending &&
		payment.CheckoutURL == nil &&
		now.Sub(payment.CreatedAt) < creationTimeout
}
