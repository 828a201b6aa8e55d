package application

import (
	"regexp"
	"strings"

	"lontar/server/internal/normalize"
)

var (
	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	// pg_trgm extracts a trigram from three letters or digits, or from the start of a word.
	trigramPattern  = regexp.MustCompile(`[\pL\pN]{3}|[^\pL\pN][\pL\pN]`)
	longWordPattern = regexp.MustCompile(`\pL{3}`)
)

// buildNamePattern returns the LIKE pattern of a search term. A term without a trigram, such as
// punctuation or two letters, is not searchable, because it would scan every application.
//
// Any text may stand between two long words. That finds a name whose middle part was not typed,
// and omits the trigrams of word boundaries, which have the most index entries.
func buildNamePattern(term string) (pattern string, isSearchable bool) {
	name := normalize.FoldName(term)
	words := strings.Fields(name)
	for index, word := range words {
		separator := " "
		if index == 0 || (longWordPattern.MatchString(words[index-1]) && longWordPattern.MatchString(word)) {
			separator = "%"
		}
		pattern += separator + likeEscaper.Replace(word)
	}
	return pattern + "%", trigramPattern.MatchString(name)
}
