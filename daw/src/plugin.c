#include "plugin.h"

#include <stdlib.h>
#include <string.h>
#include <sys/eventfd.h>
#include <sys/socket.h>
#include <unistd.h>

#include "link.h"
#include "text.h"

static void destroy_plugin(Plugin *plugin) {
  close(plugin->audio_socket);
  close(plugin->interrupt_descriptor);
  pthread_mutex_destroy(&plugin->mutex);
  free(plugin->audio.delay_line);
  free(plugin->state.document);
  free(plugin);
}

Plugin *create_plugin(PluginKind kind) {
  Plugin *plugin = calloc(1, sizeof *plugin);
  if (!plugin) {
    return NULL;
  }
  plugin->component = (Interface){&component_vtable, plugin};
  plugin->processor = (Interface){&processor_vtable, plugin};
  plugin->context_requirements = (Interface){&context_requirements_vtable, plugin};
  plugin->controller = (Interface){&controller_vtable, plugin};
  plugin->midi_mapping = (Interface){&midi_mapping_vtable, plugin};
  plugin->info_listener = (Interface){&info_listener_vtable, plugin};
  plugin->timer_handler = (Interface){&timer_handler_vtable, plugin};
  plugin->kind = kind;
  plugin->reference_count = 1;
  plugin->state = create_default_state();
  append_line(plugin->status, u"Waiting for the DAW to start its audio");
  pthread_mutex_init(&plugin->mutex, NULL);

  plugin->audio_socket = socket(AF_UNIX, SOCK_SEQPACKET | SOCK_CLOEXEC, 0);
  plugin->interrupt_descriptor = eventfd(0, EFD_CLOEXEC | EFD_NONBLOCK);
  if (plugin->audio_socket < 0 || plugin->interrupt_descriptor < 0) {
    destroy_plugin(plugin);
    return NULL;
  }
  return plugin;
}

Vst3Result query_interface(void *self, const Vst3Uid iid, void **object) {
  Plugin *plugin = get_plugin(self);
  const struct {
    const uint8_t *iid;
    Interface *interface;
  } entries[] = {
      {VST3_UNKNOWN_IID, &plugin->component},
      {VST3_PLUGIN_BASE_IID, &plugin->component},
      {VST3_COMPONENT_IID, &plugin->component},
      {VST3_PROCESSOR_IID, &plugin->processor},
      {VST3_CONTEXT_REQUIREMENTS_IID, &plugin->context_requirements},
      {VST3_CONTROLLER_IID, &plugin->controller},
      {VST3_MIDI_MAPPING_IID, &plugin->midi_mapping},
      {VST3_INFO_LISTENER_IID, &plugin->info_listener},
  };
  for (size_t index = 0; index < sizeof entries / sizeof *entries; index++) {
    if (memcmp(iid, entries[index].iid, sizeof(Vst3Uid)) == 0) {
      add_reference(self);
      *object = entries[index].interface;
      return VST3_OK;
    }
  }
  *object = NULL;
  return VST3_NO_INTERFACE;
}

uint32_t add_reference(void *self) { return ++get_plugin(self)->reference_count; }

uint32_t release_reference(void *self) {
  Plugin *plugin = get_plugin(self);
  const uint32_t reference_count = --plugin->reference_count;
  if (reference_count == 0) {
    terminate_plugin(self);
    destroy_plugin(plugin);
  }
  return reference_count;
}

// Returns a new reference, or NULL.
static void *query_host(void *host_context, const Vst3Uid iid) {
  void *object = NULL;
  const bool is_found =
      host_context &&
      VST3_VTABLE(Vst3UnknownVtable, host_context)->query_interface(host_context, iid, &object) == VST3_OK;
  return is_found ? object : NULL;
}

static void start_timer(Plugin *plugin, void *host_context) {
  void *run_loop = plugin->run_loop ? NULL : query_host(host_context, VST3_RUN_LOOP_IID);
  if (!run_loop) {
    return;
  }
  const Vst3RunLoopVtable *vtable = VST3_VTABLE(Vst3RunLoopVtable, run_loop);
  if (vtable->register_timer(run_loop, &plugin->timer_handler, NOTIFICATION_INTERVAL_MS) != VST3_OK) {
    vtable->unknown.release(run_loop);
    return;
  }
  pthread_mutex_lock(&plugin->mutex);
  plugin->run_loop = run_loop;
  pthread_mutex_unlock(&plugin->mutex);
}

// A DAW may call this and terminate_plugin twice: for the component and for the controller.
Vst3Result initialize_plugin(void *self, void *host_context) {
  Plugin *plugin = get_plugin(self);
  void *application = query_host(host_context, VST3_HOST_APPLICATION_IID);
  if (application) {
    const Vst3HostApplicationVtable *vtable = VST3_VTABLE(Vst3HostApplicationVtable, application);
    pthread_mutex_lock(&plugin->mutex);
    vtable->get_name(application, plugin->daw_name);
    pthread_mutex_unlock(&plugin->mutex);
    vtable->unknown.release(application);
  }
  start_timer(plugin, host_context);
  return VST3_OK;
}

Vst3Result terminate_plugin(void *self) {
  Plugin *plugin = get_plugin(self);
  stop_link(plugin);
  if (plugin->run_loop) {
    const Vst3RunLoopVtable *vtable = VST3_VTABLE(Vst3RunLoopVtable, plugin->run_loop);
    vtable->unregister_timer(plugin->run_loop, &plugin->timer_handler);
    vtable->unknown.release(plugin->run_loop);
    plugin->run_loop = NULL;
  }
  return controller_vtable.set_component_handler(self, NULL);
}

void capture_state(Plugin *plugin) {
  plugin->state.header.is_bypassed = plugin->is_bypassed;
  for (int slot_index = 0; slot_index < SLOT_COUNT; slot_index++) {
    plugin->state.header.slot_values[slot_index] = plugin->slot_values[slot_index];
  }
}

void set_status(Plugin *plugin, const Vst3Char *status) {
  Vst3String text = {0};
  append_line(text, status);
  if (memcmp(text, plugin->status, sizeof text) != 0) {
    memcpy(plugin->status, text, sizeof text);
    plugin->status_change_count++;
    plugin->pending_restart_flags |= VST3_RESTART_PARAMETER_VALUES;
  }
}
