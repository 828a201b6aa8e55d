CREATE TABLE attachments (
    id             uuid PRIMARY KEY,
    -- NULL marks a detached row: a background job deletes its blob and then the row.
    application_id uuid REFERENCES applications ON DELETE SET NULL,
    kind           text NOT NULL,
    storage_key    text NOT NULL,
    mime           text NOT NULL,
    size_bytes     integer NOT NULL,
    status         text NOT NULL CHECK (status IN ('uploading', 'uploaded', 'failed')),
    created_at     timestamptz NOT NULL,
    uploaded_at    timestamptz,
    -- applications.version when the bytes were stored; shows whether a returned file was replaced.
    application_version integer NOT NULL DEFAULT 0
);

CREATE INDEX attachments_by_application ON attachments (application_id);
CREATE UNIQUE INDEX attachments_one_uploaded ON attachments (application_id, kind)
    WHERE status = 'uploaded';
