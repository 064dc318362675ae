import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '@/dev/harness/paths';
import { measurePitch, measureRms, measureWindows } from '@/dev/testing/audioAnalysis';
import { defineTestPlugin, describeWithRequirements, SOX, WORKER } from '@/dev/testing/requirements';
import { readWithSox } from '@/dev/testing/sox';

const BUNDLE_NAMES = ['probe.lv2', 'gain.lv2'];
const BUNDLES = BUNDLE_NAMES.map((name) => defineTestPlugin(`lv2/${name}`));

describeWithRequirements('npm run test:smoke', [WORKER, SOX, ...BUNDLES], () => {
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), 'plughop-smoke-'));
    BUNDLES.forEach(({ path }, index) => symlinkSync(path, join(directory, BUNDLE_NAMES[index])));
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  async function runSmokeCommand(...commandArguments: string[]) {
    const outputFile = join(directory, 'note.wav');
    const env = { ...process.env, LV2_PATH: directory, VST3_PATH: directory, CLAP_PATH: directory };
    const allArguments = ['run', 'test:smoke', '--', `--output-file=${outputFile}`, ...commandArguments];
    await promisify(execFile)('npm', allArguments, { cwd: ROOT_DIRECTORY, env });
    return readWithSox(outputFile);
  }

  it('applies the preset, the effects and the parameters, and writes 2 s without a gap', async () => {
    const { left } = await runSmokeCommand(
      '--plugin-name=Test Probe',
      '--plugin-format=clap',
      '--midi-note=57',
      '--preset-index=1',
      '--effect-name=Test Gain',
      '--effect-name=Test Gain',
      '--set-parameter=Signal=cosine',
      '--set-parameter=gain=3,2',
    );
    // The preset's level, the note's velocity and the two gains.
    const expectedRms = 0.125 * (100 / 127) * 3.2 * 0.5 * Math.SQRT1_2;
    const rmsErrors = measureWindows(left.subarray(24_000), 2400, (window) =>
      Math.abs(measureRms(window) - expectedRms),
    );
    expect(left).toHaveLength(96_000);
    expect(measurePitch(left, 48_000)).toBeCloseTo(220, 1);
    expect(Math.max(...rmsErrors)).toBeLessThan(1e-4);
  });

  it("plays the phone's host over TCP", async () => {
    const { left } = await runSmokeCommand('--host-kind=phone', '--plugin-name=Plughop Synth', '--midi-note=69');
    expect(Math.abs(measurePitch(left, 48_000) - 440)).toBeLessThan(2);
  });

  it('exits with the reason for an unknown plugin', async () => {
    await expect(runSmokeCommand('--host-kind=phone', '--plugin-name=Theremin')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no plugin is named "Theremin"'),
    });
  });
});
