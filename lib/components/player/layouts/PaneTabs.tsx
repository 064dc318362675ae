import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { TabButton } from '@lib/components/TabButton';
import { updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';

import { PANES } from './panes';

/** `style` makes the tabs a row or a column. */
export const PaneTabs = memo(function PaneTabs({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const selectedPane = usePlayerViewStore((view) => view.pane);
  return (
    <View role="tablist" aria-label="Player panes" style={style}>
      {PANES.map(({ value, label, icon }) => (
        <TabButton
          key={value}
          icon={icon}
          label={label}
          isSelected={value === selectedPane}
          onPress={() => updatePlayerView({ pane: value })}
        />
      ))}
    </View>
  );
});
