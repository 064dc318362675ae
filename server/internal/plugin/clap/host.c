//go:build linux && cgo

#include "_cgo_export.h"

#include <string.h>

#define HOST_IDENTITY .clap_version = {1, 2, 0}, .name = "Plughop", .vendor = "Plughop", .url = "", .version = "1"

// Any thread is the audio thread for the duration of an audio call, including the main thread while the plugin is
// suspended.
static _Thread_local bool is_marked_as_main, is_in_audio_call;

void host_mark_main_thread(void) { is_marked_as_main = true; }
static bool is_main_thread(const ClapHost *host) { return is_marked_as_main; }
static bool is_audio_thread(const ClapHost *host) { return is_in_audio_call; }

bool host_start_processing(const ClapPlugin *plugin) {
  is_in_audio_call = true;
  bool is_processing = plugin->start_processing(plugin);
  is_in_audio_call = false;
  return is_processing;
}

void host_stop_processing(const ClapPlugin *plugin) {
  is_in_audio_call = true;
  plugin->stop_processing(plugin);
  is_in_audio_call = false;
}

int32_t host_process_block(const ClapPlugin *plugin, const ClapProcess *process) {
  is_in_audio_call = true;
  int32_t status = plugin->process(plugin, process);
  is_in_audio_call = false;
  return status;
}

static void ignore_request(const ClapHost *host) {}
static bool refuse_request(const ClapHost *host) { return false; }
static void ignore_clear_request(const ClapHost *host, uint32_t id, uint32_t flags) {}

static const struct {
  const char *id;
  const void *table;
} extensions[] = {
    {CLAP_EXT_THREAD_CHECK, &(ClapHostThreadCheck){is_main_thread, is_audio_thread}},
    {CLAP_EXT_PARAMS, &(ClapHostParams){clapRescanParameters, ignore_clear_request, ignore_request}},
    {CLAP_EXT_STATE, &(ClapHostState){ignore_request}},
    {CLAP_EXT_LATENCY, &(ClapHostLatency){clapRequestRestart}},
    {CLAP_EXT_TIMER_SUPPORT, &(ClapHostTimerSupport){clapRegisterTimer, clapUnregisterTimer}},
    {CLAP_EXT_POSIX_FD_SUPPORT,
     &(ClapHostPosixFdSupport){clapRegisterDescriptor, clapRegisterDescriptor, clapUnregisterDescriptor}},
    {CLAP_EXT_GUI,
     &(ClapHostGui){ignore_request, clapRequestResize, refuse_request, refuse_request, clapNotifyWindowClosed}},
};

static const void *get_extension(const ClapHost *host, const char *id) {
  for (size_t index = 0; index < sizeof extensions / sizeof *extensions; index++) {
    if (strcmp(id, extensions[index].id) == 0) {
      return extensions[index].table;
    }
  }
  return NULL;
}

// The host never lets a plugin sleep, so a request to process or flush needs no action.
const ClapHost host_template = {HOST_IDENTITY, .get_extension = get_extension, .request_restart = clapRequestRestart,
                                .request_process = ignore_request, .request_callback = clapRequestCallback};

static uint32_t get_event_count(const ClapInputEvents *events) {
  return ((HostEventList *)events->context)->event_count;
}

static const ClapEventHeader *get_event(const ClapInputEvents *events, uint32_t index) {
  const HostEventList *list = events->context;
  return index < list->event_count ? &list->events[index].header : NULL;
}

const ClapInputEvents host_input_events = {.get_count = get_event_count, .get_event = get_event};
const ClapOutputEvents host_output_events = {.push_event = clapPushEvent};
const ClapIstream host_istream = {.read = clapReadStream};
const ClapOstream host_ostream = {.write = clapWriteStream};

static bool ignore_soundpack(ConstIndexer *indexer, const void *soundpack) { return true; }
static const void *get_indexer_extension(ConstIndexer *indexer, const char *id) { return NULL; }

const ClapPresetDiscoveryIndexer host_preset_indexer = {
    HOST_IDENTITY, .declare_filetype = clapDeclareFiletype, .declare_location = clapDeclareLocation,
    .declare_soundpack = ignore_soundpack, .get_extension = get_indexer_extension};

static void ignore_error(ConstReceiver *receiver, int32_t error_number, const char *message) {}
static void ignore_text(ConstReceiver *receiver, const char *text) {}
static void ignore_flags(ConstReceiver *receiver, uint32_t flags) {}
static void ignore_timestamps(ConstReceiver *receiver, uint64_t creation_time, uint64_t modification_time) {}
static void ignore_extra_info(ConstReceiver *receiver, const char *key, const char *value) {}

const ClapPresetReceiver host_preset_receiver = {
    .on_error = ignore_error,
    .begin_preset = clapBeginPreset,
    .add_plugin_id = clapAddPluginID,
    .set_soundpack_id = ignore_text,
    .set_flags = ignore_flags,
    .add_creator = ignore_text,
    .set_description = ignore_text,
    .set_timestamps = ignore_timestamps,
    .add_feature = ignore_text,
    .add_extra_info = ignore_extra_info,
};
