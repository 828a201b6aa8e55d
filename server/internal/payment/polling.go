package payment

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"lontar/server/internal/database"
	"lontar/server/internal/jobs"
)

const (
	// A run in which every query reaches gatewayTimeout still ends within River's one-minute job timeout.
	pollBatchSize   = 50
	pollConcurrency = 10

	// The delay before the next poll is the time since polling started, divided by pollBackoffDivisor.
	pollBackoffDivisor = 4
	minPollDelay       = 15 * time.Second
	maxPollDelay       = time.Hour

	// pollingPeriod extends past the expiry, because a bank can settle a transfer after a weekend.
	pollingPeriod = paymentLifetime + 72*time.Hour
)

// RegisterJobs schedules PollPayments.
func (s *Service) RegisterJobs(queue *jobs.Queue) {
	queue.AddPeriodicTask("poll_payments", minPollDelay, s.PollPayments)
}

// PollPayments queries the gateway for one batch of unsettled payments and records each outcome or
// expiry, so that a payment completes while the app is closed.
func (s *Service) PollPayments(ctx context.Context) error {
	payments, err := s.claimDuePayments(ctx)
	if err != nil {
		return fmt.Errorf("claim payments to poll: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(pollConcurrency)
	for _, payment := range payments {
		group.Go(func() error { return s.pollPayment(ctx, payment) })
	}
	return group.Wait()
}

// claimDuePayments schedules the next poll before this one runs. Overlapping runs therefore get
// different payments, and a charge whose query always fails cannot starve the others.
func (s *Service) claimDuePayments(ctx context.Context) (payments []database.Payment, err error) {
	now := s.Clock.Now()
	err = s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		payments, err = tx.LockPaymentsToPoll(ctx, database.LockPaymentsToPollParams{Now: now, RowLimit: pollBatchSize})
		if err != nil {
			return err
		}
		for _, payment := range payments {
			params := database.SetPaymentNextPollParams{ID: payment.ID, NextPollAt: new(getNextPollTime(payment, now))}
			if err := tx.SetPaymentNextPoll(ctx, params); err != nil {
				return err
			}
		}
		return nil
	})
	return payments, err
}

func getNextPollTime(payment database.Payment, now time.Time) time.Time {
	delay := now.Sub(*payment.PollingStartedAt) / pollBackoffDivisor
	nextPollTime := now.Add(min(max(delay, minPollDelay), maxPollDelay))
	// A poll at the expiry records and announces it without the backoff's delay.
	if now.Before(payment.ExpiresAt) && nextPollTime.After(payment.ExpiresAt) {
		return payment.ExpiresAt
	}
	return nextPollTime
}

func (s *Service) pollPayment(ctx context.Context, payment database.Payment) error {
	status, isKnown := s.queryChargeStatus(ctx, payment)
	if _, err := s.recordChargeStatus(ctx, payment, status); err != nil {
		return err
	}
	// Polling ends only after an answer, so an outage of any length hides no settlement.
	if !isKnown || s.Clock.Now().Sub(*payment.PollingStartedAt) < pollingPeriod {
		return nil
	}
	err := s.DB.StopPaymentPolling(ctx, database.StopPaymentPollingParams{ID: payment.ID, PollingStartedAt: payment.PollingStartedAt})
	if err != nil {
		return fmt.Errorf("stop polling payment %s: %w", payment.ID, err)
	}
	return nil
}

// restartPolling resets the backoff. It wraps pgx.ErrNoRows for an unknown or settled providerRef.
func (s *Service) restartPolling(ctx context.Context, providerRef string) (database.Payment, error) {
	payment, err := s.DB.RestartPaymentPolling(ctx, database.RestartPaymentPollingParams{ProviderRef: providerRef, Now: s.Clock.Now()})
	if err != nil {
		return payment, fmt.Errorf("restart polling of charge %q: %w", providerRef, err)
	}
	return payment, nil
}
