//go:build linux && cgo

package lv2

// URI prefixes of the vocabularies that plugins are described in.
const (
	nsAtom       = "http://lv2plug.in/ns/ext/atom#"
	nsBufSize    = "http://lv2plug.in/ns/ext/buf-size#"
	nsCore       = "http://lv2plug.in/ns/lv2core#"
	nsEvent      = eventFeature + "#"
	nsLog        = "http://lv2plug.in/ns/ext/log#"
	nsMIDI       = "http://lv2plug.in/ns/ext/midi#"
	nsOptions    = "http://lv2plug.in/ns/ext/options#"
	nsParameters = "http://lv2plug.in/ns/ext/parameters#"
	nsPatch      = "http://lv2plug.in/ns/ext/patch#"
	nsPortGroups = "http://lv2plug.in/ns/ext/port-groups#"
	nsPortProps  = "http://lv2plug.in/ns/ext/port-props#"
	nsPresets    = "http://lv2plug.in/ns/ext/presets#"
	nsResizePort = "http://lv2plug.in/ns/ext/resize-port#"
	nsState      = "http://lv2plug.in/ns/ext/state#"
	nsTime       = "http://lv2plug.in/ns/ext/time#"
	nsUI         = "http://lv2plug.in/ns/extensions/ui#"
	nsUnits      = "http://lv2plug.in/ns/extensions/units#"
	nsURID       = "http://lv2plug.in/ns/ext/urid#"
	nsWorker     = "http://lv2plug.in/ns/ext/worker#"

	nsExternalUI = "http://kxstudio.sf.net/ns/lv2ext/external-ui#"
	nsPrograms   = "http://kxstudio.sf.net/ns/lv2ext/programs#"

	nsRDF  = "http://www.w3.org/1999/02/22-rdf-syntax-ns#"
	nsRDFS = "http://www.w3.org/2000/01/rdf-schema#"
)

// Features of the extensions that atoms and URIDs replaced.
const (
	eventFeature  = "http://lv2plug.in/ns/ext/event"
	uriMapFeature = "http://lv2plug.in/ns/ext/uri-map"
)
