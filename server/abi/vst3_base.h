// VST 3: basic types, interface ids and streams. Include vst3.h instead.
#pragma once

#include <stdint.h>

typedef int32_t Vst3Result;
typedef uint8_t Vst3Bool;
typedef uint8_t Vst3Uid[16];
typedef uint32_t Vst3ParameterId;
typedef uint64_t Vst3SpeakerArrangement;
typedef uint16_t Vst3Char; // UTF-16

enum { VST3_STRING_LENGTH = 128 };
typedef Vst3Char Vst3String[VST3_STRING_LENGTH];

enum { VST3_NO_INTERFACE = -1, VST3_OK = 0, VST3_FALSE = 1, VST3_INVALID_ARGUMENT = 2, VST3_NOT_IMPLEMENTED = 3 };

#define VST3_VTABLE(Vtable, object) (*(const Vtable *const *)(object))

#define VST3_UID_WORD(word) ((word) >> 24) & 0xFF, ((word) >> 16) & 0xFF, ((word) >> 8) & 0xFF, ((word) >> 0) & 0xFF
#define VST3_UID(a, b, c, d)                                                                                           \
  { VST3_UID_WORD(a), VST3_UID_WORD(b), VST3_UID_WORD(c), VST3_UID_WORD(d) }

// Weak instead of static, because cgo cannot refer to a static variable.
#define VST3_DEFINE_IID(name, a, b, c, d)                                                                              \
  __attribute__((weak, visibility("hidden"))) const Vst3Uid name = VST3_UID(a, b, c, d)

VST3_DEFINE_IID(VST3_UNKNOWN_IID, 0x00000000, 0x00000000, 0xC0000000, 0x00000046);
VST3_DEFINE_IID(VST3_PLUGIN_BASE_IID, 0x22888DDB, 0x156E45AE, 0x8358B348, 0x08190625);
VST3_DEFINE_IID(VST3_FACTORY_IID, 0x7A4D811C, 0x52114A1F, 0xAED9D2EE, 0x0B43BF9F);
VST3_DEFINE_IID(VST3_FACTORY2_IID, 0x0007B650, 0xF24B4C0B, 0xA464EDB9, 0xF00B2ABB);
VST3_DEFINE_IID(VST3_FACTORY3_IID, 0x4555A2AB, 0xC1234E57, 0x9B122910, 0x36878931);
VST3_DEFINE_IID(VST3_STREAM_IID, 0xC3BF6EA2, 0x30994752, 0x9B6BF990, 0x1EE33E9B);
VST3_DEFINE_IID(VST3_COMPONENT_IID, 0xE831FF31, 0xF2D54301, 0x928EBBEE, 0x25697802);
VST3_DEFINE_IID(VST3_PROCESSOR_IID, 0x42043F99, 0xB7DA453C, 0xA569E79D, 0x9AAEC33D);
VST3_DEFINE_IID(VST3_CONTEXT_REQUIREMENTS_IID, 0x2A654303, 0xEF764E3D, 0x95B5FE83, 0x730EF6D0);
VST3_DEFINE_IID(VST3_EVENT_LIST_IID, 0x3A2C4214, 0x346349FE, 0xB2C4F397, 0xB9695A44);
VST3_DEFINE_IID(VST3_VALUE_QUEUE_IID, 0x01263A18, 0xED074F6F, 0x98C9D356, 0x4686F9BA);
VST3_DEFINE_IID(VST3_PARAMETER_CHANGES_IID, 0xA4779663, 0x0BB64A56, 0xB44384A8, 0x466FEB9D);
VST3_DEFINE_IID(VST3_CONTROLLER_IID, 0xDCD7BBE3, 0x7742448D, 0xA874AACC, 0x979C759E);
VST3_DEFINE_IID(VST3_COMPONENT_HANDLER_IID, 0x93A0BEA3, 0x0BD045DB, 0x8E890B0C, 0xC1E46AC6);
VST3_DEFINE_IID(VST3_COMPONENT_HANDLER2_IID, 0xF040B4B3, 0xA36045EC, 0xABCDC045, 0xB4D5A2CC);
VST3_DEFINE_IID(VST3_MIDI_MAPPING_IID, 0xDF0FF9F7, 0x49B74669, 0xB63AB732, 0x7ADBF5E5);
VST3_DEFINE_IID(VST3_INFO_LISTENER_IID, 0x0F194781, 0x8D984ADA, 0xBBA0C1EF, 0xC011D8D0);
VST3_DEFINE_IID(VST3_HOST_APPLICATION_IID, 0x58E595CC, 0xDB2D4969, 0x8B6AAF8C, 0x36A664E5);
VST3_DEFINE_IID(VST3_ATTRIBUTE_LIST_IID, 0x1E5F0AEB, 0xCC7F4533, 0xA2544011, 0x38AD5EE4);
VST3_DEFINE_IID(VST3_MESSAGE_IID, 0x936F033B, 0xC6C047DB, 0xBB0882F8, 0x13C1E613);
VST3_DEFINE_IID(VST3_CONNECTION_POINT_IID, 0x70A4156F, 0x6E6E4026, 0x989148BF, 0xAA60D8D1);
VST3_DEFINE_IID(VST3_VIEW_IID, 0x5BC32507, 0xD06049EA, 0xA6151B52, 0x2B755B29);
VST3_DEFINE_IID(VST3_FRAME_IID, 0x367FAF01, 0xAFA94693, 0x8D4DA2A0, 0xED0882A3);
VST3_DEFINE_IID(VST3_RUN_LOOP_IID, 0x18C35366, 0x97764F1A, 0x9C5B8385, 0x7A871389);

// FUnknown. Any thread.
typedef struct {
  Vst3Result (*query_interface)(void *self, const Vst3Uid iid, void **object);
  uint32_t (*add_reference)(void *self);
  uint32_t (*release)(void *self);
} Vst3UnknownVtable;

// IPluginBase
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*initialize)(void *self, void *host_context);
  Vst3Result (*terminate)(void *self);
} Vst3PluginBaseVtable;

enum { VST3_SEEK_SET, VST3_SEEK_CURRENT, VST3_SEEK_END };

// IBStream. The last argument of read, write and seek can be NULL.
typedef struct {
  Vst3UnknownVtable unknown;
  Vst3Result (*read)(void *self, void *buffer, int32_t byte_count, int32_t *read_count);
  Vst3Result (*write)(void *self, void *buffer, int32_t byte_count, int32_t *written_count);
  Vst3Result (*seek)(void *self, int64_t offset, int32_t mode, int64_t *position);
  Vst3Result (*tell)(void *self, int64_t *position);
} Vst3StreamVtable;
