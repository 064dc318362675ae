package engine

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/api"
)

func TestConstrainValueClampsAndTakesTheNearestStep(t *testing.T) {
	choices := []api.ParameterChoice{{Value: 0}, {Value: 2.5}, {Value: 10}}
	for _, testCase := range []struct {
		kind            api.ParameterKind
		value, expected float64
	}{
		{api.ParameterKindContinuous, 4.4, 4.4},
		{api.ParameterKindContinuous, 11, 10},
		{api.ParameterKindInteger, 4.6, 5},
		{api.ParameterKindToggle, 4.6, 0},
		{api.ParameterKindToggle, 5, 10},
		{api.ParameterKindChoice, 4.6, 2.5},
		{api.ParameterKindChoice, -1e300, 0},
	} {
		parameter := api.Parameter{Kind: testCase.kind, Max: 10, Choices: choices}
		assert.Equal(t, testCase.expected, ConstrainValue(&parameter, testCase.value), "%+v", testCase)
	}
}
