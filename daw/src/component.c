// IComponent: the buses and the project's state.
#include <stdlib.h>

#include "link.h"
#include "text.h"

static Vst3Result get_controller_class_id(void *self, Vst3Uid class_id) { return VST3_NOT_IMPLEMENTED; }

static Vst3Result set_io_mode(void *self, int32_t mode) { return VST3_NOT_IMPLEMENTED; }

static int32_t get_bus_count(void *self, int32_t media_type, int32_t direction) {
  const PluginKind kind = get_plugin(self)->kind;
  if (media_type == VST3_MEDIA_AUDIO) {
    return direction == VST3_OUTPUT || kind != KIND_REMOTE;
  }
  return kind == KIND_SHARE || (kind == KIND_REMOTE && direction == VST3_INPUT);
}

static Vst3Result get_bus_info(void *self, int32_t media_type, int32_t direction, int32_t index, Vst3BusInfo *info) {
  if (index < 0 || index >= get_bus_count(self, media_type, direction)) {
    return VST3_INVALID_ARGUMENT;
  }
  const bool is_audio = media_type == VST3_MEDIA_AUDIO;
  *info = (Vst3BusInfo){
      .media_type = media_type,
      .direction = direction,
      .channel_count = is_audio ? CHANNEL_COUNT : MIDI_CHANNEL_COUNT,
      .bus_type = VST3_BUS_MAIN,
      .flags = VST3_BUS_DEFAULT_ACTIVE,
  };
  append_format(info->name, "%s %s", is_audio ? "Audio" : "MIDI", direction == VST3_INPUT ? "In" : "Out");
  return VST3_OK;
}

static Vst3Result get_routing_info(void *self, void *input, void *output) { return VST3_NOT_IMPLEMENTED; }

static Vst3Result activate_bus(void *self, int32_t media_type, int32_t direction, int32_t index, Vst3Bool is_active) {
  return index >= 0 && index < get_bus_count(self, media_type, direction) ? VST3_OK : VST3_INVALID_ARGUMENT;
}

// Ardour also calls this on the audio thread, so it neither locks nor allocates.
static Vst3Result set_active(void *self, Vst3Bool is_active) { return processor_vtable.set_processing(self, false); }

static Vst3Result set_state(void *self, void *stream) {
  Plugin *plugin = get_plugin(self);
  State state;
  if (!stream || !read_state(stream, &state)) {
    return VST3_FALSE;
  }
  pthread_mutex_lock(&plugin->mutex);
  free(plugin->state.document);
  plugin->state = state;
  plugin->is_bypassed = state.header.is_bypassed;
  for (int slot_index = 0; slot_index < SLOT_COUNT; slot_index++) {
    plugin->slot_values[slot_index] = state.header.slot_values[slot_index];
    plugin->displayed_values[slot_index] = state.header.slot_values[slot_index];
    plugin->pending_changes[slot_index].kind = VALUE_UNCHANGED;
  }
  plugin->pending_restart_flags |= VST3_RESTART_LATENCY;
  restart_link(plugin);
  pthread_mutex_unlock(&plugin->mutex);
  return VST3_OK;
}

// The server keeps the document current, so saving never waits for it.
static Vst3Result get_state(void *self, void *stream) {
  Plugin *plugin = get_plugin(self);
  pthread_mutex_lock(&plugin->mutex);
  capture_state(plugin);
  const bool is_written = stream && write_state(stream, &plugin->state);
  pthread_mutex_unlock(&plugin->mutex);
  return is_written ? VST3_OK : VST3_FALSE;
}

const Vst3ComponentVtable component_vtable = {
    .base = BASE_METHODS,
    .get_controller_class_id = get_controller_class_id,
    .set_io_mode = set_io_mode,
    .get_bus_count = get_bus_count,
    .get_bus_info = get_bus_info,
    .get_routing_info = get_routing_info,
    .activate_bus = activate_bus,
    .set_active = set_active,
    .set_state = set_state,
    .get_state = get_state,
};
