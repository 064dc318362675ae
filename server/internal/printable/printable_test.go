package printable

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInvisibleTextHasNoVisibleCharacter(t *testing.T) {
	for _, text := range []string{"", " \t", "\u200b \u2060", "\u00ad", "\u3164", "\ufe0f", "\u2800", "\U000e0041"} {
		assert.False(t, HasVisibleCharacter(text), "%+q", text)
	}
}

func TestLettersAndEmojiAreVisible(t *testing.T) {
	for _, text := range []string{"\u200bA", "عود", "残響", "🎹"} {
		assert.True(t, HasVisibleCharacter(text), "%+q", text)
	}
}
