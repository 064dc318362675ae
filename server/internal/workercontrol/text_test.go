package workercontrol

import (
	"fmt"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

// cutoffConverter maps 0..1 to 20 Hz..20 kHz. Like many plugins, it parses only a leading number.
type cutoffConverter struct{}

func normalizeFrequency(hertz float64) float64 {
	return math.Log(max(hertz, 20)/20) / math.Log(1000)
}

func (cutoffConverter) FormatValue(_ int, value float64) (string, bool) {
	switch hertz := 20 * math.Pow(1000, value); {
	case value == 1:
		return "Off", true
	case hertz < 999.5:
		return fmt.Sprintf("%.0f Hz", hertz), true
	default:
		return fmt.Sprintf("%.2f kHz", hertz/1000), true
	}
}

func (cutoffConverter) ParseValue(_ int, text string) (float64, bool) {
	var hertz float64
	_, _ = fmt.Sscan(text, &hertz)
	return normalizeFrequency(hertz), true
}

var cutoffParameter = &api.Parameter{Kind: api.ParameterKindContinuous, Max: 1}

func TestFindValueReturnsAValueThatDisplaysTheText(t *testing.T) {
	for text, expected := range map[string]string{
		"600 Hz": "600 Hz", "600": "600 Hz", "600.3 Hz": "600 Hz", "1.2 kHz": "1.20 kHz", "1.204 kHz": "1.20 kHz", "1200 Hz": "1.20 kHz", "off": "Off",
	} {
		value := findValue(cutoffConverter{}, cutoffParameter, text)
		require.NotNil(t, value, text)
		display, _ := cutoffConverter{}.FormatValue(0, *value)
		assert.Equal(t, expected, display, text)
	}
}

func TestFindValueRejectsTextThatThePluginWouldMisread(t *testing.T) {
	for _, text := range []string{"loud", "99999 Hz", "5 Hz", "600 dB", ""} {
		assert.Nil(t, findValue(cutoffConverter{}, cutoffParameter, text), text)
	}
}

func TestCurveSpacesDisplayedNumbersEvenlyAcrossAUnitChange(t *testing.T) {
	startValue, endValue := normalizeFrequency(200), normalizeFrequency(1000)
	for _, span := range [][2]float64{{startValue, endValue}, {endValue, startValue}} {
		format := func(position float64) (string, bool) {
			return cutoffConverter{}.FormatValue(0, span[0]+position*(span[1]-span[0]))
		}
		positions := computeCurve(format)
		require.Len(t, positions, curveValueCount)
		midpoint, _ := format(positions[50])
		assert.Equal(t, "600 Hz", midpoint)
		assert.Equal(t, []float64{0, 1}, []float64{positions[0], positions[100]})
		assert.IsIncreasing(t, positions)
	}
}

func TestCurveIsOmittedUnlessTheTextIsNumericMonotonicAndNonlinear(t *testing.T) {
	for name, format := range map[string]func(float64) string{
		"linear":        func(position float64) string { return fmt.Sprintf("%.1f %%", 100*position) },
		"words":         func(float64) string { return "Saw" },
		"constant":      func(float64) string { return "3 dB" },
		"not monotonic": func(position float64) string { return fmt.Sprint(math.Abs(position - 0.3)) },
	} {
		assert.Nil(t, computeCurve(func(position float64) (string, bool) { return format(position), true }), name)
	}
}

func TestParseQuantityNormalizesUnitsAndSeparators(t *testing.T) {
	for text, expected := range map[string]quantity{
		"1.25 kHz": {1250, "hz", 10},
		"1,200 Hz": {1200, "hz", 1},
		"-6,5dB":   {-6.5, "db", 0.1},
		"250 ms":   {0.25, "s", 0.001},
	} {
		actual, isNumeric := parseQuantity(text)
		assert.True(t, isNumeric, text)
		assert.Equal(t, expected, actual, text)
	}
}
