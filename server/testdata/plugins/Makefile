# Builds the test plugins that README.md lists.

ifndef OUTPUT_DIRECTORY
$(error set OUTPUT_DIRECTORY to an absolute path)
endif

DPF_DIRECTORY ?= /usr/share/dpf
JUCE_DIRECTORY ?= /usr/share/juce/modules

OBJECT_DIRECTORY := $(OUTPUT_DIRECTORY)/objects
VST3_BINARY_DIRECTORY := Contents/$(shell uname -m)-linux

.PHONY: lv2 clap dpf juce
.DELETE_ON_ERROR:

# LV2

LV2_PLUGINS := probe faults hang_on_close crash_on_restore state property multi_output many_parameters gain mono sidechain
LV2_BUNDLES := $(LV2_PLUGINS:%=$(OUTPUT_DIRECTORY)/lv2/%.lv2) \
	$(OUTPUT_DIRECTORY)/lv2-scan-faults/crash_on_scan.lv2 $(OUTPUT_DIRECTORY)/lv2-scan-faults/hang_on_scan.lv2
C_FLAGS := -O1 -shared -fPIC -fvisibility=hidden -ffp-contract=off -Wall -Wextra -Wno-unused-parameter

lv2: $(LV2_BUNDLES:%=%/plugin.so) $(LV2_BUNDLES:%=%/manifest.ttl) $(OUTPUT_DIRECTORY)/lv2/property.lv2/scale.txt

.SECONDEXPANSION:
$(OUTPUT_DIRECTORY)/%.lv2/plugin.so: lv2/$$(notdir $$*).c lv2/common.h lv2/instrument.h
	@mkdir -p $(@D)
	$(CC) $(C_FLAGS) -DPLUGIN_URI='"urn:plughop:test:$(notdir $*)"' -o $@ $< -lm

$(OUTPUT_DIRECTORY)/%.lv2/manifest.ttl: lv2/print_manifest.sh
	@mkdir -p $(@D)
	sh $< $(notdir $*) > $@

$(OUTPUT_DIRECTORY)/lv2/property.lv2/scale.txt:
	@mkdir -p $(@D)
	echo 0.5 > $@

# CLAP

clap: $(OUTPUT_DIRECTORY)/clap/clap_synth.clap

$(OUTPUT_DIRECTORY)/clap/clap_synth.clap: $(wildcard clap/* ../../abi/clap*.h)
	@mkdir -p $(@D)
	$(CC) $(C_FLAGS) -I../../abi -o $@ $(filter %.c,$^)

# DPF

DPF_SOURCES := dpf/synth.cpp dpf/window.cpp \
	$(DPF_DIRECTORY)/distrho/DistrhoPluginMain.cpp $(DPF_DIRECTORY)/distrho/DistrhoUIMain.cpp
DPF_VST3 := $(OUTPUT_DIRECTORY)/vst3/dpf_synth.vst3/$(VST3_BINARY_DIRECTORY)/dpf_synth.so
DPF_CLAP := $(OUTPUT_DIRECTORY)/clap/dpf_synth.clap

dpf: $(DPF_VST3) $(DPF_CLAP)

$(DPF_VST3): DPF_TARGET := VST3
$(DPF_CLAP): DPF_TARGET := CLAP
$(DPF_VST3) $(DPF_CLAP): $(DPF_SOURCES) dpf/DistrhoPluginInfo.h
	@mkdir -p $(@D)
	$(CXX) -std=c++17 -O0 -shared -fPIC -fvisibility=hidden -DNDEBUG -DHAVE_X11 -DDISTRHO_PLUGIN_TARGET_$(DPF_TARGET) \
		-Idpf -I$(DPF_DIRECTORY)/distrho -o $@ $(DPF_SOURCES) -Wl,--no-undefined -lX11 -ldl

# JUCE

JUCE_MODULES := core events data_structures graphics gui_basics gui_extra audio_basics audio_processors
JUCE_OBJECTS := $(JUCE_MODULES:%=$(OBJECT_DIRECTORY)/juce_%.o) $(OBJECT_DIRECTORY)/synth.o \
	$(OBJECT_DIRECTORY)/juce_audio_plugin_client_VST3.o $(OBJECT_DIRECTORY)/juce_audio_plugin_client_utils.o
JUCE_VST3 := $(OUTPUT_DIRECTORY)/vst3-juce/juce_synth.vst3/$(VST3_BINARY_DIRECTORY)/juce_synth.so
JUCE_PACKAGES := freetype2 libpng libjpeg zlib

vpath %.cpp juce $(wildcard $(JUCE_DIRECTORY)/juce_*)

juce: $(JUCE_VST3)

$(JUCE_VST3): $(JUCE_OBJECTS)
	@mkdir -p $(@D)
	$(CXX) -shared -o $@ $^ -Wl,--no-undefined $(shell pkg-config --libs $(JUCE_PACKAGES)) -ldl -lpthread

$(OBJECT_DIRECTORY)/%.o: %.cpp juce/config.h
	@mkdir -p $(@D)
	$(CXX) -std=c++17 -O0 -w -fPIC -fvisibility=hidden -include juce/config.h -I$(JUCE_DIRECTORY) \
		-I$(JUCE_DIRECTORY)/juce_audio_processors/format_types/VST3_SDK $(shell pkg-config --cflags $(JUCE_PACKAGES)) \
		-c -o $@ $<
