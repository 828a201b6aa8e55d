package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// CreateDocumentType adds a type, with the protected fields that input lacks appended to its form.
func (s *Service) CreateDocumentType(ctx context.Context, actor auth.Actor, input api.DocumentTypeInput) (api.DocumentType, error) {
	if err := s.validateFee(input.Fee); err != nil {
		return api.DocumentType{}, err
	}
	definition := buildFirstDefinition(input)
	err := s.runWithTypesLocked(ctx, func(queries *database.Queries) error {
		return storeRevision(ctx, queries, definition)
	})
	if err != nil {
		return api.DocumentType{}, err
	}
	s.Logger.InfoContext(ctx, "document type created",
		"actorUid", actor.UID, "typeId", definition.ID, "fee", definition.Fee, "active", definition.Active)
	return definition, nil
}

// UpdateDocumentType stores input as the revision after input.ExpectedRevision, which must be the
// current one. Submitted applications keep their revision.
func (s *Service) UpdateDocumentType(ctx context.Context, actor auth.Actor, typeID uuid.UUID, input api.DocumentTypeInput) (api.DocumentType, error) {
	if err := s.validateFee(input.Fee); err != nil {
		return api.DocumentType{}, err
	}
	definition := buildDefinition(typeID, input.ExpectedRevision+1, input)
	var previousFee int
	err := s.runWithTypesLocked(ctx, func(queries *database.Queries) error {
		previous, err := LoadDocumentType(ctx, queries, typeID)
		if err != nil {
			return err
		}
		if input.ExpectedRevision != previous.Revision {
			return problem.New(api.ErrorCodeRevisionConflict, "expectedRevision is %d, but revision is %d", input.ExpectedRevision, previous.Revision)
		}
		if definition.Code != previous.Definition.Code {
			return problem.NewValidation(problem.Fields{"code": api.FieldErrorCodeProtected})
		}
		previousFee = previous.Definition.Fee
		return storeRevision(ctx, queries, definition)
	})
	if err != nil {
		return api.DocumentType{}, err
	}
	s.Logger.InfoContext(ctx, "document type updated",
		"actorUid", actor.UID, "typeId", typeID, "revision", definition.Revision, "active", definition.Active)
	if definition.Fee != previousFee {
		s.Logger.InfoContext(ctx, "fee changed",
			"actorUid", actor.UID, "typeId", typeID, "previousFee", previousFee, "fee", definition.Fee)
	}
	return definition, nil
}

func (s *Service) validateFee(fee int) error {
	if fee > 0 && !s.PaymentsEnabled {
		return problem.New(api.ErrorCodePaymentsUnavailable, "fee is %d, but no payment gateway is configured", fee)
	}
	return nil
}

// runWithTypesLocked serializes writers, so that checks over the whole catalogue hold at commit.
func (s *Service) runWithTypesLocked(ctx context.Context, run func(queries *database.Queries) error) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockDocumentTypes(ctx); err != nil {
			return fmt.Errorf("lock document types: %w", err)
		}
		return run(tx.Queries)
	})
}

// storeRevision validates definition and makes it current.
func storeRevision(ctx context.Context, queries *database.Queries, definition api.DocumentType) error {
	storedTypes, err := queries.ListDocumentTypes(ctx)
	if err != nil {
		return fmt.Errorf("list document types: %w", err)
	}
	if err := validateDefinition(definition, storedTypes); err != nil {
		return err
	}
	err = queries.InsertTypeRevision(ctx, database.InsertTypeRevisionParams{TypeID: definition.ID, Revision: definition.Revision, Definition: definition})
	if err != nil {
		return fmt.Errorf("store revision of document type %s: %w", definition.ID, err)
	}
	return nil
}
