CREATE TABLE payments (
    id                 uuid PRIMARY KEY,
    application_id     uuid NOT NULL REFERENCES applications,
    -- The fee until the charge settles, and then the amount that the gateway collected.
    amount             integer NOT NULL CHECK (amount > 0),
    provider_ref       text NOT NULL UNIQUE,
    status             text NOT NULL
        CHECK (status IN ('pending', 'paid', 'failed', 'expired', 'refund_due', 'refunded')),
    failure_reason     text CHECK (failure_reason IN ('cancelled', 'declined', 'not_created')),
    checkout_url       text,
    refund_note        text,
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL,
    paid_at            timestamptz,
    refunded_at        timestamptz,
    -- The origin of the polling backoff: creation, the latest reopening or the latest notification.
    polling_started_at timestamptz,
    -- NULL when the payment is no longer polled.
    next_poll_at       timestamptz,
    CHECK (next_poll_at IS NULL OR polling_started_at IS NOT NULL)
);

CREATE INDEX payments_by_application ON payments (application_id);
CREATE UNIQUE INDEX payments_one_pending ON payments (application_id) WHERE status = 'pending';
CREATE UNIQUE INDEX payments_one_paid ON payments (application_id) WHERE status = 'paid';
CREATE INDEX payments_to_poll ON payments (next_poll_at) WHERE next_poll_at IS NOT NULL;
CREATE INDEX payments_refunds_due ON payments (paid_at, id) WHERE status = 'refund_due';
CREATE INDEX payments_refunded ON payments (refunded_at, id) WHERE status = 'refunded';
