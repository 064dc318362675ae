// The module's entry points, and the factory of its three classes.
#include <stdio.h>
#include <string.h>

#include "plugin.h"

#define VENDOR "Plughop"
#define EXPORTED __attribute__((visibility("default")))

EXPORTED bool ModuleEntry(void *library);
EXPORTED bool ModuleExit(void);
EXPORTED void *GetPluginFactory(void);

// Projects store the class ids. Each starts with "PlughopDAW", by which the server leaves them out of its catalog.
#define DEFINE_CLASS(id_suffix, class_name, categories)                                                                \
  {                                                                                                                    \
    .base = {VST3_UID(0x506C7567, 0x686F7044, 0x41578E31, id_suffix), INT32_MAX, VST3_AUDIO_MODULE_CATEGORY,           \
             class_name},                                                                                              \
    .subcategories = categories, .vendor = VENDOR, .version = "1.0.0", .sdk_version = "VST 3.7.0"                      \
  }

static const Vst3ClassInfo2 CLASSES[KIND_COUNT] = {
    [KIND_REMOTE] = DEFINE_CLASS(0x5B0C7A01, "Plughop Remote", "Instrument|Network"),
    [KIND_EFFECT] = DEFINE_CLASS(0x5B0C7A02, "Plughop Effect", "Fx|Network"),
    [KIND_SHARE] = DEFINE_CLASS(0x5B0C7A03, "Plughop Share", "Fx|Network"),
};

static Vst3Result query_factory_interface(void *self, const Vst3Uid iid, void **object) {
  const bool is_supported = memcmp(iid, VST3_UNKNOWN_IID, sizeof(Vst3Uid)) == 0 ||
                            memcmp(iid, VST3_FACTORY_IID, sizeof(Vst3Uid)) == 0 ||
                            memcmp(iid, VST3_FACTORY2_IID, sizeof(Vst3Uid)) == 0;
  *object = is_supported ? self : NULL;
  return is_supported ? VST3_OK : VST3_NO_INTERFACE;
}

static uint32_t ignore_reference(void *self) { return 1; }

static Vst3Result get_factory_info(void *self, Vst3FactoryInfo *info) {
  *info = (Vst3FactoryInfo){.vendor = VENDOR};
  return VST3_OK;
}

static int32_t get_class_count(void *self) { return KIND_COUNT; }

static Vst3Result get_class_info2(void *self, int32_t index, Vst3ClassInfo2 *info) {
  if (index < 0 || index >= KIND_COUNT) {
    return VST3_INVALID_ARGUMENT;
  }
  *info = CLASSES[index];
  return VST3_OK;
}

static Vst3Result get_class_info(void *self, int32_t index, Vst3ClassInfo *info) {
  Vst3ClassInfo2 full_info = {0};
  const Vst3Result result = get_class_info2(self, index, &full_info);
  *info = full_info.base;
  return result;
}

static Vst3Result create_instance(void *self, const Vst3Uid class_id, const Vst3Uid iid, void **object) {
  *object = NULL;
  for (PluginKind kind = 0; kind < KIND_COUNT; kind++) {
    if (memcmp(class_id, CLASSES[kind].base.class_id, sizeof(Vst3Uid)) != 0) {
      continue;
    }
    Plugin *plugin = create_plugin(kind);
    if (!plugin) {
      return VST3_FALSE;
    }
    const Vst3Result result = query_interface(&plugin->component, iid, object);
    release_reference(&plugin->component);
    return result;
  }
  return VST3_NO_INTERFACE;
}

static const Vst3Factory2Vtable factory_vtable = {
    .factory =
        {
            .unknown = {query_factory_interface, ignore_reference, ignore_reference},
            .get_factory_info = get_factory_info,
            .get_class_count = get_class_count,
            .get_class_info = get_class_info,
            .create_instance = create_instance,
        },
    .get_class_info2 = get_class_info2,
};

bool ModuleEntry(void *library) { return true; }

bool ModuleExit(void) { return true; }

void *GetPluginFactory(void) {
  static const Vst3Factory2Vtable *factory = &factory_vtable;
  return &factory;
}
