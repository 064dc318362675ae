import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconClock from '@tabler/icons-react-native/IconClock';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { useCountdown } from '@lib/hooks/useCountdown';
import type { PairingFailure } from '@lib/hooks/usePairing';
import { formatDuration } from '@lib/text/time';

import { Banner } from '../Banner';
import { Button } from '../Button';

const MESSAGES = {
  expired: 'That code has expired.',
  exhausted: 'Too many wrong tries, so that code no longer works.',
  rateLimited: 'Pairing is paused for a moment after too many tries.',
};

interface PairingFailureNoticeProps {
  failure: PairingFailure;
  onRetry: () => void;
}

export function PairingFailureNotice({ failure, onRetry }: PairingFailureNoticeProps): ReactElement {
  const waitSeconds = useCountdown(failure.step === 'rateLimited' ? failure.retryAt : 0);
  const message = failure.step === 'failed' ? failure.message : MESSAGES[failure.step];
  useAnnouncement(message);
  if (failure.step === 'failed') {
    return (
      <>
        <Banner tone="danger" icon={IconAlertCircle} message={message} />
        <Button label="Try again" onPress={onRetry} />
      </>
    );
  }
  return (
    <>
      <Banner tone="warning" icon={IconClock} message={message} />
      <Button
        label={waitSeconds > 0 ? `Try again in ${formatDuration(waitSeconds)}` : 'Get a new code'}
        disabled={waitSeconds > 0}
        onPress={onRetry}
      />
    </>
  );
}
