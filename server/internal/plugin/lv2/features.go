//go:build linux && cgo

package lv2

/*
#include <lv2/log/log.h>
#include <lv2/options/options.h>
#include <lv2/worker/worker.h>
#include <stdio.h>

extern uint32_t lv2MapURI(void *, char *);
extern char *lv2UnmapURID(void *, uint32_t);
extern LV2_Worker_Status lv2ScheduleWork(void *, uint32_t, void *);

// The handle points to the URID of log:Trace. Traces are dropped, because they come from the audio thread.
static int log_vprintf(LV2_Log_Handle handle, LV2_URID type, const char *format, va_list arguments) {
  return type == *(LV2_URID *)handle ? 0 : vfprintf(stderr, format, arguments);
}

static int log_printf(LV2_Log_Handle handle, LV2_URID type, const char *format, ...) {
  va_list arguments;
  va_start(arguments, format);
  int length = log_vprintf(handle, type, format, arguments);
  va_end(arguments);
  return length;
}

static LV2_Log_Log create_log(LV2_URID *trace_urid) { return (LV2_Log_Log){trace_urid, log_printf, log_vprintf}; }
*/
import "C"

import (
	"fmt"
	"slices"
	"unsafe"

	"plughop/server/internal/plugin/native"
)

// uiUpdateRateHz is how often the caller invokes PollChanges.
const uiUpdateRateHz = 60

// supportedFeatures lists what a plugin may require. lilv supplies the path features to save and restore.
var supportedFeatures = []string{
	nsURID + "map", nsURID + "unmap", nsOptions + "options", nsLog + "log", nsWorker + "schedule",
	nsBufSize + "boundedBlockLength", eventFeature, uriMapFeature,
	nsState + "loadDefaultState", nsState + "threadSafeRestore", nsState + "mapPath", nsState + "freePath",
	nsCore + "isLive", nsCore + "inPlaceBroken", nsCore + "hardRTCapable", nsPortProps + "supportsStrictBounds",
}

func (m *metadata) checkFeatures() error {
	for _, feature := range m.world.findNodes(m.uri, nsCore+"requiredFeature", nil) {
		if uri := formatNode(feature); !slices.Contains(supportedFeatures, uri) {
			return fmt.Errorf("the plugin requires the unsupported LV2 feature %s", uri)
		}
	}
	return nil
}

// createFeatures sets the features that are passed to the plugin, its state methods and its UI.
func (p *instance) createFeatures() {
	arena := &p.memory
	mapHandle := arena.NewHandle(p.uridMap)
	p.mapFeature = native.New(arena, C.LV2_URID_Map{handle: C.LV2_URID_Map_Handle(mapHandle), _map: (*[0]byte)(C.lv2MapURI)})
	p.unmapFeature = native.New(arena, C.LV2_URID_Unmap{handle: C.LV2_URID_Unmap_Handle(mapHandle), unmap: (*[0]byte)(C.lv2UnmapURID)})
	schedule := C.LV2_Worker_Schedule{handle: C.LV2_Worker_Schedule_Handle(p.worker.handle), schedule_work: (*[0]byte)(C.lv2ScheduleWork)}
	log := C.create_log(native.New(arena, C.LV2_URID(p.uridMap.mapURI(nsLog+"Trace"))))

	p.features = []*C.LV2_Feature{
		newFeature(arena, nsURID+"map", unsafe.Pointer(p.mapFeature)),
		newFeature(arena, nsURID+"unmap", unsafe.Pointer(p.unmapFeature)),
		newFeature(arena, nsOptions+"options", unsafe.Pointer(p.createOptions())),
		newFeature(arena, nsLog+"log", unsafe.Pointer(native.New(arena, log))),
		newFeature(arena, nsWorker+"schedule", unsafe.Pointer(native.New(arena, schedule))),
		newFeature(arena, nsBufSize+"boundedBlockLength", nil),
		newFeature(arena, nsState+"loadDefaultState", nil),
		newFeature(arena, nsCore+"isLive", nil),
	}
	p.features = append(p.features, p.createLegacyFeatures(mapHandle)...)
}

func (p *instance) createOptions() *C.LV2_Options_Option {
	return newTerminatedArray(&p.memory, []C.LV2_Options_Option{
		newOption(p, nsParameters+"sampleRate", p.urids.atomFloat, float32(p.config.SampleRate)),
		newOption(p, nsBufSize+"minBlockLength", p.urids.atomInt, int32(1)),
		newOption(p, nsBufSize+"maxBlockLength", p.urids.atomInt, int32(p.config.MaxFrameCount)),
		newOption(p, nsBufSize+"nominalBlockLength", p.urids.atomInt, int32(p.config.MaxFrameCount)),
		newOption(p, nsBufSize+"sequenceSize", p.urids.atomInt, int32(minSequenceBytes)),
		newOption(p, nsUI+"updateRate", p.urids.atomFloat, float32(uiUpdateRateHz)),
		newOption(p, nsUI+"scaleFactor", p.urids.atomFloat, float32(1)),
	})
}

func newOption[T int32 | float32](p *instance, key string, valueType urid, value T) C.LV2_Options_Option {
	return C.LV2_Options_Option{
		context: C.LV2_OPTIONS_INSTANCE,
		key:     C.LV2_URID(p.uridMap.mapURI(key)),
		size:    C.uint32_t(unsafe.Sizeof(value)),
		_type:   C.LV2_URID(valueType),
		value:   unsafe.Pointer(native.New(&p.memory, value)),
	}
}

func newFeature(arena *native.Arena, uri string, data unsafe.Pointer) *C.LV2_Feature {
	return native.New(arena, C.LV2_Feature{URI: newString(arena, uri), data: data})
}

// newTerminatedArray copies elements to C memory and appends a zero element.
func newTerminatedArray[T any](arena *native.Arena, elements []T) *T {
	array := native.NewSlice[T](arena, len(elements)+1)
	copy(array, elements)
	return &array[0]
}
