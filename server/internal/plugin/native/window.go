//go:build linux && cgo

package native

/*
#cgo pkg-config: x11
#include <X11/Xlib.h>

static int ignore_error(Display *display, XErrorEvent *event) { return 0; }

// Xlib's default handler exits the process, and editors cause errors in normal use.
static void install_error_handler(void) { XSetErrorHandler(ignore_error); }
*/
import "C"

import (
	"errors"
	"fmt"
	"os"
	"sync"
	"unsafe"
)

// ErrNoWindow is the result of OpenWindow for a plugin without a usable editor.
var ErrNoWindow = errors.New("the plugin has no window")

// initializeXlib must precede any plugin's first Xlib call.
var initializeXlib = sync.OnceFunc(func() {
	C.XInitThreads()
	C.install_error_handler()
})

// ParentWindow is a top-level X11 window at the screen's origin, in which a plugin embeds its editor.
// Main thread only.
type ParentWindow struct {
	display *C.Display
	id      C.Window
}

// CheckDisplay fails if DISPLAY cannot be opened, in which case GUI toolkits exit the process.
func CheckDisplay() error {
	var arena Arena
	defer arena.Release()
	_, err := openDisplay(&arena)
	return err
}

func openDisplay(arena *Arena) (*C.Display, error) {
	display := C.XOpenDisplay(nil)
	if display == nil {
		return nil, fmt.Errorf("cannot open X display %q", os.Getenv("DISPLAY"))
	}
	arena.Defer(func() { C.XCloseDisplay(display) })
	return display, nil
}

// OpenParentWindow maps a window that exists until arena is released.
func OpenParentWindow(arena *Arena) (*ParentWindow, error) {
	display, err := openDisplay(arena)
	if err != nil {
		return nil, err
	}
	id := C.XCreateSimpleWindow(display, C.XDefaultRootWindow(display), 0, 0, 1, 1, 0, 0, 0)
	C.XSelectInput(display, id, C.SubstructureNotifyMask)
	C.XMapRaised(display, id)
	C.XSync(display, C.False)
	return &ParentWindow{display: display, id: id}, nil
}

// ID returns the X11 window id.
func (w *ParentWindow) ID() uintptr {
	return uintptr(w.id)
}

// Resize sets the size in pixels.
func (w *ParentWindow) Resize(width, height int) {
	C.XResizeWindow(w.display, w.id, C.uint(max(width, 1)), C.uint(max(height, 1)))
	C.XSync(w.display, C.False)
}

// MatchChildSize gives the window the size of the embedded editor, if that has changed. Many editors
// resize themselves without telling the host.
func (w *ParentWindow) MatchChildSize() {
	if C.XPending(w.display) == 0 {
		return
	}
	const discardEvents = C.True
	C.XSync(w.display, discardEvents)

	var root, parent C.Window
	var children *C.Window
	var childCount C.uint
	if C.XQueryTree(w.display, w.id, &root, &parent, &children, &childCount) == 0 || childCount == 0 {
		return
	}
	defer C.XFree(unsafe.Pointer(children))
	var attributes C.XWindowAttributes
	if C.XGetWindowAttributes(w.display, *children, &attributes) != 0 {
		w.Resize(int(attributes.x+attributes.width), int(attributes.y+attributes.height))
	}
}
