package receipt_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func submitWithFullName(server *apitest.Server, fullName string) *apitest.Application {
	resident := server.NewResident(func(profile *api.ProfileInput) { profile.FullName = fullName })
	return server.NewApplicationInState(api.StateSubmitted, apitest.WithResident(resident))
}

func requireTextInsideMargins(t *testing.T, content []byte) {
	t.Helper()
	const rightMarginX, bottomMarginY = 552.0, 20.0
	textBounds := listTextBounds(t, content)
	require.NotEmpty(t, textBounds)
	for _, bounds := range textBounds {
		require.Less(t, bounds.Right, rightMarginX)
		require.Greater(t, bounds.Bottom, bottomMarginY)
	}
}

func TestReceiptShowsNameUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, fullName := range []string{"Nur'aini Contoh", "Nur\u2019aini Contoh", "Désirée Nguyễn, S.Pd.", `Ani (Tj) \ <b> 100%s`} {
		require.Contains(t, readEnglishReceipt(t, submitWithFullName(server, fullName)), fullName)
	}
}

func TestCombiningAccentIsComposed(t *testing.T) {
	t.Parallel()
	require.Contains(t, readEnglishReceipt(t, submitWithFullName(apitest.NewServer(t), "Andre\u0301 Contoh")), "Andr\u00e9 Contoh")
}

func TestEmojiIsOmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, emoji := range []string{"🌸", "🌸\uFE0F", "🙏🏽", "🇮🇩", "👩\u200D🏫"} {
		require.Contains(t, readEnglishReceipt(t, submitWithFullName(server, "Siti "+emoji+" Contoh")), "Siti Contoh")
	}
}

func TestNameOfOnlyEmojiIsDrawnAsEmpty(t *testing.T) {
	t.Parallel()
	require.NotContains(t, readEnglishReceipt(t, submitWithFullName(apitest.NewServer(t), "🌸🌸")), "?")
}

func TestStyledLettersAreDrawnAsPlainLetters(t *testing.T) {
	t.Parallel()
	require.Contains(t, readEnglishReceipt(t, submitWithFullName(apitest.NewServer(t), "𝐒𝐢𝐭𝐢 Ｃｏｎｔｏｈ")), "Siti Contoh")
}

func TestLetterMissingFromFontIsDrawnAsQuestionMark(t *testing.T) {
	t.Parallel()
	require.Contains(t, readEnglishReceipt(t, submitWithFullName(apitest.NewServer(t), "Siti 李 Contoh")), "Siti ? Contoh")
}

func TestLongestNameLosesNoCharacter(t *testing.T) {
	t.Parallel()
	text := readEnglishReceipt(t, submitWithFullName(apitest.NewServer(t), strings.Repeat("Ŵ", 500)))

	require.Equal(t, 500, strings.Count(text, "Ŵ"))
}

func TestLongestValuesStayInsideMargins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	longText := strings.Repeat("W", 500)
	server.SaveOffice(func(office *api.OfficeInput) {
		office.Name.ID, office.Regency.ID, office.Address, office.Phone = longText, longText, longText, &longText
	})

	requireTextInsideMargins(t, downloadEnglishReceipt(submitWithFullName(server, longText)))
}

func TestRefundNoteWithManyLinesStaysInsideMargins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateAwaitingPayment)
	refundDue := application.CreateRefundDue()
	server.NewUser(api.RoleAdmin).PostRefund(refundDue.ID, strings.Repeat("W\n", 500)).RequireStatus(http.StatusOK)

	requireTextInsideMargins(t, downloadEnglishReceipt(application))
}

func TestPaidReceiptFitsOnePage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, state := range []api.State{api.StateReadyForPickup, api.StateDelivered} {
		application := server.NewApplicationInState(state, apitest.WithFee(25_000), apitest.WithDocumentCode(api.DocumentCodeKIA))

		require.Contains(t, readEnglishReceipt(t, application), "Page 1 of 1")
	}
}
