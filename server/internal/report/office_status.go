package report

import (
	"context"
	"fmt"

	"lontar/server/api"
)

// GetOfficeStatus returns the office, and the counts behind the administrator's setup checklist and refund reminder.
func (s *Service) GetOfficeStatus(ctx context.Context) (api.OfficeStatus, error) {
	office, err := s.Catalog.GetOffice(ctx)
	if err != nil {
		return api.OfficeStatus{}, err
	}
	counts, err := s.DB.GetOfficeStatus(ctx)
	if err != nil {
		return api.OfficeStatus{}, fmt.Errorf("get office status: %w", err)
	}
	return api.OfficeStatus{
		Office:         office,
		StaffCount:     counts.StaffCount,
		VillageCount:   counts.VillageCount,
		RefundDueCount: counts.RefundDueCount,
	}, nil
}
