-- name: InsertDraft :one
INSERT INTO applications (id, uid, type_id, reason, state, form_ciphertext, created_at, updated_at)
VALUES ($1, $2, $3, $4, 'Draft', $5, $6, $7)
RETURNING *;

-- name: CountDrafts :one
SELECT count(*) FROM applications WHERE uid = $1 AND state = 'Draft';

-- name: DeleteDraft :exec
DELETE FROM applications WHERE id = $1 AND state = 'Draft';

-- name: GetOpenApplication :one
SELECT id, reference FROM applications WHERE uid = $1 AND type_id = $2 AND is_open;
