-- name: LockSignInThrottle :one
INSERT INTO sign_in_throttles (identifier_index, last_used_at) VALUES ($1, $2)
ON CONFLICT (identifier_index) DO UPDATE SET last_used_at = excluded.last_used_at
RETURNING *;

-- name: IncrementSignInFailureCount :exec
UPDATE sign_in_throttles SET failure_count = failure_count + 1 WHERE identifier_index = $1;

-- name: StartSignInLockout :exec
UPDATE sign_in_throttles SET failure_count = 0, locked_until = $2 WHERE identifier_index = $1;

-- name: DeleteSignInThrottle :exec
DELETE FROM sign_in_throttles WHERE identifier_index = $1;

-- name: DeleteSignInThrottlesUsedBefore :exec
DELETE FROM sign_in_throttles WHERE last_used_at < $1;

-- name: InsertSignInCode :exec
INSERT INTO sign_in_codes (id, identifier_index, code_hash, created_at) VALUES ($1, $2, $3, $4);

-- name: ListSignInCodes :many
SELECT * FROM sign_in_codes
WHERE identifier_index = @identifier_index AND created_at > @created_after
ORDER BY created_at;

-- name: DeleteSignInCode :exec
DELETE FROM sign_in_codes WHERE id = $1;

-- name: DeleteSignInCodesCreatedBefore :exec
DELETE FROM sign_in_codes WHERE created_at < $1;

-- name: AddToSMSCounter :one
INSERT INTO sms_counters (hour_start, sent_count) VALUES (@hour_start, @delta)
ON CONFLICT (hour_start) DO UPDATE SET sent_count = sms_counters.sent_count + excluded.sent_count
RETURNING sent_count;

-- name: DeleteSMSCountersBefore :exec
DELETE FROM sms_counters WHERE hour_start < $1;
