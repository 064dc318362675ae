import type { ScreenshotDriver } from './screenshotDriver';

/** A sequence of states that one page goes through. */
export interface ScreenshotScript {
  /** A scenario of dev/simulation. Without it, the app talks to a real server with real plugins. */
  scenarioName?: string;
  /** By default, timeouts never expire, so that a toast or a loading state lasts until it has been captured. */
  hasRealTimeouts?: boolean;
  /** Runs after each change of display. */
  waitUntilReady?: (app: ScreenshotDriver) => Promise<void>;
  /** Each function starts on an upright phone in the previous state, and ends in the state that its key names. */
  states: Record<string, (app: ScreenshotDriver) => Promise<unknown>>;
}
