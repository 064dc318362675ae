import type { EffectSlot, HostMessage, PluginEntry, Sound } from '@lib/api/types.gen';
import type { Peer } from '@lib/network/peer';
import type { AudioOutput } from '@lib/platform/audioOutput';

import { applyPluginMessage } from '../editedSession';
import type { BufferSize } from '../playerSession';
import { EffectChain } from './effectChain';
import { InstanceTable } from './instanceTable';
import { ParameterSender } from './parameterSender';
import { SessionAudio } from './sessionAudio';
import { SessionChannel } from './sessionChannel';
import { SessionLink } from './sessionLink';
import { SessionSettings } from './sessionSettings';
import { SessionStore } from './sessionStore';
import { SoundEditor } from './soundEditor';
import { UnrestoredParts } from './unrestoredParts';

export interface PlayerSessionOptions {
  /** A new UUID. */
  id: string;
  /** A paired host. */
  peer: Peer;
  plugin: PluginEntry;
  audioOutput: AudioOutput;
  bufferSize?: BufferSize;
  /** The chain and the sounds to open with, as an earlier session's `getEffects` and `getSounds` gave them. */
  effects?: readonly EffectSlot[];
  sounds?: Sound[];
}

export interface SessionParts {
  store: SessionStore;
  channel: SessionChannel;
  table: InstanceTable;
  unrestored: UnrestoredParts;
  sender: ParameterSender;
  editor: SoundEditor;
  chain: EffectChain;
  settings: SessionSettings;
  audio: SessionAudio;
  link: SessionLink;
}

/** Creates and connects the parts of one session. The open timeout starts now. */
export function createSessionParts(options: PlayerSessionOptions): SessionParts {
  const { id, peer, plugin, audioOutput, effects = [], sounds = [] } = options;
  const store = new SessionStore(effects);
  const channel = new SessionChannel(id);
  const table = new InstanceTable(store, sounds);
  const unrestored = new UnrestoredParts();
  const sender = new ParameterSender((edits) => {
    const changes = edits.filter((edit) => table.getParameter(edit) && !chain.isBeingRemoved(edit.instanceId));
    channel.send('param', { frame: audio.scheduleEvent('other'), changes });
  });
  const editor = new SoundEditor(store, channel, table, unrestored, sender);
  const chain: EffectChain = new EffectChain(store, channel, table, unrestored, editor);
  const settings = new SessionSettings(store, channel, table);
  const audio: SessionAudio = new SessionAudio({
    peer,
    audioOutput,
    store,
    isShared: plugin.format === 'shared',
    onClockAdvance: () => sender.flushIfDue(),
    onSocketClose: () => link.handleAudioSocketClose(),
    onMalformedBlock: (problem) => {
      const message = `${peer.getDevice().name} sent sound that cannot be played (${problem})`;
      link.endSession('failed', { code: 'invalid_message', message });
    },
  });
  audio.setBufferSize(options.bufferSize ?? 'auto');

  function handleMessage(message: HostMessage): void {
    if (message.type === 'output') {
      settings.handleOutputFailure(`${peer.getDevice().name} lost its sound output, so the sound plays here`);
    } else {
      applyPluginMessage({ store, channel, table, unrestored, editor, settings }, message);
    }
  }

  const link = new SessionLink({
    peer,
    pluginName: plugin.name,
    store,
    channel,
    createOpenRequest: () => ({
      pluginId: plugin.id,
      sampleRate: store.status.sampleRate,
      effects: unrestored.completeEffects(store.status.effects),
      sounds: unrestored.completeSounds(table.getSounds()),
      // The session stays open during a move to another link.
      keepsNotes: store.status.state === 'open',
    }),
    onOpen: (request, hostChain, isResumed) => {
      unrestored.handleOpen(request, hostChain, isResumed);
      editor.synchronizeChain(hostChain);
      settings.sendAllSettings();
      store.events.emit('attach', isResumed && request.keepsNotes === true);
    },
    onAudioSocket: (socket) => audio.attachSocket(socket),
    onMessage: handleMessage,
  });
  return { store, channel, table, unrestored, sender, editor, chain, settings, audio, link };
}
