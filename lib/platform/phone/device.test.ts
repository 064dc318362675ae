import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createPhoneDevice } from './device';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-device', () => ({
  DeviceType: { PHONE: 1, TABLET: 2 },
  deviceType: 2,
  deviceName: 'The owner’s iPad',
  modelName: 'iPad Air',
}));

describe('createPhoneDevice', () => {
  it('recognizes a tablet', () => {
    expect(createPhoneDevice().kind).toBe('tablet');
  });

  it('keeps the owner’s name out of the default name', () => {
    expect(createPhoneDevice().defaultName).toBe('iPad Air');
  });

  it('releases the wake lock under the tag that took it', () => {
    const device = createPhoneDevice();
    device.setKeepAwake(true);
    device.setKeepAwake(false);
    const [[expectedTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(expectedTag);
  });
});
