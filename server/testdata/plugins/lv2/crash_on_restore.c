#include "instrument.h"

#include <lv2/state/state.h>

static LV2_State_Status save_state(LV2_Handle handle, LV2_State_Store_Function store, LV2_State_Handle state,
                                   uint32_t flags, const LV2_Feature *const *features) {
  const int32_t marker = 1;
  return store(state, map_uri(handle, PLUGIN_URI "#marker"), &marker, sizeof marker, map_uri(handle, LV2_ATOM__Int),
               LV2_STATE_IS_POD | LV2_STATE_IS_PORTABLE);
}

static LV2_State_Status restore_state(LV2_Handle handle, LV2_State_Retrieve_Function retrieve, LV2_State_Handle state,
                                      uint32_t flags, const LV2_Feature *const *features) {
  abort();
}

static const void *get_extension_data(const char *uri) {
  static const LV2_State_Interface state_interface = {save_state, restore_state};
  return strcmp(uri, LV2_STATE__interface) == 0 ? &state_interface : NULL;
}

EXPORT_DESCRIPTOR(.instantiate = instantiate_instrument, .run = run_instrument, .cleanup = free,
                  .extension_data = get_extension_data)
