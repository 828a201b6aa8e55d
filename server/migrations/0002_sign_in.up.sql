CREATE TABLE token_families (
    id            uuid PRIMARY KEY,
    uid           uuid NOT NULL REFERENCES users,
    current_hash  bytea NOT NULL,
    previous_hash bytea,
    expires_at    timestamptz NOT NULL
);

CREATE INDEX token_families_by_user ON token_families (uid);
