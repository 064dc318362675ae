#include "memory_stream.h"

#include <stdlib.h>
#include <string.h>

static size_t limit_count(size_t count, size_t limit) { return count < limit ? count : limit; }

static Vst3Result read_bytes(void *self, void *buffer, int32_t byte_count, int32_t *read_count) {
  MemoryStream *stream = self;
  const size_t count = limit_count(limit_count((size_t)byte_count, stream->max_transfer_count),
                                   stream->byte_count - stream->read_offset);
  memcpy(buffer, stream->bytes + stream->read_offset, count);
  stream->read_offset += count;
  *read_count = (int32_t)count;
  return *read_count == byte_count ? VST3_OK : VST3_FALSE;
}

static Vst3Result write_bytes(void *self, void *buffer, int32_t byte_count, int32_t *written_count) {
  MemoryStream *stream = self;
  const size_t count = limit_count((size_t)byte_count, stream->max_transfer_count);
  stream->bytes = realloc(stream->bytes, stream->byte_count + count + 1);
  memcpy(stream->bytes + stream->byte_count, buffer, count);
  stream->byte_count += count;
  *written_count = (int32_t)count;
  return VST3_OK;
}

MemoryStream create_memory_stream(const void *bytes, size_t byte_count) {
  static const Vst3StreamVtable vtable = {.read = read_bytes, .write = write_bytes};
  return (MemoryStream){&vtable, memcpy(malloc(byte_count + 1), bytes, byte_count), byte_count, 0, SIZE_MAX};
}
