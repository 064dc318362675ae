import { createNanoEvents } from 'nanoevents';

import type { RestoreProblem } from '@lib/api/types.gen';
import { DEFAULT_BEATS_PER_MINUTE } from '@lib/constants/protocol';
import { describeError } from '@lib/text/errors';
import { formatErrorWithDetail } from '@lib/util/errors';

import { isSessionActive, type SessionEvents, type SessionNotice, type SessionStatus } from '../playerSession';

/** The status and the events that the parts of one session share. */
export class SessionStore {
  readonly events = createNanoEvents<SessionEvents>();
  status: SessionStatus;

  constructor(effects: SessionStatus['effects']) {
    this.status = {
      state: 'requesting',
      sampleRate: 0,
      instances: [],
      effects,
      output: 'here',
      gainDb: 0,
      beatsPerMinute: DEFAULT_BEATS_PER_MINUTE,
    };
  }

  get hasEnded(): boolean {
    return !isSessionActive(this.status.state);
  }

  /** Does nothing once the session has ended. */
  updateStatus(changes: Partial<SessionStatus>): void {
    if (!this.hasEnded) {
      this.status = { ...this.status, ...changes };
      this.events.emit('status', this.status);
    }
  }

  emitNotice(kind: SessionNotice['kind'], message: string): void {
    if (!this.hasEnded) {
      this.events.emit('notice', { kind, message });
    }
  }

  reportProblems(problems: readonly RestoreProblem[]): void {
    problems.forEach(({ kind, message }) => this.emitNotice(kind, describeError({ code: kind, message })));
  }

  waitUntilOpen(): Promise<void> {
    return new Promise((resolve, reject) => {
      const checkStatus = (): void => {
        if (this.status.state === 'open') {
          unsubscribe();
          resolve();
        } else if (this.hasEnded) {
          unsubscribe();
          reject(new Error(this.status.error ? formatErrorWithDetail(this.status.error) : 'The plugin was closed'));
        }
      };
      const unsubscribe = this.events.on('status', checkStatus);
      checkStatus();
    });
  }
}
