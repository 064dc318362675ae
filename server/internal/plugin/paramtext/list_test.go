package paramtext

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
)

// fakeConverter shows labels[value] and, like atof, reads text that is not a number as 0.
type fakeConverter struct{ labels []string }

func (c fakeConverter) ConvertToText(_ int, value float64) (string, bool) {
	return c.labels[int(value)], true
}

func (fakeConverter) ConvertFromText(_ int, text string) (float64, bool) {
	value, _ := strconv.ParseFloat(text, 64)
	return value, true
}

func newTestList(kind api.ParameterKind, labels ...string) *List {
	list := NewList(fakeConverter{labels}, 1, 0)
	list.Describe(api.Parameter{Kind: kind, Unit: "dB", Max: float64(len(labels) - 1)})
	return list
}

func TestStepLabelsDecideTheKind(t *testing.T) {
	for _, testCase := range []struct {
		labels   []string
		expected api.ParameterKind
	}{
		{[]string{"0", "1"}, api.ParameterKindToggle},
		{[]string{"Off", "On"}, api.ParameterKindToggle},
		{[]string{"Saw", "Square"}, api.ParameterKindChoice},
		{[]string{"12 dB", "24 dB", "48 dB"}, api.ParameterKindChoice},
		{[]string{"0 st", "1 st", "2 st"}, api.ParameterKindInteger},
	} {
		list := newTestList(api.ParameterKindInteger, testCase.labels...)

		assert.Equal(t, testCase.expected, list.ListParameters()[0].Kind, testCase.labels)
	}
}

func TestFormatValueCompletesOnlyBareNumbers(t *testing.T) {
	for pluginText, expected := range map[string]string{"-6.000000": "-6 dB", "1.50": "1.50 dB", "3 dB": "3 dB", "Off": "Off"} {
		text, _ := newTestList(api.ParameterKindContinuous, pluginText).FormatValue(0, 0)

		assert.Equal(t, expected, text)
	}
}

func TestParseValueAcceptsUnitsAndShownWordsAndClamps(t *testing.T) {
	list := newTestList(api.ParameterKindContinuous, "-inf", "1", "2")
	for text, expected := range map[string]float64{"1 dB": 1, "-INF": 0, "99": 2} {
		value, isParsed := list.ParseValue(0, text)

		assert.True(t, isParsed, text)
		assert.Equal(t, expected, value, text)
	}
}

func TestParseValueRefusesAWordThatThePluginReadsAsZero(t *testing.T) {
	_, isParsed := newTestList(api.ParameterKindContinuous, "0", "1").ParseValue(0, "loud")

	assert.False(t, isParsed)
}
