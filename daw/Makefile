# `plugin` builds Plughop.vst3. `tests` adds the test host and the state fuzzer.
# SANITIZERS is a value for -fsanitize, such as address,undefined. Give each value its own OUTPUT_DIRECTORY.

ifndef OUTPUT_DIRECTORY
$(error set OUTPUT_DIRECTORY to an absolute path)
endif

ABI_DIRECTORY := ../server/abi
HOST_DIRECTORY := ../server/internal/plugin/vst3
MODULE := $(OUTPUT_DIRECTORY)/Plughop.vst3/Contents/$(shell uname -m)-linux/Plughop.so
HEADERS := $(wildcard src/*.h $(ABI_DIRECTORY)/vst3*.h) Makefile

# A vtable fixes each method's parameters, so unused ones are expected.
WARNINGS := -Wall -Wextra -Wpedantic -Wconversion -Wdouble-promotion -Wshadow -Wcast-qual -Wformat=2 -Wundef -Wvla \
	-Wmissing-prototypes -Wstrict-prototypes -Wwrite-strings -Wno-unused-parameter
C_FLAGS := -std=c11 -D_GNU_SOURCE -O2 -pthread -ffp-contract=off -I$(ABI_DIRECTORY) $(WARNINGS)
ifdef SANITIZERS
C_FLAGS += -g -fsanitize=$(SANITIZERS) -fno-sanitize-recover=all -fno-omit-frame-pointer -Werror
endif

.PHONY: plugin tests
.DELETE_ON_ERROR:

plugin: $(MODULE)
tests: plugin $(OUTPUT_DIRECTORY)/test-host $(OUTPUT_DIRECTORY)/fuzz-state

$(MODULE): $(wildcard src/*.c) $(HEADERS)
	@mkdir -p $(@D)
	$(CC) $(C_FLAGS) -shared -fPIC -fvisibility=hidden -o $@ $(filter %.c,$^) -lm

$(OUTPUT_DIRECTORY)/test-host: $(wildcard test/host_*.c test/*.h) test/memory_stream.c src/events.c \
		$(HOST_DIRECTORY)/process_lists.c $(HEADERS)
	@mkdir -p $(@D)
	$(CC) $(C_FLAGS) -Isrc -I$(HOST_DIRECTORY) -rdynamic -o $@ $(filter %.c,$^) -lm

$(OUTPUT_DIRECTORY)/fuzz-state: test/fuzz_state.c test/memory_stream.c test/memory_stream.h src/state.c $(HEADERS)
	@mkdir -p $(@D)
	$(CC) $(C_FLAGS) -Isrc -o $@ $(filter %.c,$^)
