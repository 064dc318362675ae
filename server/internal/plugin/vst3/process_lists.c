//go:build linux && cgo

// The objects of a process call. They are C because a plugin calls them many times per block.
#include "host.h"

#include <stddef.h>

static Vst3Result refuse_interface(void *self, const Vst3Uid iid, void **object) {
  *object = NULL;
  return VST3_NO_INTERFACE;
}

static uint32_t ignore_reference(void *self) { return 1; }

#define UNKNOWN_METHODS                                                                                                \
  { refuse_interface, ignore_reference, ignore_reference }

static int32_t get_event_count(void *self) { return ((HostEventList *)self)->event_count; }

static Vst3Result get_event(void *self, int32_t index, Vst3Event *event) {
  HostEventList *list = self;
  if (index < 0 || index >= list->event_count) {
    return VST3_INVALID_ARGUMENT;
  }
  *event = list->events[index];
  return VST3_OK;
}

static Vst3Result discard_event(void *self, Vst3Event *event) { return VST3_OK; }

const Vst3EventListVtable host_event_list_vtable = {UNKNOWN_METHODS, get_event_count, get_event, discard_event};

static Vst3ParameterId get_parameter_id(void *self) { return ((HostValueQueue *)self)->id; }

static int32_t get_point_count(void *self) { return ((HostValueQueue *)self)->point_count; }

static Vst3Result get_point(void *self, int32_t index, int32_t *frame_offset, double *value) {
  HostValueQueue *queue = self;
  if (index < 0 || index >= queue->point_count) {
    return VST3_INVALID_ARGUMENT;
  }
  *frame_offset = queue->frame_offsets[index];
  *value = queue->values[index];
  return VST3_OK;
}

static Vst3Result add_point(void *self, int32_t frame_offset, double value, int32_t *index) {
  HostValueQueue *queue = self;
  if (queue->point_count < HOST_MAX_POINT_COUNT) {
    queue->point_count++;
  }
  *index = queue->point_count - 1;
  queue->frame_offsets[*index] = frame_offset;
  queue->values[*index] = value;
  return VST3_OK;
}

static const Vst3ValueQueueVtable value_queue_vtable = {UNKNOWN_METHODS, get_parameter_id, get_point_count, get_point,
                                                        add_point};

static int32_t get_queue_count(void *self) { return ((HostParameterChanges *)self)->queue_count; }

static void *get_queue(void *self, int32_t index) {
  HostParameterChanges *changes = self;
  return index >= 0 && index < changes->queue_count ? &changes->queues[index] : NULL;
}

static HostValueQueue *append_queue(HostParameterChanges *changes, Vst3ParameterId id) {
  if (changes->queue_count == changes->queue_capacity) {
    return NULL;
  }
  HostValueQueue *queue = &changes->queues[changes->queue_count++];
  *queue = (HostValueQueue){.vtable = &value_queue_vtable, .id = id};
  return queue;
}

static void *add_queue(void *self, const Vst3ParameterId *id, int32_t *index) {
  HostParameterChanges *changes = self;
  for (*index = 0; *index < changes->queue_count; (*index)++) {
    if (changes->queues[*index].id == *id) {
      return &changes->queues[*index];
    }
  }
  return append_queue(changes, *id);
}

const Vst3ParameterChangesVtable host_parameter_changes_vtable = {UNKNOWN_METHODS, get_queue_count, get_queue,
                                                                  add_queue};

void host_append_parameter_value(HostParameterChanges *changes, Vst3ParameterId id, double value) {
  HostValueQueue *queue = append_queue(changes, id);
  if (queue) {
    add_point(queue, 0, value, &(int32_t){0});
  }
}

void host_add_parameter_point(HostParameterChanges *changes, Vst3ParameterId id, int32_t frame_offset, double value) {
  int32_t index;
  void *queue = add_queue(changes, &id, &index);
  if (queue) {
    add_point(queue, frame_offset, value, &index);
  }
}
