import { expect, test } from './support/fixtures';

test('an open sheet stays on screen when a tablet is rotated', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.getButton('Try it alone').click();
  await expect(app.getButton('Start playing')).toBeInViewport();

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect.poll(async () => (await page.getByLabel('Close sheet').boundingBox())?.height).toBeLessThan(1180);
  await expect(app.getButton('Start playing')).toBeInViewport({ ratio: 1 });
});
