package application

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/normalize"
)

// otherDocumentAbbreviation ("dokumen") replaces the code OTHER, which means nothing to a resident.
const otherDocumentAbbreviation = "DOK"

// referencePattern matches a reference without separators: abbreviation, year and serial number.
var referencePattern = regexp.MustCompile(`^([A-Z]{2,3})(\d{2})(\d{1,9})$`)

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

// parseReference accepts any letter case and separators, and a serial number without leading zeros.
func parseReference(input string) (string, bool) {
	match := referencePattern.FindStringSubmatch(strings.ToUpper(normalize.RemoveSeparators(input)))
	if match == nil {
		return "", false
	}
	serial, err := strconv.Atoi(match[3])
	return formatReference(match[1]+"-"+match[2], serial), err == nil
}
