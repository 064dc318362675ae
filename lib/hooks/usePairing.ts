import { useEffect, useState } from 'react';

import { playHaptic } from '@lib/feedback/haptics';
import type { Pairing, Peer } from '@lib/network/peer';
import { isPeerError } from '@lib/network/peerError';
import { describeError } from '@lib/text/errors';

export type PairingFailure =
  { step: 'expired' | 'exhausted' } | { step: 'rateLimited'; retryAt: number } | { step: 'failed'; message: string };

type PairingState =
  | { step: 'requesting' }
  /** `remainingAttemptCount` is set after a wrong code. */
  | { step: 'entering'; pairing: Pairing; remainingAttemptCount?: number }
  | PairingFailure;

interface PairingControls {
  state: PairingState;
  /** Resolves to whether the devices are now paired. */
  submitCode: (pairing: Pairing, code: string) => Promise<boolean>;
  requestNewCode: () => void;
}

function classifyFailure(error: unknown): PairingFailure {
  if (isPeerError(error, 'rate_limited')) {
    return { step: 'rateLimited', retryAt: Date.now() + (error.retryAfterSeconds ?? 0) * 1000 };
  }
  if (isPeerError(error, 'pairing_expired')) {
    return { step: 'expired' };
  }
  return isPeerError(error, 'wrong_code') ? { step: 'exhausted' } : { step: 'failed', message: describeError(error) };
}

/** Makes `peer` show a code, and follows the pairing to its outcome. */
export function usePairing(peer: Peer): PairingControls {
  const [state, setState] = useState<PairingState>({ step: 'requesting' });

  useEffect(() => {
    if (state.step === 'requesting') {
      peer.startPairing().then(
        (pairing) => setState({ step: 'entering', pairing }),
        (error) => setState(classifyFailure(error)),
      );
    }
    if (state.step === 'entering') {
      const timer = setTimeout(() => setState({ step: 'expired' }), state.pairing.expiresAt - Date.now());
      return () => clearTimeout(timer);
    }
  }, [peer, state]);

  async function submitCode(pairing: Pairing, code: string): Promise<boolean> {
    try {
      await pairing.submitCode(code);
      playHaptic('success');
      return true;
    } catch (error) {
      playHaptic('error');
      const remainingAttemptCount = isPeerError(error, 'wrong_code') ? error.remainingAttemptCount : 0;
      setState(remainingAttemptCount ? { step: 'entering', pairing, remainingAttemptCount } : classifyFailure(error));
      return false;
    }
  }

  return { state, submitCode, requestNewCode: () => setState({ step: 'requesting' }) };
}
