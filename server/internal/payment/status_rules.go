package payment

import (
	"lontar/server/api"
	"lontar/server/internal/database"
)

// isSettled reports whether the gateway collected money for payment. No later report changes that.
func isSettled(payment database.Payment) bool {
	return payment.PaidAt != nil
}

// applyChargeStatus derives the status of the Payment from the gateway's report and the time.
// A zero status means that the gateway did not answer, so only the time applies.
func (u *update) applyChargeStatus(status ChargeStatus) {
	if isSettled(u.payment) {
		return
	}
	// Collected money is recorded even for a Payment that has failed or expired.
	if status.Outcome == OutcomePaid || status.Outcome == OutcomeRefunded {
		u.recordSettlement(status)
		return
	}
	if u.payment.Status != api.PaymentStatusPending {
		return
	}
	switch {
	case status.Outcome == OutcomeExpired, !u.now.Before(u.payment.ExpiresAt):
		u.payment.Status = api.PaymentStatusExpired
	case status.Outcome == OutcomeCancelled:
		u.markFailed(api.PaymentFailureReasonCancelled)
	case status.Outcome == OutcomeFailed:
		u.markFailed(api.PaymentFailureReasonDeclined)
	case u.payment.CheckoutURL == nil && !isChargeBeingCreated(u.payment, u.now):
		// The process that inserted the Payment stopped before it stored a checkout URL.
		u.markFailed(api.PaymentFailureReasonNotCreated)
	}
}

func (u *update) recordSettlement(status ChargeStatus) {
	switch {
	case status.Outcome == OutcomeRefunded:
		u.markRefunded()
	case status.Amount == u.payment.Amount && u.application.State == api.StateAwaitingPayment:
		u.payment.Status = api.PaymentStatusPaid
	default:
		u.payment.Status = api.PaymentStatusRefundDue
	}
	u.payment.Amount = status.Amount
	u.payment.PaidAt = new(u.now)
	u.payment.FailureReason = nil
}

func (u *update) markFailed(reason api.PaymentFailureReason) {
	u.payment.Status = api.PaymentStatusFailed
	u.payment.FailureReason = &reason
}

func (u *update) markRefunded() {
	u.payment.Status = api.PaymentStatusRefunded
	u.payment.RefundedAt = new(u.now)
}
