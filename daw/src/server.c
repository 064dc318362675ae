#include "server.h"

#include <errno.h>
#include <fcntl.h>
#include <limits.h>
#include <poll.h>
#include <spawn.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/socket.h>
#include <sys/un.h>
#include <sys/wait.h>
#include <unistd.h>

// Holds a DAW's largest block. The kernel lowers it to its own limit.
static const int AUDIO_BUFFER_BYTES = 1 << 20;

// The default is the server's: plughop in the XDG data directory.
static void get_data_directory(char path[PATH_MAX]) {
  const char *data_directory = getenv("PLUGHOP_DATA_DIRECTORY");
  const char *data_home = getenv("XDG_DATA_HOME");
  const char *home = getenv("HOME");
  if (data_directory && data_directory[0] != 0) {
    snprintf(path, PATH_MAX, "%s", data_directory);
  } else if (data_home && data_home[0] == '/') {
    snprintf(path, PATH_MAX, "%s/plughop", data_home);
  } else {
    snprintf(path, PATH_MAX, "%s/.local/share/plughop", home ? home : "");
  }
}

static bool connect_socket(int control_socket) {
  char data_directory[PATH_MAX];
  get_data_directory(data_directory);
  struct sockaddr_un address = {.sun_family = AF_UNIX};
  const int length = snprintf(address.sun_path, sizeof address.sun_path, "%s/sockets/daw.sock", data_directory);
  return (size_t)length < sizeof address.sun_path &&
         connect(control_socket, (struct sockaddr *)&address, sizeof address) == 0;
}

static bool send_hello(int control_socket, Hello hello, int descriptor) {
  union {
    struct cmsghdr header;
    char bytes[CMSG_SPACE(sizeof descriptor)];
  } control = {.bytes = {0}};
  control.header.cmsg_len = CMSG_LEN(sizeof descriptor);
  control.header.cmsg_level = SOL_SOCKET;
  control.header.cmsg_type = SCM_RIGHTS;
  memcpy(control.bytes + CMSG_LEN(0), &descriptor, sizeof descriptor);
  const struct msghdr message = {
      .msg_iov = &(struct iovec){&hello, sizeof hello},
      .msg_iovlen = 1,
      .msg_control = &control,
      .msg_controllen = sizeof control,
  };
  return sendmsg(control_socket, &message, MSG_NOSIGNAL) == sizeof hello;
}

static bool replace_audio_socket(int control_socket, Hello hello, int audio_socket) {
  int ends[2];
  if (socketpair(AF_UNIX, SOCK_SEQPACKET | SOCK_CLOEXEC | SOCK_NONBLOCK, 0, ends) != 0) {
    return false;
  }
  setsockopt(ends[0], SOL_SOCKET, SO_SNDBUF, &AUDIO_BUFFER_BYTES, sizeof AUDIO_BUFFER_BYTES);
  setsockopt(ends[1], SOL_SOCKET, SO_SNDBUF, &AUDIO_BUFFER_BYTES, sizeof AUDIO_BUFFER_BYTES);
  const bool is_replaced = send_hello(control_socket, hello, ends[1]) && dup3(ends[0], audio_socket, O_CLOEXEC) >= 0;
  close(ends[0]);
  close(ends[1]);
  return is_replaced;
}

int connect_to_server(Hello hello, int audio_socket) {
  const int control_socket = socket(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC | SOCK_NONBLOCK, 0);
  if (control_socket >= 0 &&
      !(connect_socket(control_socket) && replace_audio_socket(control_socket, hello, audio_socket))) {
    close(control_socket);
    return -1;
  }
  return control_socket;
}

WaitResult wait_for_socket(Connection connection, short events, int timeout_ms) {
  struct pollfd descriptors[] = {
      {.fd = connection.interrupt_descriptor, .events = POLLIN},
      {.fd = connection.control_socket, .events = events},
  };
  poll(descriptors, 2, timeout_ms);
  if (descriptors[0].revents != 0) {
    return WAIT_INTERRUPTED;
  }
  return descriptors[1].revents != 0 ? WAIT_READY : WAIT_TIMED_OUT;
}

// Adds the result of send or recv to offset. Returns false if the connection has ended.
static bool advance_transfer(Connection connection, short events, ssize_t result, size_t *offset) {
  if (result > 0) {
    *offset += (size_t)result;
    return true;
  }
  return result < 0 && errno == EAGAIN && wait_for_socket(connection, events, -1) != WAIT_INTERRUPTED;
}

bool send_bytes(Connection connection, const void *bytes, size_t byte_count) {
  for (size_t offset = 0; offset < byte_count;) {
    const ssize_t result =
        send(connection.control_socket, (const char *)bytes + offset, byte_count - offset, MSG_NOSIGNAL);
    if (!advance_transfer(connection, POLLOUT, result, &offset)) {
      return false;
    }
  }
  return true;
}

bool receive_bytes(Connection connection, void *bytes, size_t byte_count) {
  for (size_t offset = 0; offset < byte_count;) {
    const ssize_t result = recv(connection.control_socket, (char *)bytes + offset, byte_count - offset, 0);
    if (!advance_transfer(connection, POLLIN, result, &offset)) {
      return false;
    }
  }
  return true;
}

void launch_window(void) {
  // The shell exits at once, so the DAW is left with no child process.
  char shell[] = "/bin/sh", option[] = "-c", data_directory[PATH_MAX];
  // A DAW may point LD_LIBRARY_PATH at its own libraries, which the hosted plugins must not load.
  char script[] = "unset LD_LIBRARY_PATH; plughop open-ui --data-directory \"$0\" </dev/null &";
  get_data_directory(data_directory);

  // The server outlives the DAW, so it must not hold the DAW's descriptors, such as its sound card.
  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  posix_spawn_file_actions_addclosefrom_np(&actions, STDERR_FILENO + 1);
  pid_t process_id;
  if (posix_spawn(&process_id, shell, &actions, NULL, (char *[]){shell, option, script, data_directory, NULL},
                  environ) == 0) {
    waitpid(process_id, NULL, 0);
  }
  posix_spawn_file_actions_destroy(&actions);
}
