#include "instrument.h"

#include <lv2/time/time.h>
#include <math.h>

enum { PORT_SIGNAL = FIRST_EXTRA_PORT };
enum { SIGNAL_CONSTANT, SIGNAL_COSINE, SIGNAL_TRANSPORT, SIGNAL_MIDI, SIGNAL_METER };

// Keeps reported numbers below full scale.
static const double REPORT_SCALE = 0.001;

typedef struct {
  Instrument instrument;
  LV2_URID object_urid, tempo_urid, speed_urid, bar_urid, bar_beat_urid, beats_per_bar_urid, beat_unit_urid;
  double beats_per_minute, speed, position_beats, beats_per_bar, beat_unit;
  uint8_t last_message[3];
} Probe;

static void handle_event(Instrument *instrument, const LV2_Atom *event) {
  Probe *probe = (Probe *)instrument;
  const uint8_t *message = get_midi_message(instrument, event);
  if (message && event->size <= sizeof probe->last_message) {
    memset(probe->last_message, 0, sizeof probe->last_message);
    memcpy(probe->last_message, message, event->size);
  }
  if (event->type != probe->object_urid) {
    return;
  }
  const LV2_Atom_Float *tempo = NULL, *speed = NULL, *bar_beat = NULL, *beats_per_bar = NULL;
  const LV2_Atom_Long *bar = NULL;
  const LV2_Atom_Int *beat_unit = NULL;
  lv2_atom_object_get((const LV2_Atom_Object *)event, probe->tempo_urid, &tempo, probe->speed_urid, &speed,
                      probe->bar_urid, &bar, probe->bar_beat_urid, &bar_beat, probe->beats_per_bar_urid, &beats_per_bar,
                      probe->beat_unit_urid, &beat_unit, 0);
  if (tempo && speed && bar && bar_beat && beats_per_bar && beat_unit) {
    probe->beats_per_minute = tempo->body;
    probe->speed = speed->body;
    probe->position_beats = (double)bar->body * beats_per_bar->body + bar_beat->body;
    probe->beats_per_bar = beats_per_bar->body;
    probe->beat_unit = beat_unit->body;
  }
}

static float sum_cosines(Instrument *instrument) {
  double sum = 0;
  for (int note = 0; note < NOTE_COUNT; note++) {
    const Voice *voice = &instrument->voices[note];
    if (voice->velocity > 0) {
      double frequency = 440 * exp2((note - 69) / 12.0);
      double seconds = (instrument->frame - voice->start_frame) / instrument->base.sample_rate;
      sum += cos(2 * M_PI * frequency * seconds) * voice->velocity / MAX_DATA_BYTE;
    }
  }
  return sum * *get_float_port(instrument, PORT_LEVEL);
}

static void filter_frame(Instrument *instrument, float samples[2]) {
  Probe *probe = (Probe *)instrument;
  switch ((int)*get_float_port(probe, PORT_SIGNAL)) {
  case SIGNAL_COSINE:
    samples[0] = samples[1] = sum_cosines(instrument);
    break;
  case SIGNAL_TRANSPORT:
    samples[0] = probe->beats_per_minute * REPORT_SCALE;
    samples[1] = probe->position_beats * REPORT_SCALE;
    break;
  case SIGNAL_MIDI:
    samples[0] = probe->last_message[0] / 256.0f;
    samples[1] = (probe->last_message[1] * 128 + probe->last_message[2]) / 16384.0f;
    break;
  case SIGNAL_METER:
    samples[0] = (probe->beats_per_bar * 128 + probe->beat_unit) / 16384;
    samples[1] = probe->speed;
    break;
  }
  probe->position_beats += probe->speed * probe->beats_per_minute / 60 / instrument->base.sample_rate;
}

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  Probe *probe = allocate_instrument(sizeof(Probe), sample_rate, features);
  probe->instrument.handle_event = handle_event;
  probe->instrument.filter_frame = filter_frame;
  probe->object_urid = map_uri(probe, LV2_ATOM__Object);
  probe->tempo_urid = map_uri(probe, LV2_TIME__beatsPerMinute);
  probe->speed_urid = map_uri(probe, LV2_TIME__speed);
  probe->bar_urid = map_uri(probe, LV2_TIME__bar);
  probe->bar_beat_urid = map_uri(probe, LV2_TIME__barBeat);
  probe->beats_per_bar_urid = map_uri(probe, LV2_TIME__beatsPerBar);
  probe->beat_unit_urid = map_uri(probe, LV2_TIME__beatUnit);
  return probe;
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run_instrument, .cleanup = free)
