package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lontar/server/internal/payment"
)

// restoreCharges recreates the fake gateway's unsettled charges, which a restart erases while their
// payments remain. Without them, Pay would reopen a checkout page that does not exist.
func (s *devServer) restoreCharges(ctx context.Context) error {
	// ForEachRow returns the error of Query.
	rows, _ := s.db.Pool.Query(ctx, "SELECT provider_ref, application_id, amount, expires_at FROM payments WHERE paid_at IS NULL")
	var charge payment.Charge
	_, err := pgx.ForEachRow(rows, []any{&charge.ProviderRef, &charge.ApplicationID, &charge.Amount, &charge.ExpiresAt}, func() error {
		_, err := s.gateway.CreateCharge(ctx, charge)
		return err
	})
	if err != nil {
		return fmt.Errorf("restore charges of the fake gateway: %w", err)
	}
	return nil
}
