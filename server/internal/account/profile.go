package account

import (
	"context"
	"fmt"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// GetProfile returns the actor's account, with the profile when a resident has saved one.
func (s *Service) GetProfile(ctx context.Context, actor auth.Actor) (api.UserProfile, error) {
	user, err := s.DB.GetUser(ctx, actor.UID)
	if err != nil {
		return api.UserProfile{}, fmt.Errorf("get user %s: %w", actor.UID, err)
	}
	if user.DeletedAt != nil {
		return api.UserProfile{}, problem.New(api.ErrorCodeUnauthorized, "account is deleted")
	}
	return s.convertProfile(user)
}

// UpdateProfile replaces the resident's profile. Submitted applications keep their snapshots.
func (s *Service) UpdateProfile(ctx context.Context, actor auth.Actor, input api.ProfileInput) (api.UserProfile, error) {
	applicant, err := s.parseProfileInput(ctx, input)
	if err != nil {
		return api.UserProfile{}, err
	}
	ciphertext, err := s.Keyring.EncryptJSON(applicant)
	if err != nil {
		return api.UserProfile{}, err
	}

	var user database.User
	err = auth.RunWithUserLock(ctx, s.DB, actor, func(tx *database.Tx) error {
		user, err = tx.UpdateUserProfile(ctx, database.UpdateUserProfileParams{ID: actor.UID, ProfileCiphertext: ciphertext})
		if err != nil {
			return fmt.Errorf("update profile of user %s: %w", actor.UID, err)
		}
		if input.DeliveryAddress == nil {
			return nil
		}
		return s.insertFirstAddress(ctx, tx, actor, *input.DeliveryAddress)
	})
	if err != nil {
		return api.UserProfile{}, err
	}
	return s.convertProfile(user)
}

// UpdateLanguage sets the language of the actor's notifications, receipts and exports.
func (s *Service) UpdateLanguage(ctx context.Context, actor auth.Actor, language api.Language) error {
	if err := s.DB.UpdateUserLanguage(ctx, database.UpdateUserLanguageParams{ID: actor.UID, Language: language}); err != nil {
		return fmt.Errorf("update language of user %s: %w", actor.UID, err)
	}
	return nil
}

func (s *Service) convertProfile(user database.User) (api.UserProfile, error) {
	profile := api.UserProfile{
		UID:             user.ID,
		Role:            user.Role,
		Identifier:      *user.Identifier,
		Language:        user.Language,
		ProfileComplete: user.Role != api.RoleResident || user.ProfileCiphertext != nil,
		FullName:        user.FullName,
		CreatedAt:       user.CreatedAt,
	}
	// The stored api.Applicant has the same JSON keys as the profile fields of api.UserProfile.
	if err := s.Keyring.DecryptJSON(user.ProfileCiphertext, &profile); err != nil {
		return api.UserProfile{}, fmt.Errorf("read profile of user %s: %w", user.ID, err)
	}
	return profile, nil
}
