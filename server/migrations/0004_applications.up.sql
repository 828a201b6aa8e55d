CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE applications (
    id                   uuid PRIMARY KEY,
    uid                  uuid NOT NULL REFERENCES users,
    type_id              uuid NOT NULL REFERENCES document_types,
    -- NULL in Draft, which follows the current revision.
    type_revision        integer,
    reference            text UNIQUE,
    reason               text NOT NULL CHECK (reason IN ('new', 'amendment', 'lost', 'damaged')),
    state                text NOT NULL,
    is_open              boolean NOT NULL GENERATED ALWAYS AS
        (state NOT IN ('Draft', 'Rejected', 'Cancelled', 'Collected', 'Delivered')) STORED,
    version              integer NOT NULL DEFAULT 1,
    form_ciphertext      bytea,
    applicant_ciphertext bytea,
    address_ciphertext   bytea,
    nik_index            bytea,
    search_name          text,
    fee                  integer NOT NULL DEFAULT 0 CHECK (fee >= 0),
    fulfilment           text CHECK (fulfilment IN ('pickup', 'delivery')),
    address_id           uuid,
    pickup_code          text UNIQUE,
    courier              text,
    tracking_no          text,
    returned_items       text[] NOT NULL DEFAULT '{}',
    reject_reason        text,
    due_at               timestamptz,
    created_at           timestamptz NOT NULL,
    submitted_at         timestamptz,
    -- When the application became ReadyForPickup or Dispatched.
    ready_at             timestamptz,
    updated_at           timestamptz NOT NULL,
    FOREIGN KEY (type_id, type_revision) REFERENCES document_type_revisions
);

CREATE UNIQUE INDEX applications_one_open ON applications (uid, type_id) WHERE is_open;

CREATE TABLE stage_events (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    application_id  uuid NOT NULL REFERENCES applications,
    from_state      text NOT NULL,
    to_state        text NOT NULL,
    actor_uid       uuid REFERENCES users,
    note            text NOT NULL DEFAULT '',
    -- The flagged items, when to_state is Returned.
    returned_items  text[] NOT NULL DEFAULT '{}',
    idempotency_key text,
    at              timestamptz NOT NULL
);

CREATE INDEX stage_events_by_application ON stage_events (application_id, id);

CREATE TABLE access_log (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    resident_uid    uuid NOT NULL REFERENCES users,
    staff_uid       uuid NOT NULL REFERENCES users,
    application_id  uuid NOT NULL REFERENCES applications,
    attachment_kind text,
    at              timestamptz NOT NULL
);

CREATE INDEX access_log_by_resident ON access_log (resident_uid, id);
