//go:build linux && cgo

#include "_cgo_export.h"

#define UNKNOWN_METHODS                                                                                                \
  { vst3QueryInterface, vst3AddReference, vst3Release }

static Vst3Result ignore_gesture(void *self, Vst3ParameterId id) { return VST3_OK; }

const Vst3HostApplicationVtable host_application_vtable = {UNKNOWN_METHODS, vst3GetHostName, vst3CreateHostObject};
const Vst3ComponentHandlerVtable host_component_handler_vtable = {UNKNOWN_METHODS, ignore_gesture, vst3PerformEdit,
                                                                  ignore_gesture, vst3RestartComponent};
const Vst3FrameVtable host_frame_vtable = {UNKNOWN_METHODS, vst3ResizeView};
const Vst3RunLoopVtable host_run_loop_vtable = {UNKNOWN_METHODS, vst3RegisterEventHandler, vst3UnregisterHandler,
                                                vst3RegisterTimer, vst3UnregisterHandler};
const Vst3StreamVtable host_stream_vtable = {UNKNOWN_METHODS, vst3ReadStream, vst3WriteStream, vst3SeekStream,
                                             vst3GetStreamPosition};
const Vst3MessageVtable host_message_vtable = {UNKNOWN_METHODS, vst3GetMessageID, vst3SetMessageID, vst3GetAttributes};
const Vst3AttributeListVtable host_attribute_list_vtable = {UNKNOWN_METHODS, vst3SetInteger, vst3GetInteger,
                                                            vst3SetFloat,    vst3GetFloat,   vst3SetString,
                                                            vst3GetString,   vst3SetBinary,  vst3GetBinary};
