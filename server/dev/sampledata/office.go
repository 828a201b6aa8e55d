package sampledata

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"time"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
)

// Indexes of the default document types.
const (
	identityCard = iota
	familyCard
	childCard
	birthCertificate
	deathCertificate
	movingLetter
)

//go:embed regions.csv
var regionsCSV string

var feesByTypeIndex = map[int]int{identityCard: 25_000, movingLetter: 10_000}

var officerInputs = []api.StaffInput{
	{Identifier: "officer@example.test", FullName: "Budi Santoso", Role: api.RoleOfficer},
	{Identifier: "officer2@example.test", FullName: "Ratna Dewi", Role: api.RoleOfficer},
}

var officeTimeZone = time.FixedZone("Asia/Jakarta", 7*60*60)

const openingHour = 8

var closingHours = map[time.Weekday]int{
	time.Monday: 15, time.Tuesday: 15, time.Wednesday: 15, time.Thursday: 15, time.Friday: 11,
}

var holidayNames = map[string]string{
	"01-01": "Tahun Baru", "05-01": "Hari Buruh", "08-17": "Hari Kemerdekaan", "12-25": "Hari Natal",
}

func isOfficeOpen(at time.Time) bool {
	_, isHoliday := holidayNames[at.Format("01-02")]
	return !isHoliday && at.Hour() >= openingHour && at.Hour() < closingHours[at.Weekday()]
}

func (l *loader) setUpOffice(ctx context.Context, year int) error {
	member, err := l.Accounts.CreateAdministrator(ctx, "admin@example.test", "Sri Handayani")
	if err != nil {
		return err
	}
	administrator := auth.Actor{UID: member.UID, Role: member.Role}
	for _, input := range officerInputs {
		officer, err := l.Accounts.CreateStaffMember(ctx, administrator, input)
		if err != nil {
			return err
		}
		l.officers = append(l.officers, auth.Actor{UID: officer.UID, Role: officer.Role})
	}
	if _, err := l.Catalog.UpdateOffice(ctx, administrator, buildOfficeInput(year)); err != nil {
		return err
	}
	if _, err := l.Catalog.ImportRegions(ctx, strings.NewReader(regionsCSV)); err != nil {
		return err
	}
	return l.setFees(ctx, administrator)
}

func (l *loader) setFees(ctx context.Context, administrator auth.Actor) error {
	documentTypes, err := l.Catalog.ListDocumentTypes(ctx, administrator)
	if err != nil {
		return err
	}
	l.documentTypes = documentTypes.Items
	for typeIndex, fee := range feesByTypeIndex {
		input := catalog.ConvertToInput(l.documentTypes[typeIndex])
		input.Fee = fee
		if _, err := l.Catalog.UpdateDocumentType(ctx, administrator, l.documentTypes[typeIndex].ID, input); err != nil {
			return err
		}
	}
	return nil
}

func buildOfficeInput(year int) api.OfficeInput {
	input := api.OfficeInput{
		Name:     api.LocalizedText{ID: "Dinas Kependudukan dan Pencatatan Sipil", En: new("Civil Registration Office")},
		Regency:  api.LocalizedText{ID: "Kabupaten Sukamaju", En: new("Sukamaju Regency")},
		Address:  "Jl. Merdeka No. 17, Sukamaju 55511",
		Phone:    new("0274 000 170"),
		Email:    new("dukcapil@sukamaju.example"),
		TimeZone: officeTimeZone.String(),
	}
	for monthAndDay, name := range holidayNames {
		input.Holidays = append(input.Holidays, api.Holiday{Date: fmt.Sprintf("%d-%s", year, monthAndDay), Name: name})
	}
	for weekday := time.Monday; weekday <= time.Friday; weekday++ {
		input.Hours = append(input.Hours, api.OpeningHours{
			Weekday: int(weekday),
			Opens:   fmt.Sprintf("%02d:00", openingHour),
			Closes:  fmt.Sprintf("%02d:00", closingHours[weekday]),
		})
	}
	return input
}
