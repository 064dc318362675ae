// The bytes that a DAW stores in its project. They are user data: no input is rejected, and none is lost.
#pragma once

#include <stdbool.h>
#include <stddef.h>

#include "protocol.h"

typedef struct {
  StateHeader header;
  uint8_t *document; // Owned. It has header.document_byte_count bytes.
  // The state is damaged or from a later version. header has the defaults, and document is the whole state.
  bool is_unreadable;
} State;

State create_default_state(void);

// Fails only if the stream exceeds the size limit or memory runs out. The caller frees state->document.
bool read_state(void *stream, State *state);

// Writes an unreadable state as it was read.
bool write_state(void *stream, const State *state);
