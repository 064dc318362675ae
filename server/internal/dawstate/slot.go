package dawstate

import (
	"cmp"
	"math"
	"slices"

	"plughop/server/api"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/plugin"
)

const (
	// zeroOffsetFraction gives a logarithmic range that starts at 0 three decades, as the app's knobs have.
	zeroOffsetFraction = 0.001
	// maxStepCount keeps a DAW from listing every step of a wide integer range.
	maxStepCount = 4096
	// positionTolerance covers a DAW that keeps normalized values as float32.
	positionTolerance = 1e-7
)

var logarithmicUnits = []string{"Hz", "kHz", "ms", "s"}

// Slot maps a parameter's values to positions in 0..1, which the DAW automates. It is saved, so that the
// DAW shows names and values while the host is away. It is never modified.
type Slot struct {
	ParameterID   string  `json:"parameterId"`
	Name          string  `json:"name"`
	Unit          string  `json:"unit,omitempty"`
	Min           float64 `json:"min"`
	Max           float64 `json:"max"`
	DefaultValue  float64 `json:"defaultValue"`
	IsInteger     bool    `json:"isInteger,omitempty"`
	IsLogarithmic bool    `json:"isLogarithmic,omitempty"`
	// Steps lists the values of a toggle or a choice, at evenly spaced positions.
	Steps []Step `json:"steps,omitempty"`
}

// Step is a value with a name.
type Step struct {
	Value float64 `json:"value"`
	Label string  `json:"label"`
}

// NewSlot gives frequencies and times a logarithmic taper.
func NewSlot(parameter api.Parameter) *Slot {
	slot := &Slot{
		ParameterID:  parameter.ID,
		Name:         cmp.Or(parameter.Name, parameter.ID),
		Unit:         parameter.Unit,
		Min:          parameter.Min,
		Max:          parameter.Max,
		DefaultValue: parameter.DefaultValue,
	}
	switch {
	case parameter.Kind == api.ParameterKindContinuous:
		// A normalized parameter already has the plugin's own curve.
		isNormalized := parameter.Display != nil && parameter.Min == 0 && parameter.Max == 1
		prefersLogarithmic := parameter.IsLogarithmic || slices.Contains(logarithmicUnits, parameter.Unit)
		slot.IsLogarithmic = prefersLogarithmic && !isNormalized && parameter.Min >= 0 && parameter.Max > parameter.Min
	case parameter.Kind == api.ParameterKindToggle:
		slot.Steps = []Step{{parameter.Min, "Off"}, {parameter.Max, "On"}}
	case parameter.Kind == api.ParameterKindChoice && len(parameter.Choices) > 0:
		for _, choice := range parameter.Choices {
			slot.Steps = append(slot.Steps, Step{choice.Value, choice.Label})
		}
	default:
		slot.IsInteger = true
	}
	return slot
}

// IsSamePosition reports whether two positions differ by rounding only.
func IsSamePosition(first, second float64) bool {
	return math.Abs(first-second) <= positionTolerance
}

// IsPositionOf reports whether position stands for value.
func (s *Slot) IsPositionOf(position, value float64) bool {
	return IsSamePosition(position, s.ConvertToPosition(value)) || s.ConvertToValue(position) == value
}

// ConvertToValue returns a finite value for any position.
func (s *Slot) ConvertToValue(position float64) float64 {
	position = plugin.ClampValue(position, 0, 1)
	value := (1-position)*s.Min + position*s.Max
	switch {
	case len(s.Steps) > 0:
		return s.Steps[int(math.Round(position*float64(len(s.Steps)-1)))].Value
	case s.IsInteger:
		value = math.Round(value)
	case s.IsLogarithmic && position > 0 && position < 1:
		offset := s.getLogarithmOffset()
		value = (s.Min+offset)*math.Pow((s.Max+offset)/(s.Min+offset), position) - offset
	}
	return plugin.ClampValue(value, s.Min, s.Max)
}

// ConvertToPosition returns a position in 0..1 for any value.
func (s *Slot) ConvertToPosition(value float64) float64 {
	position := (value - s.Min) / (s.Max - s.Min)
	switch {
	case len(s.Steps) > 0:
		nearest := slices.MinFunc(s.Steps, func(a, b Step) int { return cmp.Compare(math.Abs(a.Value-value), math.Abs(b.Value-value)) })
		position = float64(slices.Index(s.Steps, nearest)) / float64(len(s.Steps)-1)
	case s.IsLogarithmic:
		offset := s.getLogarithmOffset()
		position = math.Log((value+offset)/(s.Min+offset)) / math.Log((s.Max+offset)/(s.Min+offset))
	}
	return plugin.ClampValue(position, 0, 1)
}

// Describe returns what the plugin needs to show the slot.
func (s *Slot) Describe() dawprotocol.SlotDescription {
	description := dawprotocol.SlotDescription{
		DefaultValue:    s.ConvertToPosition(s.DefaultValue),
		Minimum:         s.Min,
		Maximum:         s.Max,
		LogarithmOffset: s.getLogarithmOffset(),
		IsLogarithmic:   s.IsLogarithmic,
		Title:           dawprotocol.EncodeText(s.Name),
		Unit:            dawprotocol.EncodeText(s.Unit),
	}
	if span := s.Max - s.Min; s.IsInteger && span > 0 && span <= maxStepCount {
		description.StepCount = int32(span)
	}
	if len(s.Steps) > 0 {
		labels := make([]string, len(s.Steps))
		for index, step := range s.Steps {
			labels[index] = step.Label
		}
		description.StepCount, description.Labels = int32(len(s.Steps)-1), dawprotocol.EncodeLabels(labels)
	}
	return description
}

func (s *Slot) getLogarithmOffset() float64 {
	if s.Min > 0 {
		return 0
	}
	return s.Max * zeroOffsetFraction
}
