import IconChevronCompactDown from '@tabler/icons-react-native/IconChevronCompactDown';
import { useReducer, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, useSheetRef } from 'react-native-actions-sheet';

import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { getComputerInput } from '@lib/stores/computerInput';
import { prefetchAudio } from '@lib/stores/prefetch';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADII } from '@lib/theme/theme';

import { IconButton } from './IconButton';
import { PairingCodeBanner } from './pairing/PairingCodeBanner';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const MAX_SHEET_WIDTH = 520;
/** Clears the notch of the narrowest phone that has one. */
const MAX_TWO_COLUMN_WIDTH = 700;
const TALL_HEIGHT_FRACTION = 0.85;
const HANDLE_MARGIN = 10;

interface SheetFrameProps extends PropsWithChildren {
  /** Also the dialog's accessible name. */
  title: string;
  /** Pass false if the children have a heading of their own. */
  hasHeader?: boolean;
  message?: string;
  /** Shown before the title, such as artwork. */
  leading?: ReactNode;
  /** By default the sheet fits and scrolls its children. A tall one has a fixed height for a list that scrolls itself. */
  isTall?: boolean;
  /** Makes room for `SheetColumns`. */
  hasColumns?: boolean;
  /** Pass false for a sheet with sliders, so that a drag does not move the sheet. */
  isDraggable?: boolean;
  /** Called before a swipe, the backdrop or the back button closes the sheet. Returning false keeps it open. */
  onRequestClose?: () => boolean;
}

/** The root of every sheet. Close it with `useSheetRef().current.hide(result)`. */
export function SheetFrame({
  title,
  hasHeader = true,
  message,
  leading,
  isTall,
  hasColumns,
  isDraggable = true,
  onRequestClose,
  children,
}: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const sheet = useSheetRef();
  const { height } = useWindowDimensions();
  const maxWidth = useFormFactor() === 'phoneLandscape' && hasColumns ? MAX_TWO_COLUMN_WIDTH : MAX_SHEET_WIDTH;
  // The library positions a sheet only when the sheet's own size changes, so rotating a tablet would leave it off
  // screen. Each layout of the overlay therefore changes the sheet's height by one point.
  const [extraMargin, toggleExtraMargin] = useReducer((margin: number) => 1 - margin, 1);
  const header = hasHeader && (
    <View style={styles.header}>
      {leading}
      <View style={styles.labels}>
        <Text variant="section" role="heading" align="left" numberOfLines={3}>
          {title}
        </Text>
        {message !== undefined && <Text color="secondaryText">{message}</Text>}
      </View>
    </View>
  );
  const canDrag = isDraggable && !isTall;
  // A sheet can cover a small phone's whole backdrop, and iOS has no back button.
  const dismissButton = !canDrag && (
    <IconButton
      icon={IconChevronCompactDown}
      iconSize={36}
      label="Dismiss"
      color="secondaryText"
      style={[styles.dismissButton, { marginTop: extraMargin }]}
      onPress={() => {
        if (onRequestClose?.() !== false) {
          sheet.current.hide();
        }
      }}
    />
  );

  return (
    <ActionSheet
      gestureEnabled={canDrag}
      headerAlwaysVisible
      CustomHeaderComponent={dismissButton}
      overdrawEnabled={false}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': 'Close sheet' }}
      containerStyle={{ ...styles.sheet, maxWidth, backgroundColor: colors.sheet }}
      indicatorStyle={{ ...styles.handle, marginTop: HANDLE_MARGIN + extraMargin, backgroundColor: colors.fillStrong }}
      ExtraOverlayComponent={
        <>
          <View
            style={[StyleSheet.absoluteFill, styles.overlay]}
            onLayout={toggleExtraMargin}
            {...getComputerInput()?.getDialogContentProps(title)}
          />
          <PairingCodeBanner />
          <ToastHost />
        </>
      }
      onRequestClose={onRequestClose}
      onBeforeClose={prefetchAudio}
    >
      {isTall ? (
        <View style={[styles.content, styles.tallContent, { height: height * TALL_HEIGHT_FRACTION }]}>
          {header}
          {children}
        </View>
      ) : (
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {header}
          {children}
        </ScrollView>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { width: 48, height: 5 },
  // The touch target reaches over the content's padding, so that it takes no more height than the handle.
  dismissButton: {
    width: 2 * MIN_TOUCH_SIZE,
    marginBottom: -24,
    alignSelf: 'center',
    justifyContent: 'flex-start',
    zIndex: 1,
  },
  content: { padding: PAGE_MARGIN, paddingTop: 12, gap: 16 },
  tallContent: { flexShrink: 1, paddingBottom: 0, gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1, gap: 2 },
});
