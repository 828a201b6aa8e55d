CREATE TABLE document_types (
    id         uuid PRIMARY KEY,
    sort_order integer GENERATED ALWAYS AS IDENTITY,
    revision   integer NOT NULL
);

-- A revision is immutable, so a submitted application snapshots its type by revision number.
CREATE TABLE document_type_revisions (
    type_id    uuid NOT NULL REFERENCES document_types,
    revision   integer NOT NULL,
    definition jsonb NOT NULL,
    PRIMARY KEY (type_id, revision)
);
