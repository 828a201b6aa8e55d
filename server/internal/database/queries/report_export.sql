-- name: ListTypeRevisions :many
SELECT * FROM document_type_revisions;

-- name: ListApplicationsForExport :many
SELECT id, reference, type_id, type_revision, reason, state, fee, fulfilment, courier, tracking_no,
    submitted_at, due_at, ready_at
FROM applications
WHERE (submitted_at, id) > (@after_time::timestamptz, @after_id::uuid) AND submitted_at < @ends_at::timestamptz
ORDER BY submitted_at, id
LIMIT @row_limit::integer;

-- name: ListPaymentsForExport :many
-- A payment is booked when it was paid, or when it was created if it never was.
SELECT sqlc.embed(payments), applications.reference,
    coalesce(payments.paid_at, payments.created_at)::timestamptz AS booked_at
FROM payments
JOIN applications ON applications.id = payments.application_id
WHERE (coalesce(payments.paid_at, payments.created_at), payments.id) > (@after_time::timestamptz, @after_id::uuid)
    AND coalesce(payments.paid_at, payments.created_at) < @ends_at::timestamptz
ORDER BY booked_at, payments.id
LIMIT @row_limit::integer;
