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

afterEach(() => {
  disableBackgroundTimers('audio');
  disableBackgroundTimers('host');
});

it('runs one task however often the timers are enabled', async () => {
  await enableBackgroundTimers('audio');
  await enableBackgroundTimers('audio');
  expect(await countActiveTasks()).toBe(1);
});

it('finishes the task when the timers are disabled', async () => {
  await enableBackgroundTimers('audio');
  disableBackgroundTimers('audio');
  expect(await countActiveTasks()).toBe(0);
});

it('keeps the task while another user needs the timers', async () => {
  await enableBackgroundTimers('audio');
  await enableBackgroundTimers('host');
  disableBackgroundTimers('audio');
  expect(await countActiveTasks()).toBe(1);
});

it('starts a new task when the timers are enabled again', async () => {
  await enableBackgroundTimers('audio');
  disableBackgroundTimers('audio');
  await enableBackgroundTimers('audio');
  expect(await countActiveTasks()).toBe(1);
});
