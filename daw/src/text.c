#include "text.h"

#include <stdarg.h>
#include <stdio.h>

size_t get_text_length(const Vst3Char *text) {
  size_t length = 0;
  while (length < VST3_STRING_LENGTH - 1 && text[length] != 0) {
    length++;
  }
  return length;
}

void append_line(Vst3String text, const Vst3Char *suffix) {
  size_t length = get_text_length(text);
  while (length < VST3_STRING_LENGTH - 1 && *suffix != 0 && *suffix != '\n') {
    text[length++] = *suffix++;
  }
  text[length] = 0;
}

void append_format(Vst3String text, const char *format, ...) {
  char ascii[VST3_STRING_LENGTH];
  va_list arguments;
  va_start(arguments, format);
  vsnprintf(ascii, sizeof ascii, format, arguments);
  va_end(arguments);

  Vst3String suffix = {0};
  for (size_t index = 0; ascii[index] != 0; index++) {
    suffix[index] = (unsigned char)ascii[index];
  }
  append_line(text, suffix);
}
