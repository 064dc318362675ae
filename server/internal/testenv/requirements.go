// Package testenv gives tests the installed plugins, tools and build products that they need.
package testenv

import (
	"os"
	"os/exec"
	"testing"
)

// RequireCommand returns the path of the executable name. If it is not on PATH, the test is skipped.
func RequireCommand(t testing.TB, name, debianPackage string) string {
	t.Helper()
	path, err := exec.LookPath(name)
	if err != nil {
		SkipOutsideCI(t, "%s is not on PATH: install the Debian package %s", name, debianPackage)
	}
	return path
}

// RequirePath returns path, such as a plugin bundle's. If it does not exist, the test is skipped.
func RequirePath(t testing.TB, path, debianPackage string) string {
	t.Helper()
	if _, err := os.Stat(path); err != nil {
		SkipOutsideCI(t, "%s does not exist: install the Debian package %s", path, debianPackage)
	}
	return path
}

// SkipOutsideCI skips the test, or fails it when the CI variable is set, because CI allows no skip.
func SkipOutsideCI(t testing.TB, format string, arguments ...any) {
	t.Helper()
	if os.Getenv("CI") != "" {
		t.Fatalf(format, arguments...)
	}
	t.Skipf(format, arguments...)
}
