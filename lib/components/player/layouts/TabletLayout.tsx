import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@lib/components/SegmentedControl';
import { MAX_KNOB_COUNT } from '@lib/constants/protocol';
import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import { updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { PlayerHeader } from '../header/PlayerHeader';
import { RecordButton } from '../header/RecordButton';
import { KeyboardToolbar } from '../keyboard/KeyboardToolbar';
import { SessionKeyboard } from '../keyboard/SessionKeyboard';
import { KNOB_GAP, KnobGrid, useKnobLabelHeight } from '../play/KnobGrid';
import { MoreButton } from '../play/MoreButton';
import { MorphRow } from '../play/MorphRow';
import { OutputRow } from '../play/OutputRow';
import { SnapshotBar } from '../play/SnapshotBar';
import { TempoButton } from '../play/TempoButton';
import { PresetStepper } from '../PresetStepper';
import { SessionLevelMeter } from '../SessionLevelMeter';
import { PANES, useVisiblePane } from './panes';
import { PaneStack } from './PaneStack';
import { RetainedPane } from './RetainedPane';

/** A narrower header has no room for the tempo and the output beside the preset. */
const MIN_FULL_HEADER_WIDTH = 1080;
const MAX_KNOB_SIZE = 118;
const KEYBOARD_HEIGHT_FRACTION = 0.27;
const MAX_KEYBOARD_HEIGHT = 260;
const SHORT_KEYBOARD_HEIGHT = 84;

/** Play is always on screen, so it is not among the choices. */
const SIDE_PANES = PANES.filter(({ value }) => value !== 'play').map(({ value, label, fullLabel }) => ({
  value,
  label: fullLabel ?? label,
}));

export function TabletLayout(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  const hasFullHeader = !isPortrait && width >= MIN_FULL_HEADER_WIDTH;
  const isWindowEnlarged = usePlayerViewStore((view) => view.pane === 'window' && view.isWindowEnlarged);
  const keyboardHeight = Math.min(height * KEYBOARD_HEIGHT_FRACTION, MAX_KEYBOARD_HEIGHT);
  const soundControls = (
    <>
      <PresetStepper style={styles.preset} />
      <TempoButton />
      <OutputRow style={styles.output} />
    </>
  );

  return (
    <View style={styles.layout}>
      <PlayerHeader hasArtwork>
        {hasFullHeader && soundControls}
        {!hasFullHeader && !isPortrait && (
          <>
            <SessionLevelMeter width={54} />
            <PresetStepper style={styles.preset} />
            <MoreButton sections={['output', 'tempo']} />
          </>
        )}
        <RecordButton />
      </PlayerHeader>
      {isPortrait && <View style={styles.soundRow}>{soundControls}</View>}
      <View style={isPortrait ? styles.rows : styles.columns}>
        <RetainedPane isVisible={!isWindowEnlarged} style={!isPortrait && styles.fill}>
          <FittedKnobGrid rowCount={isPortrait ? 1 : 2} />
          <SnapshotBar />
          <MorphRow />
        </RetainedPane>
        <SidePane />
      </View>
      <View style={styles.keyboard}>
        <KeyboardToolbar />
        <View style={{ height: isWindowEnlarged ? SHORT_KEYBOARD_HEIGHT : keyboardHeight }}>
          <SessionKeyboard isShort={isWindowEnlarged} />
        </View>
      </View>
    </View>
  );
}

/** One row is as large as the width allows. Two rows also fit the height that their column leaves. */
function FittedKnobGrid({ rowCount }: { rowCount: 1 | 2 }): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const labelHeight = useKnobLabelHeight();
  const maxHeight = rowCount === 1 ? Infinity : height / rowCount - labelHeight;
  const knobSize = Math.floor(Math.min((width * rowCount) / MAX_KNOB_COUNT - KNOB_GAP, maxHeight, MAX_KNOB_SIZE));
  return (
    <View style={[styles.knobs, rowCount > 1 && styles.fill]} onLayout={handleLayout}>
      {knobSize > 0 && <KnobGrid rowCount={rowCount} knobSize={knobSize} />}
    </View>
  );
}

function SidePane(): ReactElement {
  const visiblePane = useVisiblePane();
  const pane = visiblePane === 'play' ? 'xyPad' : visiblePane;
  return (
    <View style={styles.sidePane}>
      <SegmentedControl
        label="Player panes"
        options={SIDE_PANES}
        value={pane}
        onChange={(value) => updatePlayerView({ pane: value })}
      />
      <PaneStack pane={pane} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingHorizontal: 28, paddingVertical: 16, gap: 8 },
  fill: { flex: 1 },
  preset: { flex: 1.25 },
  // Its surfaces are inset by 2 points, so this makes them as high as their neighbors.
  output: { width: 316, height: MIN_TOUCH_SIZE + 4, gap: 12 },
  soundRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  columns: { flex: 1, flexDirection: 'row', gap: 28 },
  rows: { flex: 1, gap: 4 },
  knobs: { marginTop: 4, marginBottom: 10, justifyContent: 'center' },
  sidePane: { flex: 1, gap: 8 },
  keyboard: { gap: 4 },
});
