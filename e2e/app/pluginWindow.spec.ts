import { defineTool } from '../../dev/testing/requirements';
import { expect, skipWithout, test } from './support/fixtures';
import { dragMouse, getSlider, locateCalfCutoffKnob, openPane } from './support/playerSteps';

test("dragging a knob in the plugin's own window turns the Player's knob", async ({ app, desktop, page }) => {
  skipWithout([defineTool('Xvfb', 'xvfb')]);
  const readCutoffPosition = async () => Number(await getSlider(page, 'Cutoff').getAttribute('aria-valuenow'));
  await app.pairAndOpen('Calf Monosynth', desktop);
  const initialPosition = await readCutoffPosition();
  await openPane(page, 'Window');
  await dragMouse(page, await locateCalfCutoffKnob(page), { x: 0, y: -40 });

  await openPane(page, 'Play');
  await expect.poll(readCutoffPosition).toBeGreaterThan(initialPosition + 10);
});
