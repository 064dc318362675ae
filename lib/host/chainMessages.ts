import type { HostMessage, SnapshotRequest, SnapshotResponse } from '@lib/api';
import { MAX_SNAPSHOT_COUNT } from '@lib/constants/protocol';
import { PeerError } from '@lib/network/peerError';
import type { SessionMessage } from '@lib/network/playerConnection';

import type { PluginChain } from './pluginChain';
import type { SessionAudio } from './sessionAudio';

/** A message for a session whose plugins are loaded. */
export type ChainMessage = Exclude<SessionMessage, { type: 'open' | 'close' }>;

export interface LoadedSession {
  chain: PluginChain;
  audio: SessionAudio;
}

/** Applies `message` and returns its reply, if its type has one. A refusal is a PeerError. */
export function applyChainMessage(
  { chain, audio }: LoadedSession,
  message: ChainMessage,
): HostMessage | Promise<HostMessage> | undefined {
  switch (message.type) {
    case 'midi':
      chain.sendMidi(message.body.data, message.body.frame);
      return undefined;
    case 'param':
      chain.setParameters(message.body.changes, message.body.frame);
      return undefined;
    case 'tempo':
      chain.renderer.beatsPerMinute = message.body.beatsPerMinute;
      return undefined;
    case 'volume':
      chain.renderer.volume.gainDb = message.body.gainDb;
      return undefined;
    case 'preset':
      return { ...message, body: chain.loadPreset(message.body) };
    case 'snapshot':
      return { ...message, body: applySnapshotRequest(chain, message.body) };
    case 'knobs':
      chain.setKnobs(message.body.knobs);
      return { ...message, body: {} };
    case 'effects':
      return chain.setEffects(message.body).then((body) => ({ ...message, body }));
    case 'output':
      return audio.setRoute(message.body.route).then(() => message);

    // A Plugin has plain values with units instead of text of its own, so there is nothing to convert.
    case 'param-parse':
      chain.getParameter(message.body);
      return { ...message, body: {} };
    case 'param-curve':
      message.body.spans.forEach((span) => chain.getParameter(span));
      return { ...message, body: { curves: [] } };

    case 'window':
      if (message.body.instanceId !== undefined) {
        const { name } = chain.getInstance(message.body.instanceId).entry;
        throw new PeerError('window_unavailable', `${name} has no window`);
      }
      return { ...message, body: {} };
    case 'window-frame':
    case 'window-pointer':
    case 'window-keyboard':
      return undefined;
  }
}

/** A Plugin's values are its whole state and the player stores those, so the host keeps nothing for a slot. */
function applySnapshotRequest(
  chain: PluginChain,
  { action, slot, sounds, omitsValues }: SnapshotRequest,
): SnapshotResponse {
  if (action === 'recall') {
    if (!sounds) {
      throw new PeerError('invalid_message', 'snapshot action recall requires sounds');
    }
    return { sounds: [], ...chain.restoreSounds(sounds) };
  }
  if (action !== 'export' && slot === undefined) {
    throw new PeerError('invalid_message', `snapshot action ${action} requires slot`);
  }
  if (Number(slot) >= MAX_SNAPSHOT_COUNT) {
    throw new PeerError('limit_exceeded', `snapshot slot ${slot} exceeds the limit of ${MAX_SNAPSHOT_COUNT} snapshots`);
  }
  const currentSounds = action === 'delete' ? [] : chain.listInstances().map((instance) => instance.getSound());
  if (action === 'save' && omitsValues) {
    currentSounds.forEach((sound) => (sound.values = {}));
  }
  return { sounds: currentSounds, changes: [], problems: [] };
}
