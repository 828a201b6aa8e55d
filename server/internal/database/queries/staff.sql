-- name: ListStaff :many
SELECT * FROM users WHERE role <> 'resident' ORDER BY lower(full_name), id;

-- name: UpsertStaffMember :one
-- Returns no row when the identifier belongs to staff, or to a resident who has stored any data.
INSERT INTO users (id, identifier, role, full_name, created_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (identifier) DO UPDATE SET role = excluded.role, full_name = excluded.full_name
WHERE users.role = 'resident'
    AND users.profile_ciphertext IS NULL
    AND NOT EXISTS (SELECT FROM addresses WHERE addresses.uid = users.id)
    AND NOT EXISTS (SELECT FROM applications WHERE applications.uid = users.id)
RETURNING *;

-- name: LockActiveAdministrators :many
SELECT id FROM users WHERE role = 'admin' AND active ORDER BY id FOR NO KEY UPDATE;

-- name: UpdateStaffMember :one
UPDATE users
SET role = coalesce(sqlc.narg(role)::text, role), active = coalesce(sqlc.narg(active), active)
WHERE id = @id AND role <> 'resident'
RETURNING *;
