// One instance of Plughop Remote, Effect or Share. It is its own VST3 component, processor and controller.
//
// Three threads use it: the DAW's main thread, the DAW's audio thread, and its own link thread, which talks to the
// local server. The audio thread never takes the mutex.
#pragma once

#include <pthread.h>
#include <stdatomic.h>
#include <stdbool.h>

#include "events.h"
#include "state.h"

// Projects store these ids. The slots have the ids 0 to SLOT_COUNT - 1.
enum {
  PARAMETER_STATUS = SLOT_COUNT,
  PARAMETER_OPEN_WINDOW,
  PARAMETER_BYPASS,
  // VST3 delivers MIDI controllers as parameters, one for each channel and controller number.
  PARAMETER_FIRST_CONTROLLER = 1000,
  CONTROLLER_PARAMETER_COUNT = MIDI_CHANNEL_COUNT * VST3_CONTROLLER_COUNT,
};

typedef struct Plugin Plugin;

// What a DAW's pointer to one of the plugin's interfaces points to.
typedef struct {
  const void *vtable;
  Plugin *plugin;
} Interface;

// One frame of the timeline: the track's input, and the remote plugin's output once that has arrived.
typedef struct {
  int64_t frame;
  float dry[CHANNEL_COUNT];
  float wet[CHANNEL_COUNT];
  bool has_wet;
} DelayedFrame;

// The reported latency is the sum.
typedef struct {
  uint32_t buffer_frames; // From a request to the output of its block.
  uint32_t plugin_frames; // Inside the remote plugin.
} Latency;

typedef struct {
  ValueChange kind;
  double value;
} PendingChange;

// Belongs to the audio thread, and to the main thread while the plugin is inactive.
typedef struct {
  bool is_set_up;
  double sample_rate;
  DelayedFrame *delay_line;
  int64_t delay_capacity;
  int64_t next_frame;
  int64_t played_end_frame;
  int64_t answered_end_frame;
  bool has_timed_out;

  bool was_wet;
  bool was_bypassed;
  float last_output[CHANNEL_COUNT];
  float declick_offsets[CHANNEL_COUNT];
  int32_t declick_frame_count;

  // The server has not received the slot's current value.
  bool is_slot_unsent[SLOT_COUNT];
  EventList events;
  Event request_events[MAX_EVENT_COUNT];
  IncomingPacket packet;

  // What Plughop Share's players hold, and the connection on which they played it.
  ReleaseList player_releases;
  uint32_t player_connection_id;
} AudioState;

struct Plugin {
  Interface component, processor, context_requirements, controller, midi_mapping, info_listener, timer_handler;
  PluginKind kind;
  // Each connection replaces the socket behind this descriptor, so the audio thread never sees a closed one.
  int audio_socket;
  // An eventfd that makes the link thread abandon its connection.
  int interrupt_descriptor;

  atomic_uint reference_count;
  _Atomic double slot_values[SLOT_COUNT];
  // The controller's view of slot_values. A DAW may write an outdated value here, so it is never saved.
  _Atomic double displayed_values[SLOT_COUNT];
  // What the DAW was last told. The audio follows it, so the delay always equals the reported latency.
  _Atomic Latency latency;
  // Differs for each connection, and is 0 without one.
  atomic_uint connection_id;
  atomic_uint late_block_count;
  atomic_bool is_connecting, is_bypassed, is_rendering_offline, is_window_requested, has_players, needs_reset;

  // Main thread.
  pthread_t link_thread;
  bool has_link_thread;

  // mutex guards the fields below it. It is never held during socket I/O or a call of the component handler.
  pthread_mutex_t mutex;
  // The header's slot_values and is_bypassed are current only after capture_state.
  State state;
  uint32_t sample_rate, max_frame_count;
  // Counts the changes that make a connection obsolete.
  uint32_t generation;
  bool is_terminating;
  Vst3String status, daw_name, track_name;
  uint32_t status_change_count;
  SlotUpdate slots[SLOT_COUNT];
  bool is_title_stale[SLOT_COUNT];
  void *component_handler, *run_loop;
  // What the DAW has yet to be told.
  PendingChange pending_changes[SLOT_COUNT];
  int32_t pending_restart_flags;
  bool is_project_modified;

  AudioState audio;
};

static inline Plugin *get_plugin(void *self) { return ((Interface *)self)->plugin; }

// plugin.c. Returns a plugin with one reference, or NULL.
Plugin *create_plugin(PluginKind kind);
Vst3Result query_interface(void *self, const Vst3Uid iid, void **object);
uint32_t add_reference(void *self);
uint32_t release_reference(void *self);
Vst3Result initialize_plugin(void *self, void *host_context);
Vst3Result terminate_plugin(void *self);
// Both require the mutex.
void capture_state(Plugin *plugin);
void set_status(Plugin *plugin, const Vst3Char *status);

#define UNKNOWN_METHODS                                                                                                \
  { query_interface, add_reference, release_reference }
#define BASE_METHODS                                                                                                   \
  { UNKNOWN_METHODS, initialize_plugin, terminate_plugin }

extern const Vst3ComponentVtable component_vtable;
extern const Vst3ProcessorVtable processor_vtable;
extern const Vst3ContextRequirementsVtable context_requirements_vtable;
extern const Vst3ControllerVtable controller_vtable;
extern const Vst3MidiMappingVtable midi_mapping_vtable;
extern const Vst3InfoListenerVtable info_listener_vtable;
extern const Vst3TimerHandlerVtable timer_handler_vtable;

// notifier.c. Tells the DAW of the pending changes.
enum { NOTIFICATION_INTERVAL_MS = 30 };
void notify_daw(Plugin *plugin);
