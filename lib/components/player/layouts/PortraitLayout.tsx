import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BUTTON_HEIGHT } from '@lib/components/TabButton';
import { clampValue } from '@lib/parameters/range';
import { PAGE_MARGIN } from '@lib/theme/theme';

import { HEADER_HEIGHT, PlayerHeader } from '../header/PlayerHeader';
import { RecordButton } from '../header/RecordButton';
import { KeyboardToolbar } from '../keyboard/KeyboardToolbar';
import { SessionKeyboard } from '../keyboard/SessionKeyboard';
import { KnobGrid, useKnobLabelHeight } from '../play/KnobGrid';
import { MoreButton } from '../play/MoreButton';
import { MorphRow } from '../play/MorphRow';
import { OutputRow } from '../play/OutputRow';
import { SNAPSHOT_BAR_MIN_WIDTH, SnapshotBar } from '../play/SnapshotBar';
import { TempoButton } from '../play/TempoButton';
import { PresetStepper } from '../PresetStepper';
import { useKeyboardParts, useVisiblePane } from './panes';
import { PaneStack, RetainedPane } from './PaneStack';
import { PaneTabs } from './PaneTabs';
import { planPortraitLayout } from './portraitPlan';

const KEYBOARD_MARGIN = 7;

/** A narrow phone gives up some of its margin, so that each snapshot stays a full touch target. */
function useMargins(): { marginHorizontal: number } {
  const spareWidth = useWindowDimensions().width - SNAPSHOT_BAR_MIN_WIDTH;
  return { marginHorizontal: clampValue(Math.floor(spareWidth / 2), { min: KEYBOARD_MARGIN, max: PAGE_MARGIN }) };
}

export function PortraitLayout(): ReactElement {
  const margins = useMargins();
  return (
    <>
      <PlayerHeader style={margins}>
        <RecordButton />
      </PlayerHeader>
      <PaneAndKeyboard />
      <PaneTabs style={styles.tabs} />
    </>
  );
}

function PaneAndKeyboard(): ReactElement {
  const pane = useVisiblePane();
  const { hasKeyboard, hasToolbar } = useKeyboardParts(pane);
  const margins = useMargins();
  const isPlayPane = pane === 'play';
  return (
    <>
      <RetainedPane isVisible={isPlayPane} style={margins}>
        <PlayPane />
      </RetainedPane>
      <PaneStack pane={pane} style={[styles.pane, margins]} />
      <RetainedPane isVisible={hasToolbar} style={margins}>
        <KeyboardToolbar hasWheelsSwitch={isPlayPane} />
      </RetainedPane>
      <RetainedPane isVisible={hasKeyboard} style={[styles.keyboard, isPlayPane ? styles.fill : styles.shortKeyboard]}>
        <SessionKeyboard isShort={!isPlayPane} />
      </RetainedPane>
    </>
  );
}

const PlayPane = memo(function PlayPane(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { marginHorizontal } = useMargins();
  const paneSize = {
    width: width - 2 * marginHorizontal,
    height: height - top - bottom - HEADER_HEIGHT - TAB_BUTTON_HEIGHT,
  };
  const { knobSize, hasMorphRow, hasOutputRow } = planPortraitLayout(paneSize, useKnobLabelHeight());

  return (
    <>
      <View style={styles.presetRow}>
        <PresetStepper style={styles.fill} />
        {hasOutputRow ? (
          <TempoButton />
        ) : (
          <MoreButton sections={hasMorphRow ? ['output', 'tempo'] : ['morph', 'output', 'tempo']} />
        )}
      </View>
      <KnobGrid rowCount={2} knobSize={knobSize} />
      <View style={styles.snapshots}>
        <SnapshotBar />
      </View>
      {hasMorphRow && <MorphRow />}
      {hasOutputRow && <OutputRow />}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: { flex: 1, marginTop: 4 },
  presetRow: { marginTop: 4, marginBottom: 8, flexDirection: 'row', gap: 6 },
  snapshots: { marginTop: 8 },
  keyboard: { marginHorizontal: KEYBOARD_MARGIN, marginTop: 4 },
  shortKeyboard: { height: 100 },
  tabs: { marginTop: 4, paddingHorizontal: 8, flexDirection: 'row' },
});
