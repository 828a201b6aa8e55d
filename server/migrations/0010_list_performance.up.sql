-- A definition is stored compressed, so a list that reads it decompresses it for each row.
ALTER TABLE document_type_revisions
    ADD COLUMN type_code text NOT NULL GENERATED ALWAYS AS (definition ->> 'code') STORED,
    ADD COLUMN type_name jsonb NOT NULL GENERATED ALWAYS AS (definition -> 'name') STORED,
    ADD COLUMN type_fee integer NOT NULL GENERATED ALWAYS AS ((definition -> 'fee')::integer) STORED;

-- Counting in this index compares no segment name, unlike counting in applications_queue.
CREATE INDEX applications_in_review ON applications (submitted_at, id) INCLUDE (due_at)
    WHERE queue_segment = 'review';
