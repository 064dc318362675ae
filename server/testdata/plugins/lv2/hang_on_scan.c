#include <lv2/core/lv2.h>
#include <unistd.h>

LV2_SYMBOL_EXPORT const LV2_Descriptor *lv2_descriptor(uint32_t index) {
  for (;;) {
    pause();
  }
}
