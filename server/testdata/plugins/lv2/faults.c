#include "instrument.h"

#include <math.h>
#include <unistd.h>

enum { NOTE_CRASH, NOTE_HANG, NOTE_NAN, NOTE_INFINITY, NOTE_RUNAWAY };

static const float RUNAWAY_SAMPLE = 1e6f;

static void filter_frame(Instrument *instrument, float samples[2]) {
  const Voice *voices = instrument->voices;
  if (voices[NOTE_CRASH].velocity > 0) {
    abort();
  }
  while (voices[NOTE_HANG].velocity > 0) {
    pause();
  }
  if (voices[NOTE_NAN].velocity > 0) {
    samples[0] = samples[1] = NAN;
  } else if (voices[NOTE_INFINITY].velocity > 0) {
    samples[0] = INFINITY;
    samples[1] = -INFINITY;
  } else if (voices[NOTE_RUNAWAY].velocity > 0) {
    samples[0] = samples[1] = RUNAWAY_SAMPLE;
  }
}

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  Instrument *instrument = allocate_instrument(sizeof(Instrument), sample_rate, features);
  instrument->filter_frame = filter_frame;
  return instrument;
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run_instrument, .cleanup = free)
