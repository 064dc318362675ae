import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BUTTON_HEIGHT } from '@lib/components/TabButton';
import { MINI_PLAYER_HEIGHT, PAGE_MARGIN, RAIL_WIDTH } from '@lib/theme/theme';

import { useFormFactor } from './useFormFactor';
import { useHasActiveSession } from './useHasActiveSession';

const TABLET_MARGIN = 32;
/** Room for artwork, a name and a badge. */
const MIN_COLUMN_WIDTH = 300;
const MAX_CONTENT_WIDTH = 1200;

interface PageLayout {
  /** How many rows fit side by side. */
  columnCount: number;
  /** Keeps content clear of the notch, and from spreading across a very wide window. */
  horizontalPadding: { paddingLeft: number; paddingRight: number };
  /** Lets the end of the content scroll clear of the home bar, tab bar and mini player. */
  paddingBottom: number;
  paddingTop: number;
}

/** The geometry that every screen but the Player shares. */
export function usePageLayout(): PageLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const formFactor = useFormFactor();
  const hasMiniPlayer = useHasActiveSession();
  const hasRail = formFactor !== 'phone';
  const pageWidth = width - insets.left - insets.right - (hasRail ? RAIL_WIDTH : 0);
  const margin = Math.max(formFactor === 'tablet' ? TABLET_MARGIN : PAGE_MARGIN, (pageWidth - MAX_CONTENT_WIDTH) / 2);
  return {
    columnCount: Math.max(1, Math.min(3, Math.floor((pageWidth - 2 * margin) / MIN_COLUMN_WIDTH))),
    horizontalPadding: {
      paddingLeft: margin + (hasRail ? 0 : insets.left),
      paddingRight: Math.max(margin, insets.right),
    },
    paddingBottom:
      insets.bottom + PAGE_MARGIN + (hasRail ? 0 : TAB_BUTTON_HEIGHT) + (hasMiniPlayer ? MINI_PLAYER_HEIGHT + 8 : 0),
    paddingTop: insets.top + (formFactor === 'tablet' ? 24 : 10),
  };
}
