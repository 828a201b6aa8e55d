-- name: ListAddresses :many
SELECT * FROM addresses WHERE uid = $1 ORDER BY sort_order;

-- name: CountAddresses :one
SELECT count(*) FROM addresses WHERE uid = $1;

-- name: InsertAddress :one
INSERT INTO addresses (id, uid, ciphertext) VALUES ($1, $2, $3) RETURNING *;

-- name: UpdateAddress :one
UPDATE addresses SET ciphertext = $3 WHERE id = $1 AND uid = $2 RETURNING *;

-- name: DeleteAddress :execrows
DELETE FROM addresses WHERE id = $1 AND uid = $2;
