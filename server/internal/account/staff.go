package account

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
	"lontar/server/internal/identifier"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

// ListStaff returns every officer and administrator, active or not, by name.
func (s *Service) ListStaff(ctx context.Context) (api.StaffList, error) {
	users, err := s.DB.ListStaff(ctx)
	if err != nil {
		return api.StaffList{}, fmt.Errorf("list staff: %w", err)
	}
	members := make([]api.StaffMember, len(users))
	for index, user := range users {
		members[index] = convertStaffMember(user)
	}
	return api.StaffList{Items: members}, nil
}

// CreateStaffMember creates a staff account. An account that has only signed in becomes staff;
// any other existing account gives identifier_in_use.
func (s *Service) CreateStaffMember(ctx context.Context, actor auth.Actor, input api.StaffInput) (api.StaffMember, error) {
	// An administrator who cannot sign in would still count as the last active one.
	if _, err := s.Auth.ParseRecipient(input.Identifier); err != nil {
		return api.StaffMember{}, err
	}
	member, err := s.upsertStaffMember(ctx, input)
	if err != nil {
		return api.StaffMember{}, err
	}
	s.Logger.InfoContext(ctx, "staff member created", "actorUid", actor.UID, "staffUid", member.UID, "role", member.Role)
	return member, nil
}

// CreateAdministrator is CreateStaffMember for the operator's command line, which has no actor.
func (s *Service) CreateAdministrator(ctx context.Context, identifier, fullName string) (api.StaffMember, error) {
	member, err := s.upsertStaffMember(ctx, api.StaffInput{Identifier: identifier, FullName: fullName, Role: api.RoleAdmin})
	if err != nil {
		return api.StaffMember{}, err
	}
	s.Logger.InfoContext(ctx, "administrator created by the operator", "staffUid", member.UID)
	return member, nil
}

// UpdateStaffMember changes a role, deactivates or reactivates, unless no active administrator
// would remain.
func (s *Service) UpdateStaffMember(ctx context.Context, actor auth.Actor, staffUID uuid.UUID, patch api.StaffPatch) (api.StaffMember, error) {
	var user database.User
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		user, err = applyStaffPatch(ctx, tx, staffUID, patch)
		if err != nil || user.Active {
			return err
		}
		// Otherwise a reactivation would make the old tokens valid again.
		return tx.DeleteTokenFamiliesOfUser(ctx, staffUID)
	})
	if err != nil {
		return api.StaffMember{}, fmt.Errorf("update staff member %s: %w", staffUID, err)
	}
	s.Logger.InfoContext(ctx, "staff member updated",
		"actorUid", actor.UID, "staffUid", staffUID, "role", user.Role, "active", user.Active)
	return convertStaffMember(user), nil
}

// applyStaffPatch locks the administrators first, so two of them cannot remove each other at once.
func applyStaffPatch(ctx context.Context, tx *database.Tx, staffUID uuid.UUID, patch api.StaffPatch) (database.User, error) {
	administratorUIDs, err := tx.LockActiveAdministrators(ctx)
	if err != nil {
		return database.User{}, err
	}
	user, err := tx.UpdateStaffMember(ctx, database.UpdateStaffMemberParams{ID: staffUID, Role: (*string)(patch.Role), Active: patch.Active})
	if errors.Is(err, pgx.ErrNoRows) {
		return database.User{}, problem.NewNotFound("staff member")
	}
	if err != nil {
		return database.User{}, err
	}

	isAdministrator := user.Active && user.Role == api.RoleAdmin
	hasOtherAdministrator := slices.ContainsFunc(administratorUIDs, func(uid uuid.UUID) bool { return uid != staffUID })
	if !isAdministrator && !hasOtherAdministrator {
		return database.User{}, problem.New(api.ErrorCodeLastAdministrator, "at least one active administrator must remain")
	}
	return user, nil
}

func (s *Service) upsertStaffMember(ctx context.Context, input api.StaffInput) (api.StaffMember, error) {
	normalizedIdentifier, err := identifier.Normalize(input.Identifier)
	if err != nil {
		return api.StaffMember{}, err
	}
	fullName := normalize.CollapseWhitespace(input.FullName)
	if fullName == "" {
		return api.StaffMember{}, problem.NewValidation(problem.Fields{"fullName": api.FieldErrorCodeRequired})
	}

	var user database.User
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		user, err = tx.UpsertStaffMember(ctx, database.UpsertStaffMemberParams{
			ID: uuid.New(), Identifier: &normalizedIdentifier, Role: input.Role, FullName: fullName, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		// Tokens issued to a resident outlive the staff lifetime, so the user signs in again.
		return tx.DeleteTokenFamiliesOfUser(ctx, user.ID)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.StaffMember{}, problem.New(api.ErrorCodeIdentifierInUse, "identifier belongs to a staff member or to a resident with data")
	}
	if err != nil {
		return api.StaffMember{}, fmt.Errorf("create staff member: %w", err)
	}
	return convertStaffMember(user), nil
}

func convertStaffMember(user database.User) api.StaffMember {
	return api.StaffMember{
		UID:        user.ID,
		Identifier: *user.Identifier,
		FullName:   user.FullName,
		Role:       user.Role,
		Active:     user.Active,
		CreatedAt:  user.CreatedAt,
	}
}
