-- Empty until an administrator saves the office.
CREATE TABLE office (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- An api.OfficeInput. Working-day arithmetic needs at least one open weekday to terminate.
    details      jsonb NOT NULL CHECK (jsonb_array_length(details -> 'hours') > 0)
);

-- Profiles store region names, so nothing references this table and an import replaces it.
CREATE TABLE villages (
    code          text PRIMARY KEY,
    name          text NOT NULL,
    postal_code   text NOT NULL,
    district_code text NOT NULL,
    district_name text NOT NULL,
    UNIQUE (district_name, name)
);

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
