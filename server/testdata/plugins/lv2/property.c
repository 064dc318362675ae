#include "instrument.h"

#include <lv2/atom/forge.h>
#include <lv2/patch/patch.h>
#include <lv2/state/state.h>
#include <lv2/worker/worker.h>
#include <stdio.h>

enum { PORT_NOTIFY = FIRST_EXTRA_PORT };

typedef struct {
  Instrument instrument;
  LV2_Worker_Schedule *schedule;
  LV2_Atom_Forge forge;
  LV2_URID get_urid, set_urid, property_urid, value_urid, scale_urid;
  float scale;
  bool is_scale_requested;
} PropertyInstrument;

static void handle_event(Instrument *instrument, const LV2_Atom *event) {
  PropertyInstrument *instance = (PropertyInstrument *)instrument;
  const LV2_Atom_Object *object = (const LV2_Atom_Object *)event;
  if (event->type != instance->forge.Object) {
    return;
  }
  instance->is_scale_requested |= object->body.otype == instance->get_urid;
  const LV2_Atom_URID *property = NULL;
  const LV2_Atom_Float *value = NULL;
  lv2_atom_object_get(object, instance->property_urid, &property, instance->value_urid, &value, 0);
  if (property && property->body == instance->scale_urid && value && value->atom.type == instance->forge.Float) {
    instance->schedule->schedule_work(instance->schedule->handle, sizeof value->body, &value->body);
  }
}

static void filter_frame(Instrument *instrument, float samples[2]) {
  samples[0] = samples[1] = samples[0] * ((PropertyInstrument *)instrument)->scale;
}

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  PropertyInstrument *instance = allocate_instrument(sizeof(PropertyInstrument), sample_rate, features);
  instance->instrument.handle_event = handle_event;
  instance->instrument.filter_frame = filter_frame;
  instance->schedule = lv2_features_data(features, LV2_WORKER__schedule);
  lv2_atom_forge_init(&instance->forge, instance->instrument.base.urid_map);
  instance->get_urid = map_uri(instance, LV2_PATCH__Get);
  instance->set_urid = map_uri(instance, LV2_PATCH__Set);
  instance->property_urid = map_uri(instance, LV2_PATCH__property);
  instance->value_urid = map_uri(instance, LV2_PATCH__value);
  instance->scale_urid = map_uri(instance, PLUGIN_URI "#scale");
  return instance;
}

static void run(LV2_Handle handle, uint32_t frame_count) {
  PropertyInstrument *instance = handle;
  run_instrument(handle, frame_count);

  LV2_Atom_Forge *forge = &instance->forge;
  LV2_Atom *output = instance->instrument.base.ports[PORT_NOTIFY];
  LV2_Atom_Forge_Frame sequence_frame, object_frame;
  lv2_atom_forge_set_buffer(forge, (uint8_t *)output, output->size);
  lv2_atom_forge_sequence_head(forge, &sequence_frame, 0);
  if (instance->is_scale_requested) {
    instance->is_scale_requested = false;
    lv2_atom_forge_frame_time(forge, 0);
    lv2_atom_forge_object(forge, &object_frame, 0, instance->set_urid);
    lv2_atom_forge_key(forge, instance->property_urid);
    lv2_atom_forge_urid(forge, instance->scale_urid);
    lv2_atom_forge_key(forge, instance->value_urid);
    lv2_atom_forge_float(forge, instance->scale);
    lv2_atom_forge_pop(forge, &object_frame);
  }
  lv2_atom_forge_pop(forge, &sequence_frame);
}

static LV2_Worker_Status echo_request(LV2_Handle handle, LV2_Worker_Respond_Function respond,
                                      LV2_Worker_Respond_Handle respond_handle, uint32_t size, const void *data) {
  return respond(respond_handle, size, data);
}

static LV2_Worker_Status apply_response(LV2_Handle handle, uint32_t size, const void *data) {
  ((PropertyInstrument *)handle)->scale = *(const float *)data;
  return LV2_WORKER_SUCCESS;
}

static LV2_State_Status save_state(LV2_Handle handle, LV2_State_Store_Function store, LV2_State_Handle state,
                                   uint32_t flags, const LV2_Feature *const *features) {
  PropertyInstrument *instance = handle;
  return store(state, instance->scale_urid, &instance->scale, sizeof instance->scale, instance->forge.Float,
               LV2_STATE_IS_POD | LV2_STATE_IS_PORTABLE);
}

static bool read_scale_file(PropertyInstrument *instance, const char *abstract_path,
                            const LV2_Feature *const *features) {
  LV2_State_Map_Path *map_path = lv2_features_data(features, LV2_STATE__mapPath);
  char *path = map_path->absolute_path(map_path->handle, abstract_path);
  FILE *file = fopen(path, "r");
  free(path);
  if (!file) {
    return false;
  }
  int item_count = fscanf(file, "%f", &instance->scale);
  fclose(file);
  return item_count == 1;
}

// The default state names a file that holds the scale. A saved state holds the scale itself.
static LV2_State_Status restore_state(LV2_Handle handle, LV2_State_Retrieve_Function retrieve, LV2_State_Handle state,
                                      uint32_t flags, const LV2_Feature *const *features) {
  PropertyInstrument *instance = handle;
  size_t size;
  uint32_t type, value_flags;
  const float *scale = retrieve(state, instance->scale_urid, &size, &type, &value_flags);
  if (scale) {
    instance->scale = *scale;
    return LV2_STATE_SUCCESS;
  }
  const char *path = retrieve(state, map_uri(handle, PLUGIN_URI "#file"), &size, &type, &value_flags);
  return path && read_scale_file(instance, path, features) ? LV2_STATE_SUCCESS : LV2_STATE_ERR_NO_PROPERTY;
}

static const void *get_extension_data(const char *uri) {
  static const LV2_State_Interface state_interface = {save_state, restore_state};
  static const LV2_Worker_Interface worker_interface = {echo_request, apply_response, NULL};
  if (strcmp(uri, LV2_WORKER__interface) == 0) {
    return &worker_interface;
  }
  return strcmp(uri, LV2_STATE__interface) == 0 ? &state_interface : NULL;
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run, .cleanup = free, .extension_data = get_extension_data)
