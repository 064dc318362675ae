// VST 3: the audio half of a plugin. Include vst3.h instead.
#pragma once

#include "vst3_base.h"

enum { VST3_MEDIA_AUDIO, VST3_MEDIA_EVENT };
enum { VST3_INPUT, VST3_OUTPUT };
enum { VST3_BUS_MAIN, VST3_BUS_AUXILIARY };
enum { VST3_BUS_DEFAULT_ACTIVE = 1 << 0 };
enum { VST3_SPEAKERS_STEREO = 3 };
enum { VST3_MODE_REALTIME = 0, VST3_MODE_OFFLINE = 2 };
enum { VST3_SAMPLE_FLOAT32 };
enum { VST3_EVENT_NOTE_ON = 0, VST3_EVENT_NOTE_OFF = 1, VST3_EVENT_POLY_PRESSURE = 3, VST3_EVENT_MIDI_CC_OUT = 65535 };
enum {
  VST3_CONTEXT_PLAYING = 1 << 1,
  VST3_CONTEXT_POSITION_VALID = 1 << 9,
  VST3_CONTEXT_TEMPO_VALID = 1 << 10,
  VST3_CONTEXT_BAR_START_VALID = 1 << 11,
  VST3_CONTEXT_TIME_SIGNATURE_VALID = 1 << 13,
  VST3_CONTEXT_CONTINUOUS_FRAME_VALID = 1 << 17,
};

typedef struct {
  int32_t media_type;
  int32_t direction;
  int32_t channel_count;
  Vst3String name;
  int32_t bus_type;
  uint32_t flags;
} Vst3BusInfo;

// IComponent
typedef struct {
  Vst3PluginBaseVtable base;
  Vst3Result (*get_controller_class_id)(void *self, Vst3Uid class_id);
  Vst3Result (*set_io_mode)(void *self, int32_t mode);
  int32_t (*get_bus_count)(void *self, int32_t media_type, int32_t direction);
  Vst3Result (*get_bus_info)(void *self, int32_t media_type, int32_t direction, int32_t index, Vst3BusInfo *info);
  Vst3Result (*get_routing_info)(void *self, void *input, void *output);
  Vst3Result (*activate_bus)(void *self, int32_t media_type, int32_t direction, int32_t index, Vst3Bool is_active);
  Vst3Result (*set_active)(void *self, Vst3Bool is_active);
  Vst3Result (*set_state)(void *self, void *stream);
  Vst3Result (*get_state)(void *self, void *stream);
} Vst3ComponentVtable;

// Velocities and pressures are in 0..1. A note_id of -1 means none.
typedef struct {
  int16_t channel;
  int16_t pitch;
  float tuning;
  float velocity;
  int32_t length;
  int32_t note_id;
} Vst3NoteOn;

typedef struct {
  int16_t channel;
  int16_t pitch;
  float velocity;
  int32_t note_id;
  float tuning;
} Vst3NoteOff;

typedef struct {
  int16_t channel;
  int16_t pitch;
  float pressure;
  int32_t note_id;
} Vst3PolyPressure;

typedef struct {
  uint8_t controller;
  int8_t channel;
  int8_t value;
  int8_t second_value;
} Vst3MidiCcOut;

typedef struct {
  int32_t bus_index;
  int32_t frame_offset;
  double position_quarter_notes;
  uint16_t flags;
  uint16_t event_type;
  union {
    Vst3NoteOn note_on;
    Vst3NoteOff note_off;
    Vst3PolyPressure poly_pressure;
    Vst3MidiCcOut midi_cc_out;
    void *alignment; // Event types that are not declared here hold pointers.
  } body;
} Vst3Event;

// IEventList. Audio thread.
typedef struct {
  Vst3UnknownVtable unknown;
  int32_t (*get_event_count)(void *self);
  Vst3Result (*get_event)(void *self, int32_t index, Vst3Event *event);
  Vst3Result (*add_event)(void *self, Vst3Event *event);
} Vst3EventListVtable;

// IParamValueQueue. Audio thread. Values are normalized to 0..1.
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3ParameterId (*get_parameter_id)(void *self);
  int32_t (*get_point_count)(void *self);
  Vst3Result (*get_point)(void *self, int32_t index, int32_t *frame_offset, double *value);
  Vst3Result (*add_point)(void *self, int32_t frame_offset, double value, int32_t *index);
} Vst3ValueQueueVtable;

// IParameterChanges. Audio thread. The returned queues carry no new reference.
typedef struct {
  Vst3UnknownVtable unknown;
  int32_t (*get_queue_count)(void *self);
  void *(*get_queue)(void *self, int32_t index);
  void *(*add_queue)(void *self, const Vst3ParameterId *id, int32_t *index);
} Vst3ParameterChangesVtable;

typedef struct {
  uint32_t flags;
  double sample_rate;
  int64_t position_frames;
  int64_t system_time_nanoseconds;
  int64_t continuous_frame;
  double position_quarter_notes;
  double bar_start_quarter_notes;
  double loop_start_quarter_notes;
  double loop_end_quarter_notes;
  double beats_per_minute;
  int32_t time_signature_numerator;
  int32_t time_signature_denominator;
  uint8_t chord_key_note;
  uint8_t chord_root_note;
  int16_t chord_mask;
  int32_t smpte_offset_subframes;
  uint32_t video_frames_per_second;
  uint32_t video_frame_rate_flags;
  int32_t frames_to_next_midi_clock;
} Vst3ProcessContext;

typedef struct {
  int32_t process_mode;
  int32_t sample_format;
  int32_t max_frame_count;
  double sample_rate;
} Vst3ProcessSetup;

typedef struct {
  int32_t channel_count;
  uint64_t silence_flags;
  float **channels;
} Vst3AudioBus;

// The parameter changes, event lists and context can be NULL.
typedef struct {
  int32_t process_mode;
  int32_t sample_format;
  int32_t frame_count;
  int32_t input_count;
  int32_t output_count;
  Vst3AudioBus *inputs;
  Vst3AudioBus *outputs;
  void *input_parameter_changes;
  void *output_parameter_changes;
  void *input_events;
  void *output_events;
  Vst3ProcessContext *context;
} Vst3ProcessData;

// IAudioProcessor. process runs on the audio thread, and set_processing on either thread. set_bus_arrangements and
// setup_processing require an inactive component.
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*set_bus_arrangements)(void *self, Vst3SpeakerArrangement *inputs, int32_t input_count,
                                     Vst3SpeakerArrangement *outputs, int32_t output_count);
  Vst3Result (*get_bus_arrangement)(void *self, int32_t direction, int32_t index, Vst3SpeakerArrangement *arrangement);
  Vst3Result (*can_process_sample_format)(void *self, int32_t sample_format);
  uint32_t (*get_latency_frames)(void *self);
  Vst3Result (*setup_processing)(void *self, Vst3ProcessSetup *setup);
  Vst3Result (*set_processing)(void *self, Vst3Bool is_processing);
  Vst3Result (*process)(void *self, Vst3ProcessData *data);
  uint32_t (*get_tail_frames)(void *self);
} Vst3ProcessorVtable;

enum {
  VST3_NEEDS_POSITION = 1 << 2,
  VST3_NEEDS_BAR_START = 1 << 3,
  VST3_NEEDS_TEMPO = 1 << 6,
  VST3_NEEDS_TIME_SIGNATURE = 1 << 7,
  VST3_NEEDS_PLAY_STATE = 1 << 10,
};

// IProcessContextRequirements
typedef struct {
  Vst3UnknownVtable unknown;
  uint32_t (*get_requirements)(void *self);
} Vst3ContextRequirementsVtable;
