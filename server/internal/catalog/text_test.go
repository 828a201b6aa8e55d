package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

func TestLocalizeReturnsTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	text := api.LocalizedText{ID: "Kartu Keluarga", En: new("Family card")}

	assert.Equal(t, "Kartu Keluarga", catalog.Localize(text, api.LanguageID))
	assert.Equal(t, "Family card", catalog.Localize(text, api.LanguageEn))
}

func TestLocalizeReturnsIndonesianWithoutATranslation(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "Kartu Keluarga", catalog.Localize(api.LocalizedText{ID: "Kartu Keluarga"}, api.LanguageEn))
}
