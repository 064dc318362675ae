import { type ReactElement, useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { Wheel } from '@lib/components/controls/Wheel';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useThrottledStore } from '@lib/hooks/player/useThrottledStore';
import { formatPercent } from '@lib/parameters/format';

const PITCH_REST_POSITION = 0.5;

export function PitchWheel(): ReactElement {
  const { keyboard } = useSessionControls();
  const [bendStore] = useState(() => createStore(() => 0));
  const bend = useThrottledStore(bendStore, (amount) => amount);

  // A wheel that unmounts under a finger, as on rotation, must not leave the pitch bent.
  useEffect(
    () => () => {
      if (bendStore.getState() !== 0) {
        keyboard.setPitchBend(0);
        bendStore.setState(0);
      }
    },
    [keyboard, bendStore],
  );

  return (
    <Wheel
      label="Pitch wheel"
      caption="Pitch"
      position={PITCH_REST_POSITION + bend / 2}
      restPosition={PITCH_REST_POSITION}
      valueText={formatPercent(bend)}
      onChange={(position) => {
        const amount = 2 * (position - PITCH_REST_POSITION);
        keyboard.setPitchBend(amount);
        bendStore.setState(amount);
      }}
    />
  );
}

export function ModWheel(): ReactElement {
  const { keyboard } = useSessionControls();
  const [positionStore] = useState(() => createStore(() => keyboard.getModWheelPosition()));
  const position = useThrottledStore(positionStore, (state) => state);
  return (
    <Wheel
      label="Mod wheel"
      caption="Mod"
      position={position}
      valueText={formatPercent(position)}
      onChange={(nextPosition) => {
        keyboard.setModWheelPosition(nextPosition);
        positionStore.setState(nextPosition);
      }}
    />
  );
}
