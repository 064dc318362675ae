import { useStore } from 'zustand';

import type { MidiInputsState } from '@lib/midi/midiInputs';

import { getServices } from './services';
import { useSessionStore } from './session';

export function useMidiStore<Selection>(select: (state: MidiInputsState) => Selection): Selection {
  return useStore(getServices().midiInputs.store, select);
}

/** Reconnects the saved controllers, and sends what they play to the active session. */
export function startMidiStore(): () => void {
  const { midiInputs } = getServices();
  midiInputs.events.on('message', (message) => useSessionStore.getState().active?.controls.handleMidiMessage(message));
  void midiInputs.restoreConnections();
  return () => midiInputs.close();
}
