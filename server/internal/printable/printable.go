// Package printable makes text from peers and plugins safe to show and store.
package printable

import (
	"strings"
	"unicode"
)

// SanitizeText replaces each control character with a space. A terminal would execute them,
// PostgreSQL rejects NUL, and bidirectional controls reorder the surrounding text.
func SanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return ' '
		}
		return character
	}, text)
}
