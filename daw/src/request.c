#include <math.h>
#include <sys/socket.h>

#include "audio.h"

enum { SECONDS_PER_MINUTE = 60 };

static bool is_time_signature_part(int32_t value) { return value > 0 && value <= UINT16_MAX; }

// Uses 120 beats per minute in 4/4 for whatever the DAW does not provide.
static Transport read_transport(const Vst3ProcessContext *context, double elapsed_seconds) {
  Transport transport = {.beats_per_minute = 120, .time_signature_numerator = 4, .time_signature_denominator = 4};
  transport.is_playing = (context->flags & VST3_CONTEXT_PLAYING) != 0;
  if ((context->flags & VST3_CONTEXT_TEMPO_VALID) && isfinite(context->beats_per_minute) &&
      context->beats_per_minute > 0) {
    transport.beats_per_minute = context->beats_per_minute;
  }
  if ((context->flags & VST3_CONTEXT_POSITION_VALID) && isfinite(context->position_quarter_notes)) {
    const double elapsed_beats = elapsed_seconds * transport.beats_per_minute / SECONDS_PER_MINUTE;
    transport.position_quarter_notes = context->position_quarter_notes + (transport.is_playing ? elapsed_beats : 0);
  }
  if ((context->flags & VST3_CONTEXT_BAR_START_VALID) && isfinite(context->bar_start_quarter_notes)) {
    transport.bar_start_quarter_notes = context->bar_start_quarter_notes;
  }
  if ((context->flags & VST3_CONTEXT_TIME_SIGNATURE_VALID) &&
      is_time_signature_part(context->time_signature_numerator) &&
      is_time_signature_part(context->time_signature_denominator)) {
    transport.time_signature_numerator = (uint16_t)context->time_signature_numerator;
    transport.time_signature_denominator = (uint16_t)context->time_signature_denominator;
  }
  return transport;
}

// Fills audio->request_events and returns their count. An event outside the DAW's block applies at its nearest frame.
static uint32_t select_events(AudioState *audio, const Chunk *chunk) {
  const int32_t last_offset = chunk->data->frame_count - 1;
  uint32_t event_count = 0;
  for (int32_t index = 0; index < audio->events.count; index++) {
    const TimedEvent *item = &audio->events.items[index];
    int32_t offset = item->frame_offset > last_offset ? last_offset : item->frame_offset;
    offset = (offset < 0 ? 0 : offset) - chunk->frame_offset;
    if (offset >= 0 && offset < chunk->frame_count) {
      audio->request_events[event_count] = item->event;
      audio->request_events[event_count++].frame_offset = (uint16_t)offset;
    }
  }
  return event_count;
}

bool send_request(Plugin *plugin, const Chunk *chunk) {
  if (plugin->connection_id == 0) {
    return false;
  }
  AudioState *audio = &plugin->audio;
  const Vst3ProcessContext *context = chunk->data->context;
  const bool has_input = plugin->kind != KIND_REMOTE;
  MessageHeader header = {
      .kind = MESSAGE_REQUEST,
      .flags = (uint8_t)((context ? REQUEST_HAS_TRANSPORT : 0) | (has_input ? REQUEST_HAS_INPUT : 0) |
                         (chunk->is_offline ? REQUEST_IS_OFFLINE : 0)),
      .frame_count = (uint16_t)chunk->frame_count,
      .event_count = select_events(audio, chunk),
      .start_frame = audio->next_frame,
  };
  Transport transport = context ? read_transport(context, chunk->frame_offset / audio->sample_rate) : (Transport){0};
  const size_t channel_byte_count = has_input ? header.frame_count * sizeof(float) : 0;
  struct iovec parts[] = {
      {&header, sizeof header},
      {&transport, context ? sizeof transport : 0},
      {audio->request_events, header.event_count * sizeof(Event)},
      {chunk->inputs[0], channel_byte_count},
      {chunk->inputs[1], channel_byte_count},
  };
  const struct msghdr message = {.msg_iov = parts, .msg_iovlen = sizeof parts / sizeof *parts};
  return sendmsg(plugin->audio_socket, &message, MSG_DONTWAIT | MSG_NOSIGNAL) > 0;
}

size_t receive_packet(Plugin *plugin) {
  const ssize_t byte_count =
      recv(plugin->audio_socket, &plugin->audio.packet, sizeof plugin->audio.packet, MSG_DONTWAIT);
  return byte_count > 0 ? (size_t)byte_count : 0;
}
