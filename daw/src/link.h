// The link thread, which keeps a plugin connected to the local server.
#pragma once

#include "plugin.h"

// Main thread. Both do nothing if repeated.
bool start_link(Plugin *plugin);
void stop_link(Plugin *plugin);

// Replaces the connection, after a change of the state or the sample rate. Requires the mutex.
void restart_link(Plugin *plugin);
