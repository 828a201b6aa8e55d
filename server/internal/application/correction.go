package application

import (
	"maps"
	"slices"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// checkCorrection refuses a patch to a Returned application that changes an item the officer did not flag.
func (s *Service) checkCorrection(row database.Application, patch api.DraftPatch) error {
	data, err := s.decryptPersonalData(row)
	if err != nil {
		return err
	}
	fieldErrors := problem.Fields{}
	if patch.Reason != nil && *patch.Reason != row.Reason {
		fieldErrors["reason"] = api.FieldErrorCodeNotReturned
	}
	if patch.FormData != nil {
		for _, key := range listChangedKeys(data.formData, *patch.FormData) {
			if !slices.Contains(row.ReturnedItems, fieldItemPrefix+key) {
				fieldErrors["formData."+key] = api.FieldErrorCodeNotReturned
			}
		}
	}
	if len(fieldErrors) > 0 {
		return problem.NewValidation(fieldErrors)
	}
	return nil
}

// listChangedKeys treats a missing key as an empty value, and ignores surrounding white space.
func listChangedKeys(stored, edited api.FormData) []string {
	union := maps.Clone(stored)
	maps.Copy(union, edited)
	var changedKeys []string
	for key := range union {
		if strings.TrimSpace(stored[key]) != strings.TrimSpace(edited[key]) {
			changedKeys = append(changedKeys, key)
		}
	}
	return changedKeys
}

// copyProfileItems returns snapshot with the profile fields that items name taken from profile.
func copyProfileItems(snapshot, profile api.Applicant, items []string) api.Applicant {
	profileFields := mapProfileItems(&profile)
	for item, snapshotField := range mapProfileItems(&snapshot) {
		if slices.Contains(items, item) {
			*snapshotField = *profileFields[item]
		}
	}
	return snapshot
}

// listChanges returns the returned items that a Resubmitted application changed, and nil in any other state.
func listChanges(row database.Application, data personalData) *[]api.ItemChange {
	if row.State != api.StateResubmitted {
		return nil
	}
	changes := []api.ItemChange{}
	currentValues := mapItemValues(data)
	for _, item := range row.ReturnedItems {
		previousValue := data.previousValues[item]
		if strings.HasPrefix(item, attachmentItemPrefix) {
			changes = append(changes, api.ItemChange{Item: item})
		} else if previousValue != currentValues[item] {
			changes = append(changes, api.ItemChange{Item: item, PreviousValue: &previousValue})
		}
	}
	return &changes
}
