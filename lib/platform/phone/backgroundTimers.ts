/**
 * React Native on Android stops all timers while the activity is paused, unless a headless task is running. Without
 * timers a player sends no pings, and its host closes the connection.
 */

import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const TASK_KEY = 'BackgroundTimers';

/** Implemented in modules/headless-task. */
interface HeadlessTaskModule {
  startTask(taskKey: string): Promise<number>;
}

let taskCompletion = Promise.resolve();
let finishTask: (() => void) | undefined;

AppRegistry.registerHeadlessTask(TASK_KEY, () => () => taskCompletion);

/** Android only. Does nothing if they are already enabled. */
export async function enableBackgroundTimers(): Promise<void> {
  if (finishTask === undefined) {
    taskCompletion = new Promise((resolve) => (finishTask = resolve));
    await requireNativeModule<HeadlessTaskModule>('HeadlessTask').startTask(TASK_KEY);
  }
}

export function disableBackgroundTimers(): void {
  finishTask?.();
  finishTask = undefined;
}
