// The host's function tables, and the calls that mark the calling thread as the audio thread.
#pragma once

#include "clap.h"

// Go has no const qualifier, so exported functions use these names to match the tables' signatures.
typedef const char ConstChar;
typedef const void *ConstPointer;
typedef const ClapHost ConstHost;
typedef const ClapEventHeader ConstEventHeader;
typedef const ClapOutputEvents ConstOutputEvents;
typedef const ClapIstream ConstIstream;
typedef const ClapOstream ConstOstream;
typedef const ClapPresetDiscoveryIndexer ConstIndexer;
typedef const ClapPresetDiscoveryFiletype ConstFiletype;
typedef const ClapPresetDiscoveryLocation ConstLocation;
typedef const ClapPresetReceiver ConstReceiver;
typedef const ClapUniversalPluginId ConstPluginId;

typedef union {
  ClapEventHeader header;
  ClapEventNote note;
  ClapEventNoteExpression note_expression;
  ClapEventParamValue parameter_value;
  ClapEventMidi midi;
} HostEvent;

// The context of host_input_events.
typedef struct {
  HostEvent *events;
  uint32_t event_count;
} HostEventList;

// Templates: Go copies one and sets its host_data or context.
extern const ClapHost host_template;
extern const ClapInputEvents host_input_events;
extern const ClapOutputEvents host_output_events;
extern const ClapIstream host_istream;
extern const ClapOstream host_ostream;
extern const ClapPresetDiscoveryIndexer host_preset_indexer;
extern const ClapPresetReceiver host_preset_receiver;

void host_mark_main_thread(void);

bool host_start_processing(const ClapPlugin *plugin);
void host_stop_processing(const ClapPlugin *plugin);
int32_t host_process_block(const ClapPlugin *plugin, const ClapProcess *process);
