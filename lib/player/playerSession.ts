import type {
  CloseReason,
  EffectSlot,
  Instance,
  Knob,
  OutputRoute,
  Parameter,
  ParameterAddress,
  ParameterChange,
  ParameterCurve,
  ParameterSpan,
  PluginEntry,
  RestoreProblemKind,
  Sound,
  WindowFrame,
  WindowKeyboardBody,
  WindowPointerBody,
} from '@lib/api/types.gen';
import type { StereoSamples } from '@lib/audio/stereoSamples';
import { MAX_EFFECT_COUNT, SILENT_GAIN_DB } from '@lib/constants/protocol';
import type { PeerErrorCode } from '@lib/network/peerError';
import type { ValueRange } from '@lib/parameters/range';

/** In beats per minute. */
export const TEMPO_RANGE: ValueRange = { min: 20, max: 300 };
export const GAIN_DB_RANGE: ValueRange = { min: SILENT_GAIN_DB, max: 12 };

export const EFFECT_LIMIT_MESSAGE = `${MAX_EFFECT_COUNT} effects in use`;

/** `failed` and `closed` are final. */
export type SessionState = 'requesting' | 'loading' | 'open' | 'reconnecting' | 'failed' | 'closed';

export function isSessionActive(state: SessionState | undefined): boolean {
  return state !== undefined && state !== 'failed' && state !== 'closed';
}

export interface SessionError {
  code: PeerErrorCode | Exclude<CloseReason, 'shutdown'> | 'connection_lost';
  /** May be technical. `describeError` returns the text for the user. */
  message: string;
  /** The technical cause, which is not for the user. */
  detail?: string;
}

export interface SessionStatus {
  state: SessionState;
  /** Why the session failed, or closed without the user asking. */
  error?: SessionError;
  /** 0 until the audio output has opened. */
  sampleRate: number;
  /**
   * The main plugin, then the effects in processing order. A value change replaces the element of `parameters` in
   * place, so values are always current but cause no new status.
   */
  instances: readonly Instance[];
  effects: readonly EffectSlot[];
  output: OutputRoute;
  gainDb: number;
  beatsPerMinute: number;
}

/** Something that the user should be told while the session goes on. */
export interface SessionNotice {
  kind:
    | 'plugin_restarted'
    | 'host_restarted'
    | RestoreProblemKind
    | 'save_failed'
    | 'output_failed'
    | 'overloaded'
    | 'host_error';
  /** Shown to the user. */
  message: string;
}

export interface MeterReading {
  /** Linear peak magnitudes of the last 50 to 100 ms. */
  peakLeft: number;
  peakRight: number;
  /** A sample exceeded full scale within the last second. */
  isClipping: boolean;
  /** The live parameter value by knob slot; undefined for a slot without modulation. */
  modulatedValues: readonly (number | undefined)[];
}

export interface SessionLatency {
  /** From a render request to the moment its audio is due at the output: `pingMs + bufferMarginMs`. */
  roundTripMs: number;
  pingMs: number;
  bufferMarginMs: number;
}

/** `auto`, or the number of frames to request ahead. A fixed size is raised to what the ping alone needs. */
export type BufferSize = 'auto' | number;

/** 0 to 7 are the user's snapshots. `last` holds the sound for Play last and for crash recovery. */
export type SnapshotSlot = number | 'last';

/** What `restoreEffect` needs to undo a removal. */
export interface RemovedEffect {
  name: string;
  position: number;
  slot: EffectSlot;
  sound: Sound;
}

/** `player` is `setParameters`. `host` is a preset, a recalled snapshot or an edit in the plugin's window. */
export type ChangeOrigin = 'player' | 'host';

export interface SessionEvents {
  status(status: SessionStatus): void;
  notice(notice: SessionNotice): void;
  parameters(changes: readonly ParameterChange[], origin: ChangeOrigin): void;
  /** A snapshot other than `last` is about to be saved. It includes the edits that a listener makes. */
  snapshotSaveStart(): void;
  /** A preset or a snapshot is about to be requested. An edit that follows wins over its values. */
  stateLoadStart(): void;
  /** A preset or a snapshot was loaded, which can change a plugin's state without changing a parameter. */
  stateLoad(): void;
  /** Every block in order, late ones included, in every output route, within -1..1. */
  audio(samples: StereoSamples, peak: number): void;
  windowFrame(frame: WindowFrame): void;
  /** The user operated the plugin's window. */
  windowInput(source: 'pointer' | 'keyboard'): void;
  /**
   * The host has opened or resumed the session, and may have missed the latest MIDI messages. It has kept its notes
   * only after a move to another link, and the sender of the notes must then repeat their releases.
   */
  attach(hasKeptNotes: boolean): void;
}

/**
 * One plugin, with its effects, that this device plays on a host.
 *
 * A method that returns a promise rejects with an Error whose message can be shown to the user. While the session
 * reconnects those methods reject, MIDI is dropped, and every other change is kept and sent afterwards.
 */
export interface PlayerSession {
  readonly id: string;
  readonly plugin: PluginEntry;
  /** ISO 8601. */
  readonly startedAt: string;

  /** Returns the same object until the next `status` event. */
  getStatus(): SessionStatus;
  on<Name extends keyof SessionEvents>(name: Name, listener: SessionEvents[Name]): () => void;
  /** Resolves when the state is `open`, and rejects if the session ends first. */
  waitUntilOpen(): Promise<void>;
  close(): void;

  /** Sends one MIDI 1.0 channel message. */
  sendMidi(data: readonly number[]): void;

  /** Returns the same object until the parameter's value or text changes. */
  getParameter(address: ParameterAddress): Parameter | undefined;
  subscribeToParameter(address: ParameterAddress, listener: () => void): () => void;
  /** Sets the base value, clamped to the range. Ignores an unknown address, and throws on a non-finite value. */
  setParameter(address: ParameterAddress, value: number): void;
  setParameters(changes: readonly ParameterChange[]): void;
  /** For a parameter that has `display`. Resolves to undefined if the plugin refuses `text`. */
  parseParameterText(address: ParameterAddress, text: string): Promise<number | undefined>;
  getParameterCurves(spans: ParameterSpan[]): Promise<ParameterCurve[]>;

  loadPreset(instanceId: number, presetIndex: number): Promise<void>;
  /** The sounds of the slot `last` come without values, which would take long to decode after every edit. */
  saveSnapshot(slot: SnapshotSlot): Promise<Sound[]>;
  recallSnapshot(sounds: Sound[]): Promise<void>;
  deleteSnapshot(slot: SnapshotSlot): Promise<void>;
  /** Returns the current values with the newest state hashes, without I/O, in every state. */
  getSounds(): Sound[];
  /** Returns the chain that `getSounds` belongs to. It includes the effects that the host could not load. */
  getEffects(): EffectSlot[];

  /** Replaces every knob. A knob is inactive while its instance is not in the chain. A refusal becomes a notice. */
  setKnobs(knobs: readonly Knob[]): void;
  setTempo(beatsPerMinute: number): void;
  setVolume(gainDb: number): void;
  setOutput(route: OutputRoute): Promise<void>;
  setBufferSize(bufferSize: BufferSize): void;

  /** Appends an effect and resolves to its instance id. */
  addEffect(pluginId: string): Promise<number>;
  moveEffect(instanceId: number, position: number): Promise<void>;
  setEffectBypass(instanceId: number, bypass: boolean): Promise<void>;
  removeEffect(instanceId: number): Promise<RemovedEffect>;
  restoreEffect(removedEffect: RemovedEffect): Promise<void>;

  /** Starts `windowFrame` events. The stream restarts by itself after a reconnect. */
  startWindow(instanceId: number): Promise<void>;
  stopWindow(): void;
  acknowledgeWindowFrame(sequence: number): void;
  sendWindowPointer(pointer: WindowPointerBody): void;
  sendWindowKeyboard(input: WindowKeyboardBody): void;

  /**
   * Queues audio for a long JavaScript task that starts within half a second. Returns false, and does nothing, if no
   * sound is heard here or the user is playing notes or moving a control.
   */
  prefetchAudio(): boolean;
  /** Reading changes nothing, so any number of views can poll it. */
  getMeter(): MeterReading;
  getLatency(): SessionLatency;
}
