-- name: ListRefundsDue :many
SELECT sqlc.embed(payments), applications.reference, applications.applicant_ciphertext, revisions.type_code, revisions.type_name
FROM payments
JOIN applications ON applications.id = payments.application_id
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE payments.status = 'refund_due'
    AND (payments.paid_at, payments.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY payments.paid_at, payments.id
LIMIT @row_limit::integer;

-- name: ListCompletedRefunds :many
SELECT sqlc.embed(payments), applications.reference, applications.applicant_ciphertext, revisions.type_code, revisions.type_name
FROM payments
JOIN applications ON applications.id = payments.application_id
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE payments.status = 'refunded'
    AND (payments.refunded_at, payments.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY payments.refunded_at DESC, payments.id DESC
LIMIT @row_limit::integer;
