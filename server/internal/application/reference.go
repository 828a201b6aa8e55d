package application

import (
	"context"
	"fmt"

	"lontar/server/api"
)

// otherDocumentAbbreviation ("dokumen") replaces the code OTHER, which means nothing to a resident.
const otherDocumentAbbreviation = "DOK"

// assignReference gives the row the next serial number of its document code and year.
func (t *transition) assignReference(ctx context.Context, content submission) error {
	abbreviation := string(content.documentType.Code)
	if content.documentType.Code == api.DocumentCodeOTHER {
		abbreviation = otherDocumentAbbreviation
	}
	prefix := abbreviation + "-" + content.officeTime.Format("06")
	serial, err := t.tx.IncrementReferenceCounter(ctx, prefix)
	if err != nil {
		return fmt.Errorf("increment reference counter %s: %w", prefix, err)
	}
	t.row.Reference = new(formatReference(prefix, serial))
	return nil
}

func formatReference(prefix string, serial int) string {
	return fmt.Sprintf("%s-%05d", prefix, serial)
}
