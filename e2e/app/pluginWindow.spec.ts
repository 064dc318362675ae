import { CALF_MONOSYNTH_WINDOW } from '../../dev/testing/calfWindow';
import { defineTool } from '../../dev/testing/requirements';
import { expect, skipWithout, test } from './support/fixtures';
import { dragMouse, getBounds, getSlider, openPane } from './support/playerSteps';

test("dragging a knob in the plugin's own window turns the Player's knob", async ({ app, desktop, page }) => {
  skipWithout([defineTool('Xvfb', 'xvfb')]);
  const { width, cutoffKnob } = CALF_MONOSYNTH_WINDOW;
  const readCutoffPosition = async () => Number(await getSlider(page, 'Cutoff').getAttribute('aria-valuenow'));
  await app.pairAndOpen('Calf Monosynth', desktop);
  const initialPosition = await readCutoffPosition();
  await openPane(page, 'Window');
  const picture = await getBounds(page.getByRole('img', { name: 'Window of Calf Monosynth' }));
  const scale = picture.width / width;

  await dragMouse(page, { x: picture.x + cutoffKnob.x * scale, y: picture.y + cutoffKnob.y * scale }, { x: 0, y: -40 });

  await openPane(page, 'Play');
  await expect.poll(readCutoffPosition).toBeGreaterThan(initialPosition + 10);
});
