//go:build linux

package abi_test

import (
	"debug/dwarf"
	"fmt"
	"io/fs"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/abi"
	"plughop/server/internal/testenv"
)

var (
	structPattern   = regexp.MustCompile(`(?m)^} (\w+);`)
	constantPattern = regexp.MustCompile(`\b((?:VST3|CLAP)_[A-Z0-9_]+)[^(\w]`)
	wordPattern     = regexp.MustCompile(`(.)([A-Z])`)
)

// reference is an independent set of headers for one format.
type reference struct {
	// format is the name of our header without ".h".
	format string
	// source includes the independent headers.
	source string
	// translateName returns the counterpart of one of our structs or constants, or "" if it has none.
	translateName func(name string) string
}

func TestVST3DeclarationsMatchDPF(t *testing.T) {
	compareDeclarations(t, reference{format: "vst3", source: travestySource, translateName: func(name string) string {
		require.Contains(t, travestyNames, name)
		return travestyNames[name]
	}})
}

func TestCLAPDeclarationsMatchDPF(t *testing.T) {
	source := ""
	for _, header := range []string{
		"entry", "plugin-factory", "ext/audio-ports", "ext/gui", "ext/latency", "ext/note-ports", "ext/params",
		"ext/state", "ext/thread-check", "ext/timer-support",
	} {
		source += fmt.Sprintf("#include <clap/%s.h>\n", header)
	}
	extensionsThatDPFLacks := regexp.MustCompile(`(?i)preset|universal|posix`)
	compareDeclarations(t, reference{format: "clap", source: source, translateName: func(name string) string {
		switch {
		case extensionsThatDPFLacks.MatchString(name):
			return ""
		case strings.HasPrefix(name, "CLAP_"):
			return name
		default:
			return strings.ToLower(wordPattern.ReplaceAllString(name, "${1}_$2"))
		}
	}})
}

// compareDeclarations checks every struct's size, field offsets and function signatures, and every
// constant's value.
func compareDeclarations(t *testing.T, reference reference) {
	var constants, referenceConstants []string
	for name := range findNames(t, reference.format, constantPattern) {
		if referenceName := reference.translateName(name); referenceName != "" {
			constants, referenceConstants = append(constants, name), append(referenceConstants, referenceName)
		}
	}
	types, values := compileProbe(t, fmt.Sprintf("#include \"%s.h\"\n", reference.format), constants)
	referenceTypes, referenceValues := compileProbe(t, reference.source, referenceConstants)

	for index, name := range constants {
		assert.Equal(t, referenceValues[index], values[index], name)
	}
	for name := range findNames(t, reference.format, structPattern) {
		if referenceName := reference.translateName(name); referenceName != "" {
			require.NotNil(t, referenceTypes[referenceName], referenceName)
			assert.Equal(t, referenceTypes[referenceName].Size(), types[name].Size(), name)
			assert.Equal(t, describeLayout(referenceTypes[referenceName], 0), describeLayout(types[name], 0), name)
		}
	}
}

func findNames(t *testing.T, format string, pattern *regexp.Regexp) map[string]bool {
	t.Helper()
	paths, err := fs.Glob(abi.Headers, format+"*.h")
	require.NoError(t, err)
	names := map[string]bool{}
	for _, path := range paths {
		header, err := abi.Headers.ReadFile(path)
		require.NoError(t, err)
		for _, match := range pattern.FindAllSubmatch(header, -1) {
			names[string(match[1])] = true
		}
	}
	require.NotEmpty(t, names)
	return names
}

const printMacro = `
#include <stdio.h>
static void print_number(long long value) { printf("%lld\n", value); }
static void print_uid(const unsigned char *uid) {
  for (int index = 0; index < 16; index++) printf("%02X", uid[index]);
  puts("");
}
#define PRINT(value) _Generic((value), const unsigned char *: print_uid, const char *: puts, char *: puts, default: print_number)(value)
`

// compileProbe returns the types that source declares, and the printed value of each constant.
func compileProbe(t *testing.T, source string, constants []string) (map[string]dwarf.Type, []string) {
	t.Helper()
	includeDirectory := testenv.RequirePath(t, "/usr/share/dpf/distrho/src", "dpf-source")
	executablePath := filepath.Join(t.TempDir(), "probe")
	// Without -fms-extensions, DPF's VST3 vtables silently lose their base interfaces.
	compiler := exec.Command(testenv.RequireCommand(t, "gcc", "build-essential"), "-g", "-fno-eliminate-unused-debug-types",
		"-fms-extensions", "-I.", "-I"+includeDirectory, "-o", executablePath, "-xc", "-")
	compiler.Stdin = strings.NewReader(source + printMacro + "int main(void) { PRINT(" + strings.Join(constants, "); PRINT(") + "); }")
	output, err := compiler.CombinedOutput()
	require.NoError(t, err, string(output))

	output, err = exec.Command(executablePath).Output()
	require.NoError(t, err)
	return readNamedTypes(t, executablePath), strings.Split(string(output), "\n")
}
