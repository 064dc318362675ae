#include "DistrhoPlugin.hpp"

START_NAMESPACE_DISTRHO

// A monophonic counterpart of the LV2 probe and state instruments.
class TestSynth : public Plugin {
  enum { SIGNAL_CONSTANT, SIGNAL_COSINE, SIGNAL_TRANSPORT, SIGNAL_MIDI, SIGNAL_METER, SIGNAL_COUNT };
  enum { PROGRAM_COUNT = 2, STATE_COUNT = 1 };
  enum { NOTE_OFF = 0x80, NOTE_ON = 0x90, CONTROL_CHANGE = 0xB0, VOLUME_CONTROLLER = 7, ALL_NOTES_OFF = 123 };

  float values[PARAMETER_COUNT] = {1, 0.5f, SIGNAL_COSINE, 1000};
  int volume = 127;
  uint8_t note = 0, velocity = 0;
  uint8_t lastMessage[3] = {};
  double phase = 0;

public:
  TestSynth() : Plugin(PARAMETER_COUNT, PROGRAM_COUNT, STATE_COUNT) {}

protected:
  const char *getLabel() const override { return "TestDpfSynth"; }
  const char *getMaker() const override { return DISTRHO_PLUGIN_BRAND; }
  const char *getLicense() const override { return ""; }
  uint32_t getVersion() const override { return d_version(1, 0, 0); }
  int64_t getUniqueId() const override { return d_cconst('P', 'h', 'D', 's'); }

  void initParameter(uint32_t index, Parameter &parameter) override {
    parameter.hints = kParameterIsAutomatable;
    switch (index) {
    case PARAMETER_TRIM:
    case PARAMETER_LEVEL:
      parameter.name = parameter.symbol = index == PARAMETER_TRIM ? "Trim" : "Level";
      parameter.ranges = ParameterRanges(values[index], 0, 1);
      break;
    case PARAMETER_SIGNAL:
      parameter.name = parameter.symbol = "Signal";
      parameter.hints |= kParameterIsInteger;
      parameter.ranges = ParameterRanges(values[index], 0, SIGNAL_COUNT - 1);
      parameter.enumValues.count = SIGNAL_COUNT;
      parameter.enumValues.restrictedMode = true;
      parameter.enumValues.values = new ParameterEnumerationValue[SIGNAL_COUNT]{{SIGNAL_CONSTANT, "Constant"},
                                                                                {SIGNAL_COSINE, "Cosine"},
                                                                                {SIGNAL_TRANSPORT, "Transport"},
                                                                                {SIGNAL_MIDI, "MIDI"},
                                                                                {SIGNAL_METER, "Meter"}};
      break;
    case PARAMETER_CUTOFF:
      parameter.name = parameter.symbol = "Cutoff";
      parameter.unit = "Hz";
      parameter.ranges = ParameterRanges(values[index], 20, 20000);
      break;
    }
  }

  float getParameterValue(uint32_t index) const override { return values[index]; }
  void setParameterValue(uint32_t index, float value) override { values[index] = value; }

  void initProgramName(uint32_t index, String &name) override { name = index == 0 ? "Default" : "Quiet"; }
  void loadProgram(uint32_t index) override { values[PARAMETER_LEVEL] = index == 0 ? 0.5f : 0.125f; }

  void initState(uint32_t, State &state) override {
    state.key = "volume";
    state.defaultValue = "127";
  }
  String getState(const char *) const override { return String(volume); }
  void setState(const char *, const char *value) override { volume = std::atoi(value); }

  void run(const float **, float **outputs, uint32_t frameCount, const MidiEvent *events,
           uint32_t eventCount) override {
    for (uint32_t frame = 0, eventIndex = 0; frame < frameCount; frame++) {
      while (eventIndex < eventCount && events[eventIndex].frame <= frame) {
        handleEvent(events[eventIndex++]);
      }
      renderFrame(outputs[0][frame], outputs[1][frame]);
    }
  }

private:
  void handleEvent(const MidiEvent &event) {
    for (uint32_t index = 0; index < sizeof lastMessage; index++) {
      lastMessage[index] = index < event.size ? event.data[index] : 0;
    }
    const int type = event.data[0] & 0xF0;
    if (type == NOTE_ON) {
      note = event.data[1];
      velocity = event.data[2];
      phase = 0;
    } else if ((type == NOTE_OFF && event.data[1] == note) ||
               (type == CONTROL_CHANGE && event.data[1] == ALL_NOTES_OFF)) {
      velocity = 0;
    } else if (type == CONTROL_CHANGE && event.data[1] == VOLUME_CONTROLLER) {
      volume = event.data[2];
    }
  }

  void renderFrame(float &left, float &right) {
    const float amplitude = values[PARAMETER_TRIM] * values[PARAMETER_LEVEL] * (velocity / 127.0f) * (volume / 127.0f);
    const auto &time = getTimePosition().bbt;
    switch (static_cast<int>(values[PARAMETER_SIGNAL])) {
    case SIGNAL_CONSTANT:
      left = right = amplitude;
      break;
    case SIGNAL_COSINE:
      left = right = amplitude * std::cos(phase);
      phase += 2 * M_PI * 440 * std::exp2((note - 69) / 12.0) / getSampleRate();
      break;
    case SIGNAL_TRANSPORT:
      left = time.beatsPerMinute / 1000;
      right = ((time.bar - 1) * time.beatsPerBar + time.beat - 1) / 1000;
      break;
    case SIGNAL_MIDI:
      left = lastMessage[0] / 256.0f;
      right = (lastMessage[1] * 128 + lastMessage[2]) / 16384.0f;
      break;
    case SIGNAL_METER:
      left = (time.beatsPerBar * 128 + time.beatType) / 16384;
      right = getTimePosition().playing;
      break;
    }
  }
};

Plugin *createPlugin() { return new TestSynth(); }

END_NAMESPACE_DISTRHO
