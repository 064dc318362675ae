import { useNavigation } from '@react-navigation/native';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Artwork } from '@lib/components/Artwork';
import { IconButton } from '@lib/components/IconButton';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { SessionTitle } from './SessionTitle';

export const HEADER_HEIGHT = 60;

interface PlayerHeaderProps extends PropsWithChildren {
  hasArtwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `children` are the controls after the title. */
export function PlayerHeader({ hasArtwork, style, children }: PlayerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const pluginId = useActiveSession((active) => active.plugin.id);
  return (
    <View style={[styles.header, style]}>
      <IconButton icon={IconChevronDown} label="Hide player" variant="filled" onPress={() => navigation.goBack()} />
      {hasArtwork && <Artwork pluginId={pluginId} size={MIN_TOUCH_SIZE} />}
      <SessionTitle />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
