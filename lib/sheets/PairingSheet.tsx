import type { ReactElement } from 'react';
import { useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import { Banner } from '@lib/components/Banner';
import { Button } from '@lib/components/Button';
import { DeviceTile } from '@lib/components/devices/DeviceTile';
import { CodeEntry } from '@lib/components/pairing/CodeEntry';
import { PairingFailureNotice } from '@lib/components/pairing/PairingFailureNotice';
import { SheetFrame } from '@lib/components/SheetFrame';
import { Text } from '@lib/components/Text';
import { usePairing } from '@lib/hooks/usePairing';
import type { Pairing, Peer } from '@lib/network/peer';

import { showSheet } from './sheetStack';

export interface PairingPayload {
  peer: Peer;
}

/** Shows the pairing sheet unless `peer` is paired already. Resolves to whether it is paired. */
export async function ensurePaired(peer: Peer): Promise<boolean> {
  return peer.getDevice().isPaired || (await showSheet('pairing', { payload: { peer } })) === true;
}

export function PairingSheet(): ReactElement {
  const { peer } = useSheetPayload('pairing');
  const sheet = useSheetRef('pairing');
  const { state, submitCode, requestNewCode } = usePairing(peer);
  const { name, kind } = peer.getDevice();

  async function submitAndClose(pairing: Pairing, code: string): Promise<boolean> {
    const isPaired = await submitCode(pairing, code);
    if (isPaired) {
      sheet.current.hide(true);
    }
    return isPaired;
  }

  function renderStep(): ReactElement {
    switch (state.step) {
      case 'requesting':
        return <Banner isBusy message="Asking it for a code…" />;
      case 'entering':
        return (
          <>
            <Text color="secondaryText">
              Type the six digits shown{' '}
              {kind === 'desktop'
                ? 'on that computer: in Plughop’s window, a notification or the terminal'
                : 'at the top of its screen'}
              .
            </Text>
            <CodeEntry
              expiresAt={state.pairing.expiresAt}
              remainingAttemptCount={state.remainingAttemptCount}
              onSubmit={(code) => submitAndClose(state.pairing, code)}
            />
          </>
        );
      default:
        return <PairingFailureNotice failure={state} onRetry={requestNewCode} />;
    }
  }

  return (
    <SheetFrame title={`Pair with ${name}`} leading={<DeviceTile kind={kind} />}>
      {renderStep()}
      <Button label="Cancel" variant="secondary" onPress={() => sheet.current.hide(false)} />
    </SheetFrame>
  );
}
