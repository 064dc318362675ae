import { symlinkSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { Point } from '@lib/util/geometry';

import { defineLv2Bundle } from '../../dev/testing/requirements';
import { skipWithout } from '../app/support/fixtures';
import { getBounds, getSlider } from '../app/support/playerSteps';
import { expect, test } from './fixtures';

const SYNTHV1_BUNDLE = defineLv2Bundle('synthv1.lv2', 'synthv1-lv2');
/** Positions in synthv1's window, as fractions of its size. */
const PRESET_NAME_FIELD = { x: 0.13, y: 0.027 };
const CUTOFF_FIELD = { x: 0.189, y: 0.493 };

async function selectFieldText(page: Page, field: Point): Promise<void> {
  const { x, y, width, height } = await getBounds(page.getByRole('img', { name: 'Window of synthv1' }));
  await page.mouse.click(x + field.x * width, y + field.y * height, { clickCount: 3 });
}

test("typing reaches the field that was last clicked in the plugin's own window", async ({ laptop, app, page }) => {
  skipWithout([SYNTHV1_BUNDLE]);
  symlinkSync(SYNTHV1_BUNDLE.path, join(laptop.pluginDirectory, 'synthv1.lv2'));
  await app.openInstrument('synthv1');
  await app.openPane('Window');
  await page.getByRole('switch', { name: 'Type text' }).click();
  await selectFieldText(page, PRESET_NAME_FIELD);
  await page.keyboard.type('Pad');

  await selectFieldText(page, CUTOFF_FIELD);
  await page.keyboard.type('73');
  await expect(page.getByLabel('Text for the plugin')).toHaveValue('73');
  await page.keyboard.press('Enter');

  await expect(getSlider(page, 'DCF1 Cutoff')).toHaveAttribute('aria-valuenow', '73');
});
