-- Name search reads a row for each candidate. These rows are a tenth the size of an application's,
-- and transitions do not rewrite them or their trigram index entries.
CREATE TABLE applicant_names (
    application_id uuid PRIMARY KEY REFERENCES applications,
    submitted_at   timestamptz NOT NULL,
    search_name    text NOT NULL
);

INSERT INTO applicant_names
SELECT id, submitted_at, search_name FROM applications WHERE search_name IS NOT NULL ORDER BY submitted_at;

ALTER TABLE applications DROP COLUMN search_name;

CREATE INDEX applicant_names_by_submission ON applicant_names (submitted_at, application_id) INCLUDE (search_name);

-- Each search reads the whole pending list, and the submission that fills it merges it.
CREATE INDEX applicant_names_by_trigram ON applicant_names USING gin (search_name gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);
