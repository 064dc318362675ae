import { useIsFocused, useNavigation } from '@react-navigation/native';
import IconPlugOff from '@tabler/icons-react-native/IconPlugOff';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@lib/components/BackButton';
import { Badge } from '@lib/components/Badge';
import { Button } from '@lib/components/Button';
import { EmptyState } from '@lib/components/EmptyState';
import { PageScrollView } from '@lib/components/PageScrollView';
import { Screen } from '@lib/components/Screen';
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

  if (!instance) {
    return (
      <Screen title="In your DAW" leading={<BackButton />}>
        <PageScrollView>
          <EmptyState
            icon={IconPlugOff}
            title="This plugin has left your DAW"
            message="It was removed, or its project was closed or reloaded."
          >
            <Button label="Show Devices" variant="secondary" onPress={() => navigation.navigate('Devices')} />
          </EmptyState>
        </PageScrollView>
      </Screen>
    );
  }
  const Content = instance.kind === 'share' ? ShareView : PlayerView;
  return (
    <Screen
      title={getInstanceTitle(instance)}
      subtitle={joinDetails(instance.trackName !== '' && KIND_NAMES[instance.kind], instance.dawName)}
      leading={<BackButton />}
      trailing={<Badge {...STATE_BADGES[instance.state]} />}
    >
      <PageScrollView>
        <View style={styles.content}>{isFocused && <Content key={instance.id} instance={instance} />}</View>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4, gap: 12 },
});
