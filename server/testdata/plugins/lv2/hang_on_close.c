#include "instrument.h"

#include <spawn.h>
#include <stdio.h>
#include <unistd.h>

extern char **environ;

// The child exits by itself after ten minutes, so that a failed test leaves no process for long.
static void spawn_child_process(void) {
  pid_t child_id;
  char *arguments[] = {"sleep", "600", NULL};
  if (posix_spawn(&child_id, "/bin/sleep", NULL, NULL, arguments, environ) != 0) {
    abort();
  }
  const char *path = getenv("PLUGHOP_TEST_CHILD_PID_FILE");
  FILE *file = path ? fopen(path, "w") : NULL;
  if (file) {
    fprintf(file, "%d", child_id);
    fclose(file);
  }
}

static LV2_Handle instantiate(const LV2_Descriptor *descriptor, double sample_rate, const char *bundle_path,
                              const LV2_Feature *const *features) {
  spawn_child_process();
  return allocate_instrument(sizeof(Instrument), sample_rate, features);
}

static void block_forever(LV2_Handle handle) {
  for (;;) {
    pause();
  }
}

EXPORT_DESCRIPTOR(.instantiate = instantiate, .run = run_instrument, .cleanup = block_forever)
