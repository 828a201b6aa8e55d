-- A definition is stored compressed, so a list that reads it decompresses it for each row.
ALTER TABLE document_type_revisions
    ADD COLUMN type_code text NOT NULL GENERATED ALWAYS AS (definition ->> 'code') STORED,
    ADD COLUMN type_name jsonb NOT NULL GENERATED ALWAYS AS (definition -> 'name') STORED,
    ADD COLUMN type_fee integer NOT NULL GENERATED ALWAYS AS ((definition -> 'fee')::integer) STORED;

-- Counting in this index compares no segment name, unlike counting in applications_queue.
CREATE INDEX applications_in_review ON applications (submitted_at, id) INCLUDE (due_at)
    WHERE queue_segment = 'review';

-- A count skips the table only for pages that are vacuumed, indexes included. Changes concentrate
-- in the few thousand open applications, which the default threshold of 20% of the table ignores.
ALTER TABLE applications SET (
    autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000, vacuum_index_cleanup = on
);

-- Each name search reads the whole pending list, and the transition that fills it merges it.
ALTER INDEX applications_by_name SET (gin_pending_list_limit = 256);
