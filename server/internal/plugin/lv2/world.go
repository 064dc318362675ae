//go:build linux && cgo

package lv2

/*
#cgo pkg-config: lilv-0
#include <lilv/lilv.h>
*/
import "C"

import (
	"fmt"
	"math"
	"os"
	"path/filepath"
	"strconv"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

const manifestFileName = "manifest.ttl"

// node is an RDF node. It stays valid as long as its world.
type node = *C.LilvNode

// world is the RDF graph of the bundles that were loaded into it. Main thread only.
type world struct {
	arena    *native.Arena
	lilv     *C.LilvWorld
	uriNodes map[string]node
}

// openWorld returns a world that holds only the bundle at bundlePath, so its cost does not depend on
// how many bundles are installed.
func openWorld(arena *native.Arena, bundlePath string) (*world, error) {
	// lilv reports a manifest that it cannot read only on stderr.
	manifest, err := os.Open(filepath.Join(bundlePath, manifestFileName))
	if err != nil {
		return nil, fmt.Errorf("read manifest: %w", err)
	}
	defer manifest.Close()

	w := &world{arena: arena, lilv: C.lilv_world_new(), uriNodes: map[string]node{}}
	arena.Defer(func() { C.lilv_world_free(w.lilv) })
	w.loadBundle(bundlePath)
	return w, nil
}

func (w *world) loadBundle(bundlePath string) {
	directory := newString(w.arena, filepath.Clean(bundlePath)+"/")
	C.lilv_world_load_bundle(w.lilv, w.adoptNode(C.lilv_new_file_uri(w.lilv, nil, directory)))
}

func (w *world) listPlugins() []*C.LilvPlugin {
	var plugins []*C.LilvPlugin
	collection := C.lilv_world_get_all_plugins(w.lilv)
	for i := C.lilv_plugins_begin(collection); !C.lilv_plugins_is_end(collection, i); i = C.lilv_plugins_next(collection, i) {
		plugins = append(plugins, C.lilv_plugins_get(collection, i))
	}
	return plugins
}

// adoptNode frees ownedNode with the world.
func (w *world) adoptNode(ownedNode node) node {
	w.arena.Defer(func() { C.lilv_node_free(ownedNode) })
	return ownedNode
}

func (w *world) internURI(uri string) node {
	if w.uriNodes[uri] == nil {
		w.uriNodes[uri] = w.adoptNode(C.lilv_new_uri(w.lilv, newString(w.arena, uri)))
	}
	return w.uriNodes[uri]
}

// findNodes returns the subjects of the matching statements if subject is nil, and otherwise their objects.
func (w *world) findNodes(subject node, predicate string, object node) []node {
	collection := C.lilv_world_find_nodes(w.lilv, subject, w.internURI(predicate), object)
	if collection == nil {
		return nil
	}
	defer C.lilv_nodes_free(collection)
	var nodes []node
	for i := C.lilv_nodes_begin(collection); !C.lilv_nodes_is_end(collection, i); i = C.lilv_nodes_next(collection, i) {
		nodes = append(nodes, w.adoptNode(C.lilv_node_duplicate(C.lilv_nodes_get(collection, i))))
	}
	return nodes
}

// findObject returns nil if subject is nil or lacks predicate.
func (w *world) findObject(subject node, predicate string) node {
	if subject == nil {
		return nil
	}
	if objects := w.findNodes(subject, predicate, nil); len(objects) > 0 {
		return objects[0]
	}
	return nil
}

func (w *world) findString(subject node, predicate string) string {
	return formatNode(w.findObject(subject, predicate))
}

// findNumber returns fallback unless the object is a finite number or a boolean.
func (w *world) findNumber(subject node, predicate string, fallback float64) float64 {
	text := w.findString(subject, predicate)
	switch number, err := strconv.ParseFloat(text, 64); {
	case text == "true":
		return 1
	case text == "false":
		return 0
	case err != nil || math.IsNaN(number) || math.IsInf(number, 0):
		return fallback
	default:
		return number
	}
}

func (w *world) findURISet(subject node, predicate string) map[string]bool {
	uris := map[string]bool{}
	for _, object := range w.findNodes(subject, predicate, nil) {
		uris[formatNode(object)] = true
	}
	return uris
}

// formatNode returns "" for nil.
func formatNode(value node) string {
	if value == nil {
		return ""
	}
	return C.GoString(C.lilv_node_as_string(value))
}

// parseFileURI returns the path that uri names, or "" for nil.
func parseFileURI(uri node) string {
	if uri == nil {
		return ""
	}
	path := C.lilv_node_get_path(uri, nil)
	defer C.lilv_free(unsafe.Pointer(path))
	return C.GoString(path)
}

func newString(arena *native.Arena, text string) *C.char {
	return (*C.char)(arena.NewString(text))
}
