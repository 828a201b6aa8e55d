package catalog

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"sigs.k8s.io/yaml"

	"lontar/server/api"
	"lontar/server/internal/database"
)

//go:embed data
var defaultFiles embed.FS

// InstallDefaults stores the default document types when the catalogue is empty.
// Types are never deleted, so a later call cannot undo an administrator's edit.
func (s *Service) InstallDefaults(ctx context.Context) error {
	inputs, err := readDefaultTypes()
	if err != nil {
		return err
	}
	return s.runWithTypesLocked(ctx, func(queries *database.Queries) error {
		storedTypes, err := queries.ListDocumentTypes(ctx)
		if err != nil {
			return fmt.Errorf("list document types: %w", err)
		}
		if len(storedTypes) > 0 {
			return nil
		}
		for _, input := range inputs {
			if err := storeRevision(ctx, queries, buildFirstDefinition(input)); err != nil {
				return fmt.Errorf("install default document type %q: %w", input.Name.ID, err)
			}
		}
		return nil
	})
}

// readDefaultTypes returns the types in file name order, which is the order that residents see.
func readDefaultTypes() ([]api.DocumentTypeInput, error) {
	var reasonAttachments []api.AttachmentDef
	if err := readDefaultFile("data/reason_attachments.yaml", &reasonAttachments); err != nil {
		return nil, err
	}
	paths, err := fs.Glob(defaultFiles, "data/document_types/*.yaml")
	if err != nil {
		return nil, err
	}
	inputs := make([]api.DocumentTypeInput, len(paths))
	for index, path := range paths {
		// UU 24/2013 art. 79A forbids a charge for issuing these documents.
		input := api.DocumentTypeInput{Fee: 0, Active: true}
		if err := readDefaultFile(path, &input); err != nil {
			return nil, err
		}
		input.RequiredAttachments = append(input.RequiredAttachments, reasonAttachments...)
		inputs[index] = input
	}
	return inputs, nil
}

func readDefaultFile(path string, target any) error {
	content, err := defaultFiles.ReadFile(path)
	if err != nil {
		return err
	}
	if err := yaml.UnmarshalStrict(content, target); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}
