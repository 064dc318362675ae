// A track's audio thread.
#include <math.h>
#include <stdlib.h>
#include <sys/resource.h>
#include <time.h>

#include "test_host.h"

enum { BEATS_PER_MINUTE = 90, MAX_QUEUE_COUNT = 256, NANOSECONDS_PER_SECOND = 1000000000 };

static _Thread_local long allocation_count;
static _Thread_local long output_event_count;

// Only a build with a sanitizer has this function, and so counts allocations.
__attribute__((weak)) int __sanitizer_install_malloc_and_free_hooks(void (*)(const volatile void *, size_t),
                                                                    void (*)(const volatile void *));

static void count_release(const volatile void *pointer) { allocation_count++; }

static void count_allocation(const volatile void *pointer, size_t byte_count) { allocation_count++; }

void start_counting_allocations(void) {
  if (__sanitizer_install_malloc_and_free_hooks) {
    __sanitizer_install_malloc_and_free_hooks(count_allocation, count_release);
    fclose(fopen("/dev/null", "r"));
    assert(allocation_count > 0);
  }
}

static Vst3Result count_output_event(void *self, Vst3Event *event) {
  output_event_count++;
  return VST3_OK;
}

static int64_t read_clock_ns(clockid_t clock) {
  struct timespec time;
  clock_gettime(clock, &time);
  return time.tv_sec * NANOSECONDS_PER_SECOND + time.tv_nsec;
}

// A thread gives up the processor by itself only to wait, so this count does not depend on the machine's load.
static long count_voluntary_switches(void) {
  struct rusage usage;
  getrusage(RUSAGE_THREAD, &usage);
  return usage.ru_nvcsw;
}

static void take_due_events(Track *track, int64_t start_frame, const Vst3ProcessData *data) {
  HostEventList *events = data->input_events;
  HostParameterChanges *changes = data->input_parameter_changes;
  events->event_count = changes->queue_count = 0;
  pthread_mutex_lock(&track->mutex);
  int remaining_count = 0;
  for (int index = 0; index < track->scheduled_count; index++) {
    const ScheduledEvent item = track->scheduled_events[index];
    const int32_t frame_offset = item.frame > start_frame ? (int32_t)(item.frame - start_frame) : 0;
    if (frame_offset >= data->frame_count) {
      track->scheduled_events[remaining_count++] = item;
    } else if (item.event.kind == EVENT_PARAMETER) {
      host_add_parameter_point(changes, item.id, frame_offset, item.event.value);
    } else {
      events->events[events->event_count++] = decode_midi_event(&item.event, frame_offset);
    }
  }
  track->scheduled_count = remaining_count;
  pthread_mutex_unlock(&track->mutex);
}

static void measure_process_call(Track *track, Vst3ProcessData *data) {
  Render *render = &track->render;
  const long initial_allocation_count = allocation_count, initial_switch_count = count_voluntary_switches();
  const int64_t start_ns = read_clock_ns(CLOCK_THREAD_CPUTIME_ID);
  assert(VST3_VTABLE(Vst3ProcessorVtable, track->processor)->process(track->processor, data) == VST3_OK);
  const double duration_ms = (double)(read_clock_ns(CLOCK_THREAD_CPUTIME_ID) - start_ns) / 1e6;
  render->longest_call_ms = fmax(render->longest_call_ms, duration_ms);
  render->blocked_call_count += count_voluntary_switches() != initial_switch_count;
  render->allocation_count += allocation_count - initial_allocation_count;
}

static void process_block(Track *track, int64_t start_frame, Vst3ProcessData *data) {
  const double position = (double)start_frame / track->sample_rate * BEATS_PER_MINUTE / 60;
  *data->context = (Vst3ProcessContext){
      .flags = (track->is_playing ? VST3_CONTEXT_PLAYING : 0) | VST3_CONTEXT_POSITION_VALID | VST3_CONTEXT_TEMPO_VALID |
               VST3_CONTEXT_TIME_SIGNATURE_VALID,
      .position_quarter_notes = position,
      .beats_per_minute = BEATS_PER_MINUTE,
      .time_signature_numerator = track->time_signature_numerator,
      .time_signature_denominator = track->time_signature_denominator,
  };
  float **channels = data->outputs->channels;
  const size_t input_count = fread(channels[0], sizeof(float), (size_t)data->frame_count, track->render.input_file);
  for (size_t index = 0; index < (size_t)data->frame_count; index++) {
    channels[0][index] = index < input_count ? channels[0][index] : 0;
    channels[1][index] = -channels[0][index];
  }
  take_due_events(track, start_frame, data);
  fwrite(&(double){(double)read_clock_ns(CLOCK_MONOTONIC) / 1e6}, sizeof(double), 1, track->render.times_file);
  measure_process_call(track, data);
  for (int32_t index = 0; index < data->frame_count; index++) {
    fwrite((float[]){channels[0][index], channels[1][index]}, sizeof(float), CHANNEL_COUNT, track->render.output_file);
  }
}

// Like a sound card after an underrun, the clock does not catch up on the blocks that it missed.
static int64_t wait_for_block(int64_t due_ns, int64_t block_ns) {
  const struct timespec due_time = {due_ns / NANOSECONDS_PER_SECOND, due_ns % NANOSECONDS_PER_SECOND};
  clock_nanosleep(CLOCK_MONOTONIC, TIMER_ABSTIME, &due_time, NULL);
  const int64_t now_ns = read_clock_ns(CLOCK_MONOTONIC);
  return now_ns - due_ns > block_ns ? now_ns : due_ns;
}

static void *run_render(void *argument) {
  Track *track = argument;
  Render *render = &track->render;
  float *samples = calloc(CHANNEL_COUNT * (size_t)render->block_frame_count, sizeof(float));
  HostEventList events = {&host_event_list_vtable, calloc(MAX_SCHEDULED_COUNT, sizeof(Vst3Event)), 0};
  HostEventList output_events = {.vtable = &(Vst3EventListVtable){.add_event = count_output_event}};
  HostParameterChanges changes = {&host_parameter_changes_vtable, calloc(MAX_QUEUE_COUNT, sizeof(HostValueQueue)), 0,
                                  MAX_QUEUE_COUNT};
  // Input and output share their memory, as in most DAWs.
  Vst3AudioBus bus = {CHANNEL_COUNT, 0, (float *[]){samples, samples + render->block_frame_count}};
  Vst3ProcessData data = {
      .process_mode = render->is_offline ? VST3_MODE_OFFLINE : VST3_MODE_REALTIME,
      .input_count = VST3_VTABLE(Vst3ComponentVtable, track->component)
                         ->get_bus_count(track->component, VST3_MEDIA_AUDIO, VST3_INPUT),
      .output_count = 1,
      .inputs = &bus,
      .outputs = &bus,
      .input_parameter_changes = &changes,
      .input_events = &events,
      .output_events = &output_events,
      .context = &(Vst3ProcessContext){0},
  };

  const int64_t block_ns = llround(render->block_frame_count * (NANOSECONDS_PER_SECOND / track->sample_rate));
  int64_t due_ns = read_clock_ns(CLOCK_MONOTONIC);
  for (int64_t frame = 0, remaining_count; (remaining_count = render->frame_count - frame) > 0;
       frame += data.frame_count) {
    data.frame_count =
        remaining_count < render->block_frame_count ? (int32_t)remaining_count : render->block_frame_count;
    process_block(track, frame, &data);
    if (!render->is_offline) {
      due_ns = wait_for_block(due_ns + block_ns, block_ns);
    }
  }
  render->output_event_count = output_event_count;
  free(samples);
  free(events.events);
  free(changes.queues);
  return NULL;
}

void start_render(Track *track) { assert(pthread_create(&track->render.thread, NULL, run_render, track) == 0); }

void finish_render(Render *render, bool stops_early) {
  if (!render->output_file) {
    return;
  }
  if (stops_early) {
    render->frame_count = 0;
  }
  pthread_join(render->thread, NULL);
  fclose(render->input_file);
  fclose(render->output_file);
  fclose(render->times_file);
  render->output_file = NULL;
}
