import { FakeMidiTransport } from '@/dev/testing/fakeMidiTransport';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';

import type { MidiMessage } from './messages';
import { MidiInputs, RECONNECT_DELAY_MS } from './midiInputs';

const keyboard = { id: 'keys', name: 'Keys' };

function createInputs(recordStore = createMemoryRecordStore()) {
  const transport = new FakeMidiTransport([keyboard]);
  const inputs = new MidiInputs(transport, recordStore);
  const messages: MidiMessage[] = [];
  inputs.events.on('message', (message) => messages.push(message));
  const getStatuses = () => inputs.store.getState().inputs.map((input) => input.status);
  return { transport, inputs, messages, recordStore, getStatuses };
}

beforeEach(() => jest.useFakeTimers());

it('lists a controller once although it advertises repeatedly', async () => {
  const { inputs, transport } = createInputs();
  transport.devicesInRange = [keyboard, keyboard];
  await inputs.startScan();
  expect(inputs.store.getState().inputs).toEqual([{ ...keyboard, status: 'found' }]);
});

it('keeps a controller connected when a scan finds it again', async () => {
  const { inputs, getStatuses } = createInputs();
  await inputs.connectInput(keyboard);
  await inputs.startScan();
  expect(getStatuses()).toEqual(['connected']);
});

it('does not scan without permission', async () => {
  const { inputs, transport } = createInputs();
  transport.access = 'denied';
  await inputs.startScan();
  expect(inputs.store.getState()).toMatchObject({ access: 'denied', isScanning: false, inputs: [] });
});

it('marks a controller that does not answer its first connection as failed', async () => {
  const { inputs, transport, getStatuses } = createInputs();
  transport.devicesInRange = [];
  await inputs.connectInput(keyboard);
  expect(getStatuses()).toEqual(['failed']);
});

it('releases held keys and the sustain pedal when the connection drops', async () => {
  const { inputs, transport, messages } = createInputs();
  await inputs.connectInput(keyboard);
  transport.sendMessage([0x92, 60, 100]);
  transport.sendMessage([0xb2, 64, 127]);
  transport.dropConnections();
  expect(messages.slice(2)).toEqual([
    [0x82, 60, 0],
    [0xb2, 64, 0],
  ]);
});

it('reconnects a controller when it is back in range', async () => {
  const { inputs, transport, getStatuses } = createInputs();
  await inputs.connectInput(keyboard);
  transport.devicesInRange = [];
  transport.dropConnections();
  await jest.advanceTimersByTimeAsync(3 * RECONNECT_DELAY_MS);
  expect(getStatuses()).toEqual(['reconnecting']);

  transport.devicesInRange = [keyboard];
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
  expect(getStatuses()).toEqual(['connected']);
});

it('reconnects a saved controller at the next start', async () => {
  const firstRun = createInputs();
  await firstRun.inputs.connectInput(keyboard);
  const secondRun = createInputs(firstRun.recordStore);
  await secondRun.inputs.restoreConnections();
  expect(secondRun.getStatuses()).toEqual(['connected']);
});

it('requests denied access again only at the next scan, and then reconnects', async () => {
  const firstRun = createInputs();
  await firstRun.inputs.connectInput(keyboard);
  const { inputs, transport, getStatuses } = createInputs(firstRun.recordStore);
  const requestAccess = jest.spyOn(transport, 'requestAccess');
  transport.access = 'denied';
  await inputs.restoreConnections();
  await jest.advanceTimersByTimeAsync(3 * RECONNECT_DELAY_MS);
  expect(requestAccess).toHaveBeenCalledTimes(1);

  transport.access = 'granted';
  await inputs.startScan();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
  expect(getStatuses()).toEqual(['connected']);
});

it('does not reconnect a controller that the user disconnected', async () => {
  const { inputs, transport, getStatuses } = createInputs();
  await inputs.connectInput(keyboard);
  transport.dropConnections();
  await inputs.disconnectInput(keyboard);
  await inputs.restoreConnections();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
  expect(getStatuses()).toEqual(['found']);
});
