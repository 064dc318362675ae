//go:build linux && cgo

package lv2

// #include <lilv/lilv.h>
import "C"

import (
	"cmp"
	"os"
	"slices"
)

// legacyExternalUI is both the class and the host feature of the external UI's first version.
const legacyExternalUI = nsUI + "external"

// uiKind is a way to show a UI without toolkit code in the host, in order of preference.
type uiKind int

const (
	embeddedUI uiKind = iota
	showInterfaceUI
	externalUI
)

type uiDescription struct {
	kind                 uiKind
	uri                  string
	bundlePath           string
	binaryPath           string
	requiredFeatureCount int
}

// listUIs returns the installed UIs that can be shown, best first.
func (m *metadata) listUIs() []uiDescription {
	collection := C.lilv_plugin_get_uis(m.lilvPlugin)
	if collection == nil {
		return nil
	}
	defer C.lilv_uis_free(collection)
	var uis []uiDescription
	for i := C.lilv_uis_begin(collection); !C.lilv_uis_is_end(collection, i); i = C.lilv_uis_next(collection, i) {
		if ui, isUsable := m.describeUI(C.lilv_uis_get(collection, i)); isUsable {
			uis = append(uis, ui)
		}
	}
	// Of two variants of one UI, the one that requires more of the host is the complete one.
	slices.SortStableFunc(uis, func(a, b uiDescription) int {
		return cmp.Or(cmp.Compare(a.kind, b.kind), cmp.Compare(b.requiredFeatureCount, a.requiredFeatureCount))
	})
	return uis
}

func (m *metadata) describeUI(lilvUI *C.LilvUI) (ui uiDescription, isUsable bool) {
	uri := C.lilv_ui_get_uri(lilvUI)
	C.lilv_world_load_resource(m.world.lilv, uri)
	ui = uiDescription{
		uri:                  formatNode(uri),
		bundlePath:           parseFileURI(C.lilv_ui_get_bundle_uri(lilvUI)),
		binaryPath:           parseFileURI(C.lilv_ui_get_binary_uri(lilvUI)),
		requiredFeatureCount: len(m.world.findURISet(uri, nsCore+"requiredFeature")),
	}
	switch classes := m.world.findURISet(uri, nsRDF+"type"); {
	case classes[nsUI+"X11UI"]:
		ui.kind = embeddedUI
	case classes[nsExternalUI+"Widget"] || classes[legacyExternalUI]:
		ui.kind = externalUI
	case m.world.findURISet(uri, nsCore+"extensionData")[nsUI+"showInterface"]:
		ui.kind = showInterfaceUI
	default:
		return ui, false
	}
	_, err := os.Stat(ui.binaryPath)
	return ui, err == nil
}
