-- name: LockEncryptionKeys :exec
LOCK TABLE encryption_keys IN EXCLUSIVE MODE;

-- name: ListEncryptionKeys :many
SELECT * FROM encryption_keys ORDER BY id;

-- name: InsertEncryptionKey :exec
INSERT INTO encryption_keys (id, fingerprint) VALUES (@id, @fingerprint);
