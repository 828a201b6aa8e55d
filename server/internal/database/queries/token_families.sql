-- name: InsertTokenFamily :exec
INSERT INTO token_families (id, uid, current_hash, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetActorByTokenFamily :one
SELECT users.id, users.role
FROM token_families
JOIN users ON users.id = token_families.uid
WHERE token_families.id = @id AND token_families.expires_at > @now AND users.active;
