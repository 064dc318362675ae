import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BUTTON_HEIGHT } from '@lib/components/TabButton';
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
import { PaneStack } from './PaneStack';
import { PaneTabs } from './PaneTabs';
import { planPortraitLayout } from './portraitPlan';
import { RetainedPane } from './RetainedPane';

const KEYBOARD_MARGIN = 7;

/** On a narrow phone the rows above the keyboard are as wide as it is, so that each snapshot is a full touch target. */
function useLowerRowMargin(): number {
  return useWindowDimensions().width - 2 * PAGE_MARGIN < SNAPSHOT_BAR_MIN_WIDTH ? KEYBOARD_MARGIN : PAGE_MARGIN;
}

export function PortraitLayout(): ReactElement {
  return (
    <>
      <PlayerHeader style={styles.margins}>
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
  const lowerRowMargin = useLowerRowMargin();
  const isPlayPane = pane === 'play';
  return (
    <>
      <RetainedPane isVisible={isPlayPane}>
        <PlayPane />
      </RetainedPane>
      <PaneStack pane={pane} style={[styles.pane, styles.margins]} />
      <RetainedPane isVisible={hasToolbar} style={{ marginHorizontal: lowerRowMargin }}>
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
  const lowerRowMargin = useLowerRowMargin();
  const paneSize = {
    width: width - 2 * PAGE_MARGIN,
    height: height - top - bottom - HEADER_HEIGHT - TAB_BUTTON_HEIGHT,
  };
  const { knobSize, hasMorphRow, hasOutputRow } = planPortraitLayout(paneSize, useKnobLabelHeight());

  return (
    <>
      <View style={[styles.presetRow, styles.margins]}>
        <PresetStepper style={styles.fill} />
        {hasOutputRow ? (
          <TempoButton />
        ) : (
          <MoreButton sections={hasMorphRow ? ['output', 'tempo'] : ['morph', 'output', 'tempo']} />
        )}
      </View>
      <View style={styles.margins}>
        <KnobGrid rowCount={2} knobSize={knobSize} />
      </View>
      <View style={[styles.lowerRows, { marginHorizontal: lowerRowMargin }]}>
        <SnapshotBar />
        {hasMorphRow && <MorphRow />}
        {hasOutputRow && <OutputRow />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { marginHorizontal: PAGE_MARGIN },
  pane: { flex: 1, marginTop: 4 },
  presetRow: { marginTop: 4, marginBottom: 8, flexDirection: 'row', gap: 6 },
  lowerRows: { marginTop: 8 },
  keyboard: { marginHorizontal: KEYBOARD_MARGIN, marginTop: 4 },
  shortKeyboard: { height: 100 },
  tabs: { marginTop: 4, paddingHorizontal: 8, flexDirection: 'row' },
});
