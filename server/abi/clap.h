// The parts of the CLAP 1 binary interface that Plughop uses. abi_test.go checks them against independent headers.
//
// Functions run on the main thread unless a comment says otherwise.
#pragma once

#include "clap_extensions.h"
#include "clap_presets.h"
