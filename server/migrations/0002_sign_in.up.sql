-- Its row lock serializes the code requests and sign-in attempts of one identifier.
CREATE TABLE sign_in_throttles (
    -- An HMAC, so an identifier is stored in clear only once it has an account.
    identifier_index bytea PRIMARY KEY,
    failure_count    integer NOT NULL DEFAULT 0,
    locked_until     timestamptz,
    last_used_at     timestamptz NOT NULL
);

-- A row outlives its code, because the cooldown and the hourly cap count rows.
CREATE TABLE sign_in_codes (
    id               uuid PRIMARY KEY,
    identifier_index bytea NOT NULL REFERENCES sign_in_throttles ON DELETE CASCADE,
    code_hash        bytea NOT NULL,
    created_at       timestamptz NOT NULL
);

CREATE INDEX sign_in_codes_by_identifier ON sign_in_codes (identifier_index, created_at);

-- Codes sent by SMS to all identifiers, per clock hour.
CREATE TABLE sms_counters (
    hour_start timestamptz PRIMARY KEY,
    sent_count integer NOT NULL
);

CREATE TABLE token_families (
    id            uuid PRIMARY KEY,
    uid           uuid NOT NULL REFERENCES users,
    current_hash  bytea NOT NULL,
    previous_hash bytea,
    expires_at    timestamptz NOT NULL
);

CREATE INDEX token_families_by_user ON token_families (uid);
CREATE INDEX token_families_by_expiry ON token_families (expires_at);
