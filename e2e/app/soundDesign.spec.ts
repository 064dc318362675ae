import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { dragMouse, getCenter, getSlider, openPane, waitForSheetToClose } from './support/playerSteps';

const PLUGIN_NAME = 'Calf Monosynth';

test.beforeEach(({ app, desktop }) => app.pairAndOpen(PLUGIN_NAME, desktop));

async function typeCutoff(page: Page, text: string): Promise<void> {
  await openPane(page, 'Parameters');
  await page.getByRole('searchbox', { name: 'Search parameters' }).fill('cutoff');
  await page.getByRole('button', { name: /^Cutoff, / }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill(text);
  await page.keyboard.press('Enter');
  await waitForSheetToClose(page);
  await openPane(page, 'Play');
}

async function saveSnapshot(page: Page, slotNumber: number): Promise<void> {
  const emptySlot = page.getByRole('button', { name: `Snapshot ${slotNumber}, empty` });
  await emptySlot.hover();
  await page.mouse.down();
  await expect(emptySlot).toHaveCount(0);
  await page.mouse.up();
}

function listKnobLabels(page: Page): Promise<(string | null)[]> {
  return page
    .getByRole('button', { name: /^Edit knob/ })
    .evaluateAll((labels) => labels.map((label) => label.ariaLabel));
}

test('Acceptance check 6: Knob limit', async ({ app, page }) => {
  const assignButton = app.getButton(/^Assign to knob/).first();
  const freeKnobCount = await app.getButton(/^Assign knob/).count();
  await openPane(page, 'Parameters');

  for (let count = 0; count < freeKnobCount; count++) {
    await assignButton.click();
  }

  await expect(assignButton).toBeDisabled();
  await expect(page.getByText('8 knobs in use')).toBeVisible();
  await openPane(page, 'Play');
  await expect(app.getButton(/^Edit knob/)).toHaveCount(8);
});

test('Acceptance check 7: Morph midpoint', async ({ page }) => {
  await typeCutoff(page, '200');
  await saveSnapshot(page, 1);
  await typeCutoff(page, '1k');
  await saveSnapshot(page, 2);

  await getSlider(page, 'Morph').click();

  await expect(getSlider(page, 'Morph')).toHaveAttribute('aria-valuetext', '50 %');
  await expect(getSlider(page, 'Cutoff')).toHaveAttribute('aria-valuetext', '600 Hz');
});

test('Acceptance check 10: Play last', async ({ app, page }) => {
  await app.getButton('Assign knob 8').click();
  await page.getByRole('searchbox', { name: /parameters$/ }).fill('portamento');
  await app.getButton('Portamento').click();
  await expect(app.getButton('Edit knob 8, Portamento')).toBeVisible();
  await dragMouse(page, await getCenter(getSlider(page, 'Portamento')), { x: 0, y: -240 });
  const expectedLabels = await listKnobLabels(page);
  await app.hidePlayer();
  await app.getButton(`Close ${PLUGIN_NAME}`).click();

  await app.openTab('Devices');
  await app.getButton(/^Play last/).click();

  await expect(page.getByRole('heading', { name: PLUGIN_NAME })).toBeVisible();
  await expect.poll(() => listKnobLabels(page)).toEqual(expectedLabels);
  await expect(getSlider(page, 'Portamento')).toHaveAttribute('aria-valuenow', '100');
});
