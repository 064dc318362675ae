import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { startPulseAudio } from '../../dev/harness/pulseAudio';
import { measurePeak } from '../../dev/testing/audioAnalysis';
import { defineTool, PULSEAUDIO } from '../../dev/testing/requirements';
import { AUDIBLE_PEAK } from '../app/support/appDriver';
import { skipWithout } from '../app/support/fixtures';
import { A3_KEY, expect, test as windowTest } from './fixtures';
import { WindowDriver } from './windowDriver';

const PAREC = defineTool('parec', 'pulseaudio-utils');

const test = windowTest.extend<{ soundSystem: void }>({
  /** Gives the server a private PulseAudio with the outputs Speakers, which is the default, and Interface. */
  soundSystem: [
    async ({ laptop }, provide) => {
      skipWithout([PULSEAUDIO, PAREC]);
      const socketPath = join(laptop.scratchDirectory, 'pulse.socket');
      Object.assign(laptop.environment, { PULSE_SERVER: `unix:${socketPath}`, DBUS_SESSION_BUS_ADDRESS: 'disabled:' });
      const daemon = await startPulseAudio(socketPath, ['Speakers', 'Interface'], laptop.environment);
      await laptop.restart();
      await provide();
      await daemon.stop();
    },
    { auto: true },
  ],
});

test('There plays on the output that Settings names', async ({ laptop, page }) => {
  const app = await WindowDriver.open(page, laptop);
  await app.openTab('Settings');
  await app.getButton(/^Sound output/).click();
  await page
    .getByRole('dialog', { name: 'Sound output for “There”' })
    .getByRole('radio', { name: 'Interface' })
    .click();
  await expect(app.getButton(/^Sound output.*Interface$/)).toBeVisible();
  await app.openInstrument('MDA ePiano');
  await page.getByText('There', { exact: true }).click();

  let peak = 0;
  const recorder = spawn(PAREC.path, ['--device=Interface.monitor', '--format=u8', '--latency-msec=50'], {
    env: laptop.environment,
  });
  recorder.stdout.on('data', (bytes: Buffer) => {
    peak = Math.max(peak, measurePeak(Float32Array.from(bytes, (byte) => byte / 128 - 1)));
  });

  await expect
    .poll(() => page.keyboard.press(A3_KEY, { delay: 200 }).then(() => peak))
    .toBeGreaterThan(AUDIBLE_PEAK)
    .finally(() => recorder.kill());
});
