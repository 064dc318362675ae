import type { Knob, OutputRoute } from '@lib/api/types.gen';
import { MAX_KNOB_COUNT } from '@lib/constants/protocol';
import { isPeerError, PeerError, type PeerErrorCode } from '@lib/network/peerError';
import { clampValue, type ValueRange } from '@lib/parameters/range';
import { describeError } from '@lib/text/errors';

import { GAIN_DB_RANGE, TEMPO_RANGE } from '../playerSession';
import type { InstanceTable } from './instanceTable';
import type { SessionChannel } from './sessionChannel';
import type { SessionStore } from './sessionStore';

/** These mean that the session is about to be reopened, which sends every setting again. */
const REOPEN_ERROR_CODES: PeerErrorCode[] = ['connection_closed', 'timeout', 'session_not_found', 'plugin_crashed'];

/** What the player tells the host again after every `open`: knobs, tempo, volume, output route and window stream. */
export class SessionSettings {
  windowInstanceId: number | undefined;
  private knobs: readonly Knob[] = [];
  private sentKnobs: readonly Knob[] = [];

  constructor(
    private readonly store: SessionStore,
    private readonly channel: SessionChannel,
    private readonly table: InstanceTable,
  ) {
    store.events.on('status', () => {
      const knobs = this.getActiveKnobs();
      if (knobs.length !== this.sentKnobs.length || knobs.some((knob, index) => knob !== this.sentKnobs[index])) {
        this.sendKnobs();
      }
    });
  }

  sendAllSettings(): void {
    const { beatsPerMinute, gainDb, output } = this.store.status;
    this.channel.send('tempo', { beatsPerMinute });
    this.channel.send('volume', { gainDb });
    this.sendKnobs();
    this.channel.request('output', { route: output }).catch((error: unknown) => {
      if (isRefusal(error)) {
        this.handleOutputFailure(describeError(error));
      }
    });
    if (this.windowInstanceId !== undefined) {
      this.startWindow(this.windowInstanceId).catch((error: unknown) => this.reportRefusal(error));
    }
  }

  setKnobs(knobs: readonly Knob[]): void {
    if (knobs.length > MAX_KNOB_COUNT) {
      throw new RangeError(`knob count ${knobs.length} exceeds ${MAX_KNOB_COUNT}`);
    }
    this.knobs = knobs;
    this.sendKnobs();
  }

  setTempo(value: number): void {
    const beatsPerMinute = clampSetting('beatsPerMinute', value, TEMPO_RANGE);
    this.channel.send('tempo', { beatsPerMinute });
    this.store.updateStatus({ beatsPerMinute });
  }

  setVolume(value: number): void {
    const gainDb = clampSetting('gainDb', value, GAIN_DB_RANGE);
    this.channel.send('volume', { gainDb });
    this.store.updateStatus({ gainDb });
  }

  async setOutput(route: OutputRoute): Promise<void> {
    const reply = await this.channel.request('output', { route });
    this.store.updateStatus({ output: reply.route });
  }

  handleOutputFailure(message: string): void {
    this.store.updateStatus({ output: 'here' });
    this.store.emitNotice('output_failed', message);
  }

  async startWindow(instanceId: number): Promise<void> {
    this.windowInstanceId = instanceId;
    try {
      await this.channel.request('window', { instanceId });
    } catch (error) {
      // Reopening a window that crashed its plugin would crash it again.
      if (!isPeerError(error, 'connection_closed') && this.windowInstanceId === instanceId) {
        this.windowInstanceId = undefined;
      }
      throw error;
    }
  }

  stopWindow(): void {
    this.windowInstanceId = undefined;
    this.channel.request('window', {}).catch((error: unknown) => this.reportRefusal(error));
  }

  reportRefusal(error: unknown): void {
    if (isRefusal(error)) {
      this.store.emitNotice('host_error', describeError(error));
    }
  }

  private getActiveKnobs(): Knob[] {
    return this.knobs.filter((knob) => this.table.getParameter(knob) !== undefined);
  }

  private sendKnobs(): void {
    if (this.channel.isConnected) {
      const knobs = this.getActiveKnobs();
      this.sentKnobs = knobs;
      this.channel.request('knobs', { knobs }).catch((error: unknown) => this.reportRefusal(error));
    }
  }
}

function isRefusal(error: unknown): boolean {
  return !(error instanceof PeerError && REOPEN_ERROR_CODES.includes(error.code));
}

function clampSetting(name: string, value: number, range: ValueRange): number {
  if (Number.isNaN(value)) {
    throw new RangeError(`${name} is NaN`);
  }
  return clampValue(value, range);
}
