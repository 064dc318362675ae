import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { PluginEntry } from '@lib/api/types.gen';
import { MAX_EFFECT_COUNT } from '@lib/constants/protocol';
import type { Link } from '@lib/network/link';
import type { Peer } from '@lib/network/peer';
import { openSessionControls } from '@lib/player/controls/openSessionControls';
import { LAST_PLAYED_RECORD, type LastPlayed } from '@lib/player/controls/records';
import type { SessionControls } from '@lib/player/controls/sessionControls';
import {
  EFFECT_LIMIT_MESSAGE,
  type PlayerSession,
  type SessionNotice,
  type SessionStatus,
} from '@lib/player/playerSession';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';
import { UserFacingError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import { findPluginPeer } from './devices';
import { getServices } from './services';
import { type Settings, updateSettings, useSettingsStore } from './settings';

export interface ActiveSession {
  session: PlayerSession;
  controls: SessionControls;
  peer: Peer;
  plugin: PluginEntry;
  isTryOut: boolean;
  status: SessionStatus;
  hostName: string;
  link: Link;
  /** The round trip in whole milliseconds. */
  latencyMs: number;
}

interface SessionStoreState {
  /** A session that failed or that the host ended stays here, with its reason, until `closeSession`. */
  active: ActiveSession | undefined;
  lastPlayed: LastPlayed | undefined;
}

const LATENCY_POLL_INTERVAL_MS = 1_000;
const TRY_OUT_LINKS: Record<Settings['tryOutLatencyMs'], Link> = { 18: 'cable', 100: 'wifi' };

export const useSessionStore = create<SessionStoreState>(() => ({ active: undefined, lastPlayed: undefined }));

export const sessionEvents = createNanoEvents<{ notice: (notice: SessionNotice) => void }>();

/** Opens and closes run one at a time, so that a plugin reopens with what its previous session stored. */
const operationQueue = new TaskQueue();
let stopObserving: (() => void) | undefined;

/** Replaces the active session. It resolves when the new one is in the store, before it is open. */
export function openPlugin(
  peer: Peer,
  plugin: PluginEntry,
  { ignoresStoredSound = false } = {},
): Promise<ActiveSession> {
  return operationQueue.runTask(async () => {
    const { platform, recordStore, tryOutPeer } = getServices();
    stopObserving?.();
    await useSessionStore.getState().active?.controls.close();
    const controls = await openSessionControls({
      id: platform.createUuid(),
      peer,
      plugin,
      audioOutput: platform.audioOutput,
      bufferSize: useSettingsStore.getState().bufferSize,
      recordStore,
      ignoresStoredSound,
    });
    const describeSession = (): ActiveSession => describeActiveSession(controls, peer, peer === tryOutPeer);
    const publishSession = (): void => useSessionStore.setState({ active: describeSession() });
    stopObserving = observeSession(controls.session, peer, publishSession);
    publishSession();
    return describeSession();
  });
}

export function closeSession(): Promise<void> {
  return operationQueue.runTask(async () => {
    const { active } = useSessionStore.getState();
    stopObserving?.();
    useSessionStore.setState({ active: undefined });
    await active?.controls.close();
  });
}

export function openTryOutSession(tryOutLatencyMs: Settings['tryOutLatencyMs']): Promise<ActiveSession> {
  updateSettings({ tryOutLatencyMs });
  const { tryOutPeer } = getServices();
  const [synth] = tryOutPeer.getPluginList().plugins.filter(({ id }) => id === SYNTH_PLUGIN_ID);
  return openPlugin(tryOutPeer, synth);
}

/** Returns the peer on which Play last opens `lastPlayed.plugin`, or undefined if the device is unknown. */
export function findLastPlayedPeer({ plugin, isTryOut }: LastPlayed): Peer | undefined {
  return isTryOut ? getServices().tryOutPeer : findPluginPeer(plugin);
}

/** Adds `effect` to the open session, or rejects with the reason in the user's words. */
export async function addEffect(effect: PluginEntry): Promise<void> {
  const { active } = useSessionStore.getState();
  if (active?.status.state !== 'open') {
    throw new UserFacingError('Open an instrument first. Effects run after it.');
  }
  if (effect.deviceId !== active.plugin.deviceId) {
    throw new UserFacingError(
      `Effects run on the same device as the instrument. Choose one from ${active.peer.getDevice().name}.`,
    );
  }
  if (findPluginPeer(effect) !== findPluginPeer(active.plugin)) {
    throw new UserFacingError(
      'Built-in effects go with the built-in synth, and installed effects with installed instruments.',
    );
  }
  if (active.status.effects.length >= MAX_EFFECT_COUNT) {
    throw new UserFacingError(`${EFFECT_LIMIT_MESSAGE}. Remove one first.`);
  }
  await active.session.addEffect(effect.id);
}

export async function startSessionStore(): Promise<() => Promise<void>> {
  const { recordStore } = getServices();
  useSessionStore.setState({ active: undefined, lastPlayed: await recordStore.readRecord(LAST_PLAYED_RECORD) });
  const unsubscribeFromSession = useSessionStore.subscribe(({ active }, previous) => {
    const previousStatus = previous.active?.status;
    const isUnchanged = previousStatus?.state === 'open' && previousStatus.instances === active?.status.instances;
    if (active?.status.state === 'open' && !isUnchanged) {
      saveLastPlayed(active);
    }
  });
  const unsubscribeFromSettings = useSettingsStore.subscribe(({ bufferSize }, previous) => {
    if (bufferSize !== previous.bufferSize) {
      useSessionStore.getState().active?.session.setBufferSize(bufferSize);
    }
  });
  // The system may end the app at any time after it has left the foreground.
  const appStateSubscription = AppState.addEventListener('change', () => {
    void useSessionStore.getState().active?.controls.flush();
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromSettings();
    appStateSubscription.remove();
    return closeSession();
  };
}

function describeActiveSession(controls: SessionControls, peer: Peer, isTryOut: boolean): ActiveSession {
  const { session } = controls;
  const device = peer.getDevice();
  return {
    session,
    controls,
    peer,
    plugin: session.plugin,
    isTryOut,
    status: session.getStatus(),
    hostName: isTryOut ? 'Try-out' : device.name,
    link: isTryOut ? TRY_OUT_LINKS[useSettingsStore.getState().tryOutLatencyMs] : device.link,
    latencyMs: Math.round(session.getLatency().roundTripMs),
  };
}

/** Calls `onChange` whenever the session's description may have changed. Returns the function that stops it. */
function observeSession(session: PlayerSession, peer: Peer, onChange: () => void): () => void {
  const latencyTimer = setInterval(onChange, LATENCY_POLL_INTERVAL_MS);
  const unsubscribers = [
    session.on('status', onChange),
    session.on('notice', (notice) => sessionEvents.emit('notice', notice)),
    peer.subscribe(onChange),
  ];
  return () => {
    clearInterval(latencyTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

function saveLastPlayed({ plugin, hostName, isTryOut, status }: ActiveSession): void {
  const [{ presetNames, presetIndex }] = status.instances;
  const lastPlayed = { plugin, hostName, isTryOut, presetName: presetNames[presetIndex] };
  useSessionStore.setState({ lastPlayed });
  void getServices().recordStore.writeRecord(LAST_PLAYED_RECORD, lastPlayed);
}
