import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

test('one phone pairs with another by its banner, and plays it until the owner stops it', async ({
  app,
  page,
  browser,
}) => {
  const hostPage = await browser.newPage();
  await hostPage.goto(page.url());
  const hostApp = new AppDriver(hostPage);
  await app.getButton(/^Preview phone/).click();

  await app.pairAndOpen('Plughop Synth', { takePairingCode: () => hostPage.getByText(/^\d{3} \d{3}$/).innerText() });
  await app.pressKey('A3');
  await app.waitForSound();

  await hostApp.getButton('Stop Preview phone').click();
  await hostApp.getButton('Stop playing').click();
  await expect.poll(() => app.measureSoundPeak()).toBe(0);
  await hostPage.close();
});
