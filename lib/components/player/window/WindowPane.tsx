import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import IconKeyboard from '@tabler/icons-react-native/IconKeyboard';
import IconMouse from '@tabler/icons-react-native/IconMouse';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlChip } from '@lib/components/controls/ControlChip';
import { ControlText } from '@lib/components/controls/ControlText';
import { useActiveSession, useSelectedInstance } from '@lib/hooks/player/useActiveSession';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { getComputerInput } from '@lib/stores/computerInput';
import { updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';
import { applyOpacity } from '@lib/theme/color';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { InstancePicker } from '../InstancePicker';
import { KeyboardSwitch } from '../keyboard/KeyboardSwitch';
import { StreamedWindow } from './StreamedWindow';
import { WindowTextInput } from './WindowTextInput';
import { WindowUnavailable } from './WindowUnavailable';

const POINTER_HINT = 'Two fingers zoom and pan · Hold to right-click';
const MOUSE_HINT = 'Ctrl + wheel zooms · The middle button pans';
const SCROLL_HINT = 'Drag up or down to scroll';

export const WindowPane = memo(function WindowPane(): ReactElement {
  const { colors } = useTheme();
  const instance = useSelectedInstance();
  const hasEffects = useActiveSession((active) => active.status.effects.length > 0);
  const isWindowEnlarged = usePlayerViewStore((view) => view.isWindowEnlarged);
  const formFactor = useFormFactor();
  const isLandscape = formFactor === 'phoneLandscape';
  const isScrollMode = usePlayerViewStore((view) => view.isWindowScrollMode);
  const isTyping = usePlayerViewStore((view) => view.isWindowTextInputShown);
  const isKeyboardShown = usePlayerViewStore((view) => view.isOptionalKeyboardShown);
  // Above the keyboard, one column has no room for the plugin picker as well.
  const hasToolGrid = isLandscape && isKeyboardShown && hasEffects;
  const { hasWindow } = instance;
  const hasMouse = getComputerInput() !== undefined;
  const touchHint = isScrollMode ? SCROLL_HINT : POINTER_HINT;
  const toolProps = { height: MIN_TOUCH_SIZE, disabled: !hasWindow };

  return (
    <View style={[styles.pane, isLandscape && styles.landscapePane]}>
      <View style={[styles.toolbar, !isLandscape && styles.toolbarRow, hasToolGrid && styles.toolGrid]}>
        <InstancePicker isCompact={isLandscape} />
        {!hasEffects && !isLandscape && (
          <ControlText variant="section" role="heading" style={styles.heading}>
            Window
          </ControlText>
        )}
        {!hasMouse && (
          <ControlChip
            label="Drag to scroll"
            icon={IconMouse}
            isOn={isScrollMode}
            prefetchesAudio
            onPress={() => updatePlayerView({ isWindowScrollMode: !isScrollMode })}
            {...toolProps}
          />
        )}
        <ControlChip
          label="Type text"
          icon={IconKeyboard}
          isOn={isTyping}
          prefetchesAudio
          onPress={() => updatePlayerView({ isWindowTextInputShown: !isTyping })}
          {...toolProps}
        />
        <KeyboardSwitch height={MIN_TOUCH_SIZE} />
        {formFactor === 'tablet' && (
          <ControlChip
            label="Enlarge window"
            icon={IconArrowsMaximize}
            height={MIN_TOUCH_SIZE}
            isOn={isWindowEnlarged}
            prefetchesAudio
            onPress={() => updatePlayerView({ isWindowEnlarged: !isWindowEnlarged })}
          />
        )}
      </View>
      <View style={styles.pane}>
        {hasWindow && isTyping && <WindowTextInput />}
        <View style={[styles.frame, { backgroundColor: applyOpacity(colors.white, 0.04) }]}>
          {hasWindow ? (
            <StreamedWindow
              key={instance.instanceId}
              instance={instance}
              isScrollMode={isScrollMode}
              footer={
                !isLandscape && (
                  <ControlText
                    variant="caption"
                    weight="regular"
                    color="secondaryText"
                    align="center"
                    style={styles.hint}
                  >
                    {hasMouse ? MOUSE_HINT : touchHint}
                  </ControlText>
                )
              }
              onShowParameters={showParametersPane}
            />
          ) : (
            <WindowUnavailable
              reason={`${instance.name} has no window of its own.`}
              onShowParameters={showParametersPane}
            />
          )}
        </View>
      </View>
    </View>
  );
});

function showParametersPane(): void {
  updatePlayerView({ pane: 'parameters' });
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
  landscapePane: { flexDirection: 'row' },
  toolbar: { gap: 6 },
  toolbarRow: { flexDirection: 'row', alignItems: 'center' },
  toolGrid: { width: 2 * MIN_TOUCH_SIZE + 6, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  heading: { flex: 1 },
  hint: { padding: 6 },
  frame: { flex: 1, borderRadius: RADII.button, overflow: 'hidden' },
});
