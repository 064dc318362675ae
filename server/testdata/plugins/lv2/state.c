#include "instrument.h"

#include <lv2/state/state.h>

enum { PORT_STATE_KIBIBYTES = FIRST_EXTRA_PORT };

typedef struct {
  Instrument instrument;
  uint8_t volume;
} StateInstrument;

static void handle_event(Instrument *instrument, const LV2_Atom *event) {
  const uint8_t *message = get_midi_message(instrument, event);
  if (message && lv2_midi_message_type(message) == LV2_MIDI_MSG_CONTROLLER &&
      message[1] == LV2_MIDI_CTL_MSB_MAIN_VOLUME) {
    ((StateInstrument *)instrument)->volume = message[2];
  }
}

static void filter_frame(Instrument *instrument, float samples[2]) {
  samples[0] = samples[1] = samples[0] * ((float)((StateInstrument *)instrument)->volume / MAX_DATA_BYTE);
}

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  StateInstrument *instance = allocate_instrument(sizeof(StateInstrument), sample_rate, features);
  instance->instrument.handle_event = handle_event;
  instance->instrument.filter_frame = filter_frame;
  instance->volume = MAX_DATA_BYTE;
  return instance;
}

// Each byte of the state is the volume.
static LV2_State_Status save_state(LV2_Handle handle, LV2_State_Store_Function store, LV2_State_Handle state,
                                   uint32_t flags, const LV2_Feature *const *features) {
  size_t size = (size_t)*get_float_port(handle, PORT_STATE_KIBIBYTES) * 1024;
  void *chunk = memset(malloc(size), ((StateInstrument *)handle)->volume, size);
  LV2_State_Status status = store(state, map_uri(handle, PLUGIN_URI "#chunk"), chunk, size,
                                  map_uri(handle, LV2_ATOM__Chunk), LV2_STATE_IS_POD | LV2_STATE_IS_PORTABLE);
  free(chunk);
  return status;
}

static LV2_State_Status restore_state(LV2_Handle handle, LV2_State_Retrieve_Function retrieve, LV2_State_Handle state,
                                      uint32_t flags, const LV2_Feature *const *features) {
  size_t size;
  uint32_t type, value_flags;
  const uint8_t *chunk = retrieve(state, map_uri(handle, PLUGIN_URI "#chunk"), &size, &type, &value_flags);
  if (!chunk) {
    return LV2_STATE_ERR_NO_PROPERTY;
  }
  ((StateInstrument *)handle)->volume = chunk[size - 1];
  return LV2_STATE_SUCCESS;
}

static const void *get_extension_data(const char *uri) {
  static const LV2_State_Interface state_interface = {save_state, restore_state};
  return strcmp(uri, LV2_STATE__interface) == 0 ? &state_interface : NULL;
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run_instrument, .cleanup = free,
                  .extension_data = get_extension_data)
