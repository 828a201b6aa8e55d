-- name: ListApplicationIDsOfUser :many
SELECT id FROM applications WHERE uid = $1 ORDER BY created_at, id;
