import type { ReactElement } from 'react';

import { LevelMeter, type Levels } from '@lib/components/controls/LevelMeter';
import { useMeterValue } from '@lib/hooks/player/useMeterValue';
import type { MeterReading } from '@lib/player/playerSession';

function selectLevels({ peakLeft, peakRight, isClipping }: MeterReading): Levels {
  return { peakLeft, peakRight, isClipping };
}

/** The level of the active session. By default it is as wide as its parent. */
export function SessionLevelMeter({ width }: { width?: number }): ReactElement {
  return <LevelMeter levels={useMeterValue(selectLevels)} width={width} />;
}
