package payment

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// SyncPayment queries the gateway for one of the actor's payments and records the answer. When the
// gateway does not answer, a pending Payment stays pending and the polling job completes it.
func (s *Service) SyncPayment(ctx context.Context, actor auth.Actor, paymentID uuid.UUID) (api.Payment, error) {
	payment, err := s.DB.GetOwnedPayment(ctx, database.GetOwnedPaymentParams{ID: paymentID, OwnerUID: actor.UID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Payment{}, problem.NewNotFound("payment")
	}
	if err != nil {
		return api.Payment{}, fmt.Errorf("get payment %s: %w", paymentID, err)
	}
	if payment, err = s.reconcilePayment(ctx, payment); err != nil {
		return api.Payment{}, err
	}
	return application.ConvertPayment(payment, actor, s.Clock.Now()), nil
}

// SyncCharge handles the gateway's notification that a charge changed. It restarts polling first,
// so a failed status query is repeated. It ignores an unknown or settled providerRef.
func (s *Service) SyncCharge(ctx context.Context, providerRef string) error {
	payment, err := s.restartPolling(ctx, providerRef)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = s.reconcilePayment(ctx, payment)
	return err
}

func (s *Service) reconcilePayment(ctx context.Context, payment database.Payment) (database.Payment, error) {
	if isSettled(payment) {
		return payment, nil
	}
	status, _ := s.queryChargeStatus(ctx, payment)
	return s.recordChargeStatus(ctx, payment, status)
}

// queryChargeStatus logs a gateway error instead of returning it: an unknown status is not a failure.
func (s *Service) queryChargeStatus(ctx context.Context, payment database.Payment) (status ChargeStatus, isKnown bool) {
	if s.Gateway == nil {
		return ChargeStatus{}, false
	}
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	status, err := s.Gateway.GetStatus(ctx, payment.ProviderRef)
	if err != nil {
		s.Logger.WarnContext(ctx, "charge status query failed", "paymentId", payment.ID, "error", err)
		return ChargeStatus{}, false
	}
	if status.Outcome == OutcomePaid && status.Amount != payment.Amount {
		s.Logger.WarnContext(ctx, "charge settled with a different amount",
			"paymentId", payment.ID, "expectedAmount", payment.Amount, "collectedAmount", status.Amount)
	}
	return status, true
}

func (s *Service) recordChargeStatus(ctx context.Context, payment database.Payment, status ChargeStatus) (database.Payment, error) {
	return s.updatePayment(ctx, payment, func(u *update) error {
		u.applyChargeStatus(status)
		return nil
	})
}
