import { AppRegistry } from 'react-native';

import { disableBackgroundTimers, enableBackgroundTimers } from './backgroundTimers';

/** Android runs timers in the background while this is above 0. */
let mockActiveTaskCount = 0;

async function mockStartTask(taskKey: string) {
  AppRegistry.startHeadlessTask(++mockActiveTaskCount, taskKey, {});
}

jest.mock('expo', () => ({ requireNativeModule: () => ({ startTask: mockStartTask }) }));
jest.mock('react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport', () => ({
  default: { notifyTaskFinished: () => mockActiveTaskCount-- },
}));
jest.useFakeTimers();

async function countActiveTasks() {
  await jest.advanceTimersByTimeAsync(0);
  return mockActiveTaskCount;
}

afterEach(disableBackgroundTimers);

it('runs one task however often the timers are enabled', async () => {
  await enableBackgroundTimers();
  await enableBackgroundTimers();
  expect(await countActiveTasks()).toBe(1);
});

it('finishes the task when the timers are disabled', async () => {
  await enableBackgroundTimers();
  disableBackgroundTimers();
  expect(await countActiveTasks()).toBe(0);
});

it('starts a new task when the timers are enabled again', async () => {
  await enableBackgroundTimers();
  disableBackgroundTimers();
  await enableBackgroundTimers();
  expect(await countActiveTasks()).toBe(1);
});
