-- name: GetOffice :one
SELECT details, revision FROM office;

-- name: UpsertOfficeDetails :execrows
-- Changes no row when the saved office has a revision other than expected_revision.
INSERT INTO office (details) VALUES (@details)
ON CONFLICT (is_singleton) DO UPDATE SET details = excluded.details, revision = office.revision + 1
WHERE office.revision = @expected_revision;
