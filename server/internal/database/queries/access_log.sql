-- name: ListAccessLog :many
SELECT
    access_log.id, access_log.application_id, access_log.attachment_kind, access_log.at,
    applications.reference, revisions.definition, staff.full_name AS officer_name
FROM access_log
JOIN users AS staff ON staff.id = access_log.staff_uid
JOIN applications ON applications.id = access_log.application_id
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
WHERE access_log.resident_uid = @resident_uid AND access_log.id < @before_id
ORDER BY access_log.id DESC
LIMIT @row_limit::integer;
