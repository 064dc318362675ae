package plugin

import (
	"math"
	"strconv"
)

// RoundToDecimal returns the shortest decimal for a value that was a float32, so that a plugin's 0.1 is
// not reported as 0.10000000149. It returns any other value unchanged.
func RoundToDecimal(value float64) float64 {
	if float64(float32(value)) != value {
		return value
	}
	decimal, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', -1, 32), 64)
	return decimal
}

// ClampValue limits value to minimum..maximum, and maps NaN to minimum.
func ClampValue(value, minimum, maximum float64) float64 {
	if math.IsNaN(value) {
		return minimum
	}
	return min(max(value, minimum), maximum)
}
