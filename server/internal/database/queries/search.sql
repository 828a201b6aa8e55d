-- name: SearchApplications :many
-- One of reference, nik_index and application_ids is set. None of them selects a draft.
SELECT
    sqlc.embed(applications), revisions.type_code, revisions.type_name,
    coalesce((SELECT full_name FROM users WHERE users.id = applications.lease_officer_uid), '')::text AS lease_officer_name
FROM applications
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE (
        applications.reference = sqlc.narg(reference)
        OR applications.nik_index = sqlc.narg(nik_index)
        OR applications.id = ANY (@application_ids::uuid[])
    )
    AND (applications.submitted_at, applications.id) < (@after_submitted_at::timestamptz, @after_id::uuid)
ORDER BY applications.submitted_at DESC, applications.id DESC
LIMIT @row_limit::integer;

-- name: SearchRecentNames :many
SELECT recent.application_id
FROM (
    SELECT * FROM applicant_names
    WHERE (submitted_at, application_id) < (@after_submitted_at::timestamptz, @after_id::uuid)
    ORDER BY submitted_at DESC, application_id DESC
    LIMIT @scan_limit::integer
) AS recent
WHERE recent.search_name LIKE @complete_pattern::text
ORDER BY recent.submitted_at DESC, recent.application_id DESC
LIMIT @row_limit::integer;

-- name: SearchNamesByTrigram :many
-- MATERIALIZED keeps the planner from reading the whole table in submission order for a rare name.
WITH candidates AS MATERIALIZED (
    SELECT * FROM applicant_names WHERE search_name LIKE @index_pattern::text
)
SELECT application_id FROM candidates
WHERE search_name LIKE @complete_pattern::text
    AND (submitted_at, application_id) < (@after_submitted_at::timestamptz, @after_id::uuid)
ORDER BY submitted_at DESC, application_id DESC
LIMIT @row_limit::integer;

-- name: UpsertApplicantName :exec
INSERT INTO applicant_names (application_id, submitted_at, search_name) VALUES ($1, $2, $3)
ON CONFLICT (application_id) DO UPDATE SET search_name = excluded.search_name;
