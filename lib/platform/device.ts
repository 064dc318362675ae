import type { DeviceKind } from '@lib/api';

/** The device that the app runs on. */
export interface PlatformDevice {
  readonly kind: DeviceKind;
  /** The name that other devices see until the user chooses one. */
  readonly defaultName: string;
  /** Set if the name is kept outside the app, as a desktop's server does. It replaces the stored one. */
  readonly currentName?: string;
  readonly appVersion: string;
  /** Keeps the screen from locking, which would suspend the app and drop its connections. */
  setKeepAwake(isEnabled: boolean): void;
  /** Present where timers stop in the background. They are enabled while this device hosts a session. */
  setBackgroundTimers?(isEnabled: boolean): void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): void;
}
