import IconAppWindow from '@tabler/icons-react-native/IconAppWindow';
import type { ReactElement } from 'react';

import { Button } from '@lib/components/Button';
import { useFormFactor } from '@lib/hooks/useFormFactor';

import { PaneMessage } from '../PaneMessage';

interface WindowUnavailableProps {
  reason: string;
  onRetry?: () => void;
  onShowParameters: () => void;
}

export function WindowUnavailable({ reason, onRetry, onShowParameters }: WindowUnavailableProps): ReactElement {
  const hasRoomForIcon = useFormFactor() === 'phone' || !onRetry;
  return (
    <PaneMessage
      icon={hasRoomForIcon ? IconAppWindow : undefined}
      tone={onRetry ? 'warning' : 'neutral'}
      title="Window unavailable"
      message={reason}
    >
      {onRetry && <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />}
      <Button label="Show its parameters" variant="link" onPress={onShowParameters} />
    </PaneMessage>
  );
}
