import { defineTestPlugin, describeWithRequirements, WORKER } from '@/dev/testing/requirements';
import { setUpServerSessions } from '@/dev/testing/serverSessions';
import { waitForSessionState } from '@/dev/testing/sessionListener';

const BUNDLES = ['faults', 'state', 'crash_on_restore', 'gain'].map((name) => defineTestPlugin(`lv2/${name}.lv2`));
const NOTE_ON_A4 = [0x90, 69, 127];

describeWithRequirements('recovery on the real server', [WORKER, ...BUNDLES], () => {
  const { getServer, openSession } = setUpServerSessions(BUNDLES);

  it.each([
    ['crashes', 0],
    ['hangs', 1],
  ])('restarts a plugin that %s, with its parameters and effects', async (_, faultNote) => {
    const { session, output, notices, findAddress, captureAudio } = await openSession('Test Faults');
    await session.addEffect('lv2:urn:plughop:test:gain');
    session.setParameter(findAddress('level'), 0.75);
    session.sendMidi([0x90, faultNote, 127]);
    while (notices.length === 0) {
      await session.waitUntilOpen();
      await output.captureSeconds(0.1);
    }

    await session.waitUntilOpen();
    session.sendMidi(NOTE_ON_A4);
    expect((await captureAudio()).at(-1)).toBe(0.375);
    expect(notices).toMatchObject([{ kind: 'plugin_restarted' }]);
  });

  it.each(['SIGTERM', 'SIGKILL'] as const)("restores a plugin's state after the server ends by %s", async (signal) => {
    const { session, notices, captureAudio } = await openSession('Test State');
    // The plugin scales its output by this controller, which no parameter holds.
    session.sendMidi([0xb0, 7, 32]);
    await captureAudio();
    await session.saveSnapshot('last');

    await Promise.all([getServer().stop(signal), waitForSessionState(session, 'reconnecting')]);
    await getServer().restart();
    await session.waitUntilOpen();
    session.sendMidi(NOTE_ON_A4);
    expect((await captureAudio()).at(-1)).toBeCloseTo((0.5 * 32) / 127, 6);
    expect(notices).toMatchObject([{ kind: 'host_restarted' }]);
  });

  it('stops restarting a plugin that crashes whenever its state is loaded, and keeps the state', async () => {
    const { session } = await openSession('Test Crash On Restore');
    const [{ stateHash }] = await session.saveSnapshot('last');
    await getServer().restart();
    await waitForSessionState(session, 'failed');
    expect(session.getStatus().error).toEqual({
      code: 'plugin_crashed',
      message: expect.stringMatching('keeps crashing'),
    });
    expect(session.getSounds()).toMatchObject([{ stateHash }]);
    // A host that had dropped the state would open the plugin without it.
    await expect(openSession('Test Crash On Restore', { sounds: session.getSounds() })).rejects.toThrow('crashed');
  });

  it('restores the parameters and says so when the state is missing', async () => {
    const [sound] = (await openSession('Test State')).session.getSounds();
    const sounds = [{ ...sound, values: { level: 0.25 }, stateHash: '0'.repeat(64) }];
    const { session, notices, captureAudio } = await openSession('Test State', { sounds });
    session.sendMidi(NOTE_ON_A4);
    expect((await captureAudio()).at(-1)).toBe(0.25);
    expect(notices).toMatchObject([{ kind: 'state_missing' }]);
  });
});
