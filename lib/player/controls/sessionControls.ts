import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { CONTROL_CHANGE, getCommand, type MidiMessage, PROGRAM_CHANGE, SUSTAIN_CONTROLLER } from '@lib/midi/messages';
import type { RecordStore } from '@lib/storage/recordStore';

import type { PlayerSession } from '../playerSession';
import { DebouncedTask } from './debouncedTask';
import { chooseDefaultParameters } from './defaultParameters';
import { Keyboard } from './keyboard';
import { Knobs } from './knobs';
import { MidiMapping } from './midiMapping';
import { Morph } from './morph';
import { CONTROLS_RECORD, getPluginRecordId, type PluginRecords } from './records';
import { Snapshots } from './snapshots';
import { SoundAutosave } from './soundAutosave';
import { TapTempo } from './tapTempo';
import { XyPad } from './xyPad';

/** How long closing waits for the host to save the last edits. The values are stored without the host. */
const CLOSE_TIMEOUT_MS = 2_000;

/** Everything that a musician plays and shapes one session with. It stores each change for the next session. */
export class SessionControls {
  readonly keyboard: Keyboard;
  readonly knobs: Knobs;
  readonly midiMapping: MidiMapping;
  readonly xyPad: XyPad;
  readonly snapshots: Snapshots;
  readonly morph: Morph;
  private readonly tapTempo = new TapTempo();
  private readonly soundAutosave: SoundAutosave;
  private readonly recordTask = new DebouncedTask(() => this.writeRecord());

  /** `session` has just been requested with the effects and sounds of `records`. */
  constructor(
    readonly session: PlayerSession,
    private readonly recordStore: RecordStore,
    { controls, sound, snapshots }: PluginRecords,
  ) {
    if (sound !== undefined) {
      session.setTempo(sound.beatsPerMinute);
      session.setVolume(sound.gainDb);
    }
    this.keyboard = new Keyboard(session);
    this.knobs = new Knobs(session, controls?.knobs ?? []);
    this.midiMapping = new MidiMapping(this.knobs);
    this.xyPad = new XyPad(session, controls?.xyPad ?? {});
    this.snapshots = new Snapshots(session, recordStore, snapshots);
    this.morph = new Morph(session, this.snapshots.store, controls?.morph ?? { position: 0 });
    this.soundAutosave = new SoundAutosave(session, recordStore);
    for (const { store } of [this.knobs, this.xyPad, this.morph]) {
      store.subscribe(() => this.recordTask.requestRun());
    }
    if (controls === undefined) {
      const unsubscribe = session.on('status', ({ instances }) => {
        if (instances.length > 0) {
          unsubscribe();
          this.assignDefaultParameters();
        }
      });
    }
  }

  /** Takes a hardware controller's message. A bound controller moves its knob instead of reaching the plugin. */
  handleMidiMessage(message: MidiMessage): void {
    if (this.midiMapping.handleMessage(message)) {
      // The pedal may have gone down before it was bound.
      this.keyboard.releasePedal(message);
      return;
    }
    this.keyboard.sendMessage(message);
    if (canChangeState(message)) {
      this.soundAutosave.requestSave();
    }
  }

  addTempoTap(): void {
    const beatsPerMinute = this.tapTempo.addTap(performance.now());
    if (beatsPerMinute !== undefined) {
      this.session.setTempo(beatsPerMinute);
    }
  }

  /** Stores pending changes now. */
  async flush(): Promise<void> {
    this.morph.finishMove();
    await Promise.all([this.recordTask.flush(), this.soundAutosave.flush()]);
  }

  /** Silences the plugin, stores pending changes and closes the session. */
  async close(): Promise<void> {
    this.midiMapping.cancelLearn();
    this.keyboard.sendPanic();
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([this.flush(), new Promise((resolve) => (timer = setTimeout(resolve, CLOSE_TIMEOUT_MS)))]);
    clearTimeout(timer);
    this.session.close();
  }

  private assignDefaultParameters(): void {
    const parameters = chooseDefaultParameters(this.session.getStatus().instances[0].parameters);
    const addresses = parameters.map(({ index }) => ({ instanceId: MAIN_INSTANCE_ID, index }));
    addresses.forEach((address) => this.knobs.assignParameter(address));
    this.xyPad.assignParameter('x', addresses[0]);
    this.xyPad.assignParameter('y', addresses[1]);
  }

  private async writeRecord(): Promise<void> {
    const controls = {
      knobs: this.knobs.listStoredKnobs(),
      xyPad: this.xyPad.getStoredXyPad(),
      morph: this.morph.store.getState(),
    };
    await this.recordStore.writeRecord(CONTROLS_RECORD, controls, getPluginRecordId(this.session.plugin));
  }
}

/** Some plugins, such as organs, map controllers and programs to settings that are not parameters. */
function canChangeState([status, controller]: MidiMessage): boolean {
  const command = getCommand(status);
  return command === PROGRAM_CHANGE || (command === CONTROL_CHANGE && controller !== SUSTAIN_CONTROLLER);
}
