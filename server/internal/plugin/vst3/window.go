//go:build linux && cgo

package vst3

/*
#include "calls.h"
#include "host.h"
*/
import "C"

import (
	"errors"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// window is the plugin's editor. Main thread only.
type window struct {
	arena native.Arena
	// parent is nil while the window is closed.
	parent *native.ParentWindow
}

// OpenWindow implements plugin.Controller.
func (p *instance) OpenWindow() error {
	if p.window.parent != nil {
		return nil
	}
	err := p.attachView()
	if err != nil {
		p.CloseWindow()
	}
	return err
}

// CloseWindow implements plugin.Controller.
func (p *instance) CloseWindow() {
	p.window.arena.Release()
	p.window.parent = nil
}

// createView returns nil unless the plugin has an editor for X11.
func (p *instance) createView(arena *native.Arena) unsafe.Pointer {
	if p.controller == nil {
		return nil
	}
	view := adoptReference(arena, C.controller_create_view(p.controller, (*C.char)(arena.NewString(C.VST3_VIEW_EDITOR))))
	if view == nil || C.view_is_platform_supported(view, (*C.char)(arena.NewString(C.VST3_PLATFORM_X11))) != C.VST3_OK {
		return nil
	}
	return view
}

func (p *instance) attachView() (err error) {
	w := &p.window
	if w.parent, err = native.OpenParentWindow(&w.arena); err != nil {
		return err
	}
	p.sendValuesToController()
	frame := adoptReference(&w.arena, addRunLoop(newHostObject(&C.host_frame_vtable, C.VST3_FRAME_IID, w)).pointer)
	view := p.createView(&w.arena)
	if view == nil {
		return native.ErrNoWindow
	}
	C.view_set_frame(view, frame)
	w.arena.Defer(func() { C.view_set_frame(view, nil) })
	if C.view_attach(view, C.uintptr_t(w.parent.ID()), (*C.char)(w.arena.NewString(C.VST3_PLATFORM_X11))) != C.VST3_OK {
		return errors.New("the plugin failed to open its window")
	}
	w.arena.Defer(func() { C.view_detach(view) })

	var size C.Vst3Rectangle
	if C.view_get_size(view, &size) == C.VST3_OK {
		w.resize(size)
	}
	return nil
}

func (w *window) resize(size C.Vst3Rectangle) {
	w.parent.Resize(int(size.right-size.left), int(size.bottom-size.top))
}

func (w *window) update() {
	if w.parent != nil {
		w.parent.MatchChildSize()
	}
}

//export vst3ResizeView
func vst3ResizeView(self, view unsafe.Pointer, size *C.Vst3Rectangle) C.Vst3Result {
	resolveValue[*window](self).resize(*size)
	return C.view_on_size(view, size)
}
