-- name: ListVillages :many
SELECT * FROM villages ORDER BY lower(district_name), lower(name);

-- name: HasVillage :one
SELECT EXISTS (SELECT FROM villages WHERE district_name = $1 AND name = $2);

-- name: LockVillages :exec
-- Excludes other writers only.
LOCK TABLE villages IN SHARE ROW EXCLUSIVE MODE;

-- name: DeleteVillages :exec
DELETE FROM villages;

-- name: InsertVillages :copyfrom
INSERT INTO villages (code, name, postal_code, district_code, district_name)
VALUES ($1, $2, $3, $4, $5);
