import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import {
  openSynthSession,
  pairApps,
  runUntilSettled,
  type SimulatedApp,
  startApp,
  waitForPeer,
} from '@/dev/testing/network/simulation';
import { waitForValue } from '@/dev/testing/network/waitForValue';

import { LocalDevice } from '../localDevice';
import type { Peer } from '../peer';

let network: MemoryNetwork;
let tablet: SimulatedApp;
let phone: SimulatedApp;
let peer: Peer;
/** The link of each connection that the peer reported, or `none`. */
let reportedLinks: string[];

async function plugInCable(): Promise<void> {
  network.cable.setState('up');
  await runUntilSettled(waitForValue(peer, () => peer.getDevice().link === 'cable'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  network = new MemoryNetwork();
  network.wifi.roundTripMs = 10;
  network.cable.setState('down');
  network.cable.hasMulticast = false;
  tablet = await startApp(network.addDevice([network.wifi, network.cable]), 'Tablet');
  phone = await startApp(network.addDevice([network.wifi, network.cable]), 'Phone');
  peer = await pairApps(phone, tablet);
  await jest.advanceTimersByTimeAsync(100);
  reportedLinks = [];
  peer.subscribeToConnection((connection) => reportedLinks.push(connection?.link ?? 'none'));
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('pings', () => {
  it('give the latency, which one slow ping does not move', async () => {
    await jest.advanceTimersByTimeAsync(8500);
    network.wifi.roundTripMs = 200;
    await jest.advanceTimersByTimeAsync(2000);

    expect(peer.getDevice().latencyMs).toBe(10);
  });

  it('mark the device lost after the third miss', async () => {
    network.wifi.setState('silent');
    await jest.advanceTimersByTimeAsync(7000);
    expect(peer.getDevice().status).toBe('connected');

    await jest.advanceTimersByTimeAsync(1000);
    expect(peer.getDevice().status).toBe('lost');
    expect(reportedLinks).toEqual(['none']);
  });

  it('keep an idle connection open without a change event', async () => {
    const onChange = jest.fn();
    phone.directory.subscribe(onChange);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('handover', () => {
  it('finds and prefers a cable that is plugged in later, without multicast on it', async () => {
    network.cable.setState('up');
    await jest.advanceTimersByTimeAsync(1000);

    expect(reportedLinks).toEqual(['cable']);
  });

  it('keeps the previous connection open while its sessions move', async () => {
    const wifiConnection = await peer.connect();
    await openSynthSession(wifiConnection);
    await plugInCable();

    expect(tablet.host.listSessions()).toMatchObject([{ isConnected: true }]);
    expect(await openSynthSession(await peer.connect())).toBe(true);
  });

  it('closes the previous connection afterwards', async () => {
    const wifiConnection = await peer.connect();
    await plugInCable();
    await jest.advanceTimersByTimeAsync(3000);

    await expect(wifiConnection.request({ type: 'ping', body: {} })).rejects.toMatchObject({
      code: 'connection_closed',
    });
  });

  it('moves to Wi-Fi within 300 ms of a stall on the cable', async () => {
    await plugInCable();
    network.cable.setState('silent');
    peer.reportStall();
    await jest.advanceTimersByTimeAsync(300);

    expect(reportedLinks).toEqual(['cable', 'wifi']);
  });

  it('moves to Wi-Fi when the cable is unplugged while nothing plays', async () => {
    await plugInCable();
    network.cable.setState('down');
    await jest.advanceTimersByTimeAsync(1000);

    expect(reportedLinks).toEqual(['cable', 'wifi']);
  });

  it('keeps a working connection after a false stall report', async () => {
    await plugInCable();
    peer.reportStall();
    await jest.advanceTimersByTimeAsync(3000);

    expect(reportedLinks).toEqual(['cable']);
  });

  it('keeps a connection that is only slow', async () => {
    network.wifi.roundTripMs = 400;
    peer.reportStall();
    await jest.advanceTimersByTimeAsync(5000);

    expect(reportedLinks).toEqual([]);
  });

  it('follows the preferred link in both directions', async () => {
    await plugInCable();
    phone.directory.setPreferredLink('wifi');
    await jest.advanceTimersByTimeAsync(5000);
    phone.directory.setPreferredLink('auto');
    await jest.advanceTimersByTimeAsync(1000);

    expect(reportedLinks).toEqual(['cable', 'wifi', 'cable']);
  });
});

describe('reconnection', () => {
  it.each([1100, 4300, 12_000, 29_000])('takes under 500 ms after an outage of %i ms', async (outageMs) => {
    network.wifi.setState('silent');
    peer.reportStall();
    await jest.advanceTimersByTimeAsync(outageMs);
    network.wifi.setState('up');
    await jest.advanceTimersByTimeAsync(500);

    expect(reportedLinks.at(-1)).toBe('wifi');
  });

  it.each([
    ['replaces the connection if audio is still stalled', true, ['wifi']],
    ['keeps the connection if audio has recovered too', false, []],
  ])('%s after a late ping', async (_, isAudioStalled, expectedLinks) => {
    network.wifi.roundTripMs = 3000;
    peer.reportStall();
    await jest.advanceTimersByTimeAsync(1490);
    network.wifi.roundTripMs = 10;
    await jest.advanceTimersByTimeAsync(250);

    if (isAudioStalled) {
      peer.reportStall();
    }
    await jest.advanceTimersByTimeAsync(500);

    expect(reportedLinks).toEqual(expectedLinks);
  });

  it('follows a host that restarts', async () => {
    network.wifi.hasMulticast = false;
    await tablet.close();
    await jest.advanceTimersByTimeAsync(3000);
    await startApp(tablet.device, 'Tablet');
    await jest.advanceTimersByTimeAsync(500);

    expect(reportedLinks).toEqual(['none', 'wifi']);
  });

  it('rejects connect with unreachable while the host is away', async () => {
    await tablet.close();
    await jest.advanceTimersByTimeAsync(100);

    await expect(runUntilSettled(peer.connect())).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('leaves no timer running after both apps closed', async () => {
    await plugInCable();
    await Promise.all([phone.close(), tablet.close()]);
    await jest.advanceTimersByTimeAsync(100);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('keys', () => {
  it('survive a refusal by the host', async () => {
    await tablet.endpoint.unpairPlayer(phone.identity.id);
    await jest.advanceTimersByTimeAsync(500);
    await expect(runUntilSettled(peer.connect())).rejects.toMatchObject({ code: 'not_paired' });
    expect(peer.getDevice()).toMatchObject({ status: 'found', isPaired: false });
    expect(phone.directory.getState().pairedDevices).toHaveLength(1);
  });

  it('do not prevent a new pairing after the host has refused them', async () => {
    await tablet.endpoint.unpairPlayer(phone.identity.id);
    await jest.advanceTimersByTimeAsync(500);
    expect((await pairApps(phone, tablet)).getDevice()).toMatchObject({ status: 'connected', isPaired: true });
  });

  it('are tried again after a refusal that was temporary', async () => {
    jest.spyOn(tablet.device.platform.secretStorage, 'getSecret').mockResolvedValueOnce(null);
    peer.getConnection()?.close();
    await jest.advanceTimersByTimeAsync(1000);
    expect(peer.getDevice().isPaired).toBe(false);

    await jest.advanceTimersByTimeAsync(12_000);
    expect(peer.getDevice()).toMatchObject({ status: 'connected', isPaired: true });
  });

  it('still open the first host after pairing with another that has the same id', async () => {
    await tablet.close();
    const hostWithSameId = await startApp(network.addDevice(), 'Tablet', { identity: tablet.identity });
    await jest.advanceTimersByTimeAsync(500);
    await pairApps(phone, hostWithSameId);

    await hostWithSameId.close();
    await startApp(tablet.device, 'Tablet');
    await jest.advanceTimersByTimeAsync(1000);

    expect(peer.getDevice()).toMatchObject({ status: 'connected', address: tablet.device.getAddress() });
  });

  it('do not let the host play the player', async () => {
    const reversePeer = await waitForPeer(tablet, phone);

    await expect(runUntilSettled(reversePeer.connect())).rejects.toMatchObject({ code: 'not_paired' });
  });

  it('are deleted by Forget, which closes the connection and keeps the announced row', async () => {
    await phone.directory.forgetDevice(tablet.identity.id);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await phone.device.storage.getAllKeys()).toEqual(['device-id/default']);
    expect(phone.directory.getPeer(tablet.identity.id)?.getDevice()).toMatchObject({
      status: 'found',
      isPaired: false,
    });
  });

  it('need a new pairing if their secrets are gone', async () => {
    await phone.close();
    jest.spyOn(phone.device.platform.secretStorage, 'getSecret').mockResolvedValue(null);
    const restoredPeer = await waitForPeer(await startApp(phone.device, 'Phone'), tablet);

    await expect(runUntilSettled(restoredPeer.connect())).rejects.toMatchObject({ code: 'not_paired' });
  });
});

describe('the device description', () => {
  it("follows the host's new name on the player", async () => {
    tablet.setDeviceName('Stage tablet');
    await jest.advanceTimersByTimeAsync(100);
    expect(peer.getDevice().name).toBe('Stage tablet');
    expect(phone.directory.getState().pairedDevices).toMatchObject([{ name: 'Stage tablet' }]);
  });

  it("follows the player's new name on the host", async () => {
    phone.setDeviceName('Stage phone');
    await jest.advanceTimersByTimeAsync(100);
    expect(tablet.endpoint.getState().pairedPlayers).toMatchObject([{ name: 'Stage phone' }]);
  });

  it('fetches the plugin list again when its revision changes', async () => {
    const unpairedPeer = await waitForPeer(tablet, phone);
    const newList = { revision: 'next', isScanning: false, plugins: [] };
    jest.spyOn(phone.host, 'getPluginList').mockReturnValue(newList);
    await jest.advanceTimersByTimeAsync(2100);

    expect(unpairedPeer.getPluginList()).toEqual(newList);
  });

  it('refuses a long plugin list whose last entry is invalid', async () => {
    const unpairedPeer = await waitForPeer(tablet, phone);
    const oldList = phone.host.getPluginList();
    const plugins = [...Array(250).fill(oldList.plugins[0]), { ...oldList.plugins[0], deviceId: 'no UUID' }];
    jest.spyOn(phone.host, 'getPluginList').mockReturnValue({ ...oldList, revision: 'next', plugins });
    await jest.advanceTimersByTimeAsync(2100);

    expect(unpairedPeer.getPluginList()).toEqual(oldList);
  });

  it('names the device to update when protocol versions differ', async () => {
    const getInfo = LocalDevice.prototype.getInfo;
    jest.spyOn(LocalDevice.prototype, 'getInfo').mockImplementation(function (this: LocalDevice, ...infoArguments) {
      return { ...getInfo.apply(this, infoArguments), protocolVersion: 2 };
    });
    const newerPeer = await waitForPeer(phone, await startApp(network.addDevice(), 'Newer'));

    await expect(runUntilSettled(newerPeer.connect())).rejects.toMatchObject({
      code: 'incompatible_version',
      message: 'Update Plughop on this device to connect.',
    });
  });
});
