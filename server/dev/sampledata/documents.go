package sampledata

import (
	"fmt"
	"strings"

	"lontar/server/dev/specimen"
)

const (
	printedDateLayout = "02-01-2006"
	regencyIssuer     = "KABUPATEN SUKAMAJU"
	hospitalIssuer    = "RUMAH SAKIT UMUM DAERAH SUKAMAJU"
)

func (r *scenarioRun) describeAttachment(kind string) specimen.Document {
	switch kind {
	case "familyCard":
		return r.describeFamilyCard()
	case "identityCard", "parentIdentityCard":
		return r.describeIdentityCard()
	case "birthCertificate":
		return r.describeBirthCertificate()
	case "birthNotice":
		return r.newLetter(hospitalIssuer, "KETERANGAN KELAHIRAN", r.listBirthDetails())
	case "deathNotice":
		return r.newLetter(hospitalIssuer, "KETERANGAN KEMATIAN", r.listDeathDetails())
	case "marriageCertificate":
		return r.newCertificate("AKTA PERKAWINAN", []specimen.Detail{
			{Label: "Nama suami", Value: r.resident.getParentName(male)},
			{Label: "Nama istri", Value: r.resident.getParentName(female)},
			{Label: "Tempat pencatatan", Value: "Kecamatan " + r.resident.district},
		})
	case "policeReport":
		return r.newLetter("KEPOLISIAN SEKTOR SUKAMAJU", "LAPORAN KEHILANGAN", append(r.listHolderDetails(),
			specimen.Detail{Label: "Dokumen yang hilang", Value: r.documentType.Name.ID},
			specimen.Detail{Label: "Perkiraan tempat", Value: "Pasar " + r.resident.district},
		))
	case "proofOfChange":
		return r.newLetter("KANTOR DESA "+strings.ToUpper(r.resident.village), "KETERANGAN PEKERJAAN", append(r.listHolderDetails(),
			specimen.Detail{Label: "Pekerjaan saat ini", Value: r.resident.occupation},
		))
	default:
		document := r.describeReplacedDocument()
		document.IsStained = kind == "damagedDocument"
		return document
	}
}

// describeReplacedDocument returns the document that the application asks to replace or amend.
func (r *scenarioRun) describeReplacedDocument() specimen.Document {
	switch r.typeIndex {
	case identityCard:
		return r.describeIdentityCard()
	case familyCard:
		return r.describeFamilyCard()
	case childCard:
		return r.describeChildCard()
	default:
		return r.describeBirthCertificate()
	}
}

func (r *scenarioRun) describeBirthCertificate() specimen.Document {
	document := r.newCertificate("AKTA KELAHIRAN", r.listBirthDetails())
	document.Number = r.resident.getBirthCertificateNumber()
	return document
}

func (r *scenarioRun) newLetter(issuer, title string, details []specimen.Detail) specimen.Document {
	return specimen.Document{
		Layout: specimen.LayoutLetter, Palette: specimen.PaletteWhite,
		Issuer: issuer, Title: title, Number: fmt.Sprintf("No. 9%03d/CONTOH", r.serialNumber), Details: details,
	}
}

func (r *scenarioRun) newCertificate(title string, details []specimen.Detail) specimen.Document {
	document := r.newLetter(regencyIssuer, title, details)
	document.Palette = specimen.PaletteYellow
	return document
}

func (r *scenarioRun) listHolderDetails() []specimen.Detail {
	return []specimen.Detail{
		{Label: "Nama", Value: r.resident.fullName},
		{Label: "NIK", Value: r.resident.profile.NIK},
		{Label: "Alamat", Value: r.resident.profile.AddressLine},
	}
}

func (r *scenarioRun) listBirthDetails() []specimen.Detail {
	return []specimen.Detail{
		{Label: "Nama anak", Value: r.resident.childName},
		{Label: "Tempat lahir", Value: "Sukamaju"},
		{Label: "Tanggal lahir", Value: r.resident.childBirthDate.Format(printedDateLayout)},
		{Label: "Nama ibu", Value: r.resident.getParentName(female)},
		{Label: "Nama ayah", Value: r.resident.getParentName(male)},
	}
}

func (r *scenarioRun) listDeathDetails() []specimen.Detail {
	return []specimen.Detail{
		{Label: "Nama", Value: r.formData["deceasedName"]},
		{Label: "Tanggal meninggal", Value: r.formData["deathDate"]},
		{Label: "Tempat meninggal", Value: r.formData["deathPlace"]},
		{Label: "Pelapor", Value: r.resident.fullName},
	}
}
