// VST 3: the factory. Include vst3.h instead.
//
// A module exports bool ModuleEntry(void *library), bool ModuleExit(void) and void *GetPluginFactory(void).
#pragma once

#include "vst3_base.h"

#define VST3_AUDIO_MODULE_CATEGORY "Audio Module Class"

typedef struct {
  char vendor[64];
  char url[256];
  char email[128];
  int32_t flags;
} Vst3FactoryInfo;

typedef struct {
  Vst3Uid class_id;
  int32_t cardinality;
  char category[32];
  char name[64];
} Vst3ClassInfo;

typedef struct {
  Vst3ClassInfo base;
  uint32_t flags;
  char subcategories[128]; // Separated by "|", as in "Instrument|Synth".
  char vendor[64];
  char version[64];
  char sdk_version[64];
} Vst3ClassInfo2;

// IPluginFactory
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*get_factory_info)(void *self, Vst3FactoryInfo *info);
  int32_t (*get_class_count)(void *self);
  Vst3Result (*get_class_info)(void *self, int32_t index, Vst3ClassInfo *info);
  Vst3Result (*create_instance)(void *self, const Vst3Uid class_id, const Vst3Uid iid, void **object);
} Vst3FactoryVtable;

// IPluginFactory2
typedef struct {
  Vst3FactoryVtable factory;
  Vst3Result (*get_class_info2)(void *self, int32_t index, Vst3ClassInfo2 *info);
} Vst3Factory2Vtable;

// IPluginFactory3
typedef struct {
  Vst3Factory2Vtable factory2;
  Vst3Result (*get_class_info_unicode)(void *self, int32_t index, void *info);
  Vst3Result (*set_host_context)(void *self, void *host_context);
} Vst3Factory3Vtable;
