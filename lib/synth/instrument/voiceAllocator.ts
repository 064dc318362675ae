import type { SynthValues } from './parameters';
import { Voice } from './voice';

const POLYPHONY = 8;

/** Assigns notes to voices. A stolen voice fades out while a spare one starts the new note without delay. */
export class VoiceAllocator {
  /** In the order in which their notes started. */
  readonly voices: Voice[];
  /** The keys that are down, in the order in which they were pressed. */
  private pressedNotes: number[] = [];
  private isPedalDown = false;

  constructor(
    private readonly values: SynthValues,
    sampleRate: number,
  ) {
    this.voices = Array.from({ length: 2 * POLYPHONY }, () => new Voice(values, sampleRate));
  }

  /** `velocity` is in 0..1. */
  pressKey(note: number, velocity: number): void {
    this.pressedNotes = [...this.pressedNotes.filter((pressedNote) => pressedNote !== note), note];
    const newestVoice = this.getNewestVoice();
    if (this.values.mono && newestVoice.state === 'held') {
      newestVoice.note = note;
      return;
    }
    const glideStartNote = newestVoice.state === 'idle' ? note : newestVoice.note;
    this.releaseVoices((voice) => voice.note === note);
    this.limitVoiceCount(this.values.mono ? 0 : POLYPHONY - 1);
    this.takeSpareVoice().startNote(note, velocity, glideStartNote);
  }

  releaseKey(note: number): void {
    this.pressedNotes = this.pressedNotes.filter((pressedNote) => pressedNote !== note);
    const newestVoice = this.getNewestVoice();
    if (this.values.mono && newestVoice.note === note && this.pressedNotes.length > 0) {
      newestVoice.note = this.pressedNotes[this.pressedNotes.length - 1];
    }
    for (const voice of this.voices) {
      if (voice.state === 'held' && voice.note === note) {
        voice.state = this.isPedalDown ? 'sustained' : 'released';
      }
    }
  }

  setPedal(isDown: boolean): void {
    this.isPedalDown = isDown;
    if (!isDown) {
      this.releaseVoices((voice) => voice.state === 'sustained');
    }
  }

  releaseAllNotes(): void {
    this.pressedNotes = [];
    this.releaseVoices(() => true);
  }

  silenceAllNotes(): void {
    this.pressedNotes = [];
    this.limitVoiceCount(0);
  }

  private getNewestVoice(): Voice {
    return this.voices[this.voices.length - 1];
  }

  private releaseVoices(isSelected: (voice: Voice) => boolean): void {
    for (const voice of this.voices) {
      if (voice.isGateOpen && isSelected(voice)) {
        voice.state = 'released';
      }
    }
  }

  /** Steals released voices first, then those under the pedal, then held ones, and the oldest first within each. */
  private limitVoiceCount(maxCount: number): void {
    const candidates = (['released', 'sustained', 'held'] as const).flatMap((state) =>
      this.voices.filter((voice) => voice.state === state),
    );
    for (const voice of candidates.slice(0, Math.max(candidates.length - maxCount, 0))) {
      voice.state = 'fading';
    }
  }

  /** Returns the quietest voice that plays no note, and makes it the newest. */
  private takeSpareVoice(): Voice {
    const spareVoice = this.voices
      .filter((voice) => voice.state === 'idle' || voice.state === 'fading')
      .reduce((quietest, voice) => (voice.gain < quietest.gain ? voice : quietest));
    this.voices.splice(this.voices.indexOf(spareVoice), 1);
    this.voices.push(spareVoice);
    return spareVoice;
  }
}
