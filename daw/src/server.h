// Reaches the local server. Link thread.
#pragma once

#include <stdbool.h>
#include <stddef.h>

#include "protocol.h"

// Each wait on a Connection fails once interrupt_descriptor is readable.
typedef struct {
  int control_socket;
  int interrupt_descriptor;
} Connection;

// Connects, sends hello, and puts the new audio socket behind the descriptor audio_socket. Returns the control socket,
// or -1.
int connect_to_server(Hello hello, int audio_socket);

typedef enum { WAIT_READY, WAIT_TIMED_OUT, WAIT_INTERRUPTED } WaitResult;

// events and timeout_ms are as for poll.
WaitResult wait_for_socket(Connection connection, short events, int timeout_ms);

bool send_bytes(Connection connection, const void *bytes, size_t byte_count);
bool receive_bytes(Connection connection, void *bytes, size_t byte_count);

// Runs `plughop open-ui` from PATH, which starts the server. It does not wait for the program.
void launch_window(void);
