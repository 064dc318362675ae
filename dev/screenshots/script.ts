import type { AddCleanup } from '../harness/commandLine';
import type { Builds } from './builds';
import type { ScreenshotDriver } from './screenshotDriver';

/** What a script's page talks to. */
export interface Backend {
  /** The address of the page. */
  url: string;
}

export type StartBackend<ScriptBackend> = (builds: Builds, addCleanup: AddCleanup) => Promise<ScriptBackend>;

/** A sequence of states that one page goes through. */
export interface ScreenshotScript<ScriptBackend extends Backend = Backend> {
  startBackend: StartBackend<ScriptBackend>;
  /** By default, timeouts never expire, so that a toast or a loading state lasts until it has been captured. */
  hasRealTimeouts?: boolean;
  /** By default, the error boundary's screen fails the script. */
  expectsRenderError?: boolean;
  /** Runs after each change of display. */
  waitUntilReady?: (app: ScreenshotDriver) => Promise<void>;
  /** Each function starts on an upright phone in the previous state, and ends in the state that its key names. */
  states: Record<string, (app: ScreenshotDriver, backend: ScriptBackend) => Promise<unknown>>;
}
