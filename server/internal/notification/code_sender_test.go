package notification_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/notification"
)

func captureCodeMessage(t *testing.T, language api.Language) fakes.Message {
	sender := &fakes.MessageSender{Logger: slog.New(slog.DiscardHandler)}
	require.NoError(t, notification.CodeSender{Sender: sender}.SendCode(t.Context(), "+6281234567890", "012345", language))
	messages := sender.ListMessages("+6281234567890")
	require.Len(t, messages, 1)
	return messages[0]
}

func TestCodeMessageStatesCodeAndLifetimeInLanguage(t *testing.T) {
	t.Parallel()
	for language, expectedText := range map[api.Language]string{
		api.LanguageID: "012345\n\nBerlaku 10 menit.",
		api.LanguageEn: "012345\n\nIt is valid for 10 minutes.",
	} {
		require.Contains(t, captureCodeMessage(t, language).Body, expectedText)
	}
}

func TestCodeMessageFitsOneSMS(t *testing.T) {
	t.Parallel()
	for _, language := range []api.Language{api.LanguageID, api.LanguageEn} {
		require.Regexp(t, `^[[:ascii:]]{1,160}$`, captureCodeMessage(t, language).Body)
	}
}
