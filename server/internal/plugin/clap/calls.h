// Trampolines, because Go cannot call a C function pointer. Each CALLn line defines prefix_method(table, self, ...),
// which calls table->method(self, ...) with n further arguments.
#pragma once

#include "clap.h"

// clang-format off
#define CALL0(prefix, Table, Self, method, Result) \
  static inline Result prefix##_##method(const Table *table, const Self *self) { return table->method(self); }
#define CALL1(prefix, Table, Self, method, Result, A) \
  static inline Result prefix##_##method(const Table *table, const Self *self, A a) { return table->method(self, a); }
#define CALL2(prefix, Table, Self, method, Result, A, B) \
  static inline Result prefix##_##method(const Table *table, const Self *self, A a, B b) { \
    return table->method(self, a, b); \
  }
#define CALL3(prefix, Table, Self, method, Result, A, B, C) \
  static inline Result prefix##_##method(const Table *table, const Self *self, A a, B b, C c) { \
    return table->method(self, a, b, c); \
  }
#define CALL4(prefix, Table, Self, method, Result, A, B, C, D) \
  static inline Result prefix##_##method(const Table *table, const Self *self, A a, B b, C c, D d) { \
    return table->method(self, a, b, c, d); \
  }
// clang-format on

static inline bool entry_init(const ClapPluginEntry *entry, const char *path) { return entry->init(path); }
static inline const void *entry_get_factory(const ClapPluginEntry *entry, const char *id) {
  return entry->get_factory(id);
}

CALL0(factory, ClapPluginFactory, ClapPluginFactory, get_count, uint32_t)
CALL1(factory, ClapPluginFactory, ClapPluginFactory, get_descriptor, const ClapPluginDescriptor *, uint32_t)
CALL2(factory, ClapPluginFactory, ClapPluginFactory, create_plugin, const ClapPlugin *, const ClapHost *, const char *)

CALL0(plugin, ClapPlugin, ClapPlugin, init, bool)
CALL0(plugin, ClapPlugin, ClapPlugin, destroy, void)
CALL3(plugin, ClapPlugin, ClapPlugin, activate, bool, double, uint32_t, uint32_t)
CALL0(plugin, ClapPlugin, ClapPlugin, deactivate, void)
CALL1(plugin, ClapPlugin, ClapPlugin, get_extension, const void *, const char *)
CALL0(plugin, ClapPlugin, ClapPlugin, on_main_thread, void)

CALL1(audio_ports, ClapPluginAudioPorts, ClapPlugin, get_count, uint32_t, bool)
CALL3(audio_ports, ClapPluginAudioPorts, ClapPlugin, get_info, bool, uint32_t, bool, ClapAudioPortInfo *)
CALL1(note_ports, ClapPluginNotePorts, ClapPlugin, get_count, uint32_t, bool)
CALL3(note_ports, ClapPluginNotePorts, ClapPlugin, get_info, bool, uint32_t, bool, ClapNotePortInfo *)

CALL0(params, ClapPluginParams, ClapPlugin, get_count, uint32_t)
CALL2(params, ClapPluginParams, ClapPlugin, get_info, bool, uint32_t, ClapParamInfo *)
CALL2(params, ClapPluginParams, ClapPlugin, get_value, bool, uint32_t, double *)
CALL4(params, ClapPluginParams, ClapPlugin, format_value, bool, uint32_t, double, char *, uint32_t)
CALL3(params, ClapPluginParams, ClapPlugin, parse_value, bool, uint32_t, const char *, double *)

CALL1(state, ClapPluginState, ClapPlugin, save, bool, const ClapOstream *)
CALL1(state, ClapPluginState, ClapPlugin, load, bool, const ClapIstream *)
CALL0(latency, ClapPluginLatency, ClapPlugin, get_frames, uint32_t)
CALL1(timers, ClapPluginTimerSupport, ClapPlugin, on_timer, void, uint32_t)
CALL2(descriptors, ClapPluginPosixFdSupport, ClapPlugin, on_descriptor_ready, void, int, uint32_t)

CALL2(gui, ClapPluginGui, ClapPlugin, is_api_supported, bool, const char *, bool)
CALL2(gui, ClapPluginGui, ClapPlugin, create, bool, const char *, bool)
CALL0(gui, ClapPluginGui, ClapPlugin, destroy, void)
CALL2(gui, ClapPluginGui, ClapPlugin, get_size, bool, uint32_t *, uint32_t *)
CALL1(gui, ClapPluginGui, ClapPlugin, set_parent, bool, const ClapWindow *)
CALL0(gui, ClapPluginGui, ClapPlugin, show, bool)

CALL3(presets, ClapPluginPresetLoad, ClapPlugin, load_preset, bool, uint32_t, const char *, const char *)
CALL0(discovery, ClapPresetDiscoveryFactory, ClapPresetDiscoveryFactory, get_count, uint32_t)
CALL1(discovery, ClapPresetDiscoveryFactory, ClapPresetDiscoveryFactory, get_descriptor,
      const ClapPresetDiscoveryProviderDescriptor *, uint32_t)
CALL2(discovery, ClapPresetDiscoveryFactory, ClapPresetDiscoveryFactory, create_provider,
      const ClapPresetDiscoveryProvider *, const ClapPresetDiscoveryIndexer *, const char *)
CALL0(provider, ClapPresetDiscoveryProvider, ClapPresetDiscoveryProvider, init, bool)
CALL0(provider, ClapPresetDiscoveryProvider, ClapPresetDiscoveryProvider, destroy, void)
CALL3(provider, ClapPresetDiscoveryProvider, ClapPresetDiscoveryProvider, get_metadata, bool, uint32_t, const char *,
      const ClapPresetReceiver *)
