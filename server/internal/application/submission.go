package application

import (
	"context"
	"fmt"
	"strings"
	"time"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// submission is the content that submit and resubmit hand to the office.
type submission struct {
	documentType api.DocumentType
	applicant    api.Applicant
	// formData holds only the fields that apply to the application's reason.
	formData api.FormData
	// officeTime is the time of the transition in the office's time zone.
	officeTime time.Time
}

// buildSubmission reads the transition's content, and refuses it when an item is missing or invalid.
func (s *Service) buildSubmission(ctx context.Context, t *transition, documentType api.DocumentType) (submission, error) {
	profile, err := s.loadOwnerProfile(ctx, t)
	if err != nil {
		return submission{}, err
	}
	data, err := s.decryptPersonalData(t.row)
	if err != nil {
		return submission{}, err
	}
	office, err := catalog.LoadOffice(ctx, t.tx.Queries)
	if err != nil {
		return submission{}, err
	}
	content := submission{
		documentType: documentType,
		applicant:    profile,
		formData:     selectFormValues(data.formData, catalog.SelectFields(documentType, t.row.Reason)),
		officeTime:   t.now.In(office.Location),
	}
	if t.row.State == api.StateReturned {
		content.applicant = copyProfileItems(*data.applicant, profile, t.row.ReturnedItems)
	}
	return content, t.validateSubmission(ctx, content)
}

func (t *transition) validateSubmission(ctx context.Context, content submission) error {
	attachments, err := t.tx.ListUploadVersions(ctx, t.row.ID)
	if err != nil {
		return fmt.Errorf("list attachments of application %s: %w", t.row.ID, err)
	}
	uploadVersions := map[string]int{}
	for _, attachment := range attachments {
		uploadVersions[attachment.Kind] = attachment.ApplicationVersion
	}

	fields := catalog.SelectFields(content.documentType, t.row.Reason)
	itemErrors := findFormErrors(content.formData, fields, content.officeTime.Format(time.DateOnly))
	for _, required := range catalog.SelectAttachments(content.documentType.RequiredAttachments, t.row.Reason) {
		if _, isUploaded := uploadVersions[required.Kind]; !isUploaded {
			itemErrors[attachmentItemPrefix+required.Kind] = api.FieldErrorCodeRequired
		}
	}
	for _, item := range t.row.ReturnedItems {
		kind, isAttachment := strings.CutPrefix(item, attachmentItemPrefix)
		if isAttachment && uploadVersions[kind] <= t.row.ReturnedVersion {
			itemErrors[item] = api.FieldErrorCodeNotReplaced
		}
	}
	if len(itemErrors) > 0 {
		return problem.NewValidation(itemErrors)
	}
	return nil
}

// storeSubmission writes content to the row. It detaches unfinished uploads and the attachments
// of other reasons, so staff see only what the resident reviewed.
func (s *Service) storeSubmission(ctx context.Context, t *transition, content submission) error {
	if err := s.setSubmittedData(&t.row, content.applicant, content.formData); err != nil {
		return err
	}
	if err := t.storeApplicantName(ctx, content.applicant.FullName); err != nil {
		return err
	}
	err := t.tx.DetachUnusedAttachments(ctx, database.DetachUnusedAttachmentsParams{
		ApplicationID: t.row.ID,
		UsedKinds:     listApplicableKinds(content.documentType, t.row.Reason),
	})
	if err != nil {
		return fmt.Errorf("detach unused attachments of application %s: %w", t.row.ID, err)
	}
	return nil
}
