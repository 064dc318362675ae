import { useWindowDimensions } from 'react-native';

type FormFactor = 'phone' | 'phoneLandscape' | 'tablet';

/** Material Design's boundary between compact and medium windows. */
const MIN_TABLET_SIDE = 600;

/** Classifies the window, not the device: a tablet in split view can be a `phone`. */
export function useFormFactor(): FormFactor {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) >= MIN_TABLET_SIDE) {
    return 'tablet';
  }
  return width >= MIN_TABLET_SIDE ? 'phoneLandscape' : 'phone';
}
