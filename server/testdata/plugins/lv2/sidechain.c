#include "common.h"

// The sidechain comes first, so a host that ignores lv2:isSideChain takes it for the left input.
enum { PORT_SIDECHAIN, PORT_INPUT_LEFT, PORT_INPUT_RIGHT, PORT_OUTPUT_LEFT, PORT_OUTPUT_RIGHT };

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  return allocate_instance(sizeof(BaseInstance), sample_rate, features);
}

static void run(LV2_Handle handle, uint32_t frame_count) {
  const float *sidechain = get_float_port(handle, PORT_SIDECHAIN);
  const float *left = get_float_port(handle, PORT_INPUT_LEFT);
  const float *right = get_float_port(handle, PORT_INPUT_RIGHT);
  for (uint32_t frame = 0; frame < frame_count; frame++) {
    float deviation = sidechain[frame] - (left[frame] + right[frame]) / 2;
    get_float_port(handle, PORT_OUTPUT_LEFT)[frame] = left[frame] + deviation;
    get_float_port(handle, PORT_OUTPUT_RIGHT)[frame] = right[frame] + deviation;
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run, .cleanup = free)
