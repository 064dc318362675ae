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

// brailleBlank is invisible, although Unicode classifies it as a symbol.
const brailleBlank = '\u2800'

// HasVisibleCharacter reports whether text has more than spaces, controls and default-ignorable code points.
func HasVisibleCharacter(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		return character != brailleBlank &&
			!unicode.In(character, unicode.Z, unicode.Cc, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
	})
}
