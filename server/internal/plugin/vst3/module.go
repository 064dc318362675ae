//go:build linux && cgo

package vst3

// #include "calls.h"
import "C"

import (
	"cmp"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"unsafe"

	"golang.org/x/sys/unix"

	"plughop/server/internal/plugin/native"
)

// factories holds the IPluginFactory of each loaded library. A module is initialized once and never shut
// down, because several instances share it. Main thread only.
var factories = map[unsafe.Pointer]unsafe.Pointer{}

// class is one plugin of a module.
type class struct {
	factory      unsafe.Pointer
	id           uid
	name         string
	vendor       string
	isInstrument bool
}

// formatID returns the 32 hexadecimal digits that identify the class in plugin ids and preset files.
func (c class) formatID() string {
	return fmt.Sprintf("%X", c.id)
}

func listClasses(bundlePath string) ([]class, error) {
	factory, err := loadFactory(bundlePath)
	if err != nil {
		return nil, err
	}
	var arena native.Arena
	defer arena.Release()
	factory2 := queryInterface(&arena, factory, C.VST3_FACTORY2_IID)
	var factoryInfo C.Vst3FactoryInfo
	C.factory_get_factory_info(factory, &factoryInfo)

	var classes []class
	for index := range C.factory_get_class_count(factory) {
		var info C.Vst3ClassInfo2
		if factory2 == nil || C.factory_get_class_info2(factory2, index, &info) != C.VST3_OK {
			C.factory_get_class_info(factory, index, &info.base)
		}
		if native.DecodeString(info.base.category[:]) == C.VST3_AUDIO_MODULE_CATEGORY {
			classes = append(classes, class{
				factory:      factory,
				id:           info.base.class_id,
				name:         native.DecodeString(info.base.name[:]),
				vendor:       cmp.Or(native.DecodeString(info.vendor[:]), native.DecodeString(factoryInfo.vendor[:])),
				isInstrument: slices.Contains(strings.Split(native.DecodeString(info.subcategories[:]), "|"), "Instrument"),
			})
		}
	}
	return classes, nil
}

func loadFactory(bundlePath string) (unsafe.Pointer, error) {
	binaryPath, err := findBinary(bundlePath)
	if err != nil {
		return nil, err
	}
	library, err := native.OpenLibrary(binaryPath)
	if err != nil {
		return nil, err
	}
	if factories[library.Handle()] == nil {
		factories[library.Handle()], err = initializeModule(library)
	}
	return factories[library.Handle()], err
}

func initializeModule(library *native.Library) (factory unsafe.Pointer, err error) {
	moduleEntry, err := library.FindSymbol("ModuleEntry")
	if err != nil {
		return nil, err
	}
	getFactory, err := library.FindSymbol("GetPluginFactory")
	if err != nil {
		return nil, err
	}
	if !C.call_module_entry((*[0]byte)(moduleEntry), library.Handle()) {
		return nil, errors.New("the module failed to initialize")
	}
	if factory = C.call_get_factory((*[0]byte)(getFactory)); factory == nil {
		return nil, errors.New("the module has no plugin factory")
	}
	var arena native.Arena
	defer arena.Release()
	if factory3 := queryInterface(&arena, factory, C.VST3_FACTORY3_IID); factory3 != nil {
		C.factory_set_host_context(factory3, hostApplication.pointer)
	}
	return factory, nil
}

// findBinary returns the path of NAME.vst3/Contents/MACHINE-linux/NAME.so. For a bundle that was renamed, it
// returns that directory's only library.
func findBinary(bundlePath string) (string, error) {
	var system unix.Utsname
	if err := unix.Uname(&system); err != nil {
		return "", err
	}
	platform := unix.ByteSliceToString(system.Machine[:]) + "-linux"
	contentsPath := filepath.Join(bundlePath, "Contents")
	platforms, err := listFileNames(contentsPath, "*-*")
	if err != nil {
		return "", err
	}
	if len(platforms) > 0 && !slices.Contains(platforms, platform) {
		return "", fmt.Errorf("the bundle has the wrong architecture: it is built for %s, and this computer is %s",
			strings.Join(platforms, " and "), platform)
	}

	libraryNames, err := listFileNames(filepath.Join(contentsPath, platform), "*.so")
	name := strings.TrimSuffix(filepath.Base(bundlePath), ".vst3") + ".so"
	if len(libraryNames) == 1 {
		name = libraryNames[0]
	}
	return filepath.Join(contentsPath, platform, name), err
}

// listFileNames differs from filepath.Glob in that it reports a directory that cannot be read.
func listFileNames(directory, pattern string) ([]string, error) {
	entries, err := os.ReadDir(directory)
	var names []string
	for _, entry := range entries {
		if isMatch, _ := filepath.Match(pattern, entry.Name()); isMatch {
			names = append(names, entry.Name())
		}
	}
	return names, err
}
