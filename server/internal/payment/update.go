package payment

import (
	"context"
	"fmt"
	"time"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/database"
)

// update is a change to one Payment in progress. The lock of its application is held.
type update struct {
	payment     database.Payment
	application database.Application
	now         time.Time
}

// updatePayment is the only function that changes the status of a Payment. It passes the current row
// to apply and, if that changes it, saves it, pays the application when due, and announces the change.
func (s *Service) updatePayment(ctx context.Context, payment database.Payment, apply func(u *update) error) (database.Payment, error) {
	var u update
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		applicationRow, err := application.Lock(ctx, tx, nil, payment.ApplicationID)
		if err != nil {
			return err
		}
		storedPayment, err := tx.GetPayment(ctx, payment.ID)
		if err != nil {
			return err
		}
		u = update{payment: storedPayment, application: applicationRow, now: s.Clock.Now()}
		if err := apply(&u); err != nil {
			return err
		}
		if u.payment == storedPayment {
			return nil
		}
		if err := savePayment(ctx, tx, u.payment); err != nil {
			return err
		}
		if u.payment.Status == api.PaymentStatusPaid && !isSettled(storedPayment) {
			// Transition announces the change itself.
			return s.Applications.Transition(ctx, tx, application.Command{ApplicationID: applicationRow.ID}, api.ActionPay)
		}
		return application.NotifyChange(ctx, tx, applicationRow)
	})
	if err != nil {
		return payment, fmt.Errorf("update payment %s: %w", payment.ID, err)
	}
	return u.payment, nil
}

func savePayment(ctx context.Context, tx *database.Tx, payment database.Payment) error {
	return tx.UpdatePayment(ctx, database.UpdatePaymentParams{
		ID:            payment.ID,
		Amount:        payment.Amount,
		Status:        payment.Status,
		FailureReason: payment.FailureReason,
		CheckoutURL:   payment.CheckoutURL,
		RefundNote:    payment.RefundNote,
		PaidAt:        payment.PaidAt,
		RefundedAt:    payment.RefundedAt,
	})
}
