// The work of a process call. Audio thread. Nothing here allocates or locks, and only an offline render waits.
#pragma once

#include "plugin.h"

// The part of a DAW's block that one render request holds.
typedef struct {
  const Vst3ProcessData *data;
  int32_t frame_offset;
  int32_t frame_count;
  // Silence if the DAW gave no input. A DAW may use the same memory for input and output.
  float *inputs[CHANNEL_COUNT];
  // NULL for a channel that the DAW does not take.
  float *outputs[CHANNEL_COUNT];
  bool is_offline;
} Chunk;

// request.c. Sends the chunk with its part of audio.events, starting at audio.next_frame. Fails if the socket is full.
bool send_request(Plugin *plugin, const Chunk *chunk);
// Reads the next packet into audio.packet. Returns its size, or 0 if there is none.
size_t receive_packet(Plugin *plugin);

// render.c, for Remote and Effect. Requests the chunk, and outputs the audio that is due.
void render_chunk(Plugin *plugin, const Chunk *chunk);

// share.c. Outputs the players' MIDI messages and the track's own events, and empties audio.events.
void share_events(Plugin *plugin, const Vst3ProcessData *data);
// Passes the chunk through, and sends it to the players.
void share_chunk(Plugin *plugin, const Chunk *chunk);
