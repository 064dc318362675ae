import { isNoteOn } from '@lib/midi/messages';
import { getErrorMessage } from '@lib/util/errors';

import { createEditedSession } from './editedSession';
import type { PlayerSession } from './playerSession';
import { createSessionParts, type PlayerSessionOptions } from './session/sessionParts';

export type { PlayerSessionOptions };

/** Returns at once, in the state `requesting`. Every failure is reported through the session's status. */
export function openPlayerSession(options: PlayerSessionOptions): PlayerSession {
  const { id, plugin, audioOutput } = options;
  const parts = createSessionParts(options);
  const { store, channel, table, unrestored, sender, editor, chain, settings, audio, link } = parts;

  audio.openStream().then(
    () => link.openSession(),
    (error: unknown) => {
      const message = 'This device cannot play sound right now';
      link.endSession('failed', { code: 'output_unavailable', message, detail: getErrorMessage(error) });
    },
  );

  function sendMidi(data: readonly number[]): void {
    if (store.status.output !== 'there' && audioOutput.getStatus().isInterrupted) {
      audioOutput.resume();
      // Nothing is rendered now, so the host would start every such note at once afterwards.
      if (isNoteOn(data)) {
        return;
      }
    }
    sender.flush();
    channel.send('midi', { frame: audio.scheduleEvent(isNoteOn(data) ? 'noteOn' : 'other'), data: [...data] });
  }

  return {
    ...createEditedSession(parts),
    id,
    plugin,
    startedAt: new Date().toISOString(),
    waitUntilOpen: () => store.waitUntilOpen(),
    close: () => link.endSession('closed'),
    sendMidi,

    setParameters: (changes) => editor.setParameters(changes),
    getParameterCurves: async (spans) => (await channel.request('param-curve', { spans })).curves,

    saveSnapshot: (slot) => editor.saveSnapshot(slot),
    recallSnapshot: (sounds) => editor.recallSnapshot(sounds),
    deleteSnapshot: (slot) => editor.deleteSnapshot(slot),
    getSounds: () => unrestored.completeSounds(table.getSounds()),
    getEffects: () => unrestored.completeEffects(store.status.effects),

    setKnobs: (knobs) => settings.setKnobs(knobs),
    setTempo: (beatsPerMinute) => settings.setTempo(beatsPerMinute),
    setVolume: (gainDb) => settings.setVolume(gainDb),
    setOutput: (route) => settings.setOutput(route),
    setBufferSize: (bufferSize) => audio.setBufferSize(bufferSize),

    addEffect: (pluginId) => chain.addEffect(pluginId),
    moveEffect: (instanceId, position) => chain.moveEffect(instanceId, position),
    setEffectBypass: (instanceId, bypass) => chain.setEffectBypass(instanceId, bypass),
    removeEffect: (instanceId) => chain.removeEffect(instanceId),
    restoreEffect: (removedEffect) => chain.restoreEffect(removedEffect),

    prefetchAudio: () => audio.prefetchAudio(),
    getMeter: () => audio.getMeter(),
    getLatency: () => audio.getLatency(),
  };
}
