package sampledata

import (
	"time"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

var (
	deceasedNames        = []string{"Harjo Sumarto", "Suminah", "Karto Wiyono", "Painem"}
	destinationAddresses = []string{
		"Jl. Mawar No. 8, Mekarsari, Sukajaya, Kota Harapan",
		"Jl. Pelita No. 21, Tanjungsari, Sukamakmur, Kabupaten Sentosa",
	}
)

// buildFormData fills each field that the type asks for the scenario's reason.
func (r *scenarioRun) buildFormData(lastStepTime time.Time) api.FormData {
	valuesByKey := api.FormData{
		"birthPlace":             "Sukamaju",
		"maritalStatus":          r.resident.getMaritalStatus(),
		"occupation":             r.resident.occupation,
		"headOfFamily":           r.resident.getHeadOfFamily(),
		"memberName":             r.resident.fullName,
		"amendedField":           "occupation",
		"newValue":               r.resident.occupation,
		"childName":              r.resident.childName,
		"childSex":               string(male),
		"childBirthDate":         r.resident.childBirthDate.Format(time.DateOnly),
		"birthCertificateNumber": r.resident.getBirthCertificateNumber(),
		"motherName":             r.resident.getParentName(female),
		"fatherName":             r.resident.getParentName(male),
		"deceasedName":           deceasedNames[r.serialNumber%len(deceasedNames)],
		"deathDate":              lastStepTime.AddDate(0, 0, -20).Format(time.DateOnly),
		"deathPlace":             "RSUD Sukamaju",
		"destinationAddress":     destinationAddresses[r.serialNumber%len(destinationAddresses)],
		"movingReason":           "work",
		"movingPersonCount":      "1",
	}
	formData := api.FormData{}
	for _, field := range catalog.SelectFields(r.documentType, r.reason) {
		formData[field.Key] = valuesByKey[field.Key]
	}
	return formData
}

func (p person) getMaritalStatus() string {
	if p.spouseName == "" {
		return catalog.MaritalStatusSingle
	}
	return catalog.MaritalStatusMarried
}

func (p person) getHeadOfFamily() string {
	if p.spouseName == "" {
		return p.fullName
	}
	return p.getParentName(male)
}

func (p person) getParentName(parentSex sex) string {
	if p.sex == parentSex {
		return p.fullName
	}
	return p.spouseName
}

func (r *resident) getBirthCertificateNumber() string {
	return "3404-LU-" + r.childBirthDate.AddDate(0, 0, 14).Format("02012006") + "-9001"
}
