package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/identifier"
	"lontar/server/internal/problem"
)

type outgoingCode struct {
	id        uuid.UUID
	digits    string
	recipient string
	method    api.SignInMethod
	createdAt time.Time
}

// RequestCode sends a new code. Earlier codes stay valid until they expire, because an SMS can
// arrive after a resend. It never reads the accounts, so it cannot reveal whether one exists.
func (s *Service) RequestCode(ctx context.Context, input api.CodeRequest) (api.CodeDelivery, error) {
	recipient, err := s.ParseRecipient(input.Identifier)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	digits, err := generateCode()
	if err != nil {
		return api.CodeDelivery{}, err
	}
	language := api.LanguageID
	if input.Language != nil {
		language = *input.Language
	}

	code := outgoingCode{id: uuid.New(), digits: digits, recipient: recipient, method: identifier.GetMethod(recipient), createdAt: s.Clock.Now()}
	if err := s.storeCode(ctx, code); err != nil {
		return api.CodeDelivery{}, err
	}
	// A disconnect must not count as a failed delivery, or it would bypass the resend limits.
	if err := s.deliverCode(context.WithoutCancel(ctx), code, language); err != nil {
		return api.CodeDelivery{}, err
	}
	return api.CodeDelivery{
		ResendAfterSeconds: int(resendCooldown.Seconds()),
		ExpiresInSeconds:   int(CodeLifetime.Seconds()),
	}, nil
}

// ParseRecipient normalizes an identifier, and refuses one to which no code can be sent.
func (s *Service) ParseRecipient(input string) (string, error) {
	recipient, err := identifier.Normalize(input)
	if err != nil {
		return "", err
	}
	if method := identifier.GetMethod(recipient); s.CodeSenders[method] == nil {
		return "", problem.New(api.ErrorCodeSignInMethodUnavailable, "sign-in by %s is not configured", method)
	}
	return recipient, nil
}

// storeCode commits before the delivery, so no connection is held during the outside call.
func (s *Service) storeCode(ctx context.Context, code outgoingCode) error {
	codeHash, err := s.hashCode(code.digits)
	if err != nil {
		return err
	}
	identifierIndex := s.computeIdentifierIndex(code.recipient)
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := acquireThrottle(ctx, tx, identifierIndex, code.createdAt); err != nil {
			return err
		}
		if err := checkResendLimits(ctx, tx, identifierIndex, code.createdAt); err != nil {
			return err
		}
		if code.method == api.SignInMethodPhone {
			if err := s.reserveSMS(ctx, tx, code.createdAt); err != nil {
				return err
			}
		}
		return tx.InsertSignInCode(ctx, database.InsertSignInCodeParams{
			ID:              code.id,
			IdentifierIndex: identifierIndex,
			CodeHash:        codeHash,
			CreatedAt:       code.createdAt,
		})
	})
}

func (s *Service) deliverCode(ctx context.Context, code outgoingCode, language api.Language) error {
	err := s.CodeSenders[code.method].SendCode(ctx, code.recipient, code.digits, language)
	if err == nil {
		return nil
	}
	s.Logger.ErrorContext(ctx, "sign-in code delivery failed", "method", code.method, "error", err)
	if err := s.discardCode(ctx, code); err != nil {
		return fmt.Errorf("discard sign-in code %s: %w", code.id, err)
	}
	return problem.New(api.ErrorCodeCodeDeliveryFailed, "code could not be sent by %s", code.method)
}

// discardCode reverses storeCode, so a failed delivery counts against no cooldown or cap.
func (s *Service) discardCode(ctx context.Context, code outgoingCode) error {
	if err := s.DB.DeleteSignInCode(ctx, code.id); err != nil {
		return err
	}
	if code.method != api.SignInMethodPhone {
		return nil
	}
	_, err := s.DB.AddToSMSCounter(ctx, database.AddToSMSCounterParams{HourStart: code.createdAt.Truncate(time.Hour), Delta: -1})
	return err
}
