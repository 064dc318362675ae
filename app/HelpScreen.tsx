import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BackButton } from '@lib/components/BackButton';
import { Button } from '@lib/components/Button';
import { Card } from '@lib/components/Card';
import { Columns } from '@lib/components/Columns';
import { ConnectionCheck } from '@lib/components/help/ConnectionCheck';
import { GuideRow } from '@lib/components/help/GuideRow';
import {
  ADDRESS_GUIDE,
  ANDROID_CABLE_GUIDE,
  IPHONE_CABLE_GUIDE,
  LATENCY_GUIDE,
  PLAYING_GUIDE,
  WIFI_GUIDE,
} from '@lib/components/help/guides';
import { PageScrollView } from '@lib/components/PageScrollView';
import { Screen } from '@lib/components/Screen';
import { Section } from '@lib/components/Section';
import { promptForDeviceAddress } from '@lib/flows/devices';
import type { RouteParams } from '@lib/navigation/routes';

export function HelpScreen({ navigation, route }: BottomTabScreenProps<RouteParams, 'Help'>): ReactElement {
  async function addDevice(): Promise<void> {
    if (await promptForDeviceAddress()) {
      navigation.navigate('Devices');
    }
  }

  return (
    <Screen title="Help" leading={<BackButton />}>
      <PageScrollView>
        <Columns
          first={<ConnectionCheck deviceId={route.params?.deviceId} />}
          second={
            <Section title="Guides">
              <Card>
                <GuideRow guide={WIFI_GUIDE} />
                <GuideRow guide={ANDROID_CABLE_GUIDE} />
                <GuideRow guide={IPHONE_CABLE_GUIDE} />
                <GuideRow guide={ADDRESS_GUIDE}>
                  <Button label="Type an address" variant="secondary" onPress={addDevice} />
                </GuideRow>
                <GuideRow guide={LATENCY_GUIDE} />
                <GuideRow guide={PLAYING_GUIDE} />
              </Card>
            </Section>
          }
        />
      </PageScrollView>
    </Screen>
  );
}
