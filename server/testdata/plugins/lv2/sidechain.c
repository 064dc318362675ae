#include "common.h"

// The sidechain comes first, so a host that ignores lv2:isSideChain feeds it.
enum { PORT_SIDECHAIN, PORT_INPUT_LEFT, PORT_INPUT_RIGHT, PORT_OUTPUT_LEFT, PORT_OUTPUT_RIGHT };

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  return allocate_instance(sizeof(BaseInstance), sample_rate, features);
}

static void run(LV2_Handle handle, uint32_t frame_count) {
  const float *sidechain = get_float_port(handle, PORT_SIDECHAIN);
  for (int channel = 0; channel < 2; channel++) {
    const float *input = get_float_port(handle, PORT_INPUT_LEFT + channel);
    for (uint32_t frame = 0; frame < frame_count; frame++) {
      get_float_port(handle, PORT_OUTPUT_LEFT + channel)[frame] = input[frame] + sidechain[frame];
    }
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run, .cleanup = free)
