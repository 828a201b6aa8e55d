-- name: InsertTokenFamily :exec
INSERT INTO token_families (id, uid, current_hash, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetActorByTokenFamily :one
SELECT users.id, users.role
FROM token_families
JOIN users ON users.id = token_families.uid
WHERE token_families.id = @id AND token_families.expires_at > @now AND users.active;

-- name: LockTokenFamily :one
SELECT token_families.*
FROM token_families
JOIN users ON users.id = token_families.uid
WHERE token_families.id = $1 AND users.active
FOR UPDATE OF token_families;

-- name: UpdateTokenFamilyHashes :exec
UPDATE token_families SET current_hash = $2, previous_hash = $3 WHERE id = $1;

-- name: DeleteTokenFamily :exec
DELETE FROM token_families WHERE id = $1;

-- name: DeleteTokenFamiliesOfUser :exec
DELETE FROM token_families WHERE uid = $1;

-- name: DeleteExpiredTokenFamilies :exec
DELETE FROM token_families WHERE expires_at <= @now;
