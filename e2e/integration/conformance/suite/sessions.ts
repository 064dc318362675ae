import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';

import { SAMPLE_RATE, type SessionDriver } from '@/dev/testing/host/sessionDriver';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { AUDIBLE_LEVEL, measureSettledRms, NOTE_ON_A4, PEDAL_DOWN, SILENT_LEVEL } from '../support/signals';

/** Each is longer than the protocol's 1 s. The later ones allow for a host whose timer is late under load. */
const REQUEST_PAUSES_MS = [1200, 2400, 4800];

export function defineSessionTests(fixture: Fixture): void {
  async function openWithHeldNote(): Promise<SessionDriver> {
    const session = await fixture.openSession();
    session.sendMidi(PEDAL_DOWN);
    session.sendMidi(NOTE_ON_A4);
    expect(await measureSettledRms(session)).toBeGreaterThan(AUDIBLE_LEVEL);
    return session;
  }

  async function resumeSession({ sessionId }: SessionDriver, { keepsNotes = false } = {}): Promise<SessionDriver> {
    return fixture.openSession({ sessionId, keepsNotes }, await fixture.player.openConnection());
  }

  it('answers open with loading, and then with the instance', async () => {
    const { connection, host } = fixture;
    const body = { pluginId: host.plugins.exactInstrumentId, sampleRate: SAMPLE_RATE };
    const sessionId = randomUUID();
    const onLoading = jest.fn();
    expect(await connection.request({ type: 'open', sessionId, body }, { onLoading })).toMatchObject({
      state: 'open',
      chain: {
        effects: [],
        instances: [{ instanceId: MAIN_INSTANCE_ID, pluginId: body.pluginId, presetIndex: -1 }],
        problems: [],
      },
    });
    expect(onLoading).toHaveBeenCalledTimes(1);
    await connection.request({ type: 'close', sessionId, body: {} });
  });

  it('refuses an unknown plugin, and leaves the session id free', async () => {
    const sessionId = randomUUID();
    await expect(fixture.openSession({ sessionId, pluginId: 'lv2:unknown' })).rejects.toMatchObject(
      matchError('plugin_not_found'),
    );
    expect((await fixture.openSession({ sessionId })).isResumed).toBe(false);
  });

  it('rejects a sample rate that is out of range by name', async () => {
    await expect(fixture.openSession({ sampleRate: 1 })).rejects.toMatchObject(
      matchError('invalid_message', /sampleRate/),
    );
  });

  it('forgets a closed session', async () => {
    const session = await fixture.openSession();
    expect(await session.sendRequest('close', {})).toEqual({ reason: 'requested' });
    await expect(session.sendRequest('close', {})).rejects.toMatchObject(matchError('session_not_found'));
  });

  it('resumes a detached session with its values', async () => {
    const session = await fixture.openSession();
    const { max } = session.getParameter('level');
    session.setParameter('level', max, Number.MAX_SAFE_INTEGER);
    await session.flushMessages();
    session.connection.close();
    const resumedSession = await resumeSession(session);
    expect(resumedSession.isResumed).toBe(true);
    expect(resumedSession.getParameter('level').value).toBe(max);
  });

  it('ignores the effects of an open that resumes', async () => {
    const { sessionId } = await fixture.openSession();
    expect((await fixture.openSession({ sessionId, effects: [fixture.createEffectSlot(1)] })).chain.effects).toEqual(
      [],
    );
  });

  it('refuses to resume at another sample rate', async () => {
    const { sessionId } = await fixture.openSession();
    const reply = fixture.openSession({ sessionId, sampleRate: 44_100 });
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', /sampleRate/));
  });

  it('releases keys and the pedal when a session is resumed', async () => {
    const session = await resumeSession(await openWithHeldNote());
    expect(await measureSettledRms(session)).toBeLessThan(SILENT_LEVEL);
  });

  it('keeps a held note when a session is resumed with keepsNotes', async () => {
    // Without a render request, no timeout can release the note.
    const session = await fixture.openSession();
    session.sendMidi(NOTE_ON_A4);
    await session.flushMessages();
    expect(await measureSettledRms(await resumeSession(session, { keepsNotes: true }))).toBeGreaterThan(AUDIBLE_LEVEL);
  });

  it('keeps playing a resumed session when its previous connection closes', async () => {
    const session = await resumeSession(await fixture.openSession());
    session.sendMidi(NOTE_ON_A4);
    await session.flushMessages();
    fixture.connection.close();
    expect(await measureSettledRms(session)).toBeGreaterThan(AUDIBLE_LEVEL);
  });

  it('releases keys and the pedal when render requests stop for 1 s', async () => {
    const session = await openWithHeldNote();
    let rms = Infinity;
    for (let index = 0; index < REQUEST_PAUSES_MS.length && rms >= SILENT_LEVEL; index++) {
      await sleep(REQUEST_PAUSES_MS[index]);
      rms = await measureSettledRms(session);
    }
    expect(rms).toBeLessThan(SILENT_LEVEL);
  });

  it('hides a session from another pairing, even one with the same device id', async () => {
    const { sessionId } = await fixture.openSession();
    const otherPlayer = await fixture.createOtherPlayer(fixture.player.identity.id);
    await otherPlayer.pairWithHost();
    const connection = await otherPlayer.openConnection();
    await expect(connection.request({ type: 'close', sessionId, body: {} })).rejects.toMatchObject(
      matchError('session_not_found'),
    );
    await expect(connection.openAudioSocket(sessionId)).rejects.toMatchObject(matchError('session_not_found'));
  });

  it('tells the player that the owner stopped its session', async () => {
    const session = await fixture.openSession();
    await fixture.host.stopSession(session.sessionId);
    expect(await session.waitForMessage('close')).toMatchObject({ id: 0, body: { reason: 'stopped_by_owner' } });
  });

  it('answers window_unavailable for a plugin without a window', async () => {
    const reply = (await fixture.openSession()).sendRequest('window', { instanceId: MAIN_INSTANCE_ID });
    await expect(reply).rejects.toMatchObject(matchError('window_unavailable'));
  });

  it('ignores window input while no window streams', async () => {
    const session = await fixture.openSession();
    session.sendNotification('window-frame', { sequence: 1 });
    session.sendNotification('window-pointer', { x: 1, y: 1, buttonMask: 0 });
    session.sendNotification('window-keyboard', { text: 'a' });
    expect(await session.sendRequest('window', {})).toEqual({});
    expect(session.hostMessages.items).toEqual([]);
  });
}
