import { create } from 'zustand';

import { showErrorToast, showToast } from '@lib/feedback/toast';
import { Recorder, type RecorderState } from '@lib/player/recording/recorder';

import { getServices } from './services';
import { useSessionStore } from './session';

interface RecorderStoreState {
  recorder: Recorder | undefined;
  state: RecorderState;
}

export const useRecorderStore = create<RecorderStoreState>(() => ({ recorder: undefined, state: 'idle' }));

/** Starts or stops recording the active session, and tells the user the outcome. */
export async function toggleRecording(): Promise<void> {
  const { recorder, state } = useRecorderStore.getState();
  const { active } = useSessionStore.getState();
  try {
    if (state === 'recording') {
      await recorder?.stop();
    } else if (state === 'idle' && active !== undefined) {
      await recorder?.start(active.session);
    }
  } catch (error) {
    showErrorToast('Couldn’t record', error);
  }
}

export function startRecorderStore(): () => void {
  const { recordingLibrary, platform } = getServices();
  const recorder = new Recorder(recordingLibrary, platform.createUuid);
  useRecorderStore.setState({ recorder, state: 'idle' });
  const unsubscribers = [
    recorder.on('state', (state) => useRecorderStore.setState({ state })),
    recorder.on('finished', ({ recording, message }) =>
      showToast({
        message: recording === undefined ? 'Nothing was recorded' : 'Saved to Recordings',
        detail: message,
        tone: message === undefined && recording !== undefined ? 'good' : 'warning',
      }),
    ),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
