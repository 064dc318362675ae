import { type ControlsDriver, openControlsDriver } from '@/dev/testing/controlsDriver';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { collectNotices, waitForSessionState } from '@/dev/testing/sessionListener';
import { TestPeer } from '@/dev/testPeer/testPeer';
import { PeerError, type PeerErrorCode } from '@lib/network/peerError';

const GATED_EFFECT_ID = 'vst3:Vintage Chamber';
const ECHO_ID = 'vst3:Reel Echo';

describe('a stored effect that the host cannot load', () => {
  let peer: TestPeer;
  let openPlugin: () => Promise<ControlsDriver>;

  beforeEach(async () => {
    const recordStore = createMemoryRecordStore();
    peer = new TestPeer({ latencyMs: 0, helperPresent: true });
    openPlugin = () => openControlsDriver(peer, peer.getPluginList().plugins[0], { recordStore });
    const { controls, setValue } = await openPlugin();
    setValue('mix', 77, await controls.session.addEffect(GATED_EFFECT_ID));
    await controls.session.addEffect(ECHO_ID);
    await controls.close();
  });
  afterEach(() => peer.close());

  async function reopenWithHelper() {
    peer.updateDevice({ helperPresent: true });
    const { controls, getValue } = await openPlugin();
    await controls.close();
    return { getValue, effectIds: controls.session.getStatus().effects.map(({ pluginId }) => pluginId) };
  }

  it('returns with its position and values after the rest of the sound was edited', async () => {
    peer.updateDevice({ helperPresent: false });
    const { controls, setValue } = await openPlugin();
    setValue('cutoff', 333);
    await controls.close();

    const { effectIds, getValue } = await reopenWithHelper();

    expect(effectIds).toEqual([GATED_EFFECT_ID, ECHO_ID]);
    expect([getValue('cutoff'), getValue('mix', 1)]).toEqual([333, 77]);
  });

  it('returns after the host restarted without it during play', async () => {
    const { controls, setValue } = await openPlugin();
    peer.updateDevice({ helperPresent: false });
    peer.host.close();
    await waitForSessionState(controls.session, 'reconnecting');
    await waitForSessionState(controls.session, 'open');
    setValue('cutoff', 333);
    await controls.close();

    expect((await reopenWithHelper()).effectIds).toEqual([GATED_EFFECT_ID, ECHO_ID]);
  });

  it('is forgotten when the user adds another effect', async () => {
    peer.updateDevice({ helperPresent: false });
    const { controls } = await openPlugin();
    await controls.session.addEffect(ECHO_ID);
    await controls.close();

    expect((await reopenWithHelper()).effectIds).toEqual([ECHO_ID, ECHO_ID]);
  });
});

describe('an autosave that the host refuses', () => {
  let peer: TestPeer;

  beforeEach(() => {
    peer = new TestPeer({ latencyMs: 0 });
  });
  afterEach(() => peer.close());

  /** Edits and saves the sound once per element of `errorCodes`. The host accepts a save whose code is undefined. */
  async function runAutosaves(errorCodes: (PeerErrorCode | undefined)[]) {
    const recordStore = createMemoryRecordStore();
    const openPlugin = () => openControlsDriver(peer, peer.getPluginList().plugins[0], { recordStore });
    const { controls, setValue } = await openPlugin();
    const notices = collectNotices(controls.session);
    const request = jest.spyOn(await peer.connect(), 'request');
    for (const [index, code] of errorCodes.entries()) {
      if (code !== undefined) {
        request.mockRejectedValueOnce(new PeerError(code, 'the save is refused'));
      }
      setValue('cutoff', 333 + index);
      await controls.flush();
    }
    await controls.close();
    return { notices, openPlugin };
  }

  it('is reported once for a series of refusals', async () => {
    const { notices } = await runAutosaves(['limit_exceeded', 'limit_exceeded']);
    expect(notices).toMatchObject([{ kind: 'save_failed' }]);
  });

  it('is reported again after a save that succeeded', async () => {
    const { notices } = await runAutosaves(['storage_unavailable', undefined, 'plugin_failed']);
    expect(notices).toMatchObject([{ kind: 'save_failed' }, { kind: 'save_failed' }]);
  });

  it('is not reported if a reconnect would repair it', async () => {
    expect((await runAutosaves(['connection_closed'])).notices).toEqual([]);
  });

  it('still stores the parameter values', async () => {
    const { openPlugin } = await runAutosaves(['limit_exceeded']);
    const { controls, getValue } = await openPlugin();
    await controls.close();
    expect(getValue('cutoff')).toBe(333);
  });
});
