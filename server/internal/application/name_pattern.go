package application

import (
	"regexp"
	"strings"

	"lontar/server/internal/normalize"
)

// With fewer long words, one trigram of each matches too many rows.
const minLongWordsToAbbreviate = 3

var (
	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	// pg_trgm extracts a trigram from three letters or digits, or from the start of a word.
	trigramPattern  = regexp.MustCompile(`[\pL\pN]{3}|[^\pL\pN][\pL\pN]`)
	longWordPattern = regexp.MustCompile(`\pL{3}`)
)

// namePatterns are the LIKE patterns of one search term.
type namePatterns struct {
	// index selects rows through the trigram index.
	index string
	// filter is the complete pattern where index is abbreviated, and otherwise nil.
	filter *string
}

// buildNamePatterns returns the patterns of a search term. A term without a trigram, such as
// punctuation or two letters, is not searchable, because it would scan every application.
//
// An index scan reads the entries of each trigram, and the trigrams of one word select mostly the
// same rows. The index pattern of a full name therefore has one trigram per word.
func buildNamePatterns(term string) (patterns namePatterns, isSearchable bool) {
	name := normalize.FoldName(term)
	words := strings.Fields(name)
	completePattern := buildCompletePattern(words)
	if trigrams := listFirstTrigrams(words); len(trigrams) >= minLongWordsToAbbreviate {
		return namePatterns{index: "%" + strings.Join(trigrams, "%") + "%", filter: &completePattern}, true
	}
	return namePatterns{index: completePattern}, trigramPattern.MatchString(name)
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
