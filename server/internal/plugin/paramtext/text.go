package paramtext

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"plughop/server/api"
)

// maxChoiceCount bounds the labels that are read for one parameter.
const maxChoiceCount = 256

var (
	numberPattern       = regexp.MustCompile(`^[-+]?\d+(\.\d+)?$`)
	numberPrefixPattern = regexp.MustCompile(`^[-+]?\d+(\.\d+)?`)
	// unformattedPattern matches printf's "%f", which frameworks use when a plugin has no format of its own.
	unformattedPattern = regexp.MustCompile(`\.\d{6,}$`)
	offLabelPattern    = regexp.MustCompile(`(?i)^(off|no|false|disabled)$`)
)

// shortenNumber rounds an unformatted number to five significant digits, and leaves other text as it is.
func shortenNumber(text string) string {
	const significantDigitCount = 5
	number, err := strconv.ParseFloat(text, 64)
	if err != nil || !unformattedPattern.MatchString(text) {
		return text
	}
	number, _ = strconv.ParseFloat(strconv.FormatFloat(number, 'g', significantDigitCount, 64), 64)
	return strconv.FormatFloat(number, 'f', -1, 64)
}

func classifySteps(description api.Parameter, converter Converter) (api.ParameterKind, []api.ParameterChoice) {
	choices := readChoices(description, converter)
	hasLabels := slices.ContainsFunc(choices, hasInformativeLabel)
	switch {
	case description.Max-description.Min == 1 && (!hasLabels || offLabelPattern.MatchString(choices[0].Label)):
		return api.ParameterKindToggle, nil
	case hasLabels:
		return api.ParameterKindChoice, choices
	default:
		return api.ParameterKindInteger, nil
	}
}

// readChoices returns nil unless every step has a text.
func readChoices(description api.Parameter, converter Converter) []api.ParameterChoice {
	if description.Max-description.Min >= maxChoiceCount {
		return nil
	}
	var choices []api.ParameterChoice
	for step := range int(description.Max-description.Min) + 1 {
		value := description.Min + float64(step)
		label, hasLabel := converter.ConvertToText(description.Index, value)
		if label = strings.TrimSpace(label); !hasLabel || label == "" {
			return nil
		}
		choices = append(choices, api.ParameterChoice{Label: label, Value: value})
	}
	return choices
}

// hasInformativeLabel reports whether the label says something other than the value.
func hasInformativeLabel(choice api.ParameterChoice) bool {
	number, err := strconv.ParseFloat(numberPrefixPattern.FindString(choice.Label), 64)
	return err != nil || math.Abs(number-choice.Value) >= 0.5
}
