// The objects that the host passes to a plugin.
#pragma once

#include "vst3.h"

// Go has no const qualifier, so exported functions use these names to match the vtables' signatures.
typedef const uint8_t ConstByte;
typedef const char ConstChar;
typedef const Vst3Char ConstVst3Char;
typedef const void *ConstPointer;

// An object whose methods are written in Go.
typedef struct {
  const void *vtable;
  void *handle;
} HostObject;

extern const Vst3HostApplicationVtable host_application_vtable;
extern const Vst3ComponentHandlerVtable host_component_handler_vtable;
extern const Vst3FrameVtable host_frame_vtable;
extern const Vst3RunLoopVtable host_run_loop_vtable;
extern const Vst3StreamVtable host_stream_vtable;
extern const Vst3MessageVtable host_message_vtable;
extern const Vst3AttributeListVtable host_attribute_list_vtable;

// The following objects are plain arrays, which Go fills before a process call and reads after it.

typedef struct {
  const Vst3EventListVtable *vtable;
  Vst3Event *events;
  int32_t event_count;
} HostEventList;

// A MIDI controller sends about one message per millisecond. A further point replaces the last.
enum { HOST_MAX_POINT_COUNT = 16 };

typedef struct {
  const Vst3ValueQueueVtable *vtable;
  Vst3ParameterId id;
  int32_t point_count;
  int32_t frame_offsets[HOST_MAX_POINT_COUNT];
  double values[HOST_MAX_POINT_COUNT];
} HostValueQueue;

typedef struct {
  const Vst3ParameterChangesVtable *vtable;
  HostValueQueue *queues;
  int32_t queue_count;
  int32_t queue_capacity;
} HostParameterChanges;

extern const Vst3EventListVtable host_event_list_vtable;
extern const Vst3ParameterChangesVtable host_parameter_changes_vtable;

// Sets the value at frame 0, in constant time. changes must have no queue for id yet.
void host_append_parameter_value(HostParameterChanges *changes, Vst3ParameterId id, double value);
// Searches every queue for id.
void host_add_parameter_point(HostParameterChanges *changes, Vst3ParameterId id, int32_t frame_offset, double value);
