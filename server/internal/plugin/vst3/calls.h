// Trampolines, because Go cannot call a C function pointer. Each CALLn line defines prefix_method(self, ...), which
// calls a method with n arguments.
#pragma once

#include "vst3.h"

#include <stdbool.h>

// clang-format off
#define CALL0(prefix, Vtable, method, Result) \
  static inline Result prefix##_##method(void *self) { return VST3_VTABLE(Vtable, self)->method(self); }
#define CALL1(prefix, Vtable, method, Result, A) \
  static inline Result prefix##_##method(void *self, A a) { return VST3_VTABLE(Vtable, self)->method(self, a); }
#define CALL2(prefix, Vtable, method, Result, A, B) \
  static inline Result prefix##_##method(void *self, A a, B b) { return VST3_VTABLE(Vtable, self)->method(self, a, b); }
#define CALL3(prefix, Vtable, method, Result, A, B, C) \
  static inline Result prefix##_##method(void *self, A a, B b, C c) { \
    return VST3_VTABLE(Vtable, self)->method(self, a, b, c); \
  }
#define CALL4(prefix, Vtable, method, Result, A, B, C, D) \
  static inline Result prefix##_##method(void *self, A a, B b, C c, D d) { \
    return VST3_VTABLE(Vtable, self)->method(self, a, b, c, d); \
  }
// clang-format on

static inline bool call_module_entry(bool (*function)(void *), void *library) { return function(library); }
static inline void *call_get_factory(void *(*function)(void)) { return function(); }

CALL2(unknown, Vst3UnknownVtable, query_interface, Vst3Result, const uint8_t *, void **)
CALL0(unknown, Vst3UnknownVtable, add_reference, uint32_t)
CALL0(unknown, Vst3UnknownVtable, release, uint32_t)

CALL1(base, Vst3PluginBaseVtable, initialize, Vst3Result, void *)
CALL0(base, Vst3PluginBaseVtable, terminate, Vst3Result)

CALL1(factory, Vst3FactoryVtable, get_factory_info, Vst3Result, Vst3FactoryInfo *)
CALL0(factory, Vst3FactoryVtable, get_class_count, int32_t)
CALL2(factory, Vst3FactoryVtable, get_class_info, Vst3Result, int32_t, Vst3ClassInfo *)
CALL3(factory, Vst3FactoryVtable, create_instance, Vst3Result, const uint8_t *, const uint8_t *, void **)
CALL2(factory, Vst3Factory2Vtable, get_class_info2, Vst3Result, int32_t, Vst3ClassInfo2 *)
CALL1(factory, Vst3Factory3Vtable, set_host_context, Vst3Result, void *)

CALL1(component, Vst3ComponentVtable, get_controller_class_id, Vst3Result, uint8_t *)
CALL2(component, Vst3ComponentVtable, get_bus_count, int32_t, int32_t, int32_t)
CALL4(component, Vst3ComponentVtable, get_bus_info, Vst3Result, int32_t, int32_t, int32_t, Vst3BusInfo *)
CALL4(component, Vst3ComponentVtable, activate_bus, Vst3Result, int32_t, int32_t, int32_t, bool)
CALL1(component, Vst3ComponentVtable, set_active, Vst3Result, bool)
CALL1(component, Vst3ComponentVtable, set_state, Vst3Result, void *)
CALL1(component, Vst3ComponentVtable, get_state, Vst3Result, void *)

CALL4(processor, Vst3ProcessorVtable, set_bus_arrangements, Vst3Result, Vst3SpeakerArrangement *, int32_t,
      Vst3SpeakerArrangement *, int32_t)
CALL3(processor, Vst3ProcessorVtable, get_bus_arrangement, Vst3Result, int32_t, int32_t, Vst3SpeakerArrangement *)
CALL0(processor, Vst3ProcessorVtable, get_latency_frames, uint32_t)
CALL1(processor, Vst3ProcessorVtable, setup_processing, Vst3Result, Vst3ProcessSetup *)
CALL1(processor, Vst3ProcessorVtable, set_processing, Vst3Result, bool)
CALL1(processor, Vst3ProcessorVtable, process, Vst3Result, Vst3ProcessData *)

CALL1(controller, Vst3ControllerVtable, set_component_state, Vst3Result, void *)
CALL1(controller, Vst3ControllerVtable, set_state, Vst3Result, void *)
CALL1(controller, Vst3ControllerVtable, get_state, Vst3Result, void *)
CALL0(controller, Vst3ControllerVtable, get_parameter_count, int32_t)
CALL2(controller, Vst3ControllerVtable, get_parameter_info, Vst3Result, int32_t, Vst3ParameterInfo *)
CALL3(controller, Vst3ControllerVtable, format_value, Vst3Result, Vst3ParameterId, double, Vst3Char *)
CALL3(controller, Vst3ControllerVtable, parse_value, Vst3Result, Vst3ParameterId, Vst3Char *, double *)
CALL2(controller, Vst3ControllerVtable, convert_to_plain, double, Vst3ParameterId, double)
CALL1(controller, Vst3ControllerVtable, get_normalized_value, double, Vst3ParameterId)
CALL2(controller, Vst3ControllerVtable, set_normalized_value, Vst3Result, Vst3ParameterId, double)
CALL1(controller, Vst3ControllerVtable, set_component_handler, Vst3Result, void *)
CALL1(controller, Vst3ControllerVtable, create_view, void *, const char *)

CALL4(midi_mapping, Vst3MidiMappingVtable, get_assignment, Vst3Result, int32_t, int16_t, int16_t, Vst3ParameterId *)

CALL1(connection, Vst3ConnectionPointVtable, connect, Vst3Result, void *)
CALL1(connection, Vst3ConnectionPointVtable, disconnect, Vst3Result, void *)

CALL1(view, Vst3ViewVtable, is_platform_supported, Vst3Result, const char *)
CALL2(view, Vst3ViewVtable, attach, Vst3Result, uintptr_t, const char *)
CALL0(view, Vst3ViewVtable, detach, Vst3Result)
CALL1(view, Vst3ViewVtable, get_size, Vst3Result, Vst3Rectangle *)
CALL1(view, Vst3ViewVtable, on_size, Vst3Result, Vst3Rectangle *)
CALL1(view, Vst3ViewVtable, set_frame, Vst3Result, void *)

CALL1(handler, Vst3EventHandlerVtable, on_descriptor_ready, void, int)
CALL0(handler, Vst3TimerHandlerVtable, on_timer, void)
