import { showToast } from '@lib/feedback/toast';
import type { PlatformDevice } from '@lib/platform/device';

import { expo } from '../../../app.json';

export const browserDevice: PlatformDevice = {
  kind: 'phone',
  defaultName: 'Preview phone',
  appVersion: expo.version,
  setKeepAwake: () => undefined,
  openSystemSettings: () => showToast({ message: 'On a phone, this opens the system settings.' }),
};
