-- name: InsertUser :one
INSERT INTO users (id, identifier, role, full_name, created_at)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: LockActiveUser :one
-- Serializes a user's writes with each other and with account deletion. Take it before any
-- application's lock. NO KEY leaves inserts that reference the user unblocked.
SELECT * FROM users WHERE id = $1 AND active FOR NO KEY UPDATE;

-- name: UpdateUserProfile :one
UPDATE users SET profile_ciphertext = $2 WHERE id = $1 RETURNING *;

-- name: UpdateUserLanguage :exec
UPDATE users SET language = $2 WHERE id = $1;

-- name: UpsertUserAtSignIn :one
INSERT INTO users (id, identifier, role, language, created_at)
VALUES (@id, @identifier, 'resident', coalesce(sqlc.narg(language)::text, 'id'), @created_at)
ON CONFLICT (identifier) DO UPDATE SET language = coalesce(sqlc.narg(language)::text, users.language)
RETURNING *;
