import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_CHIP_HEIGHT } from '../../controls/ControlChip';
import { PlayerHeader } from '../header/PlayerHeader';
import { RecordButton } from '../header/RecordButton';
import { KeyboardToolbar } from '../keyboard/KeyboardToolbar';
import { SessionKeyboard } from '../keyboard/SessionKeyboard';
import { KnobGrid } from '../play/KnobGrid';
import { MoreButton } from '../play/MoreButton';
import { SnapshotBar } from '../play/SnapshotBar';
import { PresetStepper } from '../PresetStepper';
import { SessionLevelMeter } from '../SessionLevelMeter';
import { useKeyboardParts, useVisiblePane } from './panes';
import { PaneStack } from './PaneStack';
import { PaneTabs } from './PaneTabs';
import { RetainedPane } from './RetainedPane';

const KNOB_SIZE = 58;
/** On a narrower screen the snapshots and the meter move to the sheet of further controls. */
const MIN_FULL_WIDTH = 720;

/** A phone held sideways. Height is scarce, so the tabs are a column and the snapshots share the keyboard's toolbar. */
export function LandscapeLayout(): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width - left - right < MIN_FULL_WIDTH;
  return (
    <View style={styles.layout}>
      <View style={styles.fill}>
        <PlayerHeader style={styles.header}>
          {!isNarrow && <SessionLevelMeter width={44} />}
          <PresetStepper style={styles.preset} />
          <MoreButton sections={isNarrow ? ['snapshots', 'morph', 'output', 'tempo'] : ['morph', 'output', 'tempo']} />
          <RecordButton />
        </PlayerHeader>
        <PaneAndKeyboard hasSnapshots={!isNarrow} />
      </View>
      <PaneTabs style={styles.tabs} />
    </View>
  );
}

function PaneAndKeyboard({ hasSnapshots }: { hasSnapshots: boolean }): ReactElement {
  const pane = useVisiblePane();
  const { hasKeyboard, hasToolbar } = useKeyboardParts(pane);
  const isPlayPane = pane === 'play';
  return (
    <>
      <RetainedPane isVisible={isPlayPane}>
        <KnobGrid rowCount={1} knobSize={KNOB_SIZE} />
      </RetainedPane>
      <PaneStack pane={pane} style={styles.fill} />
      <RetainedPane isVisible={hasToolbar} style={styles.toolbar}>
        <KeyboardToolbar hasWheelsSwitch={isPlayPane}>
          {hasSnapshots && <SnapshotBar slotHeight={CONTROL_CHIP_HEIGHT} />}
        </KeyboardToolbar>
      </RetainedPane>
      <RetainedPane isVisible={hasKeyboard} style={[styles.keyboard, isPlayPane ? styles.fill : styles.shortKeyboard]}>
        <SessionKeyboard isShort={!isPlayPane} />
      </RetainedPane>
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingLeft: 12, paddingBottom: 8, flexDirection: 'row' },
  fill: { flex: 1 },
  header: { gap: 10 },
  preset: { flex: 1.3, maxWidth: 300 },
  toolbar: { marginTop: 3 },
  keyboard: { marginTop: 4 },
  shortKeyboard: { height: 76 },
  tabs: { width: 76, paddingTop: 8 },
});
