//go:build linux && cgo

package lv2

/*
#cgo pkg-config: suil-0
#include "calls.h"
#include <lv2/data-access/data-access.h>
#include <lv2/instance-access/instance-access.h>
#include <suil/suil.h>

extern void lv2WritePort(void *, uint32_t, uint32_t, uint32_t, void *);
extern uint32_t lv2GetPortIndex(void *, char *);
extern int lv2ResizeWindow(void *, int, int);
extern void lv2NotifyWindowClosed(void *);
*/
import "C"

import (
	"errors"
	"fmt"
	"slices"
	"sync/atomic"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// window is an open plugin UI. Main thread only, except where a field says otherwise.
type window struct {
	arena    native.Arena
	instance *instance
	queues   *uiQueues
	suil     *C.SuilInstance
	// parent is set for an embeddedUI, externalWidget for an externalUI, and idle if the UI implements it.
	parent         *native.ParentWindow
	externalWidget *C.ExternalWidget
	idle           *C.LV2UI_Idle_Interface
	// shownOutputs holds the value last sent for each control output, by port index.
	shownOutputs map[int]float64

	// A UI with its own thread calls back from it, so these are atomic.
	isClosed atomic.Bool
	// isSendingValue is set while the UI handles a parameter value from the host.
	isSendingValue atomic.Bool
	// shownValues holds the float64 bits of the value that the UI has for each parameter.
	shownValues []atomic.Uint64
}

// OpenWindow implements plugin.Controller.
func (p *instance) OpenWindow() error {
	if p.window != nil {
		return nil
	}
	uis := p.listUIs()
	if len(uis) == 0 {
		return native.ErrNoWindow
	}
	if err := native.CheckDisplay(); err != nil {
		return err
	}
	if p.uiQueues.Load() == nil {
		p.uiQueues.Store(newUIQueues(len(p.ports)))
	}
	var failures []error
	for _, ui := range uis {
		w := &window{
			instance:     p,
			queues:       p.uiQueues.Load(),
			shownOutputs: map[int]float64{},
			shownValues:  make([]atomic.Uint64, len(p.parameters)),
		}
		err := w.open(ui)
		if err == nil {
			p.window = w
			return nil
		}
		w.arena.Release()
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// CloseWindow implements plugin.Controller.
func (p *instance) CloseWindow() {
	if p.window != nil {
		p.window.arena.Release()
		p.window = nil
	}
}

func (w *window) open(ui uiDescription) error {
	// Keeps the binary loaded after suil closes it, which GUI toolkits require.
	if _, err := native.OpenLibrary(ui.binaryPath); err != nil {
		return err
	}
	w.queues.isWindowOpen.Store(true)
	w.arena.Defer(func() { w.queues.isWindowOpen.Store(false) })

	// While they are built, some UIs write their widgets' initial values.
	w.isSendingValue.Store(true)
	if err := w.instantiate(ui); err != nil {
		return err
	}
	w.isSendingValue.Store(false)
	w.idle = (*C.LV2UI_Idle_Interface)(w.findExtension(nsUI + "idleInterface"))
	w.sendInitialValues()
	return w.show(ui)
}

func (w *window) instantiate(ui uiDescription) error {
	arena := &w.arena
	features, err := w.createFeatures(ui.kind)
	if err != nil {
		return err
	}
	host := C.suil_host_new(C.SuilPortWriteFunc(C.lv2WritePort), C.SuilPortIndexFunc(C.lv2GetPortIndex), nil, nil)
	arena.Defer(func() { C.suil_host_free(host) })
	// With no container type, suil wraps nothing and ignores the UI's type.
	w.suil = C.suil_instance_new(host, C.SuilController(arena.NewHandle(w)), nil, C.lilv_node_as_uri(w.instance.uri),
		newString(arena, ui.uri), newString(arena, nsUI+"UI"), newString(arena, ui.bundlePath), newString(arena, ui.binaryPath),
		newTerminatedArray(arena, features))
	if w.suil == nil {
		return fmt.Errorf("UI %s failed to instantiate", ui.uri)
	}
	arena.Defer(func() { C.suil_instance_free(w.suil) })
	return nil
}

func (w *window) createFeatures(kind uiKind) (features []*C.LV2_Feature, err error) {
	arena, lilvInstance := &w.arena, w.instance.lilvInstance
	dataAccess := native.New(arena, C.LV2_Extension_Data_Feature{data_access: lilvInstance.lv2_descriptor.extension_data})
	features = append(slices.Clone(w.instance.features),
		newFeature(arena, C.LV2_INSTANCE_ACCESS_URI, unsafe.Pointer(lilvInstance.lv2_handle)),
		newFeature(arena, C.LV2_DATA_ACCESS_URI, unsafe.Pointer(dataAccess)),
		newFeature(arena, nsUI+"idleInterface", nil))

	switch kind {
	case embeddedUI:
		if w.parent, err = native.OpenParentWindow(arena); err != nil {
			return nil, err
		}
		parent := newFeature(arena, nsUI+"parent", nil)
		C.set_feature_window_id(parent, C.uintptr_t(w.parent.ID()))
		resize := native.New(arena, C.LV2UI_Resize{handle: C.LV2UI_Feature_Handle(arena.NewHandle(w)), ui_resize: (*[0]byte)(C.lv2ResizeWindow)})
		features = append(features, parent, newFeature(arena, nsUI+"resize", unsafe.Pointer(resize)))
	case externalUI:
		host := unsafe.Pointer(native.New(arena, C.ExternalHost{ui_closed: (*[0]byte)(C.lv2NotifyWindowClosed), title: newString(arena, w.instance.name)}))
		features = append(features, newFeature(arena, nsExternalUI+"Host", host), newFeature(arena, legacyExternalUI, host))
	}
	return features, nil
}

func (w *window) show(ui uiDescription) error {
	switch ui.kind {
	case embeddedUI:
		w.parent.MatchChildSize()
	case showInterfaceUI:
		handle := C.LV2UI_Handle(C.suil_instance_get_handle(w.suil))
		visibility := (*C.LV2UI_Show_Interface)(w.findExtension(nsUI + "showInterface"))
		if visibility == nil || C.call_ui_function(visibility.show, handle) != 0 {
			return fmt.Errorf("UI %s failed to show its window", ui.uri)
		}
		w.arena.Defer(func() { C.call_ui_function(visibility.hide, handle) })
	case externalUI:
		w.externalWidget = (*C.ExternalWidget)(C.suil_instance_get_widget(w.suil))
		if w.externalWidget == nil {
			return fmt.Errorf("UI %s returned no widget", ui.uri)
		}
		C.call_widget_function(w.externalWidget.show, w.externalWidget)
		w.arena.Defer(func() {
			if !w.isClosed.Load() {
				C.call_widget_function(w.externalWidget.hide, w.externalWidget)
			}
		})
	}
	return nil
}

func (w *window) findExtension(uri string) unsafe.Pointer {
	return C.suil_instance_extension_data(w.suil, newString(&w.arena, uri))
}

// update runs one iteration of the UI's event loop. It returns false once the UI has closed itself.
func (w *window) update() bool {
	if w.isClosed.Load() {
		return false
	}
	w.sendPendingEvents()
	if w.externalWidget != nil {
		C.call_widget_function(w.externalWidget.run, w.externalWidget)
	} else if w.idle != nil && C.call_ui_function(w.idle.idle, C.LV2UI_Handle(C.suil_instance_get_handle(w.suil))) != 0 {
		return false
	}
	if w.parent != nil {
		w.parent.MatchChildSize()
	}
	return true
}

//export lv2GetPortIndex
func lv2GetPortIndex(handle unsafe.Pointer, symbol *C.char) C.uint32_t {
	// -1 converts to LV2UI_INVALID_PORT_INDEX.
	return C.uint32_t(native.ResolveHandle[*window](handle).instance.findPortIndex(C.GoString(symbol)))
}

//export lv2ResizeWindow
func lv2ResizeWindow(handle unsafe.Pointer, width, height C.int) C.int {
	native.ResolveHandle[*window](handle).parent.Resize(int(width), int(height))
	return 0
}

//export lv2NotifyWindowClosed
func lv2NotifyWindowClosed(handle unsafe.Pointer) {
	native.ResolveHandle[*window](handle).isClosed.Store(true)
}
