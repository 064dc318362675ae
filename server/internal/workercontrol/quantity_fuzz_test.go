package workercontrol

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAcceptedQuantityIsFinite(f *testing.F) {
	for _, text := range []string{"1.2 kHz", "-6,5 dB", "1,000.25ms", "-inf", strings.Repeat("9", 307) + "k"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if parsed, isValid := parseQuantity(text); isValid {
			require.LessOrEqual(t, math.Abs(parsed.number), math.MaxFloat64)
			require.LessOrEqual(t, parsed.resolution, 1000.0)
		}
	})
}
