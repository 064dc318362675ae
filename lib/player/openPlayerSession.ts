import { getCommand, NOTE_ON } from '@lib/midi/messages';
import { getErrorMessage } from '@lib/util/errors';

import type { PlayerSession } from './playerSession';
import { createSessionParts, type PlayerSessionOptions } from './session/sessionParts';

export type { PlayerSessionOptions };

/** Returns at once, in the state `requesting`. Every failure is reported through the session's status. */
export function openPlayerSession(options: PlayerSessionOptions): PlayerSession {
  const { id, plugin, audioOutput } = options;
  const { store, channel, table, unrestored, sender, editor, chain, settings, audio, link } =
    createSessionParts(options);

  audio.openStream().then(
    () => link.openSession(),
    (error: unknown) => {
      const message = `This device cannot play sound right now (${getErrorMessage(error)})`;
      link.endSession('failed', { code: 'output_unavailable', message });
    },
  );

  function sendMidi(data: readonly number[]): void {
    if (store.status.output !== 'there' && audioOutput.getStatus().isInterrupted) {
      audioOutput.resume();
      // Nothing is rendered now, so the host would start every such note at once afterwards.
      if (getCommand(data[0]) === NOTE_ON && data[2] > 0) {
        return;
      }
    }
    sender.flush();
    channel.send('midi', { frame: audio.getEventFrame(), data: [...data] });
  }

  function reportWindowInput(): void {
    if (settings.windowInstanceId !== undefined) {
      unrestored.discardState(settings.windowInstanceId);
      store.events.emit('windowInput');
    }
  }

  return {
    id,
    plugin,
    startedAt: new Date().toISOString(),
    getStatus: () => store.status,
    on: (name, listener) => store.events.on(name, listener),
    waitUntilOpen: () => store.waitUntilOpen(),
    close: () => link.endSession('closed'),
    sendMidi,

    getParameter: (address) => table.getParameter(address),
    subscribeToParameter: (address, listener) => table.subscribeToParameter(address, listener),
    setParameter: (address, value) => editor.setParameters([{ ...address, value }]),
    setParameters: (changes) => editor.setParameters(changes),
    parseParameterText: async ({ instanceId, index }, text) =>
      (await channel.request('param-parse', { instanceId, index, text })).value,
    getParameterCurves: async (spans) => (await channel.request('param-curve', { spans })).curves,

    loadPreset: (instanceId, presetIndex) => editor.loadPreset(instanceId, presetIndex),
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

    startWindow: (instanceId) => settings.startWindow(instanceId),
    stopWindow: () => settings.stopWindow(),
    acknowledgeWindowFrame: (sequence) => channel.send('window-frame', { sequence }),
    sendWindowPointer(pointer) {
      channel.send('window-pointer', pointer);
      reportWindowInput();
    },
    sendWindowKeyboard(input) {
      channel.send('window-keyboard', input);
      reportWindowInput();
    },

    getMeter: () => audio.getMeter(),
    getLatency: () => audio.getLatency(),
  };
}
