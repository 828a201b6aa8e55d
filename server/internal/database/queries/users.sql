-- name: InsertUser :one
INSERT INTO users (id, identifier, role, full_name, created_at)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;
