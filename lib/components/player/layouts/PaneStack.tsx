import { Activity, type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { PlayerPane } from '@lib/stores/playerView';

import { EffectsPane } from '../effects/EffectsPane';
import { ParametersPane } from '../parameters/ParametersPane';
import { WindowPane } from '../window/WindowPane';
import { XyPadPane } from '../XyPadPane';

interface RetainedPaneProps extends PropsWithChildren {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Mounts when it is first shown. While hidden it keeps its views and state, but has no effects or subscriptions. */
export function RetainedPane({ isVisible, style, children }: RetainedPaneProps): ReactNode {
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  return (
    hasBeenVisible && (
      <Activity mode={isVisible ? 'visible' : 'hidden'}>
        <View style={style}>{children}</View>
      </Activity>
    )
  );
}

interface PaneStackProps {
  pane: PlayerPane;
  style: StyleProp<ViewStyle>;
}

/** Shows `pane`, unless it is Play, which each layout arranges for itself. */
export function PaneStack({ pane, style }: PaneStackProps): ReactElement {
  return (
    <>
      <RetainedPane isVisible={pane === 'xyPad'} style={style}>
        <XyPadPane />
      </RetainedPane>
      <RetainedPane isVisible={pane === 'parameters'} style={style}>
        <ParametersPane />
      </RetainedPane>
      <RetainedPane isVisible={pane === 'effects'} style={style}>
        <EffectsPane />
      </RetainedPane>
      <RetainedPane isVisible={pane === 'window'} style={style}>
        <WindowPane />
      </RetainedPane>
    </>
  );
}
