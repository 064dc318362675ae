import { create } from 'zustand';

import type { EndpointState } from '@lib/host/endpoint/endpoint';
import type { HostedSession } from '@lib/host/host';
import { LOOPBACK_KEY_ID } from '@lib/network/loopback/loopbackPeer';

import { getServices } from './services';

interface HostingState extends EndpointState {
  /** What other devices are playing on this one. */
  sessions: readonly HostedSession[];
}

export const useHostingStore = create<HostingState>(() => ({
  sessions: [],
  port: undefined,
  addresses: [],
  error: undefined,
  pairingCodes: [],
  pairedPlayers: [],
}));

export function startHostingStore(): () => void {
  const { hostedSessions, endpoint } = getServices();
  copyHostingState();
  const subscriptions = [hostedSessions.subscribe(copyHostingState), endpoint?.subscribe(copyHostingState)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

function copyHostingState(): void {
  const { hostedSessions, endpoint, localPeer } = getServices();
  const sessions = hostedSessions
    .listSessions()
    .filter(({ keyId, player }) => keyId !== LOOPBACK_KEY_ID || player.id !== localPeer.getDevice().id);
  useHostingStore.setState({ ...endpoint?.getState(), sessions });
}

export function stopHostedSession(sessionId: string): void {
  getServices().hostedSessions.stopSession(sessionId);
}

export function dismissPairingCode(pairingId: string): void {
  getServices().endpoint?.dismissPairing(pairingId);
}
