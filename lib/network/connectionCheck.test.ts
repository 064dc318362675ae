import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import { pairApps, runUntilSettled, type SimulatedApp, startApp } from '@/dev/testing/network/simulation';

let network: MemoryNetwork;
let tablet: SimulatedApp;
let phone: SimulatedApp;

beforeEach(async () => {
  jest.useFakeTimers();
  network = new MemoryNetwork();
  tablet = await startApp(network.addDevice(), 'Tablet');
  phone = await startApp(network.addDevice(), 'Phone');
  await pairApps(phone, tablet);
});
afterEach(() => jest.clearAllTimers());

it('passes every step for a paired host', async () => {
  const steps = await runUntilSettled(phone.directory.checkConnection(jest.fn()));

  expect(steps.filter(({ status }) => status !== 'passed')).toEqual([]);
  expect(steps.at(-1)?.detail).toBe('Connected over Wi-Fi, 2 ms.');
});

it.each<[string, () => unknown]>([
  ['permission', () => (phone.device.localNetworkAccess = 'denied')],
  ['network', () => network.wifi.setState('down')],
  ['discovery', () => tablet.close().then(() => phone.directory.forgetDevice(tablet.identity.id))],
  ['response', () => tablet.close()],
  ['pairing', () => tablet.endpoint.unpairPlayer(phone.identity.id)],
])('fails at the %s step, and skips the rest', async (name, causeFault) => {
  await causeFault();
  await jest.advanceTimersByTimeAsync(9000);

  const steps = await runUntilSettled(phone.directory.checkConnection(jest.fn()));

  const [failedStep, ...laterSteps] = steps.filter(({ status }) => status !== 'passed');
  expect(failedStep).toMatchObject({ name, status: 'failed', detail: expect.any(String) });
  expect(laterSteps.filter(({ status }) => status !== 'skipped')).toEqual([]);
});
