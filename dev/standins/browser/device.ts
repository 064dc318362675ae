import { showToast } from '@lib/feedback/toast';
import type { LocalDevice } from '@lib/platform/device';

import { expo } from '../../../app.json';

export const browserDevice: LocalDevice = {
  kind: 'phone',
  defaultName: 'Preview phone',
  appVersion: expo.version,
  setKeepAwake: () => undefined,
  openSystemSettings: () => showToast({ message: 'On a phone, this opens the system settings.' }),
};
