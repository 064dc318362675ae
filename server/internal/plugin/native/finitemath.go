//go:build linux && cgo

package native

import "C"

import "math"

// A plugin that was built with -ffast-math against glibc 2.30 or older calls these functions. Newer glibc
// versions hide them from a plugin that does not link libm, such as Debian's so-synth-lv2, so the worker's
// executable exports them.

//export __powf_finite
func __powf_finite(base, exponent C.float) C.float {
	return C.float(math.Pow(float64(base), float64(exponent)))
}

//export __exp2f_finite
func __exp2f_finite(exponent C.float) C.float {
	return C.float(math.Exp2(float64(exponent)))
}
