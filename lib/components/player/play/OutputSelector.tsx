import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { OutputRoute } from '@lib/api/types.gen';
import { type Segment, SegmentedControl } from '@lib/components/SegmentedControl';
import { showErrorToast } from '@lib/feedback/toast';
import { useActiveSession, useSessionControls } from '@lib/hooks/player/useActiveSession';

const ROUTES: Segment<OutputRoute>[] = [
  { value: 'here', label: 'Here' },
  { value: 'there', label: 'There' },
  { value: 'none', label: 'None' },
];

export function OutputSelector({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { session } = useSessionControls();
  const output = useActiveSession((active) => active.status.output);
  return (
    <SegmentedControl
      label="Output"
      options={ROUTES}
      value={output}
      style={style}
      onChange={(route) => session.setOutput(route).catch((error) => showErrorToast('Couldn’t move the sound', error))}
    />
  );
}
