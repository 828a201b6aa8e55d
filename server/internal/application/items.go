package application

import (
	"slices"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

// An item names one part of an application, such as field:childName. Officers return items, and
// submit reports errors by item.
const (
	attachmentItemPrefix = "attachment:"
	fieldItemPrefix      = "field:"
	profileItemPrefix    = "profile:"
)

// listItems returns every item that an application of documentType has for reason.
func listItems(documentType api.DocumentType, reason api.Reason) []string {
	var items []string
	for _, kind := range listApplicableKinds(documentType, reason) {
		items = append(items, attachmentItemPrefix+kind)
	}
	for _, field := range catalog.SelectFields(documentType, reason) {
		items = append(items, fieldItemPrefix+field.Key)
	}
	for item := range mapProfileItems(&api.Applicant{}) {
		items = append(items, item)
	}
	return items
}

// addDependentItems adds the village to items that name the district, because a village belongs
// to one district and resubmit copies only returned items into the snapshot.
func addDependentItems(items []string) []string {
	const districtItem, villageItem = profileItemPrefix + "district", profileItemPrefix + "village"
	if slices.Contains(items, districtItem) && !slices.Contains(items, villageItem) {
		return slices.Concat(items, []string{villageItem})
	}
	return items
}

// listApplicableKinds returns the kinds of the required and optional attachments for reason.
func listApplicableKinds(documentType api.DocumentType, reason api.Reason) []string {
	return listKinds(catalog.SelectAttachments(catalog.ListAttachments(documentType), reason))
}

func listKinds(attachments []api.AttachmentDef) []string {
	kinds := make([]string, len(attachments))
	for index, attachment := range attachments {
		kinds[index] = attachment.Kind
	}
	return kinds
}

// mapProfileItems returns a pointer to each field of applicant, by item.
func mapProfileItems(applicant *api.Applicant) map[string]*string {
	return map[string]*string{
		profileItemPrefix + "fullName":    &applicant.FullName,
		profileItemPrefix + "nik":         &applicant.NIK,
		profileItemPrefix + "kkNumber":    &applicant.KKNumber,
		profileItemPrefix + "birthDate":   &applicant.BirthDate,
		profileItemPrefix + "village":     &applicant.Village,
		profileItemPrefix + "district":    &applicant.District,
		profileItemPrefix + "addressLine": &applicant.AddressLine,
		profileItemPrefix + "phone":       &applicant.Phone,
	}
}

// mapItemValues returns the form and profile values of a submitted application, by item.
func mapItemValues(data personalData) map[string]string {
	values := map[string]string{}
	for key, value := range data.formData {
		values[fieldItemPrefix+key] = value
	}
	for item, value := range mapProfileItems(data.applicant) {
		values[item] = *value
	}
	return values
}
