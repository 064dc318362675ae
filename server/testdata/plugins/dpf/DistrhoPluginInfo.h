#pragma once

#define DISTRHO_PLUGIN_BRAND "Plughop"
#define DISTRHO_PLUGIN_NAME "Test DPF Synth"
#define DISTRHO_PLUGIN_URI "urn:plughop:test:dpf_synth"
#define DISTRHO_PLUGIN_CLAP_ID "plughop.test.dpf_synth"

#define DISTRHO_PLUGIN_IS_SYNTH 1
#define DISTRHO_PLUGIN_NUM_INPUTS 0
#define DISTRHO_PLUGIN_NUM_OUTPUTS 2
#define DISTRHO_PLUGIN_WANT_LATENCY 1
#define DISTRHO_PLUGIN_WANT_PROGRAMS 1
#define DISTRHO_PLUGIN_WANT_STATE 1
#define DISTRHO_PLUGIN_WANT_FULL_STATE 1
#define DISTRHO_PLUGIN_WANT_TIMEPOS 1

// An external UI draws with Xlib, which saves building DPF's graphics library.
#define DISTRHO_PLUGIN_HAS_UI 1
#define DISTRHO_PLUGIN_HAS_EMBED_UI 1
#define DISTRHO_PLUGIN_HAS_EXTERNAL_UI 1
#define DISTRHO_UI_FILE_BROWSER 0
#define DISTRHO_UI_DEFAULT_WIDTH 400
#define DISTRHO_UI_DEFAULT_HEIGHT 100

// As VST3, a DPF 1.6 synth reports 0 for its first parameter, so the other three come after it.
enum { PARAMETER_TRIM, PARAMETER_LEVEL, PARAMETER_SIGNAL, PARAMETER_CUTOFF, PARAMETER_COUNT };
