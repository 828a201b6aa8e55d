-- name: LockApplication :one
-- A NULL owner_uid selects as staff do: any application except a draft.
SELECT * FROM applications
WHERE id = @id AND coalesce(uid = sqlc.narg(owner_uid)::uuid, state <> 'Draft')
FOR NO KEY UPDATE;

-- name: GetApplicationDetail :one
-- A NULL owner_uid selects as staff do: any application except a draft, with the actors' names.
SELECT
    sqlc.embed(applications),
    revisions.definition::jsonb AS encoded_type, revisions.type_fee,
    coalesce((SELECT full_name FROM users WHERE users.id = applications.lease_officer_uid), '')::text AS lease_officer_name,
    (
        SELECT count(*) FROM applications AS ahead
        WHERE applications.queue_segment = 'review'
            AND ahead.queue_segment = 'review'
            AND (ahead.submitted_at, ahead.id) < (applications.submitted_at, applications.id)
    )::integer AS ahead_count,
    (
        SELECT coalesce(json_agg(attachments ORDER BY attachments.created_at, attachments.id), '[]')
        FROM attachments WHERE attachments.application_id = applications.id
    )::json AS attachments,
    (
        SELECT coalesce(json_agg(payments ORDER BY payments.created_at, payments.id), '[]')
        FROM payments WHERE payments.application_id = applications.id
    )::json AS payments,
    (
        SELECT coalesce(json_agg(json_build_object(
            'id', events.id::text, 'applicationId', events.application_id,
            'fromState', events.from_state, 'toState', events.to_state,
            'actorUid', events.actor_uid, 'actorName', nullif(actors.full_name, ''),
            'note', events.note, 'at', events.at
        ) ORDER BY events.id), '[]')
        FROM stage_events AS events
        LEFT JOIN users AS actors ON actors.id = events.actor_uid AND sqlc.narg(owner_uid)::uuid IS NULL
        WHERE events.application_id = applications.id
    )::json AS events
FROM applications
JOIN document_types ON document_types.id = applications.type_id
JOIN document_type_revisions AS revisions ON revisions.type_id = applications.type_id
    AND revisions.revision = coalesce(applications.type_revision, document_types.revision)
WHERE applications.id = @id
    AND coalesce(applications.uid = sqlc.narg(owner_uid)::uuid, applications.state <> 'Draft');

-- name: UpdateApplication :exec
UPDATE applications SET
    type_revision = @type_revision,
    reference = @reference,
    reason = @reason,
    state = @state,
    version = @version,
    consent_notice_version = @consent_notice_version,
    nik_format_ok = @nik_format_ok,
    age_ok = @age_ok,
    duplicate_reference = @duplicate_reference,
    returned_items = @returned_items,
    returned_version = @returned_version,
    fee = @fee,
    fulfilment = @fulfilment,
    pickup_code = @pickup_code,
    lease_officer_uid = @lease_officer_uid,
    lease_expires_at = @lease_expires_at,
    idempotency_key = @idempotency_key,
    due_at = @due_at,
    submitted_at = @submitted_at,
    ready_at = @ready_at,
    updated_at = @updated_at,
    form_ciphertext = @form_ciphertext,
    applicant_ciphertext = @applicant_ciphertext,
    address_ciphertext = @address_ciphertext,
    previous_values_ciphertext = @previous_values_ciphertext,
    nik_index = @nik_index,
    address_id = @address_id,
    courier = @courier,
    tracking_no = @tracking_no,
    collected_by = @collected_by,
    reject_reason = @reject_reason
WHERE id = @id;

-- name: InsertStageEvent :one
INSERT INTO stage_events (application_id, from_state, to_state, actor_uid, note, returned_items, idempotency_key, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING id;

-- name: HasStageEventWithKey :one
SELECT EXISTS (SELECT FROM stage_events WHERE application_id = $1 AND idempotency_key = $2);

-- name: InsertAccessLogEntry :exec
INSERT INTO access_log (resident_uid, staff_uid, application_id, attachment_kind, at)
SELECT applications.uid, @staff_uid, applications.id, @attachment_kind, @at
FROM applications WHERE applications.id = @application_id;

-- name: NotifyListeners :exec
SELECT pg_notify(@channel::text, @payload::text);

-- name: GetApplicationType :one
SELECT revisions.*
FROM document_types
JOIN document_type_revisions AS revisions ON revisions.type_id = document_types.id
    AND revisions.revision = coalesce(sqlc.narg(type_revision), document_types.revision)
WHERE document_types.id = @type_id;

-- name: GetAddressCiphertext :one
SELECT ciphertext FROM addresses WHERE id = $1 AND uid = $2;
