import { Activity, type PropsWithChildren, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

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
