// Package whitespace normalizes the spacing of typed or pasted text.
package whitespace

import "strings"

// Collapse trims text and replaces each run of Unicode whitespace with one space.
func Collapse(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
