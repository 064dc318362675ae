import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';

/** The capabilities that every entry point provides. */
export interface Platform {
  storage: KeyValueStorage;
  haptics: Haptics;
}
