package application

import (
	"time"

	"lontar/server/api"
	"lontar/server/internal/database"
)

// getActiveLease returns row's lease, or nil when it has none or the lease has expired.
func getActiveLease(row database.Application, officerName *string, now time.Time) *api.Lease {
	if !hasActiveLease(row, now) {
		return nil
	}
	return &api.Lease{OfficerUID: *row.LeaseOfficerUID, OfficerName: *officerName, ExpiresAt: *row.LeaseExpiresAt}
}

func hasActiveLease(row database.Application, now time.Time) bool {
	return row.LeaseExpiresAt != nil && row.LeaseExpiresAt.After(now)
}
