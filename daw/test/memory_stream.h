// An IBStream in memory.
#pragma once

#include <stddef.h>

#include "vst3.h"

typedef struct {
  const Vst3StreamVtable *vtable;
  uint8_t *bytes; // The caller frees it.
  size_t byte_count;
  size_t read_offset;
  // Like some DAWs' streams, it can transfer less than was asked for.
  size_t max_transfer_count;
} MemoryStream;

MemoryStream create_memory_stream(const void *bytes, size_t byte_count);
