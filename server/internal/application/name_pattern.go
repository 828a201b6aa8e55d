package application

import (
	"regexp"
	"strings"

	"lontar/server/internal/normalize"
)

// A single trigram matches too many rows.
const minLongWordsToAbbreviate = 2

var (
	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	// pg_trgm extracts a trigram from three letters or digits, or from the start of a word.
	trigramPattern  = regexp.MustCompile(`[\pL\pN]{3}|[^\pL\pN][\pL\pN]`)
	longWordPattern = regexp.MustCompile(`\pL{3}`)
)

// namePatterns are the LIKE patterns of one search term.
type namePatterns struct {
	// complete decides whether a name matches.
	complete string
	// index selects candidates through the trigram index. It matches every name that complete does.
	index string
}

// buildNamePatterns returns the patterns of a search term. A term without a trigram, such as
// punctuation or two letters, is not searchable, because it would scan every application.
//
// An index scan reads the entries of each trigram, and the trigrams of one word select mostly the
// same rows. The index pattern of several words therefore has one trigram per word.
func buildNamePatterns(term string) (patterns namePatterns, isSearchable bool) {
	name := normalize.FoldName(term)
	words := strings.Fields(name)
	patterns.complete = buildCompletePattern(words)
	patterns.index = patterns.complete
	if trigrams := listFirstTrigrams(words); len(trigrams) >= minLongWordsToAbbreviate {
		patterns.index = "%" + strings.Join(trigrams, "%") + "%"
	}
	return patterns, trigramPattern.MatchString(name)
}

// buildCompletePattern allows any text between two long words. That finds a name whose middle part
// was not typed, and omits the trigrams of word boundaries, which have the most index entries.
func buildCompletePattern(words []string) (pattern string) {
	for index, word := range words {
		separator := " "
		if index == 0 || (longWordPattern.MatchString(words[index-1]) && longWordPattern.MatchString(word)) {
			separator = "%"
		}
		pattern += separator + likeEscaper.Replace(word)
	}
	return pattern + "%"
}

// listFirstTrigrams returns the first three consecutive letters of each word that has them.
func listFirstTrigrams(words []string) (trigrams []string) {
	for _, word := range words {
		if trigram := longWordPattern.FindString(word); trigram != "" {
			trigrams = append(trigrams, trigram)
		}
	}
	return trigrams
}
