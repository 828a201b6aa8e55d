package catalog

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// LoadDocumentType returns the current revision of a type, active or not.
func LoadDocumentType(ctx context.Context, queries *database.Queries, typeID uuid.UUID) (database.DocumentTypeRevision, error) {
	revision, err := queries.GetCurrentTypeRevision(ctx, typeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return revision, problem.NewNotFound("document type")
	}
	if err != nil {
		return revision, fmt.Errorf("load document type %s: %w", typeID, err)
	}
	return revision, nil
}

// ListDocumentTypes returns the types in order of creation. Only staff get the inactive ones.
func (s *Service) ListDocumentTypes(ctx context.Context, actor auth.Actor) (api.DocumentTypeList, error) {
	documentTypes, err := s.DB.ListDocumentTypes(ctx)
	if err != nil {
		return api.DocumentTypeList{}, fmt.Errorf("list document types: %w", err)
	}
	if !actor.IsStaff() {
		documentTypes = slices.DeleteFunc(documentTypes, func(documentType api.DocumentType) bool { return !documentType.Active })
	}
	return api.DocumentTypeList{Items: documentTypes}, nil
}

// SelectFields returns the form fields that an application for reason has.
func SelectFields(documentType api.DocumentType, reason api.Reason) []api.FieldDef {
	return slices.DeleteFunc(slices.Clone(documentType.FormFields), func(field api.FieldDef) bool {
		return !includesReason(field.Reasons, reason)
	})
}

// ListAttachments returns the required attachments of documentType, followed by the optional ones.
func ListAttachments(documentType api.DocumentType) []api.AttachmentDef {
	return slices.Concat(documentType.RequiredAttachments, documentType.OptionalAttachments)
}

// FindAttachmentLabel returns nil when documentType has no attachment of kind.
func FindAttachmentLabel(documentType api.DocumentType, kind string) *api.LocalizedText {
	for _, attachment := range ListAttachments(documentType) {
		if attachment.Kind == kind {
			return &attachment.Label
		}
	}
	return nil
}

// SelectAttachments returns the attachments that an application for reason has.
func SelectAttachments(attachments []api.AttachmentDef, reason api.Reason) []api.AttachmentDef {
	return slices.DeleteFunc(slices.Clone(attachments), func(attachment api.AttachmentDef) bool {
		return !includesReason(attachment.Reasons, reason)
	})
}

// ConvertToInput returns the input that saves documentType unchanged.
func ConvertToInput(documentType api.DocumentType) api.DocumentTypeInput {
	return api.DocumentTypeInput{
		Code:                documentType.Code,
		Name:                documentType.Name,
		Instructions:        documentType.Instructions,
		Fee:                 documentType.Fee,
		ServiceDays:         documentType.ServiceDays,
		RequiredAttachments: slices.Clone(documentType.RequiredAttachments),
		OptionalAttachments: slices.Clone(documentType.OptionalAttachments),
		FormFields:          slices.Clone(documentType.FormFields),
		Active:              documentType.Active,
		ExpectedRevision:    documentType.Revision,
	}
}

// includesReason treats an empty list as every reason.
func includesReason(reasons []api.Reason, reason api.Reason) bool {
	return len(reasons) == 0 || slices.Contains(reasons, reason)
}
