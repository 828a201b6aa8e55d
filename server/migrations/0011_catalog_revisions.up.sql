-- An update names the revision that it replaces, so a stale one cannot undo another administrator's edit.
ALTER TABLE office ADD COLUMN revision integer NOT NULL DEFAULT 1;

-- Responses return a definition as stored, so it holds its own revision number.
UPDATE document_type_revisions SET definition = definition || jsonb_build_object('revision', revision);
