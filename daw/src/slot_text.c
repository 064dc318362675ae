#include "slot_text.h"

#include <math.h>
#include <stdlib.h>
#include <string.h>

#include "text.h"

// Returns NULL if the step has no label.
static const Vst3Char *find_label(const SlotDescription *description, long step_index) {
  const Vst3Char *label = description->labels;
  for (int index = 0; index < SLOT_LABELS_LENGTH && description->labels[index] != 0; index++) {
    if (description->labels[index] == '\n') {
      if (step_index-- == 0) {
        return label;
      }
      label = &description->labels[index + 1];
    }
  }
  return NULL;
}

// Maps a number to the scale on which the slot is linear.
static double apply_taper(const SlotDescription *description, double number) {
  return description->is_logarithmic ? log(number + description->logarithm_offset) : number;
}

bool append_slot_value(Vst3String text, const SlotUpdate *slot, double value) {
  const SlotDescription *description = &slot->description;
  // A DAW may keep a value as a float.
  const bool has_display = slot->display[0] != 0 && (float)value == (float)slot->value;
  const Vst3Char *label =
      has_display ? slot->display : find_label(description, lround(value * description->step_count));
  if (label) {
    append_line(text, label);
    return false;
  }

  const double start = apply_taper(description, description->minimum);
  double number = start + value * (apply_taper(description, description->maximum) - start);
  if (description->is_logarithmic) {
    number = value > 0 ? exp(number) - description->logarithm_offset : description->minimum;
  }
  if (description->step_count > 0 || fabs(number) >= 100) {
    append_format(text, "%.0f", number);
  } else {
    append_format(text, "%.3g", number);
  }
  return true;
}

static bool parse_label(const SlotDescription *description, const Vst3Char *text, double *value) {
  const size_t length = get_text_length(text);
  for (int32_t step_index = 0; description->step_count > 0 && find_label(description, step_index); step_index++) {
    Vst3String label = {0};
    append_line(label, find_label(description, step_index));
    if (get_text_length(label) == length && memcmp(label, text, length * sizeof *text) == 0) {
      *value = (double)step_index / description->step_count;
      return true;
    }
  }
  return false;
}

static bool parse_number(const SlotDescription *description, const Vst3Char *text, double *value) {
  char ascii[VST3_STRING_LENGTH] = {0};
  for (size_t index = 0; index < get_text_length(text) && text[index] <= INT8_MAX; index++) {
    ascii[index] = (char)text[index];
  }
  char *end;
  const double number = fmin(fmax(strtod(ascii, &end), description->minimum), description->maximum);
  const double start = apply_taper(description, description->minimum);
  const double span = apply_taper(description, description->maximum) - start;
  if (end == ascii || !(span > 0)) {
    return false;
  }
  *value = (apply_taper(description, number) - start) / span;
  return true;
}

bool parse_slot_value(const SlotDescription *description, const Vst3Char *text, double *value) {
  return parse_label(description, text, value) || parse_number(description, text, value);
}
