import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Browser } from '@playwright/test';

import { SIZES, type Display } from './displays';

interface Panel extends Display {
  stateName: string;
}

/** Every panel shows real plugins on the real server. */
const README_IMAGES: Record<string, Panel[]> = {
  'phones.png': [
    { stateName: 'server-plugins', size: '390x844', theme: 'light' },
    { stateName: 'server-play', size: '390x844', theme: 'dark' },
    { stateName: 'server-knob-editor', size: '390x844', theme: 'dark' },
    { stateName: 'server-effects', size: '390x844', theme: 'dark' },
  ],
  'tablet.png': [{ stateName: 'server-window', size: '1180x820', theme: 'dark' }],
};

export function listReadmeDisplays(stateName: string): Display[] {
  return Object.values(README_IMAGES)
    .flat()
    .filter((panel) => panel.stateName === stateName);
}

export function getScreenshotPath(directory: string, stateName: string, { size, theme }: Display): string {
  return join(directory, `${stateName}.${size}.${theme}.png`);
}

/** Sets screenshots from `inputDirectory` side by side in device outlines, on a transparent background. */
export async function composeReadmeImages(
  browser: Browser,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage();
  for (const [fileName, panels] of Object.entries(README_IMAGES)) {
    const images = panels.map((panel) => {
      const data = readFileSync(getScreenshotPath(inputDirectory, panel.stateName, panel), 'base64');
      return `<img width="${SIZES[panel.size].width}" src="data:image/png;base64,${data}">`;
    });
    await page.setContent(`
      <style>
        main { display: flex; gap: 24px; width: max-content }
        img { border: 6px solid #3F3F46; border-radius: 44px }
      </style>
      <main>${images.join('')}</main>`);
    await page.locator('main').screenshot({ path: join(outputDirectory, fileName), omitBackground: true });
  }
  await page.close();
}
