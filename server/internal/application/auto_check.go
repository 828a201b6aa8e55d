package application

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
)

const identityCardAge = 17

// A resident who is or has been married gets an identity card at any age.
var everMarriedStatuses = []string{catalog.MaritalStatusMarried, catalog.MaritalStatusDivorced, catalog.MaritalStatusWidowed}

// runAutoChecks stores the results on the row. A failed check only flags the application.
func (t *transition) runAutoChecks(ctx context.Context, content submission) error {
	duplicateReference, err := t.tx.GetDuplicateReference(ctx, database.GetDuplicateReferenceParams{
		NIKIndex: t.row.NIKIndex,
		TypeID:   t.row.TypeID,
		UID:      t.row.UID,
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("find duplicate of application %s: %w", t.row.ID, err)
	}
	t.row.DuplicateReference = duplicateReference
	t.row.NIKFormatOk = matchesBirthDate(content.applicant.NIK, content.applicant.BirthDate)
	t.row.AgeOk = meetsAgeRequirement(content)
	return nil
}

func getAutoCheck(row database.Application) api.AutoCheck {
	return api.AutoCheck{
		NIKFormat:          row.NIKFormatOk,
		AgeOk:              row.AgeOk,
		DuplicateOpen:      row.DuplicateReference != nil,
		DuplicateReference: row.DuplicateReference,
	}
}

func meetsAgeRequirement(content submission) bool {
	switch content.documentType.Code {
	case api.DocumentCodeKTP:
		return hasIdentityCardAge(content.applicant.BirthDate, content.officeTime) ||
			slices.Contains(everMarriedStatuses, content.formData[catalog.FieldKeyMaritalStatus])
	case api.DocumentCodeKIA:
		return !hasIdentityCardAge(content.formData[catalog.FieldKeyChildBirthDate], content.officeTime)
	default:
		return true
	}
}

// hasIdentityCardAge compares dates as text, because time.AddDate would turn 29 February into 1 March.
func hasIdentityCardAge(birthDate api.CalendarDate, officeTime time.Time) bool {
	year, month, day := officeTime.Date()
	return birthDate <= fmt.Sprintf("%04d-%02d-%02d", year-identityCardAge, month, day)
}
