//go:build linux && cgo

// Package denormals controls how a thread treats denormal floating-point numbers.
package denormals

/*
#if defined(__x86_64__)
#include <xmmintrin.h>
enum { FLUSH_BITS = 1 << 15 | 1 << 6 }; // MXCSR: flush to zero, denormals are zero
static unsigned long get_float_mode(void) { return _mm_getcsr(); }
static void set_float_mode(unsigned long mode) { _mm_setcsr(mode); }
#elif defined(__aarch64__)
enum { FLUSH_BITS = 1 << 24 }; // FPCR: flush to zero
static unsigned long get_float_mode(void) {
  unsigned long mode;
  __asm__ volatile("mrs %0, fpcr" : "=r"(mode));
  return mode;
}
static void set_float_mode(unsigned long mode) { __asm__ volatile("msr fpcr, %0" : : "r"(mode)); }
#else
enum { FLUSH_BITS = 0 };
static unsigned long get_float_mode(void) { return 0; }
static void set_float_mode(unsigned long mode) {}
#endif

static unsigned long disable_denormals(void) {
  unsigned long previous_mode = get_float_mode();
  set_float_mode(previous_mode | FLUSH_BITS);
  return previous_mode;
}
*/
import "C"

// FloatMode is a thread's floating-point control register.
type FloatMode uint64

// Disable makes the calling thread, which must be locked, treat denormal numbers as zero, and
// returns its previous mode. Plugins expect that: a decaying filter otherwise runs many times slower.
func Disable() FloatMode {
	return FloatMode(C.disable_denormals())
}

// Restore sets the calling thread's mode.
func (m FloatMode) Restore() {
	C.set_float_mode(C.ulong(m))
}
