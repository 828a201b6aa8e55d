package report

import (
	"context"
	"fmt"

	"lontar/server/api"
)

// GetOfficeStatus returns the counts behind the administrator's setup checklist and refund reminder.
func (s *Service) GetOfficeStatus(ctx context.Context) (api.OfficeStatus, error) {
	counts, err := s.DB.GetOfficeStatus(ctx)
	if err != nil {
		return api.OfficeStatus{}, fmt.Errorf("get office status: %w", err)
	}
	return api.OfficeStatus{
		StaffCount:     counts.StaffCount,
		VillageCount:   counts.VillageCount,
		RefundDueCount: counts.RefundDueCount,
	}, nil
}
