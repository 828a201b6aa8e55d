package application

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/bytedance/sonic"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// GetApplication returns an application as actor may see it. Every response that holds an
// application is built here, so none reaches staff without an access log entry.
func (s *Service) GetApplication(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) (api.Application, error) {
	detail, err := s.DB.GetApplicationDetail(ctx, database.GetApplicationDetailParams{
		ID:       applicationID,
		OwnerUID: getOwnerFilter(&actor),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Application{}, problem.NewNotFound("application")
	}
	if err != nil {
		return api.Application{}, fmt.Errorf("get application %s: %w", applicationID, err)
	}
	if err := s.LogStaffRead(ctx, actor, applicationID, nil); err != nil {
		return api.Application{}, err
	}
	return s.convertDetail(detail, actor)
}

func (s *Service) convertDetail(detail database.GetApplicationDetailRow, actor auth.Actor) (api.Application, error) {
	row := detail.Application
	data, err := s.decryptPersonalData(row)
	if err != nil {
		return api.Application{}, err
	}
	application := api.Application{
		ID:              row.ID,
		UID:             row.UID,
		TypeID:          row.TypeID,
		DocumentType:    detail.EncodedType,
		Reference:       row.Reference,
		Reason:          row.Reason,
		FormData:        data.formData,
		State:           row.State,
		Version:         row.Version,
		Applicant:       data.applicant,
		Fee:             getFee(row, detail.TypeFee),
		Fulfilment:      row.Fulfilment,
		AddressID:       row.AddressID,
		DeliveryAddress: data.deliveryAddress,
		CollectedBy:     row.CollectedBy,
		Courier:         row.Courier,
		TrackingNo:      row.TrackingNo,
		ReturnedItems:   row.ReturnedItems,
		RejectReason:    row.RejectReason,
		Consent:         getConsent(row),
		DueAt:           getVisibleDueAt(row),
		AheadCount:      getVisibleAheadCount(row, detail.AheadCount),
		AllowedActions:  listAllowedActions(row, actor),
		CreatedAt:       row.CreatedAt,
		SubmittedAt:     row.SubmittedAt,
		UpdatedAt:       row.UpdatedAt,
	}
	if actor.IsStaff() {
		application.AutoCheck = new(getAutoCheck(row))
		application.Lease = getActiveLease(row, detail.LeaseOfficerName, s.Clock.Now())
		application.Changes = listChanges(row, data)
	} else if row.State == api.StateReadyForPickup {
		application.PickupCode = row.PickupCode
	}
	if err := s.addRelatedRecords(&application, detail, actor); err != nil {
		return api.Application{}, fmt.Errorf("decode records of application %s: %w", row.ID, err)
	}
	return application, nil
}

// addRelatedRecords decodes the events, attachments and payments that the query aggregated as JSON.
func (s *Service) addRelatedRecords(application *api.Application, detail database.GetApplicationDetailRow, actor auth.Actor) error {
	var attachments []database.Attachment
	var payments []database.Payment
	err := errors.Join(
		sonic.Unmarshal(detail.Events, &application.Events),
		sonic.Unmarshal(detail.Attachments, &attachments),
		sonic.Unmarshal(detail.Payments, &payments),
	)
	if err != nil {
		return err
	}
	application.Attachments = make([]api.Attachment, len(attachments))
	for index, attachment := range attachments {
		application.Attachments[index] = ConvertAttachment(attachment)
	}
	application.Payments = make([]api.Payment, len(payments))
	for index, payment := range payments {
		application.Payments[index] = ConvertPayment(payment, actor, s.Clock.Now())
	}
	return nil
}

// getFee returns the type's current fee for a draft, which has not stored one yet.
func getFee(row database.Application, typeFee int) int {
	if row.State == api.StateDraft {
		return typeFee
	}
	return row.Fee
}

func getConsent(row database.Application) *api.Consent {
	if row.ConsentNoticeVersion == nil {
		return nil
	}
	return &api.Consent{NoticeVersion: *row.ConsentNoticeVersion, AcceptedAt: *row.SubmittedAt}
}

func getVisibleAheadCount(row database.Application, aheadCount int) *int {
	if !slices.Contains(reviewStates, row.State) {
		return nil
	}
	return &aheadCount
}
