import { useIsFocused, useNavigation } from '@react-navigation/native';
import IconPlugOff from '@tabler/icons-react-native/IconPlugOff';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@lib/components/BackButton';
import { Badge } from '@lib/components/Badge';
import { Button } from '@lib/components/Button';
import { EmptyState } from '@lib/components/EmptyState';
import { Screen } from '@lib/components/Screen';
import { Text } from '@lib/components/Text';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { joinDetails } from '@lib/text/details';

import { findSelectedInstance, useDawInstances, useDawStore } from './dawStore';
import { getInstanceTitle, KIND_NAMES, STATE_BADGES } from './dawText';
import { PlayerView } from './PlayerView';
import { ShareView } from './ShareView';

export function DawInstanceScreen(): ReactElement {
  useDawInstances();
  const instance = useDawStore(findSelectedInstance);
  const navigation = useNavigation();
  // Behind another screen, no editor is connected and no window is streamed.
  const isFocused = useIsFocused();
  const { horizontalPadding, paddingBottom } = usePageLayout();

  if (!instance) {
    return (
      <Screen title="In your DAW" leading={<BackButton />}>
        <EmptyState
          icon={IconPlugOff}
          title="This plugin has left your DAW"
          message="It was removed, or its project was closed or reloaded."
        >
          <Button label="Show Devices" variant="secondary" onPress={() => navigation.navigate('Devices')} />
        </EmptyState>
      </Screen>
    );
  }
  const Content = instance.kind === 'share' ? ShareView : PlayerView;
  return (
    <Screen
      title={getInstanceTitle(instance)}
      leading={<BackButton />}
      trailing={
        <>
          <Text variant="detail" color="secondaryText">
            {joinDetails(instance.trackName !== '' && KIND_NAMES[instance.kind], instance.dawName)}
          </Text>
          <Badge {...STATE_BADGES[instance.state]} />
        </>
      }
    >
      <View style={[styles.content, horizontalPadding, { paddingBottom }]}>
        {isFocused && <Content key={instance.id} instance={instance} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: 10, gap: 12 },
});
