// Tells the DAW of changed values, titles and latency.
//
// VST3 expects these calls on the main thread, which a Linux plugin reaches only through the DAW's run loop. Where a
// DAW offers that only to plugins with a window of their own, as Ardour 7 does, the link thread makes the calls.
#include <string.h>

#include "plugin.h"

static void send_notifications(Plugin *plugin, void *handler, const PendingChange *changes, int32_t restart_flags) {
  const Vst3ComponentHandlerVtable *vtable = VST3_VTABLE(Vst3ComponentHandlerVtable, handler);
  for (Vst3ParameterId id = 0; id < SLOT_COUNT; id++) {
    if (changes[id].kind == VALUE_UNCHANGED) {
      continue;
    }
    // slot_values may hold the DAW's echo of an earlier edit by now.
    const double value = changes[id].kind == VALUE_EDITED ? changes[id].value : plugin->slot_values[id];
    plugin->displayed_values[id] = value;
    if (changes[id].kind == VALUE_EDITED) {
      // An edit can be recorded as automation.
      vtable->begin_edit(handler, id);
      vtable->perform_edit(handler, id, value);
      vtable->end_edit(handler, id);
    } else {
      restart_flags |= VST3_RESTART_PARAMETER_VALUES;
    }
  }
  if (restart_flags != 0) {
    vtable->restart_component(handler, restart_flags);
  }
}

// Makes the DAW ask before it discards the project, also after a change that moved no slot.
static void mark_project_modified(void *handler) {
  void *handler2 = NULL;
  VST3_VTABLE(Vst3UnknownVtable, handler)->query_interface(handler, VST3_COMPONENT_HANDLER2_IID, &handler2);
  if (handler2) {
    const Vst3ComponentHandler2Vtable *vtable = VST3_VTABLE(Vst3ComponentHandler2Vtable, handler2);
    vtable->set_dirty(handler2, true);
    vtable->unknown.release(handler2);
  }
}

void notify_daw(Plugin *plugin) {
  // A DAW may skip a block while it handles a restart, which would spoil a bounce.
  if (plugin->is_rendering_offline) {
    return;
  }
  pthread_mutex_lock(&plugin->mutex);
  void *handler = plugin->component_handler;
  if (!handler) {
    pthread_mutex_unlock(&plugin->mutex);
    return;
  }
  VST3_VTABLE(Vst3UnknownVtable, handler)->add_reference(handler);
  const int32_t restart_flags = plugin->pending_restart_flags;
  const bool is_project_modified = plugin->is_project_modified;
  PendingChange changes[SLOT_COUNT];
  memcpy(changes, plugin->pending_changes, sizeof changes);
  memset(plugin->pending_changes, 0, sizeof changes);
  plugin->pending_restart_flags = 0;
  plugin->is_project_modified = false;
  pthread_mutex_unlock(&plugin->mutex);

  send_notifications(plugin, handler, changes, restart_flags);
  if (is_project_modified) {
    mark_project_modified(handler);
  }
  VST3_VTABLE(Vst3UnknownVtable, handler)->release(handler);
}

static void handle_timer(void *self) { notify_daw(get_plugin(self)); }

const Vst3TimerHandlerVtable timer_handler_vtable = {UNKNOWN_METHODS, handle_timer};
