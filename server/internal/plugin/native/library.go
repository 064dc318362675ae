//go:build linux && cgo

package native

/*
#cgo LDFLAGS: -ldl
#include <dlfcn.h>
#include <stdlib.h>
#include <string.h>

// dlerror is thread-local, so it is read in the same cgo call as dlopen.
static void *open_library(const char *path, char **error_message) {
  void *library = dlopen(path, RTLD_NOW | RTLD_LOCAL | RTLD_NODELETE);
  if (!library) {
    *error_message = strdup(dlerror());
  }
  return library;
}
*/
import "C"

import (
	"debug/elf"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"unsafe"
)

// Library is a loaded shared object. It is never unloaded, because plugins leave threads and exit
// handlers that point into it.
type Library struct {
	handle unsafe.Pointer
	name   string
}

// OpenLibrary loads the shared object at path. The error names the cause, and wraps fs.ErrPermission if
// the file is not readable.
func OpenLibrary(path string) (*Library, error) {
	if err := validateELFFile(path); err != nil {
		return nil, err
	}
	initializeXlib()
	var arena Arena
	defer arena.Release()
	name := filepath.Base(path)
	var errorMessage *C.char
	if handle := C.open_library((*C.char)(arena.NewString(path)), &errorMessage); handle != nil {
		return &Library{handle: handle, name: name}, nil
	}
	defer C.free(unsafe.Pointer(errorMessage))
	reason := C.GoString(errorMessage)
	if dependency, _, found := strings.Cut(reason, ": cannot open shared object file"); found {
		return nil, fmt.Errorf("%s needs the missing library %s", name, dependency)
	}
	return nil, fmt.Errorf("%s cannot be loaded: %s", name, strings.TrimPrefix(reason, path+": "))
}

// FindSymbol returns the address of an exported symbol.
func (l *Library) FindSymbol(symbol string) (unsafe.Pointer, error) {
	var arena Arena
	defer arena.Release()
	address := C.dlsym(l.handle, (*C.char)(arena.NewString(symbol)))
	if address == nil {
		return nil, fmt.Errorf("%s does not export %s", l.name, symbol)
	}
	return address, nil
}

// validateELFFile finds the faults that dlopen reports badly: it raises SIGBUS for a truncated file,
// and reports a file for another architecture as missing.
func validateELFFile(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	fileInfo, err := file.Stat()
	if err != nil {
		return err
	}
	truncationError := fmt.Errorf("%s is truncated after %d bytes", fileInfo.Name(), fileInfo.Size())
	library, err := elf.NewFile(file)
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return truncationError
	}
	if err != nil {
		return fmt.Errorf("%s is not a Linux shared library: %w", fileInfo.Name(), err)
	}
	for _, segment := range library.Progs {
		if segment.Off+segment.Filesz > uint64(fileInfo.Size()) {
			return truncationError
		}
	}

	executable, err := elf.Open("/proc/self/exe")
	if err != nil {
		return err
	}
	defer executable.Close()
	if library.Machine != executable.Machine {
		return fmt.Errorf("%s has the wrong architecture: it is built for %s, and this computer is %s",
			fileInfo.Name(), formatMachine(library.Machine), formatMachine(executable.Machine))
	}
	return nil
}

func formatMachine(machine elf.Machine) string {
	return strings.ToLower(strings.TrimPrefix(machine.String(), "EM_"))
}

// Handle returns the result of dlopen.
func (l *Library) Handle() unsafe.Pointer {
	return l.handle
}
