import { expect, type Locator, type Page } from '@playwright/test';

import type { Point, Rectangle } from '@lib/util/geometry';

import { CALF_MONOSYNTH_WINDOW } from '../../../dev/testing/calfWindow';

export function openPane(page: Page, name: 'Play' | 'XY pad' | 'Parameters' | 'Effects' | 'Window'): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the knob or slider of that name in the visible pane. */
export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export async function getBounds(element: Locator): Promise<Rectangle> {
  await expect(element).toBeVisible();
  return element.evaluate((node) => node.getBoundingClientRect().toJSON());
}

export async function getCenter(element: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(element);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the position on the page of the cutoff knob in Calf Monosynth's own window. */
export async function locateCalfCutoffKnob(page: Page): Promise<Point> {
  const { width, cutoffKnob } = CALF_MONOSYNTH_WINDOW;
  const picture = await getBounds(page.getByRole('img', { name: 'Window of Calf Monosynth' }));
  const scale = picture.width / width;
  return { x: picture.x + cutoffKnob.x * scale, y: picture.y + cutoffKnob.y * scale };
}

export async function dragMouse(page: Page, start: Point, translation: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + translation.x, start.y + translation.y, { steps: 10 });
  await page.mouse.up();
}

export async function waitForSheetToClose(page: Page): Promise<void> {
  await expect(page.getByLabel('Close sheet')).toHaveCount(0);
}

/** Starts in the Effects pane. */
export async function addEffect(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Add effect' }).click();
  await page.getByRole('searchbox', { name: /effects$/ }).fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  await expect(page.getByRole('switch', { name, exact: true })).toBeChecked();
}
