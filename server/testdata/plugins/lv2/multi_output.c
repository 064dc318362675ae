#include "instrument.h"

enum { EXTRA_OUTPUT_COUNT = 14 };

static const float EXTRA_OUTPUT_GAIN = 0.125f;

static void run(LV2_Handle handle, uint32_t frame_count) {
  run_instrument(handle, frame_count);
  for (uint32_t index = 0; index < EXTRA_OUTPUT_COUNT; index++) {
    for (uint32_t offset = 0; offset < frame_count; offset++) {
      get_float_port(handle, FIRST_EXTRA_PORT + index)[offset] =
          get_float_port(handle, PORT_LEFT)[offset] * EXTRA_OUTPUT_GAIN;
    }
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate_instrument, .run = run, .cleanup = free)
