import type { CDPSession, Page } from '@playwright/test';

export const THEMES = ['dark', 'light'] as const;
export type ThemeName = (typeof THEMES)[number];

/** A small Android phone, an iPhone upright and sideways, and an iPad, in points. */
export const SIZES = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 16, left: 0, right: 0 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  '844x390': { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  '1180x820': { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};
export type SizeName = keyof typeof SIZES;

export interface Display {
  size: SizeName;
  theme: ThemeName;
}

/** `session` must stay attached, because Chromium drops the insets with it. */
export async function applyDisplay(page: Page, session: CDPSession, { size, theme }: Display): Promise<void> {
  const { width, height, insets } = SIZES[size];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: theme });
  await waitForStableLayout(page);
}

/** Longer than the 50 ms transition through which the page learns of new insets. */
const LAYOUT_POLL_INTERVAL_MS = 120;
/** A running timer or a changing latency keeps moving its neighbors. */
const MAX_LAYOUT_POLL_COUNT = 15;

async function waitForStableLayout(page: Page): Promise<void> {
  let previousLayout: string | undefined;
  for (let pollCount = 0; pollCount < MAX_LAYOUT_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    const layout = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const controls = [...document.querySelectorAll('[role=button], [role=slider]')];
      return JSON.stringify(controls.map((control) => control.getBoundingClientRect()));
    });
    if (layout === previousLayout) {
      return;
    }
    previousLayout = layout;
  }
}
