import type { MidiAccess, MidiConnectionListener, MidiDevice, MidiTransport } from '@lib/platform/midiTransport';

const FIRST_SYSTEM_STATUS = 0xf0;

/** The computer's MIDI input ports, through Web MIDI. */
export class WebMidiTransport implements MidiTransport {
  readonly kind = 'system';
  private access: MIDIAccess | undefined;

  async requestAccess(): Promise<MidiAccess> {
    try {
      this.access ??= await navigator.requestMIDIAccess();
      return 'granted';
    } catch (error) {
      const isDenied = error instanceof DOMException && ['NotAllowedError', 'SecurityError'].includes(error.name);
      return isDenied ? 'denied' : 'unsupported';
    }
  }

  startScan(onDevice: (device: MidiDevice) => void): void {
    const reportPorts = (): void =>
      this.listConnectedPorts().forEach(({ id, name }) => onDevice({ id, name: name ?? 'MIDI controller' }));
    reportPorts();
    if (this.access !== undefined) {
      this.access.onstatechange = reportPorts;
    }
  }

  stopScan(): void {
    if (this.access !== undefined) {
      this.access.onstatechange = null;
    }
  }

  async connect(deviceId: string, listener: MidiConnectionListener): Promise<() => void> {
    const port = this.listConnectedPorts().find(({ id }) => id === deviceId);
    if (port === undefined) {
      throw new Error(`MIDI input port ${deviceId} is not connected`);
    }
    await port.open();
    const disconnect = (): void => {
      port.onmidimessage = null;
      port.onstatechange = null;
      void port.close();
    };
    port.onmidimessage = ({ data }) => {
      if (data !== null && data[0] < FIRST_SYSTEM_STATUS) {
        listener.onMessage(Array.from(data));
      }
    };
    port.onstatechange = () => {
      if (port.state === 'disconnected') {
        disconnect();
        listener.onDisconnect();
      }
    };
    return disconnect;
  }

  private listConnectedPorts(): MIDIInput[] {
    return [...(this.access?.inputs.values() ?? [])].filter((port) => port.state === 'connected');
  }
}
