import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { MeterReading } from '@lib/player/playerSession';

import { useSessionControls } from './useActiveSession';

/** 30 readings a second. The UI thread interpolates between them. */
export const METER_INTERVAL_MS = 33;

/** Copies a part of the session's meter to the UI thread without rendering. `select` must have a constant identity. */
export function useMeterValue<Selection>(select: (reading: MeterReading) => Selection): SharedValue<Selection> {
  const { session } = useSessionControls();
  const meterValue = useSharedValue(select(session.getMeter()));

  useEffect(() => {
    let previousSelection: Selection | undefined;
    const timer = setInterval(() => {
      const selection = select(session.getMeter());
      if (!shallow(selection, previousSelection)) {
        previousSelection = selection;
        meterValue.set(selection);
      }
    }, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, select, meterValue]);

  return meterValue;
}

export type ModulatedValues = MeterReading['modulatedValues'];

/** Copies the array, because a value that crosses to the UI thread is frozen. */
function selectModulatedValues(reading: MeterReading): ModulatedValues {
  return [...reading.modulatedValues];
}

/** Returns the live parameter value by knob slot. */
export function useModulatedValues(): SharedValue<ModulatedValues> {
  return useMeterValue(selectModulatedValues);
}
