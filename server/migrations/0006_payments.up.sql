CREATE TABLE payments (
    id             uuid PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES applications,
    amount         integer NOT NULL CHECK (amount > 0),
    provider_ref   text NOT NULL UNIQUE,
    status         text NOT NULL
        CHECK (status IN ('pending', 'paid', 'failed', 'expired', 'refund_due', 'refunded')),
    failure_reason text,
    checkout_url   text,
    refund_note    text,
    created_at     timestamptz NOT NULL,
    expires_at     timestamptz NOT NULL,
    paid_at        timestamptz,
    refunded_at    timestamptz
);

CREATE INDEX payments_by_application ON payments (application_id);
CREATE UNIQUE INDEX payments_one_pending ON payments (application_id) WHERE status = 'pending';
CREATE UNIQUE INDEX payments_one_paid ON payments (application_id) WHERE status = 'paid';
