-- name: ListNotifications :many
SELECT stage_events.id, stage_events.application_id, stage_events.to_state, stage_events.at,
    coalesce(approval.note, stage_events.note)::text AS note,
    applications.reference, applications.fee, revisions.type_code, revisions.type_name,
    (stage_events.id <= users.last_read_event_id)::boolean AS is_read
FROM (
    SELECT event_id FROM inbox_entries
    WHERE inbox_entries.uid = @uid AND event_id < @before_event_id::bigint
    ORDER BY event_id DESC
    LIMIT @row_limit::integer
) AS page
JOIN stage_events ON stage_events.id = page.event_id
JOIN applications ON applications.id = stage_events.application_id
JOIN users ON users.id = applications.uid
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
-- An approval stores its note on the Approved event, which the inbox omits.
LEFT JOIN stage_events AS approval
    ON approval.application_id = applications.id AND approval.to_state = 'Approved' AND stage_events.from_state = 'Approved'
ORDER BY stage_events.id DESC;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer
FROM inbox_entries
JOIN users ON users.id = inbox_entries.uid
WHERE inbox_entries.uid = $1 AND inbox_entries.event_id > users.last_read_event_id;

-- name: MarkNotificationsRead :exec
-- The marker stops at an existing entry, so an ID that is too high cannot hide later entries.
UPDATE users
SET last_read_event_id = greatest(last_read_event_id, (
    SELECT max(event_id) FROM inbox_entries WHERE inbox_entries.uid = @uid AND event_id <= @last_event_id::bigint
))
WHERE users.id = @uid;

-- name: GetNotificationEvent :one
-- Returns no row once the event is obsolete: the application has a later event, the resident has
-- chosen the fulfilment that Paid asks for, or the account is deleted.
SELECT stage_events.to_state, applications.reference, applications.fee, revisions.definition,
    users.identifier, users.language
FROM stage_events
JOIN applications ON applications.id = stage_events.application_id
JOIN users ON users.id = applications.uid
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE stage_events.id = $1
  AND NOT EXISTS (SELECT 1 FROM stage_events AS later WHERE later.application_id = applications.id AND later.id > stage_events.id)
  AND NOT (stage_events.to_state = 'Paid' AND applications.fulfilment IS NOT NULL)
  AND users.identifier IS NOT NULL;
