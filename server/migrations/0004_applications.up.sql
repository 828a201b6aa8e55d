CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE applications (
    id                         uuid PRIMARY KEY,
    uid                        uuid NOT NULL REFERENCES users,
    type_id                    uuid NOT NULL REFERENCES document_types,
    -- NULL in Draft, which follows the current revision.
    type_revision              integer,
    reference                  text UNIQUE,
    reason                     text NOT NULL CHECK (reason IN ('new', 'amendment', 'lost', 'damaged')),
    state                      text NOT NULL,
    version                    integer NOT NULL DEFAULT 1,
    consent_notice_version     text,
    nik_format_ok              boolean NOT NULL DEFAULT true,
    age_ok                     boolean NOT NULL DEFAULT true,
    -- Another account's open application with the same type and NIK.
    duplicate_reference        text,
    returned_items             text[] NOT NULL DEFAULT '{}',
    -- The version that the officer reviewed before the latest return.
    returned_version           integer NOT NULL DEFAULT 0,
    fee                        integer NOT NULL DEFAULT 0 CHECK (fee >= 0),
    fulfilment                 text CHECK (fulfilment IN ('pickup', 'delivery')),
    pickup_code                text UNIQUE,
    lease_officer_uid          uuid REFERENCES users,
    lease_expires_at           timestamptz,
    -- The key of the latest action that kept the state and therefore wrote no stage event.
    idempotency_key            text,
    due_at                     timestamptz,
    created_at                 timestamptz NOT NULL,
    -- The first submission; a resubmission keeps it.
    submitted_at               timestamptz,
    -- When the application became ReadyForPickup or Dispatched.
    ready_at                   timestamptz,
    updated_at                 timestamptz NOT NULL,

    -- Personal data: account deletion sets each column of this group to NULL.
    form_ciphertext            bytea,
    applicant_ciphertext       bytea,
    address_ciphertext         bytea,
    -- The form and profile values at the time of the latest return, by item.
    previous_values_ciphertext bytea,
    nik_index                  bytea,
    search_name                text,
    address_id                 uuid,
    courier                    text,
    tracking_no                text,
    collected_by               text,
    reject_reason              text,

    is_open boolean NOT NULL GENERATED ALWAYS AS
        (state NOT IN ('Draft', 'Rejected', 'Cancelled', 'Collected', 'Delivered')) STORED,
    is_flagged boolean NOT NULL GENERATED ALWAYS AS
        (NOT nik_format_ok OR NOT age_ok OR duplicate_reference IS NOT NULL) STORED,
    is_waiting_for_resident boolean NOT NULL GENERATED ALWAYS AS
        (state IN ('Returned', 'AwaitingPayment') OR (state = 'Paid' AND fulfilment IS NULL)) STORED,
    queue_segment text GENERATED ALWAYS AS (CASE
        WHEN state IN ('Submitted', 'Resubmitted') THEN 'review'
        WHEN state IN ('AwaitingPayment', 'Paid') THEN 'production'
        WHEN state IN ('Printed', 'Dispatched') THEN 'delivery'
    END) STORED,

    FOREIGN KEY (type_id, type_revision) REFERENCES document_type_revisions
);

CREATE UNIQUE INDEX applications_one_open ON applications (uid, type_id) WHERE is_open;
CREATE INDEX applications_by_owner ON applications (uid);
-- Counts and queue positions are index-only scans, whatever the number of finished applications.
CREATE INDEX applications_queue ON applications (queue_segment, is_waiting_for_resident, submitted_at, id)
    INCLUDE (due_at) WHERE queue_segment IS NOT NULL;
CREATE INDEX applications_by_submission ON applications (submitted_at, id);
CREATE INDEX applications_by_nik ON applications (nik_index);
CREATE INDEX applications_by_name ON applications USING gin (search_name gin_trgm_ops);

CREATE TABLE reference_counters (
    -- A reference without its serial number, such as KTP-27.
    prefix      text PRIMARY KEY,
    last_serial integer NOT NULL
);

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
-- Without it, the foreign key check of each deleted draft scans the whole log.
CREATE INDEX access_log_by_application ON access_log (application_id);

-- Tells every replica to check a user's WebSockets. The argument names the column that holds the UID.
CREATE FUNCTION notify_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_changes', to_jsonb(OLD) ->> TG_ARGV[0]);
    RETURN NULL;
END
$$;

CREATE TRIGGER token_family_deleted AFTER DELETE ON token_families
    FOR EACH ROW EXECUTE FUNCTION notify_access_change('uid');

CREATE TRIGGER user_access_changed AFTER UPDATE OF active, role ON users
    FOR EACH ROW EXECUTE FUNCTION notify_access_change('id');
