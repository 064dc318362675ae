#include "common.h"

enum { PORT_INPUT, PORT_OUTPUT };

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  return allocate_instance(sizeof(BaseInstance), sample_rate, features);
}

static void run(LV2_Handle handle, uint32_t frame_count) {
  for (uint32_t frame = 0; frame < frame_count; frame++) {
    get_float_port(handle, PORT_OUTPUT)[frame] = -get_float_port(handle, PORT_INPUT)[frame];
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run, .cleanup = free)
