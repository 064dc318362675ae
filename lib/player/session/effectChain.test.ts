import { closeTestPeerSessions, openTestPeerSession } from '@/dev/testing/testPeerSessions';

const ECHO_ID = 'vst3:Reel Echo';
const REVERB_ID = 'vst3:Cathedral Reverb';

afterEach(closeTestPeerSessions);

async function openChain(...pluginIds: string[]) {
  const testSession = await openTestPeerSession();
  const { session } = testSession;
  const instanceIds = await Promise.all(pluginIds.map((pluginId) => session.addEffect(pluginId)));
  const getEffectNames = () =>
    session
      .getStatus()
      .instances.slice(1)
      .map(({ name }) => name);
  return { ...testSession, instanceIds, getEffectNames };
}

it('keeps every effect that is added at the same time, in order', async () => {
  const { getEffectNames } = await openChain(ECHO_ID, REVERB_ID);
  expect(getEffectNames()).toEqual(['Reel Echo', 'Cathedral Reverb']);
});

it('refuses a fifth effect', async () => {
  const { session } = await openChain(ECHO_ID, ECHO_ID, ECHO_ID, ECHO_ID);
  await expect(session.addEffect(ECHO_ID)).rejects.toThrow('4 effects in use');
});

it('leaves the chain unchanged when the host cannot load an effect', async () => {
  const { session, getEffectNames } = await openChain(ECHO_ID);
  await expect(session.addEffect('vst3:Vintage Chamber')).rejects.toThrow('Install the desktop helper');
  expect(getEffectNames()).toEqual(['Reel Echo']);
});

it('moves an effect', async () => {
  const { session, instanceIds, getEffectNames } = await openChain(ECHO_ID, REVERB_ID);
  await session.moveEffect(instanceIds[1], 0);
  expect(getEffectNames()).toEqual(['Cathedral Reverb', 'Reel Echo']);
});

it('undoes a removal with the position, bypass and sound', async () => {
  const { session, instanceIds, findAddress, readHostValue } = await openChain(ECHO_ID, REVERB_ID);
  const [instanceId] = instanceIds;
  session.setParameter(findAddress('feedback', instanceId), 12);
  await session.setEffectBypass(instanceId, true);
  await session.restoreEffect(await session.removeEffect(instanceId));
  expect(session.getStatus().effects[0]).toEqual({ instanceId, pluginId: ECHO_ID, bypass: true });
  expect(await readHostValue('feedback', instanceId)).toBe(12);
});

it('undoes a removal after another effect was added', async () => {
  const { session, instanceIds, getEffectNames } = await openChain(ECHO_ID);
  const removedEffect = await session.removeEffect(instanceIds[0]);
  await session.addEffect(REVERB_ID);
  await session.restoreEffect(removedEffect);
  expect(getEffectNames()).toEqual(['Reel Echo', 'Cathedral Reverb']);
});

it('restores an effect once however often undo is tapped', async () => {
  const { session, instanceIds, getEffectNames } = await openChain(ECHO_ID);
  const removedEffect = await session.removeEffect(instanceIds[0]);
  await Promise.all([session.restoreEffect(removedEffect), session.restoreEffect(removedEffect)]);
  expect(getEffectNames()).toEqual(['Reel Echo']);
});

it('refuses to edit an effect that is gone', async () => {
  const { session } = await openChain();
  await expect(session.setEffectBypass(7, true)).rejects.toThrow('no longer in the chain');
});

it("keeps an instrument's edit that shares a message with an effect that is being removed", async () => {
  const { session, peer, instanceIds, findAddress, readHostValue, notices } = await openChain(ECHO_ID);
  const changes = [findAddress('feedback', instanceIds[0]), findAddress('cutoff')].map((address) => ({
    ...address,
    value: 43,
  }));
  const connection = peer.getConnection()!;
  const request = connection.request.bind(connection);
  jest.spyOn(connection, 'request').mockImplementation((message) => {
    const reply = request(message);
    if (message.type === 'effects') {
      session.setParameters(changes);
    }
    return reply;
  });

  await session.removeEffect(instanceIds[0]);

  expect(await readHostValue('cutoff')).toBe(43);
  expect(notices).toEqual([]);
});
