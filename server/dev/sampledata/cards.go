package sampledata

import "lontar/server/dev/specimen"

func (r *scenarioRun) describeIdentityCard() specimen.Document {
	return specimen.Document{
		Layout: specimen.LayoutCard, Palette: specimen.PaletteBlue, Portrait: r.resident.portrait,
		Issuer: regencyIssuer, Title: "KARTU TANDA PENDUDUK", Number: "NIK " + r.resident.profile.NIK,
		Details: []specimen.Detail{
			{Label: "Nama", Value: r.resident.fullName},
			{Label: "Tempat lahir", Value: "Sukamaju"},
			{Label: "Tanggal lahir", Value: r.resident.birthDate.Format(printedDateLayout)},
			{Label: "Alamat", Value: r.resident.profile.AddressLine},
			{Label: "Desa", Value: r.resident.village},
			{Label: "Kecamatan", Value: r.resident.district},
		},
	}
}

func (r *scenarioRun) describeChildCard() specimen.Document {
	return specimen.Document{
		Layout: specimen.LayoutCard, Palette: specimen.PalettePink, Portrait: specimen.Portrait{Variant: r.serialNumber},
		Issuer: regencyIssuer, Title: "KARTU IDENTITAS ANAK", Number: "NIK " + formatNIK(r.resident.childBirthDate, male),
		Details: r.listBirthDetails(),
	}
}

func (r *scenarioRun) describeFamilyCard() specimen.Document {
	return specimen.Document{
		Layout: specimen.LayoutTable, Palette: specimen.PaletteGreen, Portrait: r.resident.portrait,
		Issuer: regencyIssuer, Title: "KARTU KELUARGA", Number: "No. " + r.resident.profile.KKNumber,
		Details: []specimen.Detail{
			{Label: "Kepala keluarga", Value: r.resident.getHeadOfFamily()},
			{Label: "Alamat", Value: r.resident.profile.AddressLine},
			{Label: "Desa, kecamatan", Value: r.resident.village + ", " + r.resident.district},
		},
		Table: r.resident.buildFamilyTable(),
	}
}

func (r *resident) buildFamilyTable() [][4]string {
	ownRole, spouseRole, spouseSex := "Kepala keluarga", "Istri", female
	if r.getHeadOfFamily() != r.fullName {
		ownRole, spouseRole, spouseSex = spouseRole, ownRole, male
	}
	table := [][4]string{
		{"Nama lengkap", "NIK", "Tanggal lahir", "Hubungan"},
		{r.fullName, r.profile.NIK, r.birthDate.Format(printedDateLayout), ownRole},
	}
	if r.spouseName != "" {
		birthDate := r.birthDate.AddDate(0, -5, -9)
		table = append(table, [4]string{r.spouseName, formatNIK(birthDate, spouseSex), birthDate.Format(printedDateLayout), spouseRole})
	}
	if r.childName != "" {
		table = append(table, [4]string{r.childName, formatNIK(r.childBirthDate, male), r.childBirthDate.Format(printedDateLayout), "Anak"})
	}
	return table
}
