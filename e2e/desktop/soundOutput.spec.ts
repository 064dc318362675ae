import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { measurePeak } from '../../dev/testing/audioAnalysis';
import { defineTool, PULSEAUDIO } from '../../dev/testing/requirements';
import { AUDIBLE_PEAK } from '../app/support/appDriver';
import { skipWithout } from '../app/support/fixtures';
import { A3_KEY, expect, test as windowTest, WindowDriver } from './fixtures';

const PAREC = defineTool('parec', 'pulseaudio-utils');

const test = windowTest.extend<{ soundSystem: void }>({
  /** Gives the server a private PulseAudio with the outputs Speakers, which is the default, and Interface. */
  soundSystem: [
    async ({ laptop }, provide) => {
      skipWithout([PULSEAUDIO, PAREC]);
      const socketPath = join(laptop.scratchDirectory, 'pulse.socket');
      Object.assign(laptop.environment, { PULSE_SERVER: `unix:${socketPath}`, DBUS_SESSION_BUS_ADDRESS: 'disabled:' });
      const daemonArguments = [
        ...['-n', '--daemonize=no', '--exit-idle-time=-1', '--disable-shm=yes', '--use-pid-file=no', '--realtime=no'],
        ...['Speakers', 'Interface'].map(
          (name) => `--load=module-null-sink sink_name=${name} sink_properties=device.description=${name}`,
        ),
        `--load=module-native-protocol-unix auth-anonymous=1 socket=${socketPath}`,
      ];
      const daemon = spawn(PULSEAUDIO.path, daemonArguments, { env: laptop.environment, stdio: 'ignore' });
      await expect.poll(() => existsSync(socketPath)).toBe(true);
      await laptop.restart();
      await provide();
      daemon.kill();
    },
    { auto: true },
  ],
});

test('There plays on the output that Settings names', async ({ laptop, page }) => {
  const app = await WindowDriver.open(page, laptop);
  await app.openTab('Settings');
  await app.getButton(/^Sound output/).click();
  await page.getByRole('radio', { name: 'Interface' }).click();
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
