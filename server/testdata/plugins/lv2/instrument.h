// A sample-accurate instrument. Each sounding note adds level * velocity / 127 to both outputs.
#pragma once

#include "common.h"

#include <string.h>
#include <sys/param.h>

enum { PORT_EVENTS, PORT_LEFT, PORT_RIGHT, PORT_LEVEL, FIRST_EXTRA_PORT };
enum { NOTE_COUNT = 128, MAX_DATA_BYTE = 127, SUSTAIN_THRESHOLD = 64 };

typedef struct {
  uint8_t velocity; // 0 while the voice is silent.
  bool is_key_down;
  uint64_t start_frame;
} Voice;

typedef struct Instrument {
  BaseInstance base;
  LV2_URID midi_event_urid;
  Voice voices[NOTE_COUNT];
  uint32_t velocity_sum;
  bool is_sustained;
  uint64_t frame;
  // Optional. Called at each event's frame, before the voices are updated.
  void (*handle_event)(struct Instrument *instrument, const LV2_Atom *event);
  // Optional. Called for each frame with the left and right sample, which it may replace.
  void (*filter_frame)(struct Instrument *instrument, float samples[2]);
} Instrument;

static inline void *allocate_instrument(size_t size, double sample_rate, const LV2_Feature *const *features) {
  Instrument *instrument = allocate_instance(size, sample_rate, features);
  instrument->midi_event_urid = map_uri(instrument, LV2_MIDI__MidiEvent);
  return instrument;
}

static inline LV2_Handle instantiate_instrument(const LV2_Descriptor *descriptor, double sample_rate,
                                                const char *bundle_path, const LV2_Feature *const *features) {
  return allocate_instrument(sizeof(Instrument), sample_rate, features);
}

// Returns the bytes of event, or NULL if it is not a MIDI event.
static inline const uint8_t *get_midi_message(const Instrument *instrument, const LV2_Atom *event) {
  return event->type == instrument->midi_event_urid ? LV2_ATOM_BODY_CONST(event) : NULL;
}

static inline void update_voices(Instrument *instrument, const uint8_t *message) {
  LV2_Midi_Message_Type type = lv2_midi_message_type(message);
  if (type == LV2_MIDI_MSG_NOTE_ON && message[2] > 0) {
    instrument->voices[message[1]] = (Voice){message[2], true, instrument->frame};
  } else if (type == LV2_MIDI_MSG_NOTE_ON || type == LV2_MIDI_MSG_NOTE_OFF) {
    instrument->voices[message[1]].is_key_down = false;
  } else if (type == LV2_MIDI_MSG_CONTROLLER && message[1] == LV2_MIDI_CTL_SUSTAIN) {
    instrument->is_sustained = message[2] >= SUSTAIN_THRESHOLD;
  } else if (type == LV2_MIDI_MSG_CONTROLLER &&
             (message[1] == LV2_MIDI_CTL_ALL_NOTES_OFF || message[1] == LV2_MIDI_CTL_ALL_SOUNDS_OFF)) {
    memset(instrument->voices, 0, sizeof instrument->voices);
  }

  instrument->velocity_sum = 0;
  for (int note = 0; note < NOTE_COUNT; note++) {
    Voice *voice = &instrument->voices[note];
    if (!voice->is_key_down && !instrument->is_sustained) {
      voice->velocity = 0;
    }
    instrument->velocity_sum += voice->velocity;
  }
}

static inline void render_frames(Instrument *instrument, uint32_t start_offset, uint32_t end_offset) {
  float sample = *get_float_port(instrument, PORT_LEVEL) * ((float)instrument->velocity_sum / MAX_DATA_BYTE);
  for (uint32_t offset = start_offset; offset < end_offset; offset++, instrument->frame++) {
    float samples[2] = {sample, sample};
    if (instrument->filter_frame) {
      instrument->filter_frame(instrument, samples);
    }
    get_float_port(instrument, PORT_LEFT)[offset] = samples[0];
    get_float_port(instrument, PORT_RIGHT)[offset] = samples[1];
  }
}

static inline void run_instrument(LV2_Handle handle, uint32_t frame_count) {
  Instrument *instrument = handle;
  const LV2_Atom_Sequence *events = instrument->base.ports[PORT_EVENTS];
  uint32_t offset = 0;
  LV2_ATOM_SEQUENCE_FOREACH(events, event) {
    // A timestamp outside the block must not overrun the output buffers.
    uint32_t event_offset = MIN(MAX(event->time.frames, offset), frame_count);
    render_frames(instrument, offset, event_offset);
    offset = event_offset;
    if (instrument->handle_event) {
      instrument->handle_event(instrument, &event->body);
    }
    const uint8_t *message = get_midi_message(instrument, &event->body);
    if (message) {
      update_voices(instrument, message);
    }
  }
  render_frames(instrument, offset, frame_count);
}
