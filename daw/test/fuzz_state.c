// Mutates a valid state, and checks that every result loads with valid settings and saves as the same bytes.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#include "memory_stream.h"
#include "state.h"

enum { CASE_COUNT = 50000, MAX_MUTATION_COUNT = 3, MAX_EXTENSION_BYTES = 8 };

static const char DOCUMENT[] = "{\"version\":1}";

static size_t get_random_index(size_t count) { return (size_t)random() % count; }

static size_t mutate_bytes(uint8_t *bytes, size_t byte_count) {
  for (size_t remaining_count = get_random_index(MAX_MUTATION_COUNT + 1); remaining_count > 0; remaining_count--) {
    // The slot values are most of the bytes, so half of the mutations aim at the fields before them.
    const size_t range = get_random_index(2) == 0 ? offsetof(StateHeader, slot_values) : byte_count;
    bytes[get_random_index(range)] = (uint8_t)random();
  }
  return get_random_index(4) == 0 ? 1 + get_random_index(byte_count + MAX_EXTENSION_BYTES) : byte_count;
}

// Returns whether the state was readable.
static bool check_round_trip(const uint8_t *bytes, size_t byte_count) {
  MemoryStream input = create_memory_stream(bytes, byte_count), output = create_memory_stream("", 0);
  input.max_transfer_count = output.max_transfer_count = 1 + get_random_index(2 * byte_count);
  State state;
  assert(read_state(&input, &state) && write_state(&output, &state));
  assert(output.byte_count == byte_count && memcmp(output.bytes, bytes, byte_count) == 0);
  assert(state.header.link_latency_ms <= MAX_LINK_LATENCY_MS);
  assert(state.header.plugin_latency_frames <= MAX_PLUGIN_LATENCY_FRAMES);
  for (int slot_index = 0; slot_index < SLOT_COUNT; slot_index++) {
    assert(state.header.slot_values[slot_index] >= 0 && state.header.slot_values[slot_index] <= 1);
  }
  free(input.bytes);
  free(output.bytes);
  free(state.document);
  return !state.is_unreadable;
}

int main(void) {
  int readable_count = 0;
  for (int case_index = 0; case_index < CASE_COUNT; case_index++) {
    StateHeader header = create_default_state().header;
    header.document_byte_count = sizeof DOCUMENT;
    for (int slot_index = 0; slot_index < SLOT_COUNT; slot_index++) {
      header.slot_values[slot_index] = (double)(slot_index % 3) / 2;
    }
    uint8_t bytes[sizeof header + sizeof DOCUMENT + MAX_EXTENSION_BYTES] = {0};
    memcpy(bytes, &header, sizeof header);
    memcpy(bytes + sizeof header, DOCUMENT, sizeof DOCUMENT);
    readable_count += check_round_trip(bytes, mutate_bytes(bytes, sizeof header + sizeof DOCUMENT));
  }
  printf("{\"caseCount\":%d,\"readableCount\":%d}\n", CASE_COUNT, readable_count);
  return 0;
}
