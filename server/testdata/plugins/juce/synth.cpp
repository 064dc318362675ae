#include <juce_audio_processors/juce_audio_processors.h>

using namespace juce;

// A monophonic sawtooth through a one-pole low-pass filter, with JUCE's generic editor.
class TestSynth : public AudioProcessor, private Timer {
  static constexpr int LOOKAHEAD_FRAMES = 64;
  static constexpr int TIMER_RATE_HZ = 50;
  static constexpr float CUTOFF_SKEW = 0.25f;

  AudioParameterFloat *cutoff =
      new AudioParameterFloat("cutoff", "Cutoff", NormalisableRange<float>(20, 20000, 0, CUTOFF_SKEW), 2000,
                              AudioParameterFloatAttributes().withStringFromValueFunction(
                                  [](float value, int) { return String(value, 1) + " Hz"; }));
  AudioParameterFloat *level = new AudioParameterFloat("level", "Level", NormalisableRange<float>(0, 1), 0.5f);
  AudioParameterChoice *waveform =
      new AudioParameterChoice("waveform", "Waveform", {"Sawtooth", "Square", "Constant"}, 0);
  AudioParameterBool *lookahead = new AudioParameterBool("lookahead", "Lookahead", false);

  int programIndex = 0, note = 0;
  float velocity = 0, bendSemitones = 0, filterOutput = 0;
  double phase = 0;

public:
  TestSynth() : AudioProcessor(BusesProperties().withOutput("Output", AudioChannelSet::stereo())) {
    addParameter(cutoff);
    addParameter(level);
    addParameter(waveform);
    addParameter(lookahead);
    startTimerHz(TIMER_RATE_HZ);
  }

  ~TestSynth() override { stopTimer(); }

  const String getName() const override { return JucePlugin_Name; }
  bool acceptsMidi() const override { return true; }
  bool producesMidi() const override { return false; }
  double getTailLengthSeconds() const override { return 0; }
  void prepareToPlay(double, int) override {}
  void releaseResources() override {}
  bool hasEditor() const override { return true; }
  AudioProcessorEditor *createEditor() override { return new GenericAudioProcessorEditor(*this); }

  int getNumPrograms() override { return 2; }
  int getCurrentProgram() override { return programIndex; }
  const String getProgramName(int index) override { return index == 0 ? "Default" : "Dark"; }
  void changeProgramName(int, const String &) override {}
  void setCurrentProgram(int index) override {
    programIndex = index;
    *cutoff = index == 0 ? 2000 : 200;
  }

  void getStateInformation(MemoryBlock &state) override {
    MemoryOutputStream stream(state, false);
    for (auto *parameter : getParameters()) {
      stream.writeFloat(parameter->getValue());
    }
  }

  void setStateInformation(const void *state, int size) override {
    MemoryInputStream stream(state, size, false);
    for (auto *parameter : getParameters()) {
      parameter->setValueNotifyingHost(stream.readFloat());
    }
  }

  void processBlock(AudioBuffer<float> &buffer, MidiBuffer &events) override {
    auto event = events.begin();
    for (int frame = 0; frame < buffer.getNumSamples(); frame++) {
      for (; event != events.end() && (*event).samplePosition <= frame; ++event) {
        handleMessage((*event).getMessage());
      }
      const float sample = renderSample();
      for (int channel = 0; channel < buffer.getNumChannels(); channel++) {
        buffer.setSample(channel, frame, sample);
      }
    }
  }

private:
  // Lookahead only changes the reported latency, which makes the host restart the plugin.
  void timerCallback() override { setLatencySamples(*lookahead ? LOOKAHEAD_FRAMES : 0); }

  void handleMessage(const MidiMessage &message) {
    if (message.isNoteOn()) {
      note = message.getNoteNumber();
      velocity = message.getFloatVelocity();
    } else if ((message.isNoteOff() && message.getNoteNumber() == note) || message.isAllNotesOff()) {
      velocity = 0;
    } else if (message.isPitchWheel()) {
      bendSemitones = 2 * (message.getPitchWheelValue() - 8192) / 8192.0f;
    }
  }

  float renderSample() {
    phase = std::fmod(phase + 440 * std::exp2((note + bendSemitones - 69) / 12.0) / getSampleRate(), 1);
    const double waveforms[] = {2 * phase - 1, phase < 0.5 ? 1.0 : -1.0, 1};
    const double coefficient = 1 - std::exp(-MathConstants<double>::twoPi * *cutoff / getSampleRate());
    filterOutput += coefficient * (waveforms[waveform->getIndex()] - filterOutput);
    return filterOutput * velocity * *level;
  }
};

AudioProcessor *JUCE_CALLTYPE createPluginFilter() { return new TestSynth(); }
