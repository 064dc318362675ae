#include "state.h"

#include <stdlib.h>
#include <string.h>

enum {
  STATE_VERSION = 1,
  DEFAULT_LINK_LATENCY_MS = 5,
  INITIAL_READ_CAPACITY = 64 << 10,
};

static const size_t MAX_STATE_BYTES = sizeof(StateHeader) + MAX_DOCUMENT_BYTES;

State create_default_state(void) {
  return (State){
      .header = {.magic = {'P', 'L', 'H', 'P'}, .version = STATE_VERSION, .link_latency_ms = DEFAULT_LINK_LATENCY_MS}};
}

// Returns the rest of the stream, or NULL. Not every DAW's stream can seek, so its size is unknown.
static uint8_t *read_stream(void *stream, size_t *byte_count) {
  uint8_t *bytes = NULL;
  size_t capacity = 0;
  *byte_count = 0;
  while (*byte_count <= MAX_STATE_BYTES) {
    if (*byte_count == capacity) {
      capacity = capacity > 0 ? 2 * capacity : INITIAL_READ_CAPACITY;
      uint8_t *resized_bytes = realloc(bytes, capacity);
      if (!resized_bytes) {
        break;
      }
      bytes = resized_bytes;
    }
    // Some DAWs report a short read as a failure, so only the count is used.
    int32_t read_count = 0;
    VST3_VTABLE(Vst3StreamVtable, stream)
        ->read(stream, bytes + *byte_count, (int32_t)(capacity - *byte_count), &read_count);
    if (read_count <= 0) {
      return bytes;
    }
    *byte_count += (size_t)read_count;
  }
  free(bytes);
  return NULL;
}

static bool parse_header(const uint8_t *bytes, size_t byte_count, StateHeader *header) {
  if (byte_count < sizeof *header) {
    return false;
  }
  memcpy(header, bytes, sizeof *header);
  for (int slot_index = 0; slot_index < SLOT_COUNT; slot_index++) {
    if (!(header->slot_values[slot_index] >= 0 && header->slot_values[slot_index] <= 1)) {
      return false;
    }
  }
  const StateHeader expected = create_default_state().header;
  return memcmp(header->magic, expected.magic, sizeof expected.magic) == 0 && header->version == expected.version &&
         header->link_latency_ms <= MAX_LINK_LATENCY_MS && header->plugin_latency_frames <= MAX_PLUGIN_LATENCY_FRAMES &&
         header->is_bypassed <= 1 && header->document_byte_count == byte_count - sizeof *header;
}

bool read_state(void *stream, State *state) {
  size_t byte_count;
  uint8_t *bytes = read_stream(stream, &byte_count);
  if (!bytes) {
    return false;
  }
  *state = create_default_state();
  state->document = bytes;
  StateHeader header;
  if (parse_header(bytes, byte_count, &header)) {
    state->header = header;
    memmove(bytes, bytes + sizeof header, header.document_byte_count);
  } else {
    state->header.document_byte_count = (uint32_t)byte_count;
    state->is_unreadable = byte_count > 0;
  }
  return true;
}

static bool write_bytes(void *stream, void *bytes, size_t byte_count) {
  for (size_t offset = 0; offset < byte_count;) {
    int32_t written_count = 0;
    VST3_VTABLE(Vst3StreamVtable, stream)
        ->write(stream, (uint8_t *)bytes + offset, (int32_t)(byte_count - offset), &written_count);
    if (written_count <= 0) {
      return false;
    }
    offset += (size_t)written_count;
  }
  return true;
}

bool write_state(void *stream, const State *state) {
  StateHeader header = state->header;
  return (state->is_unreadable || write_bytes(stream, &header, sizeof header)) &&
         write_bytes(stream, state->document, header.document_byte_count);
}
