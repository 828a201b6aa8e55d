package locale_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

func TestLocalizeReturnsTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	text := api.LocalizedText{ID: "Kartu Keluarga", En: new("Family card")}

	assert.Equal(t, "Kartu Keluarga", locale.Localize(text, api.LanguageID))
	assert.Equal(t, "Family card", locale.Localize(text, api.LanguageEn))
}

func TestLocalizeReturnsIndonesianWithoutATranslation(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Kartu Keluarga", locale.Localize(api.LocalizedText{ID: "Kartu Keluarga"}, api.LanguageEn))
}
