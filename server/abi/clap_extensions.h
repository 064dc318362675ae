// CLAP: the extensions of plugins (ClapPlugin...) and hosts (ClapHost...). Include clap.h instead.
#pragma once

#include "clap_base.h"

#define CLAP_EXT_AUDIO_PORTS "clap.audio-ports"
#define CLAP_EXT_GUI "clap.gui"
#define CLAP_EXT_LATENCY "clap.latency"
#define CLAP_EXT_NOTE_PORTS "clap.note-ports"
#define CLAP_EXT_PARAMS "clap.params"
#define CLAP_EXT_POSIX_FD_SUPPORT "clap.posix-fd-support"
#define CLAP_EXT_STATE "clap.state"
#define CLAP_EXT_THREAD_CHECK "clap.thread-check"
#define CLAP_EXT_TIMER_SUPPORT "clap.timer-support"
#define CLAP_WINDOW_API_X11 "x11"

enum { CLAP_NAME_SIZE = 256, CLAP_PATH_SIZE = 1024 };
enum { CLAP_NOTE_DIALECT_CLAP = 1 << 0, CLAP_NOTE_DIALECT_MIDI = 1 << 1, CLAP_NOTE_DIALECT_MIDI_MPE = 1 << 2 };
enum {
  CLAP_PARAM_IS_STEPPED = 1 << 0,
  CLAP_PARAM_IS_HIDDEN = 1 << 2,
  CLAP_PARAM_IS_READONLY = 1 << 3,
  CLAP_PARAM_IS_BYPASS = 1 << 4
};
enum {
  CLAP_PARAM_RESCAN_VALUES = 1 << 0,
  CLAP_PARAM_RESCAN_TEXT = 1 << 1,
  CLAP_PARAM_RESCAN_INFO = 1 << 2,
  CLAP_PARAM_RESCAN_ALL = 1 << 3
};
enum { CLAP_POSIX_FD_READ = 1 << 0, CLAP_POSIX_FD_WRITE = 1 << 1, CLAP_POSIX_FD_ERROR = 1 << 2 };

typedef struct {
  uint32_t id;
  char name[CLAP_NAME_SIZE];
  uint32_t flags;
  uint32_t channel_count;
  const char *port_type;
  uint32_t in_place_pair;
} ClapAudioPortInfo;

// Needs an inactive plugin. A main port has index 0.
typedef struct {
  uint32_t (*get_count)(const ClapPlugin *plugin, bool is_input);
  bool (*get_info)(const ClapPlugin *plugin, uint32_t index, bool is_input, ClapAudioPortInfo *info);
} ClapPluginAudioPorts;

typedef struct {
  uint32_t id;
  uint32_t supported_dialects;
  uint32_t preferred_dialect;
  char name[CLAP_NAME_SIZE];
} ClapNotePortInfo;

// Needs an inactive plugin.
typedef struct {
  uint32_t (*get_count)(const ClapPlugin *plugin, bool is_input);
  bool (*get_info)(const ClapPlugin *plugin, uint32_t index, bool is_input, ClapNotePortInfo *info);
} ClapPluginNotePorts;

typedef struct {
  uint32_t id;
  uint32_t flags;
  uintptr_t cookie;
  char name[CLAP_NAME_SIZE];
  char module[CLAP_PATH_SIZE];
  double min_value;
  double max_value;
  double default_value;
} ClapParamInfo;

// flush runs on the audio thread while the plugin is active.
typedef struct {
  uint32_t (*get_count)(const ClapPlugin *plugin);
  bool (*get_info)(const ClapPlugin *plugin, uint32_t index, ClapParamInfo *info);
  bool (*get_value)(const ClapPlugin *plugin, uint32_t id, double *value);
  bool (*format_value)(const ClapPlugin *plugin, uint32_t id, double value, char *text, uint32_t capacity);
  bool (*parse_value)(const ClapPlugin *plugin, uint32_t id, const char *text, double *value);
  void (*flush)(const ClapPlugin *plugin, const ClapInputEvents *input_events, const ClapOutputEvents *output_events);
} ClapPluginParams;

typedef struct {
  void (*rescan)(const ClapHost *host, uint32_t flags);
  void (*clear)(const ClapHost *host, uint32_t id, uint32_t flags);
  void (*request_flush)(const ClapHost *host);
} ClapHostParams;

// read and write return the number of bytes transferred, or -1 on error.
typedef struct ClapIstream {
  void *context;
  int64_t (*read)(const struct ClapIstream *stream, void *buffer, uint64_t byte_count);
} ClapIstream;

typedef struct ClapOstream {
  void *context;
  int64_t (*write)(const struct ClapOstream *stream, const void *buffer, uint64_t byte_count);
} ClapOstream;

typedef struct {
  bool (*save)(const ClapPlugin *plugin, const ClapOstream *stream);
  bool (*load)(const ClapPlugin *plugin, const ClapIstream *stream);
} ClapPluginState;

typedef struct {
  void (*mark_dirty)(const ClapHost *host);
} ClapHostState;

// Needs an active plugin.
typedef struct {
  uint32_t (*get_frames)(const ClapPlugin *plugin);
} ClapPluginLatency;

typedef struct {
  void (*notify_changed)(const ClapHost *host);
} ClapHostLatency;

// Any thread.
typedef struct {
  bool (*is_main_thread)(const ClapHost *host);
  bool (*is_audio_thread)(const ClapHost *host);
} ClapHostThreadCheck;

typedef struct {
  void (*on_timer)(const ClapPlugin *plugin, uint32_t timer_id);
} ClapPluginTimerSupport;

typedef struct {
  bool (*register_timer)(const ClapHost *host, uint32_t interval_milliseconds, uint32_t *timer_id);
  bool (*unregister_timer)(const ClapHost *host, uint32_t timer_id);
} ClapHostTimerSupport;

typedef struct {
  void (*on_descriptor_ready)(const ClapPlugin *plugin, int descriptor, uint32_t flags);
} ClapPluginPosixFdSupport;

typedef struct {
  bool (*register_descriptor)(const ClapHost *host, int descriptor, uint32_t flags);
  bool (*modify_descriptor)(const ClapHost *host, int descriptor, uint32_t flags);
  bool (*unregister_descriptor)(const ClapHost *host, int descriptor);
} ClapHostPosixFdSupport;

typedef struct {
  const char *api;
  unsigned long x11_window_id;
} ClapWindow;

typedef struct {
  bool (*is_api_supported)(const ClapPlugin *plugin, const char *api, bool is_floating);
  bool (*get_preferred_api)(const ClapPlugin *plugin, const char **api, bool *is_floating);
  bool (*create)(const ClapPlugin *plugin, const char *api, bool is_floating);
  void (*destroy)(const ClapPlugin *plugin);
  bool (*set_scale)(const ClapPlugin *plugin, double scale);
  bool (*get_size)(const ClapPlugin *plugin, uint32_t *width, uint32_t *height);
  bool (*can_resize)(const ClapPlugin *plugin);
  bool (*get_resize_hints)(const ClapPlugin *plugin, void *hints);
  bool (*adjust_size)(const ClapPlugin *plugin, uint32_t *width, uint32_t *height);
  bool (*set_size)(const ClapPlugin *plugin, uint32_t width, uint32_t height);
  bool (*set_parent)(const ClapPlugin *plugin, const ClapWindow *window);
  bool (*set_transient)(const ClapPlugin *plugin, const ClapWindow *window);
  void (*suggest_title)(const ClapPlugin *plugin, const char *title);
  bool (*show)(const ClapPlugin *plugin);
  bool (*hide)(const ClapPlugin *plugin);
} ClapPluginGui;

// Any thread.
typedef struct {
  void (*notify_resize_hints_changed)(const ClapHost *host);
  bool (*request_resize)(const ClapHost *host, uint32_t width, uint32_t height);
  bool (*request_show)(const ClapHost *host);
  bool (*request_hide)(const ClapHost *host);
  void (*notify_closed)(const ClapHost *host, bool was_destroyed);
} ClapHostGui;
