package api

import (
	"encoding/json"
	"fmt"
)

// DecodeDocumentType parses a.DocumentType. That field is the largest of a response, so it passes
// from the database to the client as stored.
func (a Application) DecodeDocumentType() (DocumentType, error) {
	var documentType DocumentType
	if err := json.Unmarshal(a.DocumentType, &documentType); err != nil {
		return documentType, fmt.Errorf("decode document type of application %s: %w", a.ID, err)
	}
	return documentType, nil
}
