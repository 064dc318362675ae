import type { Browser, Page } from '@playwright/test';

import { getErrorMessage } from '@lib/util/errors';

import { installSoundProbe } from '../../e2e/app/support/soundProbe';
import type { AddCleanup } from '../harness/commandLine';
import type { Builds } from './builds';
import { applyDisplay, type Display } from './displays';
import { ScreenshotDriver } from './screenshotDriver';
import type { Backend, ScreenshotScript } from './script';

/** The shortest timeout that ends a visible state is a toast's. Pings and polling use shorter ones. */
const MIN_SUSPENDED_TIMEOUT_MS = 3000;
/** Metro may have to build the bundle first. */
const PAGE_LOAD_TIMEOUT_MS = 180_000;

export interface RunOptions {
  browser: Browser;
  builds: Builds;
  pixelRatio: number;
  /** A state without displays is passed through only if a later one has some. */
  listDisplays: (stateName: string) => Display[];
  onState: (page: Page, stateName: string, display: Display) => Promise<void>;
  addCleanup: AddCleanup;
}

/** Reaches each state of `script` once, and calls `onState` on each of its displays. */
export async function runScript<ScriptBackend extends Backend>(
  script: ScreenshotScript<ScriptBackend>,
  options: RunOptions,
): Promise<void> {
  const { browser, listDisplays } = options;
  const states = Object.entries(script.states);
  const stateCount = states.findLastIndex(([name]) => listDisplays(name).length > 0) + 1;
  if (stateCount === 0) {
    return;
  }
  const backend = await script.startBackend(options.builds, options.addCleanup);
  const context = await browser.newContext({
    deviceScaleFactor: options.pixelRatio,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  try {
    // With Metro as PLUGHOP_PREVIEW_URL, saving a file would reload the page.
    await page.routeWebSocket('**/hot', () => undefined);
    if (!script.hasRealTimeouts) {
      await page.addInitScript(suspendLongTimeouts, MIN_SUSPENDED_TIMEOUT_MS);
    }
    await installSoundProbe(page);
    await page.goto(backend.url, { timeout: PAGE_LOAD_TIMEOUT_MS });
    const session = await context.newCDPSession(page);
    const app = new ScreenshotDriver(page);
    await page.getByRole('heading').first().waitFor();

    for (const [name, reachState] of states.slice(0, stateCount)) {
      await applyDisplay(page, session, { size: '390x844', theme: 'dark' });
      await reachState(app, backend).catch((cause) => {
        throw new Error(`state "${name}" was not reached: ${getErrorMessage(cause)}`, { cause });
      });
      for (const display of listDisplays(name)) {
        await applyDisplay(page, session, display);
        await app.scrollTarget?.evaluate((element) => element.scrollIntoView());
        await script.waitUntilReady?.(app);
        await options.onState(page, name, display);
      }
      app.scrollTarget = undefined;
      const hasRenderError = await page.getByText('Something went wrong').isVisible();
      if (pageErrors.length > 0 || (hasRenderError && !script.expectsRenderError)) {
        throw new Error(`the page failed in state "${name}": ${pageErrors[0]?.message ?? 'a render error'}`);
      }
    }
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  }
}

/** Runs in the page. */
function suspendLongTimeouts(minDelayMs: number): void {
  const maxDelayMs = 2 ** 31 - 1;
  window.setTimeout = new Proxy(window.setTimeout, {
    apply(setTimeout, _, [handler, delayMs, ...handlerArguments]) {
      return setTimeout(handler, delayMs >= minDelayMs ? maxDelayMs : delayMs, ...handlerArguments);
    },
  });
}
