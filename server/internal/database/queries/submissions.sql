-- name: IncrementReferenceCounter :one
INSERT INTO reference_counters (prefix, last_serial) VALUES ($1, 1)
ON CONFLICT (prefix) DO UPDATE SET last_serial = reference_counters.last_serial + 1
RETURNING last_serial;

-- name: GetDuplicateReference :one
SELECT reference FROM applications
WHERE nik_index = @nik_index AND type_id = @type_id AND uid <> @uid AND is_open
LIMIT 1;

-- name: ListUploadVersions :many
SELECT kind, application_version FROM attachments
WHERE application_id = @application_id::uuid AND status = 'uploaded';

-- name: DetachUnusedAttachments :exec
UPDATE attachments SET application_id = NULL
WHERE application_id = @application_id::uuid AND (status <> 'uploaded' OR kind <> ALL (@used_kinds::text[]));
