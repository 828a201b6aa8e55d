package payment

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const (
	paymentLifetime = 24 * time.Hour
	gatewayTimeout  = 8 * time.Second
	// creationTimeout covers the gateway call and the storing of its checkout URL.
	creationTimeout = gatewayTimeout + 2*time.Second
)

// StartPayment reopens the pending Payment of an application, or creates one. If the pending
// Payment has already settled at the gateway, it is returned as settled and nothing is charged.
func (s *Service) StartPayment(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) (api.Payment, error) {
	if s.Gateway == nil {
		return api.Payment{}, problem.New(api.ErrorCodePaymentsUnavailable, "no payment gateway is configured")
	}
	// The loop repeats only when reopening finds that the Payment failed or expired.
	for {
		payment, isNew, err := s.findOrInsertPendingPayment(ctx, actor, applicationID)
		if err != nil {
			return api.Payment{}, err
		}
		if isNew {
			payment, err = s.createCharge(ctx, payment)
		} else {
			payment, err = s.reopenPayment(ctx, payment)
		}
		if err != nil {
			return api.Payment{}, err
		}
		if isNew || payment.Status == api.PaymentStatusPending || isSettled(payment) {
			return application.ConvertPayment(payment, actor, s.Clock.Now()), nil
		}
	}
}

// findOrInsertPendingPayment commits before any gateway call, so no charge exists without a Payment.
func (s *Service) findOrInsertPendingPayment(
	ctx context.Context, actor auth.Actor, applicationID uuid.UUID,
) (payment database.Payment, isNew bool, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		applicationRow, err := application.Lock(ctx, tx, &actor, applicationID)
		if err != nil {
			return err
		}
		if err := application.CheckAction(applicationRow, api.ActionPay); err != nil {
			return err
		}
		payment, err = tx.GetPendingPayment(ctx, applicationID)
		if isNew = errors.Is(err, pgx.ErrNoRows); isNew {
			payment, err = insertPendingPayment(ctx, tx, applicationRow, s.Clock.Now())
		}
		return err
	})
	if err != nil {
		return payment, false, fmt.Errorf("start payment of application %s: %w", applicationID, err)
	}
	return payment, isNew, nil
}

func insertPendingPayment(ctx context.Context, tx *database.Tx, applicationRow database.Application, now time.Time) (database.Payment, error) {
	return tx.InsertPendingPayment(ctx, database.InsertPendingPaymentParams{
		// A version 7 ID keeps payments with an equal created_at in order of creation.
		ID:            uuid.Must(uuid.NewV7()),
		ApplicationID: applicationRow.ID,
		Amount:        applicationRow.Fee,
		ProviderRef:   rand.Text(),
		Now:           now,
		ExpiresAt:     now.Add(paymentLifetime),
	})
}

// createCharge continues after the client disconnects, so that the next Pay reopens the charge.
func (s *Service) createCharge(ctx context.Context, payment database.Payment) (database.Payment, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), creationTimeout)
	defer cancel()

	checkoutURL, gatewayErr := s.requestCheckoutURL(ctx, payment)
	if gatewayErr == nil {
		return s.updatePayment(ctx, payment, func(u *update) error {
			u.payment.CheckoutURL = &checkoutURL
			return nil
		})
	}

	s.Logger.WarnContext(ctx, "charge creation failed", "paymentId", payment.ID, "error", gatewayErr)
	_, err := s.updatePayment(ctx, payment, func(u *update) error {
		if u.payment.Status == api.PaymentStatusPending {
			u.markFailed(api.PaymentFailureReasonNotCreated)
		}
		return nil
	})
	if err != nil {
		return payment, err
	}
	return payment, problem.New(api.ErrorCodeGatewayUnavailable, "payment gateway did not create the charge")
}

func (s *Service) requestCheckoutURL(ctx context.Context, payment database.Payment) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	return s.Gateway.CreateCharge(ctx, Charge{
		ProviderRef:   payment.ProviderRef,
		ApplicationID: payment.ApplicationID,
		Amount:        payment.Amount,
		ExpiresAt:     payment.ExpiresAt,
	})
}
