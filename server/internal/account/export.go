package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
)

// Export holds a resident's records, without the attachment bytes.
type Export struct {
	owner        auth.Actor
	profile      api.UserProfile
	addresses    []api.Address
	applications []api.Application
	events       []api.StageEvent
	payments     []api.Payment
	consents     []consentRecord
	accessLog    []api.AccessLogEntry
}

type consentRecord struct {
	ApplicationID uuid.UUID `json:"applicationId"`
	api.Consent
}

// LoadExport reads the records for WriteExport. It is a separate step, so that its failure can
// still be reported with an HTTP status.
func (s *Service) LoadExport(ctx context.Context, actor auth.Actor) (Export, error) {
	profile, err := s.GetProfile(ctx, actor)
	if err != nil {
		return Export{}, err
	}
	addresses, err := s.ListAddresses(ctx, actor)
	if err != nil {
		return Export{}, err
	}
	accessLog, err := s.listWholeAccessLog(ctx, actor)
	if err != nil {
		return Export{}, err
	}
	applicationIDs, err := s.DB.ListApplicationIDsOfUser(ctx, actor.UID)
	if err != nil {
		return Export{}, fmt.Errorf("list applications of user %s: %w", actor.UID, err)
	}

	export := Export{owner: actor, profile: profile, addresses: addresses.Items, accessLog: accessLog}
	for _, applicationID := range applicationIDs {
		application, err := s.Applications.GetApplication(ctx, actor, applicationID)
		if err != nil {
			return Export{}, err
		}
		export.addApplication(application)
	}
	return export, nil
}

func (e *Export) addApplication(application api.Application) {
	e.applications = append(e.applications, application)
	e.events = append(e.events, application.Events...)
	e.payments = append(e.payments, application.Payments...)
	if application.Consent != nil {
		e.consents = append(e.consents, consentRecord{ApplicationID: application.ID, Consent: *application.Consent})
	}
}

func (s *Service) listWholeAccessLog(ctx context.Context, actor auth.Actor) ([]api.AccessLogEntry, error) {
	var entries []api.AccessLogEntry
	var params api.ListAccessLogParams
	for {
		page, err := s.ListAccessLog(ctx, actor, params)
		if err != nil {
			return nil, err
		}
		entries = append(entries, page.Items...)
		if page.NextCursor == nil {
			return entries, nil
		}
		params.Cursor = page.NextCursor
	}
}
