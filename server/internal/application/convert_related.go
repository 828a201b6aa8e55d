package application

import (
	"time"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
)

const currencyCode = "IDR"

// ConvertPayment returns row as actor sees it at now. A pending payment past its expiry reads as
// expired, whether or not the background job has recorded that.
func ConvertPayment(row database.Payment, actor auth.Actor, now time.Time) api.Payment {
	payment := api.Payment{
		ID:            row.ID,
		ApplicationID: row.ApplicationID,
		Amount:        row.Amount,
		Currency:      currencyCode,
		ProviderRef:   row.ProviderRef,
		Status:        row.Status,
		FailureReason: row.FailureReason,
		CreatedAt:     row.CreatedAt,
		ExpiresAt:     row.ExpiresAt,
		PaidAt:        row.PaidAt,
		RefundedAt:    row.RefundedAt,
		RefundNote:    row.RefundNote,
	}
	if payment.Status == api.PaymentStatusPending && !now.Before(row.ExpiresAt) {
		payment.Status = api.PaymentStatusExpired
	}
	if payment.Status == api.PaymentStatusPending && !actor.IsStaff() {
		payment.CheckoutURL = row.CheckoutURL
	}
	return payment
}

// ConvertAttachment returns the API form of row, which must not be detached.
func ConvertAttachment(row database.Attachment) api.Attachment {
	return api.Attachment{
		ID:            row.ID,
		ApplicationID: *row.ApplicationID,
		Kind:          row.Kind,
		Mime:          row.Mime,
		SizeBytes:     row.SizeBytes,
		Status:        row.Status,
		CreatedAt:     row.CreatedAt,
		UploadedAt:    row.UploadedAt,
	}
}
