// Package normalize removes the insignificant differences of typed or pasted text.
package normalize

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const apostrophes = "'’‘ʼ`´"

// CollapseWhitespace trims text and replaces each run of Unicode white space with one space.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// FoldName removes the differences in letter case, spacing, accents, apostrophes, full stops and
// commas between two spellings of a name.
func FoldName(name string) string {
	letters := strings.Map(func(character rune) rune {
		switch {
		case strings.ContainsRune(apostrophes, character), unicode.In(character, unicode.Mn, unicode.Cf):
			return -1
		case character == '.', character == ',', unicode.IsControl(character):
			return ' '
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFD.String(name))
	return CollapseWhitespace(letters)
}

// RemoveSeparators removes the spaces, dots and dashes with which people group a number or a code,
// and the invisible formatting characters that pasted text can carry.
func RemoveSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '.' || unicode.IsSpace(character) || unicode.In(character, unicode.Pd, unicode.Cf) {
			return -1
		}
		return character
	}, text)
}

// TrimOptional removes surrounding white space, and returns nil for a nil or blank text.
func TrimOptional(text *string) *string {
	if text == nil {
		return nil
	}
	return ConvertEmptyToNil(strings.TrimSpace(*text))
}

// ConvertEmptyToNil returns nil for "", which stores as NULL and is omitted from JSON.
func ConvertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
