// VST3's UTF-16 strings. A result that does not fit is truncated.
#pragma once

#include <stddef.h>

#include "vst3.h"

// Returns the number of characters before the terminator, and less than VST3_STRING_LENGTH if there is none.
size_t get_text_length(const Vst3Char *text);

// Appends suffix up to its terminator or its first newline.
void append_line(Vst3String text, const Vst3Char *suffix);

// The formatted result must be ASCII.
__attribute__((format(printf, 2, 3))) void append_format(Vst3String text, const char *format, ...);
