// Package application holds drafts, the state machine and the officers' queue.
package application

import (
	"lontar/server/internal/clock"
	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/jobs"
)

// Service reads applications and performs their transitions.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	Keyring *encryption.Keyring
	Jobs    *jobs.Queue
	// PaymentsEnabled is false when no payment gateway is configured, so every fee must be 0.
	PaymentsEnabled bool
}
