package notification

import (
	"context"
	"fmt"

	"lontar/server/api"
	"lontar/server/internal/auth"
)

// Each body is ASCII and at most 160 characters long, so it costs one SMS.
var codeMessages = map[api.Language]struct{ subject, bodyFormat string }{
	api.LanguageID: {
		subject: "Kode masuk Lontar",
		bodyFormat: "Kode masuk Lontar Anda: %s\n\n" +
			"Berlaku %d menit. Jangan berikan kepada siapa pun, termasuk petugas. Abaikan jika Anda tidak memintanya.",
	},
	api.LanguageEn: {
		subject: "Your Lontar sign-in code",
		bodyFormat: "Your Lontar sign-in code: %s\n\n" +
			"It is valid for %d minutes. Do not share it, even with an officer. Ignore it if you did not ask for it.",
	},
}

// CodeSender is the auth.CodeSender that sends the code message through an email or SMS Sender.
type CodeSender struct {
	Sender Sender
}

// SendCode sends code to identifier in language.
func (s CodeSender) SendCode(ctx context.Context, identifier, code string, language api.Language) error {
	text := codeMessages[language]
	body := fmt.Sprintf(text.bodyFormat, code, int(auth.CodeLifetime.Minutes()))
	return s.Sender.SendMessage(ctx, identifier, text.subject, body)
}
