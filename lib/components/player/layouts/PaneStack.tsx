import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlayerPane } from '@lib/stores/playerView';

import { EffectsPane } from '../effects/EffectsPane';
import { ParametersPane } from '../parameters/ParametersPane';
import { WindowPane } from '../window/WindowPane';
import { XyPadPane } from '../XyPadPane';
import { RetainedPane } from './RetainedPane';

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
