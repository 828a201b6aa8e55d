CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    -- A normalized email address or an E.164 number; NULL after account deletion.
    identifier         text UNIQUE,
    role               text NOT NULL CHECK (role IN ('resident', 'officer', 'admin')),
    active             boolean NOT NULL DEFAULT true,
    language           text NOT NULL DEFAULT 'id' CHECK (language IN ('id', 'en')),
    -- Staff only; a resident's name is part of profile_ciphertext.
    full_name          text NOT NULL DEFAULT '',
    -- An encrypted api.Applicant; NULL until the resident saves a profile.
    profile_ciphertext bytea,
    last_read_event_id bigint NOT NULL DEFAULT 0,
    created_at         timestamptz NOT NULL,
    deleted_at         timestamptz
);

CREATE INDEX users_staff ON users (lower(full_name)) WHERE role <> 'resident';

CREATE TABLE addresses (
    id         uuid PRIMARY KEY,
    uid        uuid NOT NULL REFERENCES users,
    -- An encrypted api.AddressInput.
    ciphertext bytea NOT NULL,
    sort_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY
);

CREATE INDEX addresses_by_user ON addresses (uid, sort_order);
