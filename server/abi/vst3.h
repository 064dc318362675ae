// The parts of the VST 3 binary interface that Plughop uses, for Linux. abi_test.go checks them against
// independent headers.
//
// An object is a pointer to a struct whose first member points to a vtable. Each method takes that pointer as
// self. Methods run on the main thread unless a comment says otherwise.
#pragma once

#include "vst3_controller.h"
#include "vst3_factory.h"
#include "vst3_processor.h"
