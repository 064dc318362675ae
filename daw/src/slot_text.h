// Converts a slot's normalized value to and from the text in a DAW's editor.
#pragma once

#include <stdbool.h>

#include "protocol.h"

// Appends the value's text. Returns true if that is a bare number, which the slot's unit can follow.
bool append_slot_value(Vst3String text, const SlotUpdate *slot, double value);

// Accepts a step's label, or a number in the slot's unit.
bool parse_slot_value(const SlotDescription *description, const Vst3Char *text, double *value);
