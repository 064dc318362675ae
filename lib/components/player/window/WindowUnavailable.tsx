import IconAppWindow from '@tabler/icons-react-native/IconAppWindow';
import type { ReactElement } from 'react';

import { Button } from '@lib/components/Button';

import { PaneMessage } from '../PaneMessage';

interface WindowUnavailableProps {
  reason: string;
  onRetry?: () => void;
  onShowParameters: () => void;
}

export function WindowUnavailable({ reason, onRetry, onShowParameters }: WindowUnavailableProps): ReactElement {
  return (
    <PaneMessage
      icon={IconAppWindow}
      tone={onRetry ? 'warning' : 'neutral'}
      title="Window unavailable"
      message={reason}
    >
      {onRetry && <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />}
      <Button label="Show its parameters" variant="link" onPress={onShowParameters} />
    </PaneMessage>
  );
}
