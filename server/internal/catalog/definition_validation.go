package catalog

import (
	"fmt"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/locale"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

const (
	maxFieldCount      = 30
	maxAttachmentCount = 10
)

// listEntry is a field, an attachment or an option, reduced to what must be unique in its list.
type listEntry struct {
	path    string
	key     string
	label   api.LocalizedText
	reasons []api.Reason
}

// validateDefinition checks the rules that span several values, which validate tags cannot express.
func validateDefinition(definition api.DocumentType, storedTypes []api.DocumentType) error {
	if len(definition.FormFields) > maxFieldCount {
		return newTooManyError("formFields", maxFieldCount)
	}
	if len(definition.RequiredAttachments)+len(definition.OptionalAttachments) > maxAttachmentCount {
		return newTooManyError("requiredAttachments", maxAttachmentCount)
	}

	fieldErrors := problem.Fields{}
	checkName(definition, storedTypes, fieldErrors)
	checkAttachments(definition, fieldErrors)
	checkFields(definition.FormFields, fieldErrors)
	checkProtectedFields(definition, fieldErrors)
	if len(fieldErrors) > 0 {
		return problem.NewValidation(fieldErrors)
	}
	return nil
}

func newTooManyError(path string, limit int) error {
	return problem.NewValidation(problem.Fields{path: api.FieldErrorCodeTooMany}).WithParam("limit", limit)
}

func checkName(definition api.DocumentType, storedTypes []api.DocumentType, fieldErrors problem.Fields) {
	for _, storedType := range storedTypes {
		if storedType.ID != definition.ID {
			checkDistinctText("name", definition.Name, storedType.Name, fieldErrors)
		}
	}
}

func checkAttachments(definition api.DocumentType, fieldErrors problem.Fields) {
	entries := slices.Concat(
		listAttachmentEntries("requiredAttachments", definition.RequiredAttachments),
		listAttachmentEntries("optionalAttachments", definition.OptionalAttachments),
	)
	checkDuplicates(entries, "kind", fieldErrors)
}

func listAttachmentEntries(listPath string, attachments []api.AttachmentDef) []listEntry {
	var entries []listEntry
	for index, attachment := range attachments {
		path := fmt.Sprintf("%s.%d", listPath, index)
		entries = append(entries, listEntry{path: path, key: attachment.Kind, label: attachment.Label, reasons: attachment.Reasons})
	}
	return entries
}

func checkFields(fields []api.FieldDef, fieldErrors problem.Fields) {
	var entries []listEntry
	for index, field := range fields {
		path := fmt.Sprintf("formFields.%d", index)
		entries = append(entries, listEntry{path: path, key: field.Key, label: field.Label, reasons: field.Reasons})
		if field.Type == api.FieldTypeSelect {
			checkOptions(path+".options", field.Options, fieldErrors)
		}
	}
	checkDuplicates(entries, "key", fieldErrors)
}

func checkOptions(listPath string, options []api.FieldOption, fieldErrors problem.Fields) {
	if len(options) == 0 {
		fieldErrors[listPath] = api.FieldErrorCodeRequired
	}
	var entries []listEntry
	for index, option := range options {
		entries = append(entries, listEntry{path: fmt.Sprintf("%s.%d", listPath, index), key: option.Value, label: option.Label})
	}
	checkDuplicates(entries, "value", fieldErrors)
}

// checkDuplicates flags the earlier entry of a pair, because the later one can be a protected
// field that the request did not contain. Entries that no reason shows together may share a label.
func checkDuplicates(entries []listEntry, keyProperty string, fieldErrors problem.Fields) {
	for index, entry := range entries {
		for _, laterEntry := range entries[index+1:] {
			if entry.key == laterEntry.key {
				fieldErrors[entry.path+"."+keyProperty] = api.FieldErrorCodeDuplicate
			} else if haveCommonReason(entry.reasons, laterEntry.reasons) {
				checkDistinctText(entry.path+".label", entry.label, laterEntry.label, fieldErrors)
			}
		}
	}
}

func checkDistinctText(path string, text, otherText api.LocalizedText, fieldErrors problem.Fields) {
	for _, language := range []api.Language{api.LanguageID, api.LanguageEn} {
		if normalize.FoldName(locale.Localize(text, language)) == normalize.FoldName(locale.Localize(otherText, language)) {
			fieldErrors[path+"."+string(language)] = api.FieldErrorCodeDuplicate
			return
		}
	}
}

func haveCommonReason(reasons, otherReasons []api.Reason) bool {
	return len(reasons) == 0 || slices.ContainsFunc(reasons, func(reason api.Reason) bool {
		return includesReason(otherReasons, reason)
	})
}
