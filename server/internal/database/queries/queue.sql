-- name: ListQueue :many
SELECT
    sqlc.embed(applications), revisions.type_code, revisions.type_name,
    coalesce((SELECT full_name FROM users WHERE users.id = applications.lease_officer_uid), '')::text AS lease_officer_name
FROM applications
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE applications.queue_segment = @segment::text
    AND (sqlc.narg(type_id)::uuid IS NULL OR applications.type_id = sqlc.narg(type_id)::uuid)
    AND (applications.is_flagged OR NOT @flagged_only::boolean)
    AND (applications.is_waiting_for_resident, applications.submitted_at, applications.id)
        > (@after_is_waiting::boolean, @after_submitted_at::timestamptz, @after_id::uuid)
ORDER BY applications.is_waiting_for_resident, applications.submitted_at, applications.id
LIMIT @row_limit::integer;

-- name: CountQueue :one
-- Each segment has its own index scan, which is faster than testing every row against every filter.
SELECT review, overdue, production, ready_to_print, delivery
FROM (
    SELECT count(*)::integer AS review, count(*) FILTER (WHERE due_at < @now::timestamptz)::integer AS overdue
    FROM applications WHERE queue_segment = 'review'
) AS review_counts, (
    SELECT count(*)::integer AS production, count(*) FILTER (WHERE NOT is_waiting_for_resident)::integer AS ready_to_print
    FROM applications WHERE queue_segment = 'production'
) AS production_counts, (
    SELECT count(*)::integer AS delivery FROM applications WHERE queue_segment = 'delivery'
) AS delivery_counts;

-- name: LockNextForReview :one
SELECT * FROM applications
WHERE queue_segment = 'review'
    AND (sqlc.narg(type_id)::uuid IS NULL OR type_id = sqlc.narg(type_id)::uuid)
    AND (is_flagged OR NOT @flagged_only::boolean)
    AND (lease_officer_uid IS NULL OR lease_officer_uid = @officer_uid::uuid OR lease_expires_at <= @now::timestamptz)
    AND id <> ALL (coalesce(@skipped_ids::uuid[], '{}'))
ORDER BY is_waiting_for_resident, submitted_at, id
LIMIT 1
FOR NO KEY UPDATE SKIP LOCKED;

-- name: ClearOfficerLeases :many
UPDATE applications SET lease_officer_uid = NULL, lease_expires_at = NULL
WHERE id = ANY (@application_ids::uuid[]) AND lease_officer_uid = @officer_uid::uuid
RETURNING *;

-- name: UpdateLease :exec
UPDATE applications SET lease_officer_uid = $2, lease_expires_at = $3 WHERE id = $1;
