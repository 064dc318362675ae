// Converts between VST3's events and MIDI. Audio thread; nothing here allocates.
#pragma once

#include <stdbool.h>

#include "protocol.h"

enum { MIDI_CHANNEL_COUNT = 16, MIDI_NOTE_COUNT = 128, MIDI_PEDAL_COUNT = 2 };

// A DAW's block can be longer than Event.frame_offset allows.
typedef struct {
  int32_t frame_offset;
  Event event;
} TimedEvent;

// The events of one process call, by frame offset and then in the order of insertion.
typedef struct {
  TimedEvent items[MAX_EVENT_COUNT];
  int32_t count;
} EventList;

// The messages that would release the notes and pedals that a stream of MIDI events holds.
typedef struct {
  Event items[MIDI_CHANNEL_COUNT * (MIDI_NOTE_COUNT + MIDI_PEDAL_COUNT)];
  int32_t count;
} ReleaseList;

void track_release(ReleaseList *list, const Event *event);

// Does nothing if the list is full.
void insert_event(EventList *list, int32_t frame_offset, Event event);

// controller_index is channel * VST3_CONTROLLER_COUNT + controller number.
Event encode_controller(uint32_t controller_index, double value);

// Inserts the notes of a VST3 event list, which can be NULL.
void collect_notes(EventList *list, void *vst3_events);

Vst3Event decode_midi_event(const Event *event, int32_t frame_offset);
