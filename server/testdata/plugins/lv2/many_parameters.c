#include "instrument.h"

EXPORT_DESCRIPTOR(.instantiate = instantiate_instrument, .run = run_instrument, .cleanup = free)
