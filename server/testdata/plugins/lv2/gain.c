#include "common.h"

enum {
  PORT_INPUT_LEFT,
  PORT_INPUT_RIGHT,
  PORT_OUTPUT_LEFT,
  PORT_OUTPUT_RIGHT,
  PORT_GAIN,
  PORT_OFFSET,
  PORT_DELAY,
  PORT_LATENCY
};

// Greater than the delay parameter's maximum.
enum { HISTORY_LENGTH = 8192 };

typedef struct {
  BaseInstance base;
  float history[2][HISTORY_LENGTH];
  uint32_t write_index;
} Gain;

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  return allocate_instance(sizeof(Gain), sample_rate, features);
}

static void run(LV2_Handle handle, uint32_t frame_count) {
  Gain *instance = handle;
  float gain = *get_float_port(handle, PORT_GAIN);
  float offset = *get_float_port(handle, PORT_OFFSET);
  uint32_t delay_frames = *get_float_port(handle, PORT_DELAY);
  *get_float_port(handle, PORT_LATENCY) = delay_frames;

  for (uint32_t frame = 0; frame < frame_count; frame++) {
    uint32_t read_index = (instance->write_index + HISTORY_LENGTH - delay_frames) % HISTORY_LENGTH;
    for (int channel = 0; channel < 2; channel++) {
      instance->history[channel][instance->write_index] = get_float_port(handle, PORT_INPUT_LEFT + channel)[frame];
      get_float_port(handle, PORT_OUTPUT_LEFT + channel)[frame] =
          instance->history[channel][read_index] * gain + offset;
    }
    instance->write_index = (instance->write_index + 1) % HISTORY_LENGTH;
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run, .cleanup = free)
