package workercontrol

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

// quantity is a displayed number in a unit without a metric prefix.
type quantity struct {
	number float64
	unit   string
	// resolution is the value of the last displayed digit.
	resolution float64
}

var (
	quantityPattern = regexp.MustCompile(`^\s*([-+]?[\d.,]*\d)\s*(\D*?)\s*$`)
	// groupedNumberPattern matches a number whose commas separate thousands. Any other comma is a decimal separator.
	groupedNumberPattern = regexp.MustCompile(`^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$`)
)

// prefixedUnits lists the units that plugins switch to within one parameter's range.
var prefixedUnits = map[string]struct {
	baseUnit string
	exponent int
}{
	"k":   {"", 3},
	"khz": {"hz", 3},
	"sec": {"s", 0},
	"ms":  {"s", -3},
	"us":  {"s", -6},
	"µs":  {"s", -6},
}

// parseQuantity reads text such as "600 Hz", "1.2 kHz" or "-6,5 dB".
func parseQuantity(text string) (quantity, bool) {
	match := quantityPattern.FindStringSubmatch(text)
	if match == nil {
		return quantity{}, false
	}
	digits, unit := strings.ReplaceAll(match[1], ",", "."), strings.ToLower(match[2])
	if groupedNumberPattern.MatchString(match[1]) {
		digits = strings.ReplaceAll(match[1], ",", "")
	}
	exponent := 0
	if prefixed, found := prefixedUnits[unit]; found {
		unit, exponent = prefixed.baseUnit, prefixed.exponent
	}
	_, decimals, _ := strings.Cut(digits, ".")
	number, err := strconv.ParseFloat(digits+"e"+strconv.Itoa(exponent), 64)
	return quantity{number: number, unit: unit, resolution: math.Pow10(exponent - len(decimals))}, err == nil
}
