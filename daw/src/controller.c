// IEditController and its extensions: the parameters that a DAW's generic editor shows.
#include <string.h>

#include "plugin.h"
#include "slot_text.h"
#include "text.h"

// The status parameter steps through this many values, because a DAW asks for a text again only for a new value.
enum { STATUS_VALUE_COUNT = 1024 };

static const struct {
  int32_t control_count; // Counted from PARAMETER_STATUS.
  int32_t slot_count;
  int32_t controller_count;
} LAYOUTS[KIND_COUNT] = {
    [KIND_REMOTE] = {2, SLOT_COUNT, CONTROLLER_PARAMETER_COUNT},
    [KIND_EFFECT] = {3, SLOT_COUNT, 0},
    [KIND_SHARE] = {2, 0, CONTROLLER_PARAMETER_COUNT},
};

// The component's state is the whole state.
static Vst3Result ignore_stream(void *self, void *stream) { return VST3_OK; }

static int32_t get_parameter_count(void *self) {
  const PluginKind kind = get_plugin(self)->kind;
  return LAYOUTS[kind].control_count + LAYOUTS[kind].slot_count + LAYOUTS[kind].controller_count;
}

static void describe_control(Vst3ParameterInfo *info) {
  // The status ignores edits but is not read-only, because Ardour shows a read-only parameter as a number.
  info->flags = VST3_PARAMETER_CAN_AUTOMATE;
  if (info->id == PARAMETER_STATUS) {
    append_line(info->title, u"Status");
  } else if (info->id == PARAMETER_OPEN_WINDOW) {
    info->step_count = 1;
    append_line(info->title, u"Open Plughop");
  } else {
    info->step_count = 1;
    info->flags |= VST3_PARAMETER_IS_BYPASS;
    append_line(info->title, u"Bypass");
  }
}

static void describe_slot(Plugin *plugin, Vst3ParameterInfo *info) {
  pthread_mutex_lock(&plugin->mutex);
  const SlotDescription *description = &plugin->slots[info->id].description;
  info->flags = VST3_PARAMETER_CAN_AUTOMATE;
  info->step_count = description->step_count;
  info->default_normalized_value = description->default_value;
  append_line(info->title, description->title);
  append_line(info->unit, description->unit);
  plugin->is_title_stale[info->id] = false;
  pthread_mutex_unlock(&plugin->mutex);
  if (info->title[0] == 0) {
    append_format(info->title, "Slot %u", info->id + 1);
  }
}

static Vst3Result get_parameter_info(void *self, int32_t index, Vst3ParameterInfo *info) {
  Plugin *plugin = get_plugin(self);
  if (index < 0 || index >= get_parameter_count(self)) {
    return VST3_INVALID_ARGUMENT;
  }
  const int32_t slot_index = index - LAYOUTS[plugin->kind].control_count;
  const int32_t controller_index = slot_index - LAYOUTS[plugin->kind].slot_count;
  if (slot_index < 0) {
    *info = (Vst3ParameterInfo){.id = PARAMETER_STATUS + (uint32_t)index};
    describe_control(info);
  } else if (controller_index < 0) {
    *info = (Vst3ParameterInfo){.id = (uint32_t)slot_index};
    describe_slot(plugin, info);
  } else {
    *info = (Vst3ParameterInfo){.id = PARAMETER_FIRST_CONTROLLER + (uint32_t)controller_index};
    info->flags = VST3_PARAMETER_IS_HIDDEN;
    const int32_t controller = controller_index % VST3_CONTROLLER_COUNT;
    info->default_normalized_value = controller == VST3_CONTROLLER_PITCH_BEND ? 0.5 : 0;
    append_format(info->title, "MIDI CC %d|%d", controller_index / VST3_CONTROLLER_COUNT, controller);
  }
  append_line(info->short_title, info->title);
  return VST3_OK;
}

// Requires the mutex. A DAW that does not read a changed title, such as Ardour 7, gets it as part of the value.
static void append_slot_text(Plugin *plugin, Vst3ParameterId id, double value, Vst3String text) {
  const SlotUpdate *slot = &plugin->slots[id];
  if (slot->description.title[0] == 0) {
    append_line(text, u"-");
    return;
  }
  if (plugin->is_title_stale[id]) {
    append_line(text, slot->description.title);
    append_line(text, u": ");
  }
  if (append_slot_value(text, slot, value) && plugin->is_title_stale[id] && slot->description.unit[0] != 0) {
    append_line(text, u" ");
    append_line(text, slot->description.unit);
  }
}

static Vst3Result format_value(void *self, Vst3ParameterId id, double value, Vst3String text) {
  Plugin *plugin = get_plugin(self);
  text[0] = 0;
  pthread_mutex_lock(&plugin->mutex);
  if (id < SLOT_COUNT) {
    append_slot_text(plugin, id, value, text);
  } else if (id == PARAMETER_STATUS) {
    append_line(text, plugin->status);
  } else if (id < PARAMETER_FIRST_CONTROLLER) {
    append_line(text, value >= 0.5 ? u"On" : u"Off");
  } else {
    append_format(text, "%.3f", value);
  }
  pthread_mutex_unlock(&plugin->mutex);
  return VST3_OK;
}

static Vst3Result parse_value(void *self, Vst3ParameterId id, Vst3Char *text, double *value) {
  Plugin *plugin = get_plugin(self);
  pthread_mutex_lock(&plugin->mutex);
  const bool is_parsed = id < SLOT_COUNT && parse_slot_value(&plugin->slots[id].description, text, value);
  pthread_mutex_unlock(&plugin->mutex);
  return is_parsed ? VST3_OK : VST3_FALSE;
}

// A DAW stores automation as plain values, which therefore must not depend on a slot's assignment.
static double keep_value(void *self, Vst3ParameterId id, double value) { return value; }

static double get_normalized_value(void *self, Vst3ParameterId id) {
  Plugin *plugin = get_plugin(self);
  if (id < SLOT_COUNT) {
    return plugin->displayed_values[id];
  }
  if (id == PARAMETER_STATUS) {
    pthread_mutex_lock(&plugin->mutex);
    const double value = (double)(plugin->status_change_count % STATUS_VALUE_COUNT) / STATUS_VALUE_COUNT;
    pthread_mutex_unlock(&plugin->mutex);
    return value;
  }
  if (id >= PARAMETER_FIRST_CONTROLLER) {
    return (id - PARAMETER_FIRST_CONTROLLER) % VST3_CONTROLLER_COUNT == VST3_CONTROLLER_PITCH_BEND ? 0.5 : 0;
  }
  return id == PARAMETER_BYPASS && plugin->is_bypassed;
}

// The DAW sends the same change to the processor, where it takes effect.
static Vst3Result set_normalized_value(void *self, Vst3ParameterId id, double value) {
  Plugin *plugin = get_plugin(self);
  if (id < SLOT_COUNT) {
    plugin->displayed_values[id] = value;
  }
  return VST3_OK;
}

static Vst3Result set_component_handler(void *self, void *handler) {
  Plugin *plugin = get_plugin(self);
  if (handler) {
    VST3_VTABLE(Vst3UnknownVtable, handler)->add_reference(handler);
  }
  pthread_mutex_lock(&plugin->mutex);
  void *previous_handler = plugin->component_handler;
  plugin->component_handler = handler;
  pthread_mutex_unlock(&plugin->mutex);
  if (previous_handler) {
    VST3_VTABLE(Vst3UnknownVtable, previous_handler)->release(previous_handler);
  }
  return VST3_OK;
}

static void *create_view(void *self, const char *name) { return NULL; }

const Vst3ControllerVtable controller_vtable = {
    .base = BASE_METHODS,
    .set_component_state = ignore_stream,
    .set_state = ignore_stream,
    .get_state = ignore_stream,
    .get_parameter_count = get_parameter_count,
    .get_parameter_info = get_parameter_info,
    .format_value = format_value,
    .parse_value = parse_value,
    .convert_to_plain = keep_value,
    .convert_to_normalized = keep_value,
    .get_normalized_value = get_normalized_value,
    .set_normalized_value = set_normalized_value,
    .set_component_handler = set_component_handler,
    .create_view = create_view,
};

static Vst3Result get_assignment(void *self, int32_t bus_index, int16_t channel, int16_t controller,
                                 Vst3ParameterId *id) {
  if (LAYOUTS[get_plugin(self)->kind].controller_count == 0 || channel < 0 || channel >= MIDI_CHANNEL_COUNT ||
      controller < 0 || controller >= VST3_CONTROLLER_COUNT) {
    return VST3_FALSE;
  }
  *id = PARAMETER_FIRST_CONTROLLER + (uint32_t)(channel * VST3_CONTROLLER_COUNT + controller);
  return VST3_OK;
}

const Vst3MidiMappingVtable midi_mapping_vtable = {UNKNOWN_METHODS, get_assignment};

static Vst3Result set_channel_info(void *self, void *attributes) {
  Plugin *plugin = get_plugin(self);
  Vst3String name = {0};
  if (attributes && VST3_VTABLE(Vst3AttributeListVtable, attributes)
                            ->get_string(attributes, VST3_CHANNEL_NAME_KEY, name, sizeof name) == VST3_OK) {
    pthread_mutex_lock(&plugin->mutex);
    memcpy(plugin->track_name, name, sizeof name);
    pthread_mutex_unlock(&plugin->mutex);
  }
  return VST3_OK;
}

const Vst3InfoListenerVtable info_listener_vtable = {UNKNOWN_METHODS, set_channel_info};
