// The host objects that a plugin sees, and the lifecycle of one plugin.
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "test_host.h"

enum { MAX_TIMER_COUNT = 256 };

static void *timer_handlers[MAX_TIMER_COUNT];

static uint32_t ignore_reference(void *self) { return 1; }
static Vst3Result query_host_interface(void *self, const Vst3Uid iid, void **object);

#define UNKNOWN_METHODS                                                                                                \
  { query_host_interface, ignore_reference, ignore_reference }

static Vst3Result replace_timer(void *previous_handler, void *handler) {
  for (int index = 0; index < MAX_TIMER_COUNT; index++) {
    if (timer_handlers[index] == previous_handler) {
      timer_handlers[index] = handler;
      return VST3_OK;
    }
  }
  abort();
}

static Vst3Result register_timer(void *self, void *handler, uint64_t interval_ms) {
  return replace_timer(NULL, handler);
}

static Vst3Result unregister_timer(void *self, void *handler) { return replace_timer(handler, NULL); }

void run_timers(void) {
  for (int index = 0; index < MAX_TIMER_COUNT; index++) {
    if (timer_handlers[index]) {
      VST3_VTABLE(Vst3TimerHandlerVtable, timer_handlers[index])->on_timer(timer_handlers[index]);
    }
  }
}

static Vst3Result get_name(void *self, Vst3String name) {
  memcpy(name, u"Test DAW", sizeof u"Test DAW");
  return VST3_OK;
}

static const Vst3RunLoopVtable *run_loop =
    &(Vst3RunLoopVtable){UNKNOWN_METHODS, .register_timer = register_timer, .unregister_timer = unregister_timer};
static const Vst3HostApplicationVtable *application =
    &(Vst3HostApplicationVtable){UNKNOWN_METHODS, .get_name = get_name};

static Vst3Result query_host_interface(void *self, const Vst3Uid iid, void **object) {
  *object = NULL;
  if (memcmp(iid, VST3_RUN_LOOP_IID, sizeof(Vst3Uid)) == 0) {
    *object = &run_loop;
  } else if (memcmp(iid, VST3_HOST_APPLICATION_IID, sizeof(Vst3Uid)) == 0) {
    *object = &application;
  }
  return *object ? VST3_OK : VST3_NO_INTERFACE;
}

void schedule_event(Track *track, ScheduledEvent event) {
  pthread_mutex_lock(&track->mutex);
  assert(track->scheduled_count < MAX_SCHEDULED_COUNT);
  track->scheduled_events[track->scheduled_count++] = event;
  pthread_mutex_unlock(&track->mutex);
}

static Vst3Result require_main_thread(void *self, Vst3ParameterId id) {
  assert(gettid() == getpid());
  return VST3_OK;
}

// Like a DAW, it sends each edit back to the processor.
static Vst3Result perform_edit(void *self, Vst3ParameterId id, double value) {
  schedule_event(self, (ScheduledEvent){.id = id, .event = {.kind = EVENT_PARAMETER, .value = (double)(float)value}});
  return require_main_thread(self, id);
}

static Vst3Result restart_component(void *self, int32_t flags) {
  Track *track = self;
  if (flags & VST3_RESTART_LATENCY) {
    track->latency_frames = VST3_VTABLE(Vst3ProcessorVtable, track->processor)->get_latency_frames(track->processor);
  }
  return require_main_thread(self, 0);
}

Track *create_track(void *factory, int32_t class_index, double sample_rate, int32_t max_frame_count) {
  static const Vst3ComponentHandlerVtable handler_vtable = {UNKNOWN_METHODS, require_main_thread, perform_edit,
                                                            require_main_thread, restart_component};
  Track *track = calloc(1, sizeof *track);
  track->vtable = &handler_vtable;
  track->sample_rate = sample_rate;
  track->is_playing = true;
  track->time_signature_numerator = 3;
  track->time_signature_denominator = 4;
  pthread_mutex_init(&track->mutex, NULL);

  const Vst3FactoryVtable *factory_vtable = VST3_VTABLE(Vst3FactoryVtable, factory);
  Vst3ClassInfo info;
  assert(factory_vtable->get_class_info(factory, class_index, &info) == VST3_OK);
  assert(factory_vtable->create_instance(factory, info.class_id, VST3_COMPONENT_IID, &track->component) == VST3_OK);
  const Vst3ComponentVtable *vtable = VST3_VTABLE(Vst3ComponentVtable, track->component);
  assert(vtable->base.initialize(track->component, &application) == VST3_OK);
  assert(vtable->base.unknown.query_interface(track->component, VST3_PROCESSOR_IID, &track->processor) == VST3_OK);
  assert(vtable->base.unknown.query_interface(track->component, VST3_CONTROLLER_IID, &track->controller) == VST3_OK);
  VST3_VTABLE(Vst3ControllerVtable, track->controller)->set_component_handler(track->controller, track);

  Vst3ProcessSetup setup = {VST3_MODE_REALTIME, VST3_SAMPLE_FLOAT32, max_frame_count, sample_rate};
  assert(VST3_VTABLE(Vst3ProcessorVtable, track->processor)->setup_processing(track->processor, &setup) == VST3_OK);
  vtable->set_active(track->component, true);
  restart_component(track, VST3_RESTART_LATENCY);
  return track;
}

void destroy_track(Track *track) {
  finish_render(&track->render, true);
  const Vst3ComponentVtable *vtable = VST3_VTABLE(Vst3ComponentVtable, track->component);
  vtable->set_active(track->component, false);
  vtable->base.terminate(track->component);
  VST3_VTABLE(Vst3UnknownVtable, track->processor)->release(track->processor);
  VST3_VTABLE(Vst3UnknownVtable, track->controller)->release(track->controller);
  assert(vtable->base.unknown.release(track->component) == 0);
  pthread_mutex_destroy(&track->mutex);
  free(track);
}
