-- name: InsertUpload :exec
INSERT INTO attachments (id, application_id, kind, storage_key, mime, size_bytes, status, created_at)
VALUES ($1, $2, $3, $4, $5, $6, 'uploading', $7);

-- name: DeleteUnfinishedUpload :exec
DELETE FROM attachments WHERE application_id = $1 AND kind = $2 AND status <> 'uploaded';

-- name: GetAttachmentWithOwner :one
SELECT sqlc.embed(attachments), applications.uid AS owner_uid
FROM attachments
JOIN applications ON applications.id = attachments.application_id
WHERE attachments.id = $1;

-- name: GetVisibleAttachment :one
SELECT attachments.*
FROM attachments
JOIN applications ON applications.id = attachments.application_id
WHERE attachments.id = @id
  AND (applications.uid = @actor_uid OR (@is_staff::boolean AND applications.state <> 'Draft'));

-- name: LockAttachment :one
SELECT * FROM attachments WHERE id = $1 AND application_id IS NOT NULL FOR UPDATE;

-- name: SetUnfinishedUploadStatus :exec
UPDATE attachments SET status = $2 WHERE id = $1 AND status <> 'uploaded';

-- name: CompleteUpload :one
UPDATE attachments
SET status = 'uploaded', storage_key = $2, mime = $3, size_bytes = $4, uploaded_at = $5, application_version = $6
WHERE id = $1
RETURNING *;

-- name: DetachAttachment :exec
UPDATE attachments SET application_id = NULL WHERE id = $1;

-- name: DetachUploadedAttachment :exec
UPDATE attachments SET application_id = NULL WHERE application_id = $1 AND kind = $2 AND status = 'uploaded';

-- name: LockResidentStorage :exec
SELECT pg_advisory_xact_lock(hashtextextended('storage:' || @uid::uuid, 0));

-- name: SumBytesInOtherSlots :one
SELECT coalesce(sum(attachments.size_bytes), 0)::bigint
FROM applications
JOIN attachments ON attachments.application_id = applications.id
WHERE applications.uid = @uid
  AND attachments.status = 'uploaded'
  AND NOT (applications.id = @application_id AND attachments.kind = @kind);

-- name: ListUnusedAttachments :many
SELECT id, storage_key
FROM attachments
WHERE id > @after_id
  AND ((status = 'uploaded' AND application_id IS NULL) OR (status <> 'uploaded' AND created_at <= @abandoned_before))
ORDER BY id
LIMIT @row_limit::integer;

-- name: DeleteUnusedAttachment :execrows
DELETE FROM attachments WHERE id = $1 AND (application_id IS NULL OR status <> 'uploaded');
