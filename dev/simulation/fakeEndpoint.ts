import { createStore } from 'zustand/vanilla';

import type { DeviceIdentity } from '@lib/api';
import { DEFAULT_PORT } from '@lib/constants/protocol';
import type { Endpoint, EndpointState } from '@lib/host/endpoint/endpoint';

import { TEST_PAIRING_CODE } from '../testPeer/testPeer';

/** An endpoint that listens on nothing. Its address is only shown. */
export class FakeEndpoint implements Endpoint {
  readonly store = createStore<EndpointState>(() => ({
    port: DEFAULT_PORT,
    addresses: [{ address: '192.0.2.34', port: DEFAULT_PORT, interfaceKind: 'wifi' }],
    error: undefined,
    pairingCodes: [],
    pairedPlayers: [],
  }));
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  showPairingCode(player: DeviceIdentity): void {
    this.store.setState({
      pairingCodes: [{ pairingId: player.id, player, code: TEST_PAIRING_CODE, expiresAt: Infinity }],
    });
  }

  addPairedPlayer(player: DeviceIdentity): void {
    const pairedPlayer = { ...player, pairedAt: new Date().toISOString() };
    this.store.setState(({ pairedPlayers }) => ({ pairedPlayers: [...pairedPlayers, pairedPlayer] }));
  }

  dismissPairing(pairingId: string): void {
    this.store.setState(({ pairingCodes }) => ({
      pairingCodes: pairingCodes.filter((code) => code.pairingId !== pairingId),
    }));
  }

  async unpairPlayer(deviceId: string): Promise<void> {
    this.store.setState(({ pairedPlayers }) => ({ pairedPlayers: pairedPlayers.filter(({ id }) => id !== deviceId) }));
  }

  async restart(): Promise<void> {}

  async close(): Promise<void> {}
}
