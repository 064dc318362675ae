import { createNanoEvents } from 'nanoevents';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { MidiAccess, MidiDevice, MidiTransport } from '@lib/platform/midiTransport';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';

import { HeldNotes } from './heldNotes';
import type { MidiMessage } from './messages';

export interface MidiInput extends MidiDevice {
  /** A controller that the user has connected is `reconnecting` whenever it is away. `failed` is a first attempt. */
  status: 'found' | 'connecting' | 'connected' | 'reconnecting' | 'failed';
}

export interface MidiInputsState {
  /** Undefined until the user first scans. */
  access: MidiAccess | undefined;
  isScanning: boolean;
  scanError: string | undefined;
  inputs: MidiInput[];
}

const SCAN_DURATION_MS = 15_000;
export const RECONNECT_DELAY_MS = 2_000;

const MIDI_INPUT_RECORD: RecordType<MidiDevice> = {
  name: 'midi-input',
  label: 'A saved MIDI controller',
  version: 1,
  schema: z.object({ id: z.string(), name: z.string() }),
};

/** Finds MIDI controllers, and keeps the chosen ones connected, also across restarts of the app. */
export class MidiInputs {
  readonly store = createStore<MidiInputsState>(() => ({
    access: undefined,
    isScanning: false,
    scanError: undefined,
    inputs: [],
  }));
  readonly events = createNanoEvents<{ message: (message: MidiMessage) => void }>();
  /** Aborting a device's controller ends its connection or its attempts. */
  private readonly abortControllers = new Map<string, AbortController>();
  private scanTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly transport: MidiTransport,
    private readonly recordStore: RecordStore,
  ) {}

  /** Reconnects the saved controllers. With none, it asks for no permission. */
  async restoreConnections(): Promise<void> {
    const devices = await this.recordStore.listRecords(MIDI_INPUT_RECORD);
    await Promise.all(devices.map((device) => this.startConnection({ ...device, status: 'reconnecting' })));
  }

  async startScan(): Promise<void> {
    if (!(await this.requestAccess()) || this.store.getState().isScanning) {
      return;
    }
    this.store.setState(({ inputs }) => ({
      isScanning: true,
      scanError: undefined,
      inputs: inputs.filter(({ id }) => this.abortControllers.has(id)),
    }));
    this.scanTimer = setTimeout(() => this.stopScan(), SCAN_DURATION_MS);
    this.transport.startScan(
      (device) => {
        if (!this.store.getState().inputs.some(({ id }) => id === device.id)) {
          this.setStatus(device, 'found');
        }
      },
      (error) => {
        this.stopScan();
        this.store.setState({ scanError: error.message });
      },
    );
  }

  stopScan(): void {
    if (this.store.getState().isScanning) {
      clearTimeout(this.scanTimer);
      this.transport.stopScan();
      this.store.setState({ isScanning: false });
    }
  }

  connectInput(device: MidiDevice): Promise<void> {
    return this.startConnection({ ...device, status: 'connecting' });
  }

  /** Disconnects the controller and stops reconnecting it. */
  async disconnectInput(device: MidiDevice): Promise<void> {
    this.abortControllers.get(device.id)?.abort();
    this.abortControllers.delete(device.id);
    this.setStatus(device, 'found');
    await this.recordStore.deleteRecord(MIDI_INPUT_RECORD, device.id);
  }

  close(): void {
    this.stopScan();
    this.abortControllers.forEach((controller) => controller.abort());
  }

  private async startConnection(input: MidiInput): Promise<void> {
    if (this.abortControllers.has(input.id)) {
      return;
    }
    const controller = new AbortController();
    this.abortControllers.set(input.id, controller);
    this.setStatus(input, input.status);
    if (input.status === 'reconnecting') {
      await this.reconnectInput(input, controller.signal);
    } else if (await this.attemptConnection(input, controller.signal)) {
      await this.recordStore.writeRecord(MIDI_INPUT_RECORD, { id: input.id, name: input.name }, input.id);
    } else if (!controller.signal.aborted) {
      this.abortControllers.delete(input.id);
      this.setStatus(input, 'failed');
    }
  }

  private async reconnectInput(device: MidiDevice, signal: AbortSignal): Promise<void> {
    // Android opens its permission dialog at every request, so only the user's next scan repeats a denied one.
    const isConnected = this.store.getState().access !== 'denied' && (await this.attemptConnection(device, signal));
    if (!isConnected && !signal.aborted) {
      this.scheduleReconnection(device, signal);
    }
  }

  private scheduleReconnection(device: MidiDevice, signal: AbortSignal): void {
    const timer = setTimeout(() => void this.reconnectInput(device, signal), RECONNECT_DELAY_MS);
    signal.onabort = () => clearTimeout(timer);
  }

  /** Returns whether the device is connected. Its held notes are released when the connection ends. */
  private async attemptConnection(device: MidiDevice, signal: AbortSignal): Promise<boolean> {
    const heldNotes = new HeldNotes();
    const onMessage = (message: MidiMessage): void => {
      this.events.emit('message', message);
      heldNotes.trackMessage(message);
    };
    const releaseNotes = (): void => heldNotes.listReleaseMessages().forEach(onMessage);
    const onDisconnect = (): void => {
      releaseNotes();
      this.setStatus(device, 'reconnecting');
      this.scheduleReconnection(device, signal);
    };
    if (!(await this.requestAccess())) {
      return false;
    }
    const disconnect = await this.transport.connect(device.id, { onMessage, onDisconnect }).catch(() => undefined);
    if (disconnect === undefined || signal.aborted) {
      disconnect?.();
      return false;
    }
    signal.onabort = () => {
      disconnect();
      releaseNotes();
    };
    this.setStatus(device, 'connected');
    return true;
  }

  private async requestAccess(): Promise<boolean> {
    const access = await this.transport.requestAccess();
    this.store.setState({ access });
    return access === 'granted';
  }

  private setStatus({ id, name }: MidiDevice, status: MidiInput['status']): void {
    const inputsById = new Map(this.store.getState().inputs.map((input) => [input.id, input]));
    this.store.setState({ inputs: [...inputsById.set(id, { id, name, status }).values()] });
  }
}
