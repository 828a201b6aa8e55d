// Package receipt renders the PDF receipt of a submitted application.
package receipt

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// Service renders receipts on request and stores none.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Applications *application.Service
}

// GetReceipt returns the PDF of one of actor's applications. A nil language selects actor's own.
func (s *Service) GetReceipt(ctx context.Context, actor auth.Actor, applicationID uuid.UUID, language *api.Language) ([]byte, error) {
	if language == nil {
		user, err := s.DB.GetUser(ctx, actor.UID)
		if err != nil {
			return nil, fmt.Errorf("get language of user %s: %w", actor.UID, err)
		}
		language = &user.Language
	}
	if !language.Valid() {
		return nil, problem.NewValidation(problem.Fields{"language": api.FieldErrorCodeInvalid})
	}
	detail, err := s.Applications.GetApplication(ctx, actor, applicationID)
	if err != nil {
		return nil, err
	}
	if detail.State == api.StateDraft {
		return nil, problem.NewNotFound("receipt")
	}
	office, err := catalog.LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return nil, err
	}
	content, err := renderDocument(detail, office, *language, s.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("render receipt of application %s: %w", applicationID, err)
	}
	return content, nil
}
