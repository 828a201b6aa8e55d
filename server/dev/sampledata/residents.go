package sampledata

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/dev/specimen"
	"lontar/server/internal/auth"
)

var streetNames = []string{"Melati", "Kenanga", "Cempaka", "Flamboyan", "Anggrek", "Kamboja", "Teratai"}

type resident struct {
	person
	profile        api.ProfileInput
	childBirthDate time.Time
	portrait       specimen.Portrait
	actor          auth.Actor
	addressID      uuid.UUID
}

// registerResidents returns the residents by login.
func (l *loader) registerResidents(ctx context.Context, loadTime time.Time) (map[string]*resident, error) {
	districts, err := l.Catalog.ListRegions(ctx)
	if err != nil {
		return nil, err
	}
	residents := map[string]*resident{}
	for index, person := range people {
		residents[person.login] = newResident(person, index, loadTime)
		if err := l.registerResident(ctx, residents[person.login], findPostalCode(districts, person.village)); err != nil {
			return nil, fmt.Errorf("register resident %s: %w", person.login, err)
		}
	}
	return residents, nil
}

func newResident(person person, index int, loadTime time.Time) *resident {
	nikDate := person.birthDate
	if person.login == underageLogin {
		person.birthDate = loadTime.AddDate(-17, 0, 27)
		// His NIK also disagrees with his birth date, so his application has two flags.
		nikDate = person.birthDate.AddDate(0, 0, 10)
	}
	return &resident{
		person: person,
		profile: api.ProfileInput{
			FullName:    person.fullName,
			NIK:         formatNIK(nikDate, person.sex),
			KKNumber:    fmt.Sprintf("3404070101159%03d", index+1),
			BirthDate:   person.birthDate.Format(time.DateOnly),
			District:    person.district,
			Village:     person.village,
			AddressLine: fmt.Sprintf("Jl. %s No. %d, RT %02d RW %02d", streetNames[index%len(streetNames)], 12+index*3, 3+index%5, 5+index%4),
			Phone:       fmt.Sprintf("0812 0000 %04d", index+1),
		},
		childBirthDate: loadTime.AddDate(-person.childAgeYears, -2, -index),
		portrait:       specimen.Portrait{Variant: len(person.fullName), HasLongHair: person.sex == female},
	}
}

func formatNIK(birthDate time.Time, holderSex sex) string {
	day := birthDate.Day()
	if holderSex == female {
		day += 40
	}
	// No district has 9,000 births in a day, so this serial number belongs to nobody.
	return fmt.Sprintf("340407%02d%s9001", day, birthDate.Format("0106"))
}

func findPostalCode(districts api.DistrictList, villageName string) string {
	for _, district := range districts.Items {
		for _, village := range district.Villages {
			if village.Name == villageName {
				return village.PostalCode
			}
		}
	}
	return ""
}

func (l *loader) registerResident(ctx context.Context, r *resident, postalCode string) (err error) {
	if r.actor, err = l.signIn(ctx, r.login+"@example.test"); err != nil {
		return err
	}
	if _, err := l.Accounts.UpdateProfile(ctx, r.actor, r.profile); err != nil {
		return err
	}
	address, err := l.Accounts.CreateAddress(ctx, r.actor, api.AddressInput{
		Label: "Rumah", Recipient: r.fullName, Line: r.profile.AddressLine,
		Village: r.village, District: r.district, PostalCode: postalCode,
	})
	r.addressID = address.ID
	return err
}

func (l *loader) signIn(ctx context.Context, identifier string) (auth.Actor, error) {
	if _, err := l.Auth.RequestCode(ctx, api.CodeRequest{Identifier: identifier}); err != nil {
		return auth.Actor{}, err
	}
	tokens, err := l.Auth.VerifyCode(ctx, api.CodeVerification{Identifier: identifier, Code: l.codeSender.GetLatestCode(identifier)})
	if err != nil {
		return auth.Actor{}, err
	}
	return l.Auth.Authenticate(ctx, tokens.AccessToken)
}
