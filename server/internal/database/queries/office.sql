-- name: GetOfficeDetails :one
SELECT details FROM office;

-- name: UpsertOfficeDetails :exec
INSERT INTO office (details) VALUES ($1)
ON CONFLICT (is_singleton) DO UPDATE SET details = excluded.details;
