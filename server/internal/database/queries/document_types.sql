-- name: ListDocumentTypes :many
SELECT revisions.definition
FROM document_types
JOIN document_type_revisions AS revisions
    ON revisions.type_id = document_types.id AND revisions.revision = document_types.revision
ORDER BY document_types.sort_order;

-- name: GetCurrentTypeRevision :one
SELECT revisions.*
FROM document_types
JOIN document_type_revisions AS revisions
    ON revisions.type_id = document_types.id AND revisions.revision = document_types.revision
WHERE document_types.id = $1;

-- name: LockDocumentTypes :exec
-- Excludes other writers only; reads and foreign key checks continue.
LOCK TABLE document_types IN SHARE ROW EXCLUSIVE MODE;

-- name: InsertTypeRevision :exec
-- Creates the type when type_id is new, and makes definition its current revision.
WITH document_type AS (
    INSERT INTO document_types (id, revision) VALUES (@type_id, @revision)
    ON CONFLICT (id) DO UPDATE SET revision = excluded.revision
    RETURNING id, revision
)
INSERT INTO document_type_revisions (type_id, revision, definition)
SELECT document_type.id, document_type.revision, @definition FROM document_type;
