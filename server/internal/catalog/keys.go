package catalog

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"lontar/server/api"
	"lontar/server/internal/locale"
	"lontar/server/internal/normalize"
)

// maxKeyStemLength leaves room for a numeric suffix within the contract's 64 characters.
const maxKeyStemLength = 60

var keyWordPattern = regexp.MustCompile(`[a-z0-9]+`)

// keySet holds the field keys, attachment kinds or option values that are in use.
type keySet map[string]bool

// generateKey adds and returns an unused camelCase key derived from label.
func (keys keySet) generateKey(label api.LocalizedText, prefix string) string {
	stem := buildKeyStem(locale.Localize(label, api.LanguageEn), prefix)
	key := stem
	for suffix := 2; keys[key]; suffix++ {
		key = stem + strconv.Itoa(suffix)
	}
	keys[key] = true
	return key
}

// buildKeyStem uses prefix only when the stem would not start with a letter.
func buildKeyStem(label, prefix string) string {
	words := keyWordPattern.FindAllString(normalize.FoldName(label), -1)
	if len(words) == 0 || unicode.IsDigit(rune(words[0][0])) {
		words = slices.Insert(words, 0, prefix)
	}
	stem := words[0]
	for _, word := range words[1:] {
		stem += strings.ToUpper(word[:1]) + word[1:]
	}
	return stem[:min(len(stem), maxKeyStemLength)]
}
