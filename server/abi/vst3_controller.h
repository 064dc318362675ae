// VST 3: the editing half of a plugin, and the host objects that it calls. Include vst3.h instead.
#pragma once

#include "vst3_base.h"

#define VST3_VIEW_EDITOR "editor"
#define VST3_PLATFORM_X11 "X11EmbedWindowID"

enum {
  VST3_PARAMETER_CAN_AUTOMATE = 1 << 0,
  VST3_PARAMETER_IS_READ_ONLY = 1 << 1,
  VST3_PARAMETER_IS_LIST = 1 << 3,
  VST3_PARAMETER_IS_HIDDEN = 1 << 4,
  VST3_PARAMETER_IS_PROGRAM_CHANGE = 1 << 15,
  VST3_PARAMETER_IS_BYPASS = 1 << 16,
};
enum {
  VST3_RESTART_RELOAD = 1 << 0,
  VST3_RESTART_IO = 1 << 1,
  VST3_RESTART_PARAMETER_VALUES = 1 << 2,
  VST3_RESTART_LATENCY = 1 << 3,
  VST3_RESTART_PARAMETER_TITLES = 1 << 4,
  VST3_RESTART_MIDI_MAPPING = 1 << 5,
};

// Controller numbers past MIDI's 0..127.
#define VST3_CONTROLLER_CHANNEL_PRESSURE 128
#define VST3_CONTROLLER_PITCH_BEND 129
#define VST3_CONTROLLER_COUNT 130

typedef struct {
  Vst3ParameterId id;
  Vst3String title;
  Vst3String short_title;
  Vst3String unit;
  int32_t step_count; // 0 for a continuous parameter.
  double default_normalized_value;
  int32_t unit_id;
  int32_t flags;
} Vst3ParameterInfo;

// IEditController
typedef struct {
  Vst3PluginBaseVtable base;
  Vst3Result (*set_component_state)(void *self, void *stream);
  Vst3Result (*set_state)(void *self, void *stream);
  Vst3Result (*get_state)(void *self, void *stream);
  int32_t (*get_parameter_count)(void *self);
  Vst3Result (*get_parameter_info)(void *self, int32_t index, Vst3ParameterInfo *info);
  Vst3Result (*format_value)(void *self, Vst3ParameterId id, double normalized_value, Vst3String text);
  Vst3Result (*parse_value)(void *self, Vst3ParameterId id, Vst3Char *text, double *normalized_value);
  double (*convert_to_plain)(void *self, Vst3ParameterId id, double normalized_value);
  double (*convert_to_normalized)(void *self, Vst3ParameterId id, double plain_value);
  double (*get_normalized_value)(void *self, Vst3ParameterId id);
  Vst3Result (*set_normalized_value)(void *self, Vst3ParameterId id, double normalized_value);
  Vst3Result (*set_component_handler)(void *self, void *handler);
  void *(*create_view)(void *self, const char *name);
} Vst3ControllerVtable;

// IComponentHandler
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*begin_edit)(void *self, Vst3ParameterId id);
  Vst3Result (*perform_edit)(void *self, Vst3ParameterId id, double normalized_value);
  Vst3Result (*end_edit)(void *self, Vst3ParameterId id);
  Vst3Result (*restart_component)(void *self, int32_t flags);
} Vst3ComponentHandlerVtable;

// IComponentHandler2
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*set_dirty)(void *self, Vst3Bool is_dirty);
  Vst3Result (*request_open_editor)(void *self, const char *name);
  Vst3Result (*start_group_edit)(void *self);
  Vst3Result (*finish_group_edit)(void *self);
} Vst3ComponentHandler2Vtable;

// IMidiMapping
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*get_assignment)(void *self, int32_t bus_index, int16_t channel, int16_t controller, Vst3ParameterId *id);
} Vst3MidiMappingVtable;

#define VST3_CHANNEL_NAME_KEY "channel name"

// ChannelContext::IInfoListener
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*set_channel_info)(void *self, void *attribute_list);
} Vst3InfoListenerVtable;

// IHostApplication
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*get_name)(void *self, Vst3String name);
  Vst3Result (*create_instance)(void *self, Vst3Uid class_id, Vst3Uid iid, void **object);
} Vst3HostApplicationVtable;

// IAttributeList
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*set_integer)(void *self, const char *key, int64_t value);
  Vst3Result (*get_integer)(void *self, const char *key, int64_t *value);
  Vst3Result (*set_float)(void *self, const char *key, double value);
  Vst3Result (*get_float)(void *self, const char *key, double *value);
  Vst3Result (*set_string)(void *self, const char *key, const Vst3Char *text);
  Vst3Result (*get_string)(void *self, const char *key, Vst3Char *text, uint32_t capacity_bytes);
  Vst3Result (*set_binary)(void *self, const char *key, const void *data, uint32_t byte_count);
  Vst3Result (*get_binary)(void *self, const char *key, const void **data, uint32_t *byte_count);
} Vst3AttributeListVtable;

// IMessage. The returned attribute list carries no new reference.
typedef struct {
  Vst3UnknownVtable unknown;
  const char *(*get_id)(void *self);
  void (*set_id)(void *self, const char *id);
  void *(*get_attributes)(void *self);
} Vst3MessageVtable;

// IConnectionPoint
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*connect)(void *self, void *other);
  Vst3Result (*disconnect)(void *self, void *other);
  Vst3Result (*notify)(void *self, void *message);
} Vst3ConnectionPointVtable;

typedef struct {
  int32_t left;
  int32_t top;
  int32_t right;
  int32_t bottom;
} Vst3Rectangle;

// IPlugView. For VST3_PLATFORM_X11, parent is a window id.
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*is_platform_supported)(void *self, const char *platform);
  Vst3Result (*attach)(void *self, uintptr_t parent, const char *platform);
  Vst3Result (*detach)(void *self);
  Vst3Result (*on_wheel)(void *self, float distance);
  Vst3Result (*on_key_down)(void *self, Vst3Char character, int16_t key_code, int16_t modifiers);
  Vst3Result (*on_key_up)(void *self, Vst3Char character, int16_t key_code, int16_t modifiers);
  Vst3Result (*get_size)(void *self, Vst3Rectangle *size);
  Vst3Result (*on_size)(void *self, Vst3Rectangle *size);
  Vst3Result (*on_focus)(void *self, Vst3Bool has_focus);
  Vst3Result (*set_frame)(void *self, void *frame);
  Vst3Result (*can_resize)(void *self);
  Vst3Result (*constrain_size)(void *self, Vst3Rectangle *size);
} Vst3ViewVtable;

// IPlugFrame
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*resize_view)(void *self, void *view, Vst3Rectangle *size);
} Vst3FrameVtable;

// Linux::IEventHandler
typedef struct {
  Vst3UnknownVtable unknown;
  void (*on_descriptor_ready)(void *self, int descriptor);
} Vst3EventHandlerVtable;

// Linux::ITimerHandler
typedef struct {
  Vst3UnknownVtable unknown;
  void (*on_timer)(void *self);
} Vst3TimerHandlerVtable;

// Linux::IRunLoop
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*register_event_handler)(void *self, void *handler, int descriptor);
  Vst3Result (*unregister_event_handler)(void *self, void *handler);
  Vst3Result (*register_timer)(void *self, void *handler, uint64_t interval_milliseconds);
  Vst3Result (*unregister_timer)(void *self, void *handler);
} Vst3RunLoopVtable;
