/**
 * React Native on Android stops all timers while the activity is paused, unless a headless task is running. Without
 * timers a player sends no pings, and a host neither loads its synth nor continues a throttled request.
 */

import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const TASK_KEY = 'BackgroundTimers';

/** Implemented in modules/headless-task. */
interface HeadlessTaskModule {
  startTask(taskKey: string): Promise<number>;
}

export type TimerUser = 'audio' | 'host';

const users = new Set<TimerUser>();
let taskCompletion = Promise.resolve();
let finishTask: (() => void) | undefined;

AppRegistry.registerHeadlessTask(TASK_KEY, () => () => taskCompletion);

/** Android only. They stay enabled until every user has disabled them. */
export async function enableBackgroundTimers(user: TimerUser): Promise<void> {
  users.add(user);
  if (finishTask === undefined) {
    taskCompletion = new Promise((resolve) => (finishTask = resolve));
    await requireNativeModule<HeadlessTaskModule>('HeadlessTask').startTask(TASK_KEY);
  }
}

export function disableBackgroundTimers(user: TimerUser): void {
  users.delete(user);
  if (users.size === 0) {
    finishTask?.();
    finishTask = undefined;
  }
}
