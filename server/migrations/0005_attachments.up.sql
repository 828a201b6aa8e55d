CREATE TABLE attachments (
    id                  uuid PRIMARY KEY,
    -- NULL marks a detached row: a background job deletes its blob and then the row.
    application_id      uuid REFERENCES applications ON DELETE SET NULL,
    kind                text NOT NULL,
    -- NULL until the row has a blob.
    storage_key         uuid,
    mime                text NOT NULL,
    size_bytes          integer NOT NULL,
    status              text NOT NULL CHECK (status IN ('uploading', 'uploaded', 'failed')),
    created_at          timestamptz NOT NULL,
    uploaded_at         timestamptz,
    -- applications.version when the bytes were stored; shows whether a returned file was replaced.
    application_version integer NOT NULL DEFAULT 0,

    CHECK (status <> 'uploaded' OR storage_key IS NOT NULL)
);

-- A slot holds at most one uploaded file and one unfinished upload that will replace it.
CREATE UNIQUE INDEX attachments_by_slot ON attachments (application_id, kind, (status = 'uploaded'));
CREATE INDEX attachments_unused ON attachments (id) WHERE application_id IS NULL OR status <> 'uploaded';
