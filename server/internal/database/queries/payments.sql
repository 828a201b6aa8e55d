-- name: InsertPendingPayment :one
INSERT INTO payments (
    id, application_id, amount, provider_ref, status, created_at, expires_at, polling_started_at, next_poll_at
)
VALUES (@id, @application_id, @amount, @provider_ref, 'pending', @now, @expires_at, @now, @now)
RETURNING *;

-- name: GetPayment :one
SELECT * FROM payments WHERE id = $1;

-- name: GetOwnedPayment :one
SELECT payments.*
FROM payments
JOIN applications ON applications.id = payments.application_id
WHERE payments.id = @id AND applications.uid = @owner_uid;

-- name: GetPendingPayment :one
SELECT * FROM payments WHERE application_id = $1 AND status = 'pending';

-- name: UpdatePayment :exec
-- The caller holds the application's lock. Polling ends when the payment settles.
UPDATE payments
SET amount = $2, status = $3, failure_reason = $4, checkout_url = $5, refund_note = $6,
    paid_at = $7, refunded_at = $8,
    next_poll_at = CASE WHEN $7::timestamptz IS NULL THEN next_poll_at END
WHERE id = $1;

-- name: LockPaymentsToPoll :many
SELECT * FROM payments
WHERE next_poll_at <= @now::timestamptz
ORDER BY next_poll_at
LIMIT @row_limit::integer
FOR UPDATE SKIP LOCKED;

-- name: SetPaymentNextPoll :exec
UPDATE payments SET next_poll_at = $2 WHERE id = $1;

-- name: RestartPaymentPolling :one
-- Returns no row for a settled payment.
UPDATE payments SET polling_started_at = @now::timestamptz, next_poll_at = @now::timestamptz
WHERE provider_ref = @provider_ref AND paid_at IS NULL
RETURNING *;

-- name: StopPaymentPolling :exec
-- Has no effect when polling restarted after the caller read polling_started_at.
UPDATE payments SET next_poll_at = NULL WHERE id = $1 AND polling_started_at = $2;
