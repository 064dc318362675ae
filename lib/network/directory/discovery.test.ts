import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import { pairApps, runUntilSettled, type SimulatedApp, startApp, waitForPeer } from '@/dev/testing/network/simulation';
import { DEFAULT_PORT } from '@lib/constants/protocol';

import type { Device } from '../peer';

let network: MemoryNetwork;

function listDevices(app: SimulatedApp): Device[] {
  return app.directory.getState().peers.map((peer) => peer.getDevice());
}

beforeEach(() => {
  jest.useFakeTimers();
  network = new MemoryNetwork();
});
afterEach(() => jest.clearAllTimers());

describe('discovery', () => {
  it('lists a host within 1 s, whichever device starts first', async () => {
    const first = await startApp(network.addDevice(), 'First');
    await jest.advanceTimersByTimeAsync(5000);
    const second = await startApp(network.addDevice(), 'Second');
    await jest.advanceTimersByTimeAsync(1000);

    expect(listDevices(first)).toMatchObject([{ name: 'Second', status: 'found', link: 'wifi', isPaired: false }]);
    expect(listDevices(second)).toMatchObject([{ name: 'First', status: 'found' }]);
  });

  it('lists the plugins of an unpaired host', async () => {
    const tablet = await startApp(network.addDevice(), 'Tablet');
    const peer = await waitForPeer(await startApp(network.addDevice(), 'Phone'), tablet);
    await jest.advanceTimersByTimeAsync(100);

    expect(peer.getPluginList()).toEqual(tablet.host.getPluginList());
  });

  it('shows a device with two addresses as one row, on its cable', async () => {
    await startApp(network.addDevice([network.wifi, network.cable]), 'Tablet');
    const phone = await startApp(network.addDevice([network.wifi, network.cable]), 'Phone');
    await jest.advanceTimersByTimeAsync(100);

    expect(listDevices(phone)).toMatchObject([{ link: 'cable' }]);
  });

  it('keeps one row for a host that restarts on another port', async () => {
    const tablet = await startApp(network.addDevice(), 'Tablet');
    const phone = await startApp(network.addDevice(), 'Phone');
    await pairApps(phone, tablet);

    await tablet.close();
    await startApp(tablet.device, 'Tablet', { port: 5000 });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listDevices(phone)).toMatchObject([{ port: 5000, status: 'connected' }]);
  });

  it('shows no row for a service that does not answer, and keeps trying it', async () => {
    const device = network.addDevice();
    await device.platform.discovery.announce({ name: 'early', port: DEFAULT_PORT, txt: {} });
    const phone = await startApp(network.addDevice(), 'Phone');
    await jest.advanceTimersByTimeAsync(5000);
    expect(listDevices(phone)).toEqual([]);

    jest.spyOn(device.platform.discovery, 'announce').mockResolvedValue(async () => undefined);
    await startApp(device, 'Tablet');
    await jest.advanceTimersByTimeAsync(2100);
    expect(listDevices(phone)).toMatchObject([{ name: 'Tablet' }]);
  });

  it('removes the row of an unpaired device that stays away', async () => {
    const tablet = await startApp(network.addDevice(), 'Tablet');
    const phone = await startApp(network.addDevice(), 'Phone');
    await waitForPeer(phone, tablet);

    await tablet.close();
    await jest.advanceTimersByTimeAsync(35_000);

    expect(listDevices(phone)).toEqual([]);
  });

  it('reaches a paired device at its remembered address without multicast', async () => {
    const tablet = await startApp(network.addDevice(), 'Tablet');
    const phone = await startApp(network.addDevice(), 'Phone');
    await pairApps(phone, tablet);
    await phone.close();

    network.wifi.hasMulticast = false;
    const restartedPhone = await startApp(phone.device, 'Phone');
    await jest.advanceTimersByTimeAsync(100);

    expect(listDevices(restartedPhone)).toMatchObject([{ name: 'Tablet', status: 'connected' }]);
  });

  it('never contacts a listed address that is not on one of its links', async () => {
    const tablet = await startApp(network.addDevice([network.wifi, network.cable]), 'Tablet');
    const phone = await startApp(network.addDevice([network.wifi]), 'Phone');
    await pairApps(phone, tablet);
    await jest.advanceTimersByTimeAsync(5000);

    expect([...phone.device.contactedAddresses]).toEqual([tablet.device.getAddress(network.wifi)]);
  });
});

describe('a typed address', () => {
  let tablet: SimulatedApp;
  let phone: SimulatedApp;

  beforeEach(async () => {
    network.wifi.hasMulticast = false;
    tablet = await startApp(network.addDevice(), 'Tablet');
    phone = await startApp(network.addDevice(), 'Phone');
  });

  it('is remembered across a restart', async () => {
    await runUntilSettled(phone.directory.addPeerByAddress(tablet.device.getAddress()));
    await phone.close();

    const restartedPhone = await startApp(phone.device, 'Phone');
    await jest.advanceTimersByTimeAsync(100);

    expect(listDevices(restartedPhone)).toMatchObject([{ name: 'Tablet', status: 'found' }]);
  });

  it('lets the host find the player in return, once they are paired', async () => {
    await runUntilSettled(phone.directory.addPeerByAddress(tablet.device.getAddress()));
    await pairApps(phone, tablet);
    await jest.advanceTimersByTimeAsync(100);

    expect(listDevices(tablet)).toMatchObject([{ name: 'Phone', status: 'found', isPaired: false }]);
  });

  it('is removed by Forget', async () => {
    await runUntilSettled(phone.directory.addPeerByAddress(tablet.device.getAddress()));
    await phone.directory.forgetDevice(tablet.identity.id);

    expect(listDevices(phone)).toEqual([]);
    expect(listDevices(await startApp(phone.device, 'Phone'))).toEqual([]);
  });

  it('adds no row if nothing answers', async () => {
    const addition = phone.directory.addPeerByAddress(`${tablet.device.getAddress()}:9`);

    await expect(runUntilSettled(addition)).rejects.toMatchObject({ code: 'unreachable' });
    expect(listDevices(phone)).toEqual([]);
  });

  it('is refused without a packet if it is not on a local link', async () => {
    await expect(phone.directory.addPeerByAddress('192.0.2.1')).rejects.toMatchObject({ code: 'invalid_address' });
    expect(phone.device.contactedAddresses.size).toBe(0);
  });

  it("is refused if it is this device's own", async () => {
    const addition = phone.directory.addPeerByAddress(phone.device.getAddress());

    await expect(runUntilSettled(addition)).rejects.toThrow('own address');
  });
});

describe('the directory state', () => {
  it('is offline while no link is up', async () => {
    const phone = await startApp(network.addDevice(), 'Phone');
    expect(phone.directory.getState().isOffline).toBe(false);

    network.wifi.setState('down');
    expect(phone.directory.getState().isOffline).toBe(true);
  });

  it('finds devices once a denied permission was granted', async () => {
    await startApp(network.addDevice(), 'Tablet');
    const device = network.addDevice();
    device.localNetworkAccess = 'denied';
    const phone = await startApp(device, 'Phone');
    expect(phone.directory.getState().localNetworkAccess).toBe('denied');

    device.localNetworkAccess = 'granted';
    await phone.resume();
    await jest.advanceTimersByTimeAsync(100);

    expect(phone.directory.getState()).toMatchObject({ localNetworkAccess: 'granted', peers: { length: 1 } });
  });
});
