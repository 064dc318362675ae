//go:build linux && cgo

package clap

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"image"
	"sync/atomic"

	"plughop/server/internal/plugin/native"
)

var errWindowFailed = errors.New("the plugin failed to open its window")

// window is the plugin's editor.
type window struct {
	// Main thread only. parent is nil unless the editor is open and embedded.
	arena  native.Arena
	isOpen bool
	parent *native.ParentWindow

	// The plugin's requests, from any thread.
	requestedSize    atomic.Pointer[image.Point]
	isCloseRequested atomic.Bool
}

func (p *instance) supportsWindow(isFloating bool) bool {
	var arena native.Arena
	defer arena.Release()
	return p.gui != nil && bool(C.gui_is_api_supported(p.gui, p.plugin, newString(&arena, C.CLAP_WINDOW_API_X11), C.bool(isFloating)))
}

// OpenWindow implements plugin.Controller.
func (p *instance) OpenWindow() error {
	if p.window.isOpen {
		return nil
	}
	err := native.ErrNoWindow
	if p.supportsWindow(false) {
		err = p.createEmbeddedEditor()
	} else if p.supportsWindow(true) {
		err = p.createEditor(true)
	}
	if err != nil {
		p.CloseWindow()
		return err
	}
	// Plugins that show an embedded editor as soon as it has a parent return false here.
	C.gui_show(p.gui, p.plugin)
	p.window.isOpen = true
	return nil
}

func (p *instance) createEditor(isFloating bool) error {
	if err := native.CheckDisplay(); err != nil {
		return err
	}
	if !C.gui_create(p.gui, p.plugin, newString(&p.window.arena, C.CLAP_WINDOW_API_X11), C.bool(isFloating)) {
		return errWindowFailed
	}
	p.window.arena.Defer(func() { C.gui_destroy(p.gui, p.plugin) })
	return nil
}

func (p *instance) createEmbeddedEditor() (err error) {
	w := &p.window
	if w.parent, err = native.OpenParentWindow(&w.arena); err != nil {
		return err
	}
	if err := p.createEditor(false); err != nil {
		return err
	}
	var width, height C.uint32_t
	if C.gui_get_size(p.gui, p.plugin, &width, &height) {
		w.parent.Resize(int(width), int(height))
	}
	parent := C.ClapWindow{api: newString(&w.arena, C.CLAP_WINDOW_API_X11), x11_window_id: C.ulong(w.parent.ID())}
	if !C.gui_set_parent(p.gui, p.plugin, native.New(&w.arena, parent)) {
		return errWindowFailed
	}
	return nil
}

// CloseWindow implements plugin.Controller.
func (p *instance) CloseWindow() {
	w := &p.window
	w.arena.Release()
	w.isOpen, w.parent = false, nil
	w.isCloseRequested.Store(false)
}

func (p *instance) updateWindow() {
	w := &p.window
	if w.isCloseRequested.Load() {
		p.CloseWindow()
	}
	if w.parent == nil {
		return
	}
	w.parent.MatchChildSize()
	if size := w.requestedSize.Swap(nil); size != nil {
		w.parent.Resize(size.X, size.Y)
	}
}

//export clapRequestResize
func clapRequestResize(host *C.ConstHost, width, height C.uint32_t) C.bool {
	resolveInstance(host).window.requestedSize.Store(&image.Point{X: int(width), Y: int(height)})
	return true
}

//export clapNotifyWindowClosed
func clapNotifyWindowClosed(host *C.ConstHost, _ C.bool) {
	resolveInstance(host).window.isCloseRequested.Store(true)
}
