package application

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// A lease only tells colleagues who is reviewing. expectedVersion protects the decision.
const leaseDuration = 10 * time.Minute

// StartReview returns an application. It first leases one that is in review, unless a colleague holds it.
func (s *Service) StartReview(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) (api.Application, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := Lock(ctx, tx, &actor, applicationID)
		if err != nil {
			return err
		}
		if !slices.Contains(reviewStates, row.State) {
			return nil
		}
		return takeLease(ctx, tx, &row, actor, s.Clock.Now())
	})
	if err != nil {
		return api.Application{}, err
	}
	return s.GetApplication(ctx, actor, applicationID)
}

// AcquireLease takes or renews the actor's lease. It returns a colleague's unexpired lease unchanged.
func (s *Service) AcquireLease(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) (api.Lease, error) {
	var row database.Application
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) (err error) {
		if row, err = Lock(ctx, tx, &actor, applicationID); err != nil {
			return err
		}
		if !slices.Contains(reviewStates, row.State) {
			return problem.New(api.ErrorCodeIllegalTransition, "an application in state %s cannot be leased", row.State).
				WithParam("state", row.State)
		}
		return takeLease(ctx, tx, &row, actor, s.Clock.Now())
	})
	if err != nil {
		return api.Lease{}, err
	}
	officer, err := s.DB.GetUser(ctx, *row.LeaseOfficerUID)
	if err != nil {
		return api.Lease{}, fmt.Errorf("get lease holder of application %s: %w", applicationID, err)
	}
	return api.Lease{OfficerUID: officer.ID, OfficerName: officer.FullName, ExpiresAt: *row.LeaseExpiresAt}, nil
}

// ReleaseLease clears the actor's lease. It does nothing when the actor holds none.
func (s *Service) ReleaseLease(ctx context.Context, actor auth.Actor, applicationID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		row, err := Lock(ctx, tx, &actor, applicationID)
		if err != nil {
			return err
		}
		if getLeaseHolder(row, s.Clock.Now()) != actor.UID {
			return nil
		}
		if err := tx.UpdateLease(ctx, database.UpdateLeaseParams{ID: row.ID}); err != nil {
			return fmt.Errorf("clear lease of application %s: %w", row.ID, err)
		}
		return notifyLeaseChange(ctx, tx, row)
	})
}

// LeaseNext releases the actor's leases on input.SkippedIDs, and leases the oldest other application
// in review that no colleague holds. It returns nil when there is none.
func (s *Service) LeaseNext(ctx context.Context, actor auth.Actor, input api.NextReviewInput) (*api.Application, error) {
	var leasedID uuid.UUID
	now := s.Clock.Now()
	err := s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := releaseLeases(ctx, tx, actor, input.SkippedIDs); err != nil {
			return err
		}
		row, err := tx.LockNextForReview(ctx, database.LockNextForReviewParams{
			TypeID:      input.TypeID,
			FlaggedOnly: input.Flagged != nil && *input.Flagged,
			OfficerUID:  actor.UID,
			Now:         now,
			SkippedIDs:  input.SkippedIDs,
		})
		// The releases commit even when no application follows.
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		leasedID = row.ID
		return takeLease(ctx, tx, &row, actor, now)
	})
	if err != nil {
		return nil, fmt.Errorf("lease next application: %w", err)
	}
	if leasedID == uuid.Nil {
		return nil, nil
	}
	application, err := s.GetApplication(ctx, actor, leasedID)
	if err != nil {
		return nil, err
	}
	return &application, nil
}

// takeLease gives a locked row's lease to actor, unless a colleague holds it.
func takeLease(ctx context.Context, tx *database.Tx, row *database.Application, actor auth.Actor, now time.Time) error {
	holderUID := getLeaseHolder(*row, now)
	if holderUID != uuid.Nil && holderUID != actor.UID {
		return nil
	}
	row.LeaseOfficerUID, row.LeaseExpiresAt = &actor.UID, new(now.Add(leaseDuration))
	err := tx.UpdateLease(ctx, database.UpdateLeaseParams{ID: row.ID, LeaseOfficerUID: row.LeaseOfficerUID, LeaseExpiresAt: row.LeaseExpiresAt})
	if err != nil {
		return fmt.Errorf("store lease of application %s: %w", row.ID, err)
	}
	// A renewal shows colleagues nothing new, so it does not make them refetch.
	if holderUID == actor.UID {
		return nil
	}
	return notifyLeaseChange(ctx, tx, *row)
}

// releaseLeases clears the leases that actor holds on applicationIDs.
func releaseLeases(ctx context.Context, tx *database.Tx, actor auth.Actor, applicationIDs []uuid.UUID) error {
	if len(applicationIDs) == 0 {
		return nil
	}
	rows, err := tx.ClearOfficerLeases(ctx, database.ClearOfficerLeasesParams{ApplicationIDs: applicationIDs, OfficerUID: actor.UID})
	if err != nil {
		return fmt.Errorf("clear leases of officer %s: %w", actor.UID, err)
	}
	for _, row := range rows {
		if err := notifyLeaseChange(ctx, tx, row); err != nil {
			return err
		}
	}
	return nil
}

func notifyLeaseChange(ctx context.Context, tx *database.Tx, row database.Application) error {
	return publishChange(ctx, tx, Change{ApplicationID: row.ID, Version: row.Version, IsVisibleToStaff: true})
}

// getLeaseHolder returns uuid.Nil when row has no lease or the lease has expired.
func getLeaseHolder(row database.Application, now time.Time) uuid.UUID {
	if row.LeaseOfficerUID == nil || !row.LeaseExpiresAt.After(now) {
		return uuid.Nil
	}
	return *row.LeaseOfficerUID
}

func getActiveLease(row database.Application, officerName string, now time.Time) *api.Lease {
	holderUID := getLeaseHolder(row, now)
	if holderUID == uuid.Nil {
		return nil
	}
	return &api.Lease{OfficerUID: holderUID, OfficerName: officerName, ExpiresAt: *row.LeaseExpiresAt}
}
