package notification

import (
	"strings"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
	"lontar/server/internal/locale"
)

// composeStateMessage returns the email or SMS for event. Neither channel is confidential, so the
// only values of the application in it are the reference, the fee and the type's name.
func composeStateMessage(event database.GetNotificationEventRow, office catalog.Office, method api.SignInMethod) (subject, body string) {
	templates := templatesByLanguage[event.Language]
	stateTemplate := templates.states[event.ToState]
	placeholders := strings.NewReplacer(
		"{reference}", *event.Reference,
		"{fee}", locale.FormatRupiah(event.Fee),
		"{typeName}", locale.Localize(event.Definition.Name, event.Language),
	)
	subject = placeholders.Replace(stateTemplate.headline)
	summary := subject + ". " + placeholders.Replace(stateTemplate.instruction)
	if method == api.SignInMethodPhone {
		return subject, summary
	}

	paragraphs := []string{summary, placeholders.Replace(templates.documentLine)}
	if event.ToState == api.StateReadyForPickup {
		hours := locale.FormatOpeningHours(office.Hours, event.Language)
		paragraphs = append(paragraphs, templates.openingHoursHeading+"\n"+strings.Join(hours, "\n"))
	}
	paragraphs = append(paragraphs, formatSignature(office, event.Language), templates.footer)
	return subject, strings.Join(paragraphs, "\n\n")
}

func formatSignature(office catalog.Office, language api.Language) string {
	lines := []string{locale.Localize(office.Name, language), locale.Localize(office.Regency, language)}
	for _, contact := range []*string{&office.Address, office.Phone, office.Email} {
		if contact != nil && *contact != "" {
			lines = append(lines, *contact)
		}
	}
	return strings.Join(lines, "\n")
}
