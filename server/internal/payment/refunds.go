package payment

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/pagination"
	"lontar/server/internal/problem"
)

// refundKey is the sort key of a refund list. Time is paid_at while due, and then refunded_at.
type refundKey struct {
	Time time.Time
	ID   uuid.UUID
}

type refundRow = database.ListRefundsDueRow

// MarkRefunded records that the office returned the money of a refund_due Payment.
func (s *Service) MarkRefunded(ctx context.Context, actor auth.Actor, paymentID uuid.UUID, input api.RefundInput) (api.Payment, error) {
	payment, err := s.DB.GetPayment(ctx, paymentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Payment{}, problem.NewNotFound("payment")
	}
	if err != nil {
		return api.Payment{}, fmt.Errorf("get payment %s: %w", paymentID, err)
	}
	payment, err = s.updatePayment(ctx, payment, func(u *update) error {
		if u.payment.Status != api.PaymentStatusRefundDue {
			return problem.New(api.ErrorCodeRefundNotDue, "payment status is %s, not %s", u.payment.Status, api.PaymentStatusRefundDue)
		}
		u.markRefunded()
		u.payment.RefundNote = new(strings.TrimSpace(input.Note))
		return nil
	})
	if err != nil {
		return api.Payment{}, err
	}
	// The note is not logged, because it can hold a name or a bank account number.
	s.Logger.InfoContext(ctx, "payment refunded",
		"actorUid", actor.UID, "paymentId", payment.ID, "applicationId", payment.ApplicationID, "amount", payment.Amount)
	return application.ConvertPayment(payment, actor, s.Clock.Now()), nil
}

// ListRefunds returns refunds due, oldest first, or completed refunds, newest first.
func (s *Service) ListRefunds(ctx context.Context, actor auth.Actor, params api.ListRefundsParams) (api.RefundPage, error) {
	initialKey, listRows := refundKey{}, s.DB.ListRefundsDue
	if params.Refunded != nil && *params.Refunded {
		initialKey, listRows = refundKey{Time: pagination.MaxTime}, s.listCompletedRefunds
	}
	request, err := pagination.ParseRequest(params.Cursor, params.Limit, initialKey)
	if err != nil {
		return api.RefundPage{}, err
	}
	rows, err := listRows(ctx, database.ListRefundsDueParams{
		CursorTime: request.After.Time,
		CursorID:   request.After.ID,
		RowLimit:   request.RowLimit(),
	})
	if err != nil {
		return api.RefundPage{}, fmt.Errorf("list refunds: %w", err)
	}
	rows, nextCursor, err := pagination.TrimRows(request, rows, getRefundKey)
	if err != nil {
		return api.RefundPage{}, err
	}

	page := api.RefundPage{Items: make([]api.Refund, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		if page.Items[index], err = s.convertRefund(row, actor); err != nil {
			return api.RefundPage{}, err
		}
	}
	return page, nil
}

// listCompletedRefunds adapts ListCompletedRefunds, for which sqlc generates identical but distinct types.
func (s *Service) listCompletedRefunds(ctx context.Context, params database.ListRefundsDueParams) ([]refundRow, error) {
	completedRows, err := s.DB.ListCompletedRefunds(ctx, database.ListCompletedRefundsParams(params))
	rows := make([]refundRow, len(completedRows))
	for index, row := range completedRows {
		rows[index] = refundRow(row)
	}
	return rows, err
}

func getRefundKey(row refundRow) refundKey {
	if row.Payment.RefundedAt != nil {
		return refundKey{Time: *row.Payment.RefundedAt, ID: row.Payment.ID}
	}
	return refundKey{Time: *row.Payment.PaidAt, ID: row.Payment.ID}
}

// convertRefund leaves ApplicantName empty when the applicant has deleted their account.
func (s *Service) convertRefund(row refundRow, actor auth.Actor) (api.Refund, error) {
	var applicant api.Applicant
	if err := s.Keyring.DecryptJSON(row.ApplicantCiphertext, &applicant); err != nil {
		return api.Refund{}, fmt.Errorf("decrypt applicant of application %s: %w", row.Payment.ApplicationID, err)
	}
	return api.Refund{
		Payment:       application.ConvertPayment(row.Payment, actor, s.Clock.Now()),
		Reference:     *row.Reference,
		TypeCode:      row.TypeCode,
		TypeName:      row.TypeName,
		ApplicantName: applicant.FullName,
	}, nil
}
