#pragma once

#include "clap.h"

#define PLUGIN_ID "plughop.test.clap_synth"
#define VERSION                                                                                                        \
  { 1, 2, 0 }

extern const ClapPluginFactory plugin_factory;
