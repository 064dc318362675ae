// The instance type and the descriptor functions that all LV2 test plugins share.
#pragma once

#include <lv2/atom/util.h>
#include <lv2/core/lv2_util.h>
#include <lv2/midi/midi.h>
#include <lv2/urid/urid.h>
#include <stdlib.h>

enum { MAX_PORT_COUNT = 5008 };

// The first member of each plugin's instance.
typedef struct {
  void *ports[MAX_PORT_COUNT];
  double sample_rate;
  LV2_URID_Map *urid_map;
} BaseInstance;

static inline void *allocate_instance(size_t size, double sample_rate, const LV2_Feature *const *features) {
  BaseInstance *instance = calloc(1, size);
  instance->sample_rate = sample_rate;
  instance->urid_map = lv2_features_data(features, LV2_URID__map);
  return instance;
}

static inline void connect_port(LV2_Handle handle, uint32_t index, void *data) {
  ((BaseInstance *)handle)->ports[index] = data;
}

static inline float *get_float_port(LV2_Handle handle, uint32_t index) {
  return ((BaseInstance *)handle)->ports[index];
}

static inline LV2_URID map_uri(LV2_Handle handle, const char *uri) {
  LV2_URID_Map *urid_map = ((BaseInstance *)handle)->urid_map;
  return urid_map->map(urid_map->handle, uri);
}

// Defines lv2_descriptor. The arguments are designated initializers; the Makefile defines PLUGIN_URI.
#define EXPORT_DESCRIPTOR(...)                                                                                         \
  LV2_SYMBOL_EXPORT const LV2_Descriptor *lv2_descriptor(uint32_t index) {                                             \
    static const LV2_Descriptor descriptor = {.URI = PLUGIN_URI, .connect_port = connect_port, __VA_ARGS__};           \
    return index == 0 ? &descriptor : NULL;                                                                            \
  }
