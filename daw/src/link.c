#include "link.h"

#include <poll.h>
#include <stdlib.h>
#include <string.h>
#include <sys/eventfd.h>
#include <unistd.h>

#include "server.h"

enum { RETRY_INTERVAL_MS = 250 };

// One attempt to connect, and the connection that follows.
typedef struct {
  Plugin *plugin;
  Connection connection;
  // Once plugin->generation differs, this link must change nothing: its state is not the project's any more.
  uint32_t generation;
  Report sent_report;
  bool has_sent_report;
  bool has_received_update;
} Link;

static void apply_slot_update(Plugin *plugin, const SlotUpdate *update) {
  const uint32_t slot_index = update->slot_index;
  if (slot_index >= SLOT_COUNT || !(update->value >= 0 && update->value <= 1)) {
    return;
  }
  if (memcmp(&update->description, &plugin->slots[slot_index].description, sizeof update->description) != 0) {
    plugin->is_title_stale[slot_index] = true;
    plugin->pending_restart_flags |= VST3_RESTART_PARAMETER_TITLES;
  }
  plugin->slots[slot_index] = *update;
  if (update->value_change != VALUE_UNCHANGED) {
    plugin->slot_values[slot_index] = update->value;
    plugin->pending_changes[slot_index] = (PendingChange){update->value_change, update->value};
  }
}

// Requires the mutex. If the update has a document, *document is exchanged for the previous one.
static void apply_update(Plugin *plugin, const Update *update, const SlotUpdate *slot_updates, uint8_t **document) {
  StateHeader *header = &plugin->state.header;
  if (update->link_latency_ms != header->link_latency_ms ||
      update->plugin_latency_frames != header->plugin_latency_frames) {
    header->link_latency_ms = update->link_latency_ms;
    header->plugin_latency_frames = update->plugin_latency_frames;
    plugin->pending_restart_flags |= VST3_RESTART_LATENCY;
  }
  if (update->document_byte_count > 0) {
    uint8_t *previous_document = plugin->state.document;
    plugin->state.document = *document;
    plugin->state.is_unreadable = false;
    header->document_byte_count = update->document_byte_count;
    *document = previous_document;
    plugin->is_project_modified = true;
  }
  for (uint32_t index = 0; index < update->slot_update_count; index++) {
    apply_slot_update(plugin, &slot_updates[index]);
  }
  plugin->has_players = update->has_players;
  set_status(plugin, update->status);
}

static bool receive_update(Link *link) {
  Update update;
  if (!receive_bytes(link->connection, &update, sizeof update) || update.slot_update_count > SLOT_COUNT ||
      update.document_byte_count > MAX_DOCUMENT_BYTES || update.link_latency_ms > MAX_LINK_LATENCY_MS ||
      update.plugin_latency_frames > MAX_PLUGIN_LATENCY_FRAMES) {
    return false;
  }
  const size_t slot_byte_count = update.slot_update_count * sizeof(SlotUpdate);
  SlotUpdate *slot_updates = malloc(slot_byte_count + 1);
  uint8_t *document = malloc(update.document_byte_count + 1);
  const bool is_complete = slot_updates && document && receive_bytes(link->connection, slot_updates, slot_byte_count) &&
                           receive_bytes(link->connection, document, update.document_byte_count);
  if (is_complete) {
    link->has_received_update = true;
    pthread_mutex_lock(&link->plugin->mutex);
    if (link->generation == link->plugin->generation) {
      apply_update(link->plugin, &update, slot_updates, &document);
    }
    pthread_mutex_unlock(&link->plugin->mutex);
  }
  free(slot_updates);
  free(document);
  return is_complete;
}

// Also makes the DAW read the switch again, which turns it off.
static bool take_window_request(Plugin *plugin) {
  if (!atomic_exchange(&plugin->is_window_requested, false)) {
    return false;
  }
  pthread_mutex_lock(&plugin->mutex);
  plugin->pending_restart_flags |= VST3_RESTART_PARAMETER_VALUES;
  pthread_mutex_unlock(&plugin->mutex);
  return true;
}

static bool send_changed_report(Link *link) {
  Plugin *plugin = link->plugin;
  const Latency latency = plugin->latency;
  Report report = {
      .latency_frames = latency.buffer_frames + latency.plugin_frames,
      .late_block_count = plugin->late_block_count,
      .requests_window = take_window_request(plugin),
  };
  pthread_mutex_lock(&plugin->mutex);
  memcpy(report.daw_name, plugin->daw_name, sizeof report.daw_name);
  memcpy(report.track_name, plugin->track_name, sizeof report.track_name);
  pthread_mutex_unlock(&plugin->mutex);
  if (link->has_sent_report && memcmp(&report, &link->sent_report, sizeof report) == 0) {
    return true;
  }
  link->has_sent_report = true;
  link->sent_report = report;
  link->sent_report.requests_window = false;
  return send_bytes(link->connection, &report, sizeof report);
}

// Sends a copy, so that saving does not wait for the server.
static bool send_state(Link *link) {
  Plugin *plugin = link->plugin;
  pthread_mutex_lock(&plugin->mutex);
  capture_state(plugin);
  const StateHeader header = plugin->state.header;
  uint8_t *document = malloc(header.document_byte_count + 1);
  if (document && plugin->state.document) {
    memcpy(document, plugin->state.document, header.document_byte_count);
  }
  pthread_mutex_unlock(&plugin->mutex);

  const bool is_sent = document && send_bytes(link->connection, &header, sizeof header) &&
                       send_bytes(link->connection, document, header.document_byte_count);
  free(document);
  return is_sent;
}

static void notify_daw_without_run_loop(Plugin *plugin) {
  pthread_mutex_lock(&plugin->mutex);
  const bool has_run_loop = plugin->run_loop != NULL;
  pthread_mutex_unlock(&plugin->mutex);
  if (!has_run_loop) {
    notify_daw(plugin);
  }
}

// status can be NULL to keep the current one.
static void publish_connection(Link *link, uint32_t connection_id, const Vst3Char *status) {
  Plugin *plugin = link->plugin;
  pthread_mutex_lock(&plugin->mutex);
  if (link->generation == plugin->generation) {
    plugin->connection_id = connection_id;
    plugin->is_connecting = false;
    plugin->has_players = false;
    if (status) {
      set_status(plugin, status);
    }
  }
  pthread_mutex_unlock(&plugin->mutex);
}

static void serve_connection(Link *link, uint32_t connection_id) {
  if (!send_state(link)) {
    return;
  }
  publish_connection(link, connection_id, NULL);
  while (send_changed_report(link)) {
    const WaitResult result = wait_for_socket(link->connection, POLLIN, NOTIFICATION_INTERVAL_MS);
    if (result == WAIT_INTERRUPTED || (result == WAIT_READY && !receive_update(link))) {
      return;
    }
    notify_daw_without_run_loop(link->plugin);
  }
}

static void wait_before_retry(Link *link) {
  if (take_window_request(link->plugin)) {
    launch_window();
  }
  notify_daw_without_run_loop(link->plugin);
  wait_for_socket((Connection){-1, link->plugin->interrupt_descriptor}, 0, RETRY_INTERVAL_MS);
}

static void *run_link_thread(void *argument) {
  Plugin *plugin = argument;
  for (uint32_t connection_id = 1;; connection_id++) {
    pthread_mutex_lock(&plugin->mutex);
    eventfd_read(plugin->interrupt_descriptor, &(eventfd_t){0});
    Link link = {.plugin = plugin, .generation = plugin->generation};
    const Hello hello = {PROTOCOL_VERSION, plugin->kind, plugin->sample_rate, getpid()};
    const bool is_terminating = plugin->is_terminating;
    pthread_mutex_unlock(&plugin->mutex);
    if (is_terminating) {
      return NULL;
    }

    link.connection = (Connection){connect_to_server(hello, plugin->audio_socket), plugin->interrupt_descriptor};
    const Vst3Char *status = u"Plughop is not running";
    if (link.connection.control_socket >= 0) {
      serve_connection(&link, connection_id);
      close(link.connection.control_socket);
      if (!link.has_received_update) {
        status = u"Plughop refused this plugin. Update both to the same version.";
      }
    }
    publish_connection(&link, 0, status);
    wait_before_retry(&link);
  }
}

bool start_link(Plugin *plugin) {
  if (!plugin->has_link_thread) {
    plugin->is_terminating = false;
    plugin->has_link_thread = pthread_create(&plugin->link_thread, NULL, run_link_thread, plugin) == 0;
  }
  return plugin->has_link_thread;
}

void restart_link(Plugin *plugin) {
  plugin->generation++;
  plugin->is_connecting = true;
  plugin->connection_id = 0;
  eventfd_write(plugin->interrupt_descriptor, 1);
}

void stop_link(Plugin *plugin) {
  if (!plugin->has_link_thread) {
    return;
  }
  pthread_mutex_lock(&plugin->mutex);
  plugin->is_terminating = true;
  restart_link(plugin);
  pthread_mutex_unlock(&plugin->mutex);
  pthread_join(plugin->link_thread, NULL);
  plugin->has_link_thread = false;
}
