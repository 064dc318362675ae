package workercontrol

import (
	"math"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/workerprotocol"
)

const (
	// bisectionStepCount narrows a range to below the precision of a float32 parameter.
	bisectionStepCount = 32
	// float32Tolerance allows for a plugin that displays more digits than its float32 arithmetic holds.
	float32Tolerance = 1e-5
)

// textConverter is the part of plugin.Controller that converts between values and text.
type textConverter interface {
	FormatValue(index int, value float64) (string, bool)
	ParseValue(index int, text string) (float64, bool)
}

func (c *controller) parseText(request api.ParamParseRequest, _ workerprotocol.Command) (any, error) {
	loaded, parameter, err := c.findParameter(request.InstanceID, request.Index)
	if err != nil {
		return nil, err
	}
	return api.ParamParseResponse{Value: findValue(loaded.plugin, parameter, request.Text)}, nil
}

// findValue returns a value that the plugin displays as text, or nil. The plugin's parser is only one
// source of candidates, because many read any word as 0, ignore a unit or clamp without saying so.
func findValue(converter textConverter, parameter *api.Parameter, text string) *float64 {
	var candidates []float64
	if value, isParsed := converter.ParseValue(parameter.Index, text); isParsed && !math.IsNaN(value) {
		candidates = append(candidates, value)
	}
	if typed, isNumeric := parseQuantity(text); isNumeric {
		candidates = append(candidates, bisectNumber(converter, parameter, typed.number)...)
	}
	for _, choice := range parameter.Choices {
		candidates = append(candidates, choice.Value)
	}
	for _, candidate := range append(candidates, parameter.Min, parameter.Max, parameter.DefaultValue) {
		value := engine.ConstrainValue(parameter, candidate)
		if display, hasText := converter.FormatValue(parameter.Index, value); hasText && isSameText(display, text) {
			return &value
		}
	}
	return nil
}

// isSameText compares numbers within the rounding of display, and words without regard to case.
func isSameText(display, text string) bool {
	displayed, isDisplayNumeric := parseQuantity(display)
	typed, isTextNumeric := parseQuantity(text)
	if !isDisplayNumeric || !isTextNumeric {
		return strings.EqualFold(strings.TrimSpace(display), strings.TrimSpace(text))
	}
	tolerance := displayed.resolution/2 + float32Tolerance*math.Abs(typed.number)
	return (typed.unit == displayed.unit || typed.unit == "") && math.Abs(typed.number-displayed.number) <= tolerance
}

// bisectNumber returns the center of the values that display number, and then the values just outside
// of them, one of which is the nearest if number falls between two displayed numbers.
func bisectNumber(converter textConverter, parameter *api.Parameter, number float64) []float64 {
	// Text that is not numeric, such as "-inf dB" or "Off", sorts below every number.
	readNumber := func(value float64) float64 {
		display, _ := converter.FormatValue(parameter.Index, value)
		if displayed, isNumeric := parseQuantity(display); isNumeric {
			return displayed.number
		}
		return math.Inf(-1)
	}
	quarterRange, direction := (parameter.Max-parameter.Min)/4, 1.0
	if readNumber(parameter.Min+quarterRange) > readNumber(parameter.Max-quarterRange) {
		direction = -1
	}
	findBoundary := func(isBelow func(difference float64) bool) (below, above float64) {
		below, above = parameter.Min, parameter.Max
		for range bisectionStepCount {
			if middle := (below + above) / 2; isBelow(direction * (readNumber(middle) - number)) {
				below = middle
			} else {
				above = middle
			}
		}
		return below, above
	}
	lowerBound, _ := findBoundary(func(difference float64) bool { return difference < 0 })
	_, upperBound := findBoundary(func(difference float64) bool { return difference <= 0 })
	return []float64{(lowerBound + upperBound) / 2, lowerBound, upperBound}
}
