import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import { type DeviceRegistry, MemoryDevice } from './memoryDevice';
import { MemoryLink } from './memoryLink';

/** Simulated devices and links. It opens no socket, and every delay is a timer, so fake timers control it. */
export class MemoryNetwork implements DeviceRegistry {
  readonly wifi = new MemoryLink('wifi', '10.0.1', () => this.reportChange());
  readonly cable = new MemoryLink('cable', '10.0.2', () => this.reportChange());
  readonly devices: MemoryDevice[] = [];
  private readonly events = createNanoEvents<{ change(): void }>();

  addDevice(links: MemoryLink[] = [this.wifi]): MemoryDevice {
    const device = new MemoryDevice(this, links, this.devices.length + 1);
    this.devices.push(device);
    return device;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  reportChange(): void {
    this.events.emit('change');
  }
}
