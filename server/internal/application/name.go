package application

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lontar/server/internal/whitespace"
)

const apostrophes = "'’‘ʼ`´"

// normalizeName removes the differences in letter case, spacing, accents and apostrophes
// between two spellings of a name.
func normalizeName(name string) string {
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
	return whitespace.Collapse(letters)
}
