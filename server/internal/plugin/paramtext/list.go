// Package paramtext describes the parameters of plugins that convert their own values to and from text,
// as VST3 and CLAP plugins do.
package paramtext

import (
	"math"
	"slices"
	"strings"
	"unicode"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/paramsync"
)

// Converter calls a plugin's text conversion. index is always valid.
type Converter interface {
	ConvertToText(index int, value float64) (string, bool)
	ConvertFromText(index int, text string) (float64, bool)
}

// List implements the parameter methods of plugin.Plugin.
type List struct {
	converter    Converter
	descriptions []api.Parameter
	// Values has the described parameters first. Hidden ones can follow.
	Values *paramsync.Table
}

// NewList returns a list with visibleCount empty descriptions, which Describe fills.
func NewList(converter Converter, visibleCount, hiddenCount int) *List {
	return &List{converter: converter, descriptions: make([]api.Parameter, visibleCount), Values: paramsync.NewTable(visibleCount + hiddenCount)}
}

// Describe sets the description at description.Index. It turns an integer parameter into a toggle or a
// choice if the plugin's text for its steps says so.
func (l *List) Describe(description api.Parameter) {
	description.DefaultValue = clampValue(description, description.DefaultValue)
	if description.Kind == api.ParameterKindInteger {
		description.Kind, description.Choices = classifySteps(description, l.converter)
	}
	l.descriptions[description.Index] = description
}

// SetParameter implements plugin.Processor.
func (l *List) SetParameter(index int, value float64) {
	if l.isVisible(index) {
		l.Values.SetFromHost(index, value)
	}
}

// ListParameters implements plugin.Controller.
func (l *List) ListParameters() []api.Parameter {
	parameters := slices.Clone(l.descriptions)
	for index := range parameters {
		parameter := &parameters[index]
		parameter.Value = clampValue(*parameter, l.Values.Value(index))
		if text, hasText := l.FormatValue(index, parameter.Value); hasText {
			parameter.Display = &text
		}
	}
	return parameters
}

// FormatValue implements plugin.Controller. The text of a number ends with the parameter's unit.
func (l *List) FormatValue(index int, value float64) (string, bool) {
	if !l.isVisible(index) {
		return "", false
	}
	text, hasText := l.converter.ConvertToText(index, value)
	if text = strings.TrimSpace(text); !hasText || text == "" {
		return "", false
	}
	if numberPattern.MatchString(text) {
		text = strings.TrimSpace(shortenNumber(text) + " " + l.descriptions[index].Unit)
	}
	return text, true
}

// ParseValue implements plugin.Controller.
func (l *List) ParseValue(index int, text string) (float64, bool) {
	if !l.isVisible(index) {
		return 0, false
	}
	description := l.descriptions[index]
	text = strings.TrimSpace(text)
	for _, choice := range description.Choices {
		if strings.EqualFold(choice.Label, text) {
			return choice.Value, true
		}
	}
	if number := strings.TrimSpace(strings.TrimSuffix(text, description.Unit)); numberPattern.MatchString(number) {
		text = number
	}
	value, isParsed := l.converter.ConvertFromText(index, text)
	if !isParsed || math.IsNaN(value) {
		return 0, false
	}
	value = clampValue(description, value)
	// Many plugins read any word as 0, so a word counts only if the plugin shows it for the result.
	if !strings.ContainsFunc(text, unicode.IsDigit) {
		shownText, _ := l.FormatValue(index, value)
		return value, text != "" && strings.HasPrefix(strings.ToLower(shownText), strings.ToLower(text))
	}
	return value, true
}

// TakeValueChanges returns the visible parameters that the plugin changed since the previous call.
func (l *List) TakeValueChanges() []plugin.ValueChange {
	var changes []plugin.ValueChange
	for _, change := range l.Values.TakeHostChanges() {
		if l.isVisible(change.Index) {
			change.Value = clampValue(l.descriptions[change.Index], change.Value)
			changes = append(changes, change)
		}
	}
	return changes
}

func (l *List) isVisible(index int) bool {
	return index >= 0 && index < len(l.descriptions)
}

func clampValue(description api.Parameter, value float64) float64 {
	return plugin.ClampValue(value, description.Min, description.Max)
}
