import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

/** Whether the system's text size is so large that content has to wrap or stack. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MAX_CONTROL_FONT_SCALE;
}
