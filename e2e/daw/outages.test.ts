import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { HostedSession } from '../../desktop/api/local';
import { PARAMETER_IDS, TestHost } from '../../dev/daw/testHost';
import { createWindowClient } from '../../dev/harness/desktopWindow';
import { measurePeak } from '../../dev/testing/audioAnalysis';
import { pollUntil } from '../../dev/testing/pollUntil';
import { ENDLESS_FRAME_COUNT, setUpStudio, setUpTestHost } from './fixtures';
import { createRamp, findDifference } from './samples';

describe('an outage', () => {
  const fixture = setUpTestHost('address');

  it.each(['host', 'laptop'] as const)(
    'of the %s that closes no socket delays no process call and no save',
    async (name) => {
      const blockFrameCount = 1024;
      const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'gain', { blockFrameCount });
      const state = await track.saveState();
      const { processId = NaN } = fixture.studio[name].process;

      process.kill(processId, 'SIGSTOP');
      try {
        // Three seconds of input fill the plugin's socket.
        await track.startRender('realTime', 3 * 48_000);
        expect((await track.saveState()).equals(state)).toBe(true);
        const { longestCallMs, blockedCallCount, allocationCount } = await track.finishRender();

        expect({ blockedCallCount, allocationCount }).toEqual({ blockedCallCount: 0, allocationCount: 0 });
        expect(longestCallMs).toBeLessThan(blockFrameCount / 48);
      } finally {
        process.kill(processId, 'SIGCONT');
      }
      await pollUntil(
        () => track.bounce(1, Float32Array.of(1)),
        ({ left }) => left[0] === 0.5,
      );
    },
  );

  it('ends by itself for 32 instances that were opened before the host started', async () => {
    const { studio, daw } = fixture;
    const { track: originalTrack } = await studio.openTestPlugin(daw, 'probe');
    await originalTrack.automateParameter(0, 0.25);
    await originalTrack.bounce(128);
    const state = await originalTrack.saveState();
    await originalTrack.remove();
    await studio.host.stop();
    const tracks = await Promise.all(Array.from({ length: 32 }, () => daw.addTrack('remote')));
    await Promise.all(tracks.map((track) => track.loadState(state)));
    await studio.waitForInstances(32, ({ status }) => status === 'Host device not found');

    await studio.host.restart();

    await studio.waitForInstances(32, (instance) => instance.state === 'open');
    expect(await Promise.all(tracks.map((track) => track.measureNoteLevel()))).toEqual(new Array(32).fill(0.25));
  });

  it('of the local server silences Remote, passes Effect through at its latency, and loses no edit', async () => {
    const { studio, daw } = fixture;
    const { track: remote } = await studio.openTestPlugin(daw, 'probe');
    const { track: effect } = await studio.openTestPlugin(daw, 'gain');
    const input = createRamp(1000);

    await studio.laptop.stop('SIGKILL');
    await Promise.all([remote, effect].map((track) => track.waitForStatus('Plughop is not running')));
    await remote.automateParameter(0, 0.25);
    const levelWithoutServer = await remote.measureNoteLevel();
    const { left } = await effect.bounce(input.length, input);
    await remote.loadState(await remote.saveState());
    await studio.restartLaptop();
    await remote.waitForStatus('Test Probe on Studio PC');

    expect(levelWithoutServer).toBe(0);
    expect(findDifference(left, input)).toBe(-1);
    expect(await remote.measureNoteLevel()).toBe(0.25);
  });

  it('of the host makes a bounce wait for it', async () => {
    const { studio, daw } = fixture;
    const { track } = await studio.openTestPlugin(daw, 'probe');
    await studio.host.stop();
    await track.waitForStatus('Host device not found');

    const [level] = await Promise.all([track.measureNoteLevel(), studio.host.restart()]);

    expect(level).toBe(0.5);
  });

  it('that outlasts a bounce’s timeout is reported', async () => {
    const { studio, daw } = fixture;
    const { track } = await studio.openTestPlugin(daw, 'probe');
    await studio.host.stop();
    await track.addNote(0);

    const { left } = await track.bounce(48_000);
    await studio.host.restart();

    expect(measurePeak(left)).toBe(0);
    await track.waitForStatus('The last bounce is missing sound');
  });

  it('through a crash of the plugin ends with the same sound', async () => {
    const { studio, daw } = fixture;
    const { track } = await studio.openTestPlugin(daw, 'faults');
    const crashingPitch = 0;
    await track.automateParameter(0, 0.25);
    await track.addNote(256, 300, crashingPitch);

    await track.startRender('realTime', ENDLESS_FRAME_COUNT);
    await studio.waitForInstances(1, ({ state, player }) => state === 'open' && player?.openCount !== 1);
    await track.finishRender({ stopsEarly: true });

    expect(await track.measureNoteLevel()).toBe(0.25);
  });
});

describe('the host’s session', () => {
  const fixture = setUpTestHost('address');

  it('closes when the plugin is removed', async () => {
    const hostClient = await createWindowClient(fixture.studio.host);
    const listSessions = (): Promise<HostedSession[]> => hostClient.sendRequest('GET', { url: '/local/v1/sessions' });
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    expect(await listSessions()).toMatchObject([{ playerName: 'Laptop', pluginName: 'Test Probe' }]);

    await track.remove();

    await pollUntil(listSessions, (sessions) => sessions.length === 0);
  });

  it('stays closed after the host’s owner has stopped it, until the producer tries again', async () => {
    const hostClient = await createWindowClient(fixture.studio.host);
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    const sessions: HostedSession[] = await hostClient.sendRequest('GET', { url: '/local/v1/sessions' });

    await hostClient.sendRequest('DELETE', { url: `/local/v1/sessions/${sessions[0].id}` });
    await track.waitForStatus('Stopped on Studio PC');
    const stoppedLevel = await track.measureNoteLevel();
    await fixture.studio.chooseTestPlugin(id, 'probe');

    expect([stoppedLevel, await track.measureNoteLevel()]).toEqual([0, 0.5]);
  });
});

describe('Open Plughop', () => {
  const fixture = setUpStudio();

  it.each([
    ['opens the window on its instance', 'xdg-open', 'No plugin chosen', /^http:.*\?dawInstance=[\w-]+#ticket=/],
    ['starts a server that is not running', 'plughop', 'Plughop is not running', /^open-ui --data-directory \//],
  ])('%s', async (_, programName, status, expectedArguments) => {
    const { laptop } = fixture.studio;
    const logPath = join(laptop.scratchDirectory, `${programName}.log`);
    writeFileSync(join(laptop.scratchDirectory, programName), `#!/bin/sh\necho "$@" > ${logPath}\n`, { mode: 0o755 });
    laptop.environment.PATH = [laptop.scratchDirectory, process.env.PATH].join(delimiter);
    await (programName === 'plughop' ? laptop.stop() : fixture.studio.restartLaptop());
    const daw = new TestHost('address', laptop);
    const track = await daw.addTrack('remote');
    await track.waitForStatus(status);

    await track.automateParameter(PARAMETER_IDS.openWindow, 1);
    await track.bounce(1);

    const log = await pollUntil(
      () => (existsSync(logPath) ? readFileSync(logPath, 'utf8') : ''),
      (text) => text !== '',
    );
    await daw.close();
    expect(log).toMatch(expectedArguments);
  });
});
