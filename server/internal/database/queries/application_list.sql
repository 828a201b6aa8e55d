-- name: ListApplicationsOfOwner :many
SELECT
    applications.id, applications.type_id, applications.reference, applications.reason, applications.state,
    applications.version, applications.fee, applications.fulfilment, applications.form_ciphertext,
    applications.is_open, applications.is_waiting_for_resident, applications.due_at, applications.ready_at,
    applications.created_at, applications.submitted_at, applications.updated_at,
    revisions.type_code, revisions.type_name, revisions.type_fee,
    (
        SELECT count(*) FROM applications AS ahead
        WHERE applications.queue_segment = 'review'
            AND ahead.queue_segment = 'review'
            AND (ahead.submitted_at, ahead.id) < (applications.submitted_at, applications.id)
    )::integer AS ahead_count
FROM applications
JOIN document_types ON document_types.id = applications.type_id
JOIN document_type_revisions AS revisions ON revisions.type_id = applications.type_id
    AND revisions.revision = coalesce(applications.type_revision, document_types.revision)
WHERE applications.uid = @uid
    AND (cardinality(@states::text[]) = 0 OR applications.state = ANY (@states::text[]))
    AND (applications.is_open OR applications.state = 'Draft', applications.created_at, applications.id)
        < (@after_is_unfinished::boolean, @after_created_at::timestamptz, @after_id::uuid)
ORDER BY applications.is_open OR applications.state = 'Draft' DESC, applications.created_at DESC, applications.id DESC
LIMIT @row_limit::integer;

-- name: CountApplicationsOfOwner :many
SELECT state, count(*)::integer AS application_count FROM applications WHERE uid = $1 GROUP BY state;
