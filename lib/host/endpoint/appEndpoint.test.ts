import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import { openSynthSession, pairApps, runUntilSettled, SESSION_ID, startApp } from '@/dev/testing/network/simulation';
import { DEFAULT_PORT } from '@lib/constants/protocol';
import { HostApi } from '@lib/network/http/hostApi';

let network: MemoryNetwork;

async function startSession() {
  const tablet = await startApp(network.addDevice(), 'Tablet');
  const phone = await startApp(network.addDevice(), 'Phone');
  const connection = await (await pairApps(phone, tablet)).connect();
  await openSynthSession(connection);
  return { tablet, phone, connection };
}

beforeEach(() => {
  jest.useFakeTimers();
  network = new MemoryNetwork();
});
afterEach(() => jest.clearAllTimers());

it('announces its id, version and port', async () => {
  const device = network.addDevice();
  const announce = jest.spyOn(device.platform.discovery, 'announce');

  const { id } = (await startApp(device, 'Tablet')).identity;

  expect(announce).toHaveBeenCalledWith({ name: `plughop-${id}`, port: DEFAULT_PORT, txt: { id, version: '1' } });
});

describe('when the default port is in use', () => {
  async function startTablet() {
    const device = network.addDevice();
    await device.platform.tcp.listen(DEFAULT_PORT, jest.fn());
    const tablet = await startApp(device, 'Tablet');
    await jest.advanceTimersByTimeAsync(1000);
    return tablet;
  }

  it('listens on a free port', async () => {
    expect((await startTablet()).endpoint.getState().port).toBeGreaterThan(DEFAULT_PORT);
  });

  it('keeps that port when the app returns from the background', async () => {
    const tablet = await startTablet();
    const { port } = tablet.endpoint.getState();
    await tablet.resume();
    expect(tablet.endpoint.getState().addresses).toMatchObject([{ address: tablet.device.getAddress(), port }]);
  });
});

it('keeps its port if the system releases it late', async () => {
  const tablet = await startApp(network.addDevice(), 'Tablet');
  jest.spyOn(tablet.device.platform.tcp, 'listen').mockRejectedValueOnce(new Error('address in use'));

  await runUntilSettled(tablet.resume());

  expect(tablet.endpoint.getState().port).toBe(DEFAULT_PORT);
});

it('reports why it is not listening, and recovers when the app returns', async () => {
  const device = network.addDevice();
  const listen = jest.spyOn(device.platform.tcp, 'listen').mockRejectedValue(new Error('no sockets'));
  const tablet = await startApp(device, 'Tablet');
  await jest.advanceTimersByTimeAsync(1000);
  expect(tablet.endpoint.getState()).toMatchObject({ port: undefined, error: 'no sockets' });

  listen.mockRestore();
  await tablet.resume();

  expect(tablet.endpoint.getState()).toMatchObject({ port: DEFAULT_PORT, error: undefined });
});

it('keeps open sockets when the app returns from the background', async () => {
  const { tablet, connection } = await startSession();

  await tablet.resume();

  expect(await runUntilSettled(connection.request({ type: 'ping', body: {} }))).toEqual({});
});

it('refuses a source outside its subnets', async () => {
  const device = network.addDevice();
  device.platform.networkStatus = {
    getState: async () => ({ isConnected: true, interfaces: [] }),
    subscribe: () => () => undefined,
  };
  await startApp(device, 'Tablet');
  const target = { address: device.getAddress(), port: DEFAULT_PORT };

  const request = new HostApi(network.addDevice().platform.httpTransport, target).listPlugins();

  await expect(runUntilSettled(request)).rejects.toMatchObject({ code: 'forbidden' });
});

it('tells a player that it was unpaired, and ends its session', async () => {
  const { tablet, phone, connection } = await startSession();
  const onMessage = jest.fn();
  connection.subscribe(onMessage);

  await tablet.endpoint.unpairPlayer(phone.identity.id);
  await jest.advanceTimersByTimeAsync(100);

  expect(onMessage).toHaveBeenCalledWith(expect.objectContaining({ type: 'close', body: { reason: 'unpaired' } }));
  expect(tablet.host.listSessions()).toEqual([]);
});

it('detaches the session of a player that was silent for 8 s', async () => {
  const { tablet } = await startSession();

  network.wifi.setState('silent');
  await jest.advanceTimersByTimeAsync(8000);

  expect(tablet.host.listSessions()).toMatchObject([{ isConnected: false }]);
});

it("refuses an audio socket for another player's session", async () => {
  const { tablet } = await startSession();
  const otherPeer = await pairApps(await startApp(network.addDevice(), 'Other phone'), tablet);

  const audioSocket = (await otherPeer.connect()).openAudioSocket(SESSION_ID);

  await expect(runUntilSettled(audioSocket)).rejects.toMatchObject({ code: 'session_not_found' });
});
