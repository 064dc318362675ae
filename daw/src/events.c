#include "events.h"

#include <math.h>
#include <string.h>

enum {
  MIDI_NOTE_OFF = 0x80,
  MIDI_NOTE_ON = 0x90,
  MIDI_POLY_PRESSURE = 0xA0,
  MIDI_CONTROL_CHANGE = 0xB0,
  MIDI_PROGRAM_CHANGE = 0xC0,
  MIDI_CHANNEL_PRESSURE = 0xD0,
  MIDI_PITCH_BEND = 0xE0,
  MIDI_COMMAND_MASK = 0xF0,
  MIDI_CHANNEL_MASK = 0x0F,
  MIDI_DATA_BITS = 7,
  MIDI_MAX_DATA = 127,
  MIDI_MAX_PITCH_BEND = 16383,
};

enum { CONTROLLER_SUSTAIN = 64, CONTROLLER_SOSTENUTO = 66 };
// VST3 has this controller number for output only.
enum { CONTROLLER_PROGRAM_CHANGE = 130 };
enum { NO_NOTE_ID = -1 };

void insert_event(EventList *list, int32_t frame_offset, Event event) {
  if (list->count == MAX_EVENT_COUNT) {
    return;
  }
  int32_t index = list->count++;
  for (; index > 0 && list->items[index - 1].frame_offset > frame_offset; index--) {
    list->items[index] = list->items[index - 1];
  }
  list->items[index] = (TimedEvent){frame_offset, event};
}

static long scale_value(double value, int maximum) { return lround(fmin(fmax(value, 0), 1) * maximum); }

static Event encode_midi(int command, long channel, long first_data, long second_data) {
  return (Event){
      .kind = EVENT_MIDI,
      .midi_length = command == MIDI_CHANNEL_PRESSURE ? 2 : 3,
      .midi_data = {(uint8_t)(command | (channel & MIDI_CHANNEL_MASK)), (uint8_t)(first_data & MIDI_MAX_DATA),
                    (uint8_t)(second_data & MIDI_MAX_DATA)},
  };
}

Event encode_controller(uint32_t controller_index, double value) {
  const long channel = controller_index / VST3_CONTROLLER_COUNT;
  const long controller = controller_index % VST3_CONTROLLER_COUNT;
  if (controller == VST3_CONTROLLER_PITCH_BEND) {
    const long bend = scale_value(value, MIDI_MAX_PITCH_BEND);
    return encode_midi(MIDI_PITCH_BEND, channel, bend, bend >> MIDI_DATA_BITS);
  }
  if (controller == VST3_CONTROLLER_CHANNEL_PRESSURE) {
    return encode_midi(MIDI_CHANNEL_PRESSURE, channel, scale_value(value, MIDI_MAX_DATA), 0);
  }
  return encode_midi(MIDI_CONTROL_CHANGE, channel, controller, scale_value(value, MIDI_MAX_DATA));
}

static Event encode_note(int command, int16_t channel, int16_t pitch, float amount) {
  const long data = scale_value((double)amount, MIDI_MAX_DATA);
  // In MIDI, a note-on with velocity 0 is a note-off.
  return encode_midi(command, channel, pitch, data == 0 && amount > 0 ? 1 : data);
}

void track_release(ReleaseList *list, const Event *event) {
  const int command = event->midi_data[0] & MIDI_COMMAND_MASK;
  const int channel = event->midi_data[0] & MIDI_CHANNEL_MASK;
  const int number = event->midi_data[1] & MIDI_MAX_DATA;
  const bool is_pedal =
      command == MIDI_CONTROL_CHANGE && (number == CONTROLLER_SUSTAIN || number == CONTROLLER_SOSTENUTO);
  if (!is_pedal && command != MIDI_NOTE_ON && command != MIDI_NOTE_OFF) {
    return;
  }
  const Event release = encode_midi(is_pedal ? MIDI_CONTROL_CHANGE : MIDI_NOTE_OFF, channel, number, 0);
  for (int32_t index = 0; index < list->count; index++) {
    if (memcmp(list->items[index].midi_data, release.midi_data, sizeof release.midi_data) == 0) {
      list->items[index] = list->items[--list->count];
      break;
    }
  }
  if (command != MIDI_NOTE_OFF && event->midi_data[2] > 0) {
    list->items[list->count++] = release;
  }
}

void collect_notes(EventList *list, void *vst3_events) {
  if (!vst3_events) {
    return;
  }
  const Vst3EventListVtable *vtable = VST3_VTABLE(Vst3EventListVtable, vst3_events);
  for (int32_t index = 0; index < vtable->get_event_count(vst3_events); index++) {
    Vst3Event event;
    if (vtable->get_event(vst3_events, index, &event) != VST3_OK) {
      continue;
    }
    if (event.event_type == VST3_EVENT_NOTE_ON) {
      const Vst3NoteOn note = event.body.note_on;
      insert_event(list, event.frame_offset, encode_note(MIDI_NOTE_ON, note.channel, note.pitch, note.velocity));
    } else if (event.event_type == VST3_EVENT_NOTE_OFF) {
      const Vst3NoteOff note = event.body.note_off;
      insert_event(list, event.frame_offset, encode_note(MIDI_NOTE_OFF, note.channel, note.pitch, note.velocity));
    } else if (event.event_type == VST3_EVENT_POLY_PRESSURE) {
      const Vst3PolyPressure note = event.body.poly_pressure;
      insert_event(list, event.frame_offset, encode_note(MIDI_POLY_PRESSURE, note.channel, note.pitch, note.pressure));
    }
  }
}

Vst3Event decode_midi_event(const Event *event, int32_t frame_offset) {
  const int8_t channel = event->midi_data[0] & MIDI_CHANNEL_MASK;
  const int8_t first_data = event->midi_data[1] & MIDI_MAX_DATA;
  const int8_t second_data = event->midi_data[2] & MIDI_MAX_DATA;
  const float amount = (float)second_data / MIDI_MAX_DATA;

  Vst3Event result = {.frame_offset = frame_offset, .event_type = VST3_EVENT_MIDI_CC_OUT};
  switch (event->midi_data[0] & MIDI_COMMAND_MASK) {
  case MIDI_NOTE_ON:
    if (second_data > 0) {
      result.event_type = VST3_EVENT_NOTE_ON;
      result.body.note_on = (Vst3NoteOn){channel, first_data, .velocity = amount, .note_id = NO_NOTE_ID};
      break;
    }
    __attribute__((fallthrough));
  case MIDI_NOTE_OFF:
    result.event_type = VST3_EVENT_NOTE_OFF;
    result.body.note_off = (Vst3NoteOff){channel, first_data, .velocity = amount, .note_id = NO_NOTE_ID};
    break;
  case MIDI_POLY_PRESSURE:
    result.event_type = VST3_EVENT_POLY_PRESSURE;
    result.body.poly_pressure = (Vst3PolyPressure){channel, first_data, amount, NO_NOTE_ID};
    break;
  case MIDI_PROGRAM_CHANGE:
    result.body.midi_cc_out = (Vst3MidiCcOut){CONTROLLER_PROGRAM_CHANGE, channel, first_data, 0};
    break;
  case MIDI_CHANNEL_PRESSURE:
    result.body.midi_cc_out = (Vst3MidiCcOut){VST3_CONTROLLER_CHANNEL_PRESSURE, channel, first_data, 0};
    break;
  case MIDI_PITCH_BEND:
    result.body.midi_cc_out = (Vst3MidiCcOut){VST3_CONTROLLER_PITCH_BEND, channel, first_data, second_data};
    break;
  default:
    result.body.midi_cc_out = (Vst3MidiCcOut){(uint8_t)first_data, channel, second_data, 0};
  }
  return result;
}
