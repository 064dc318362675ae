import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { StereoSamples } from '@lib/audio/stereoSamples';
import { NOTE_OFF, NOTE_ON } from '@lib/midi/messages';

import type { DawInstanceKind } from '../../desktop/api/daw';
import type { TestServer } from '../harness/testServer';
import { pollUntil } from '../testing/pollUntil';
import { type BuildName, getBuildPath, getModulePath } from './builds';
import { LineProcess } from './lineProcess';

/** The ids of daw/src/plugin.h. Slot n has the id n. */
export const PARAMETER_IDS = { status: 128, openWindow: 129, bypass: 130, firstController: 1000 };
const CLASS_ORDER: DawInstanceKind[] = ['remote', 'effect', 'share'];

export interface TrackOptions {
  /** Default: 48,000. */
  sampleRate?: number;
  /** Default: 128. */
  blockFrameCount?: number;
}

export interface TransportOptions {
  /** Default: true. */
  isPlaying?: boolean;
  /** Default: 3/4. */
  timeSignature?: [numerator: number, denominator: number];
}

export interface RenderResult extends StereoSamples {
  /** Counted only in a build with a sanitizer. */
  allocationCount: number;
  /** The process calls in which the thread waited. */
  blockedCallCount: number;
  /** In CPU time. */
  longestCallMs: number;
  outputEventCount: number;
  /** The time of each process call, on the clock of `process.hrtime`. */
  callTimesMs: Float64Array;
}

/** The minimal DAW of daw/test. Its tempo is 90 beats per minute. */
export class TestHost {
  private readonly process: LineProcess;
  private readonly directory: string;
  private trackCount = 0;

  /** The plugins connect to `server`, whose scratch directory also holds this host's files. */
  constructor(buildName: BuildName, server: TestServer) {
    this.directory = mkdtempSync(join(server.scratchDirectory, 'test-host-'));
    // GCC 12's sanitizers crash at start-up on kernels with more than 28 bits of address randomization.
    const commandLine = [
      'setarch',
      '--addr-no-randomize',
      getBuildPath(buildName, 'test-host'),
      getModulePath(buildName),
    ];
    this.process = new LineProcess(commandLine, {
      ...server.environment,
      PLUGHOP_DATA_DIRECTORY: server.dataDirectory,
    });
  }

  async addTrack(
    kind: DawInstanceKind,
    { sampleRate = 48_000, blockFrameCount = 128 }: TrackOptions = {},
  ): Promise<TestTrack> {
    const index = this.trackCount++;
    await this.process.sendLine(`create ${index} ${CLASS_ORDER.indexOf(kind)} ${sampleRate} ${blockFrameCount}`);
    return new TestTrack(this.process, index, join(this.directory, String(index)), blockFrameCount);
  }

  close(): Promise<void> {
    return this.process.close();
  }
}

/** One plugin instance. The frames of notes and automation count from the start of the next render. */
export class TestTrack {
  constructor(
    private readonly process: LineProcess,
    private readonly index: number,
    private readonly pathPrefix: string,
    private readonly blockFrameCount: number,
  ) {}

  /** `parsedValue` is the value that the plugin reads from `text`, or -1. */
  readParameter(
    id: number,
  ): Promise<{ title: string; unit: string; text: string; stepCount: number; value: number; parsedValue: number }> {
    return this.sendCommand('parameter', id);
  }

  async waitForStatus(expectedText: string): Promise<void> {
    await pollUntil(
      () => this.readParameter(PARAMETER_IDS.status),
      ({ text }) => text.includes(expectedText),
    );
  }

  /** Returns the latency that the plugin has reported. */
  async readLatency(): Promise<number> {
    return (await this.sendCommand<{ latencyFrames: number }>('latency')).latencyFrames;
  }

  async saveState(): Promise<Buffer> {
    await this.sendCommand('save', `${this.pathPrefix}.state`);
    return readFileSync(`${this.pathPrefix}.state`);
  }

  async loadState(state: Uint8Array): Promise<void> {
    writeFileSync(`${this.pathPrefix}.state`, state);
    await this.sendCommand('load', `${this.pathPrefix}.state`);
  }

  /** Without `endFrame`, the note is held. */
  async addNote(startFrame: number, endFrame?: number, pitch = 69): Promise<void> {
    await this.sendCommand('note', startFrame, NOTE_ON, pitch, 127);
    if (endFrame !== undefined) {
      await this.sendCommand('note', endFrame, NOTE_OFF, pitch, 0);
    }
  }

  async automateParameter(id: number, value: number, frame = 0): Promise<void> {
    await this.sendCommand('automate', frame, id, value);
  }

  /** Applies from the next render on. */
  async setTransport({ isPlaying = true, timeSignature = [3, 4] }: TransportOptions): Promise<void> {
    await this.sendCommand('transport', Number(isPlaying), ...timeSignature);
  }

  /** Deactivates and reactivates the plugin. */
  async reset(): Promise<void> {
    await this.sendCommand('reset');
  }

  async remove(): Promise<void> {
    await this.sendCommand('remove');
  }

  /** `input` is the left channel, and inverted the right one. Silence follows it. */
  async startRender(
    mode: 'offline' | 'realTime',
    frameCount: number,
    input: Float32Array = new Float32Array(),
  ): Promise<void> {
    const paths = ['input', 'output', 'times'].map((extension) => `${this.pathPrefix}.${extension}`);
    writeFileSync(paths[0], input);
    await this.sendCommand('start', Number(mode === 'offline'), this.blockFrameCount, frameCount, ...paths);
  }

  async finishRender({ stopsEarly = false } = {}): Promise<RenderResult> {
    const figures = await this.sendCommand<RenderResult>('finish', Number(stopsEarly));
    const readBuffer = (extension: string): ArrayBuffer =>
      new Uint8Array(readFileSync(`${this.pathPrefix}.${extension}`)).buffer;
    const samples = new Float32Array(readBuffer('output'));
    return {
      ...figures,
      left: samples.filter((_, index) => index % 2 === 0),
      right: samples.filter((_, index) => index % 2 === 1),
      callTimesMs: new Float64Array(readBuffer('times')),
    };
  }

  /** Renders offline between two resets, and removes the reported latency, as a DAW does. */
  async bounce(frameCount: number, input?: Float32Array): Promise<StereoSamples> {
    await this.reset();
    const latencyFrames = await this.readLatency();
    await this.startRender('offline', frameCount + latencyFrames, input);
    const { left, right } = await this.finishRender();
    await this.reset();
    return { left: left.slice(latencyFrames), right: right.slice(latencyFrames) };
  }

  /** Returns the constant that a test instrument outputs for one note. */
  async measureNoteLevel(): Promise<number> {
    await this.addNote(0, 64);
    return (await this.bounce(128)).left[32];
  }

  private sendCommand<Answer>(name: string, ...commandArguments: (string | number)[]): Promise<Answer> {
    return this.process.sendLine([name, this.index, ...commandArguments].join(' '));
  }
}
