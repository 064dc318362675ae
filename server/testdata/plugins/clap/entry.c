// The entry point and the preset provider.
#include "synth.h"

#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static const ClapPresetDiscoveryProviderDescriptor provider_descriptor = {VERSION, "presets", "Presets", "Plughop"};

static bool init_provider(const ClapPresetDiscoveryProvider *provider) {
  const ClapPresetDiscoveryIndexer *indexer = provider->provider_data;
  char directory[CLAP_PATH_SIZE];
  snprintf(directory, sizeof directory, "%s/presets", getenv("HOME"));
  indexer->declare_filetype(indexer, &(ClapPresetDiscoveryFiletype){.name = "Level", .extension = "level"});
  indexer->declare_location(indexer,
                            &(ClapPresetDiscoveryLocation){0, "Built in", CLAP_PRESET_DISCOVERY_LOCATION_PLUGIN, NULL});
  indexer->declare_location(indexer,
                            &(ClapPresetDiscoveryLocation){0, "User", CLAP_PRESET_DISCOVERY_LOCATION_FILE, directory});
  return true;
}

static void destroy_provider(const ClapPresetDiscoveryProvider *provider) { free((void *)provider); }

static bool get_metadata(const ClapPresetDiscoveryProvider *provider, uint32_t location_kind, const char *path,
                         const ClapPresetReceiver *receiver) {
  if (location_kind == CLAP_PRESET_DISCOVERY_LOCATION_PLUGIN) {
    receiver->begin_preset(receiver, "Of another plugin", "1");
    receiver->add_plugin_id(receiver, &(ClapUniversalPluginId){"clap", "plughop.test.other"});
    receiver->begin_preset(receiver, "Quiet", "0.125");
  } else {
    receiver->begin_preset(receiver, NULL, NULL);
  }
  receiver->add_plugin_id(receiver, &(ClapUniversalPluginId){"clap", PLUGIN_ID});
  return true;
}

static uint32_t get_provider_count(const ClapPresetDiscoveryFactory *factory) { return 1; }

static const ClapPresetDiscoveryProviderDescriptor *get_provider_descriptor(const ClapPresetDiscoveryFactory *factory,
                                                                            uint32_t index) {
  return &provider_descriptor;
}

static const ClapPresetDiscoveryProvider *create_provider(const ClapPresetDiscoveryFactory *factory,
                                                          const ClapPresetDiscoveryIndexer *indexer, const char *id) {
  ClapPresetDiscoveryProvider *provider = malloc(sizeof *provider);
  *provider = (ClapPresetDiscoveryProvider){&provider_descriptor, (void *)indexer, init_provider,
                                            destroy_provider,     get_metadata,    NULL};
  return provider;
}

static const void *get_factory(const char *id) {
  static const ClapPresetDiscoveryFactory discovery_factory = {get_provider_count, get_provider_descriptor,
                                                               create_provider};
  if (strcmp(id, CLAP_PRESET_DISCOVERY_FACTORY_ID) == 0) {
    return &discovery_factory;
  }
  return strcmp(id, CLAP_PLUGIN_FACTORY_ID) == 0 ? &plugin_factory : NULL;
}

static bool init_library(const char *path) { return true; }
static void deinit_library(void) {}

__attribute__((visibility("default")))
const ClapPluginEntry clap_entry = {VERSION, init_library, deinit_library, get_factory};
