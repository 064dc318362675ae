import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { Columns } from '@lib/components/Columns';
import { HostedSessionsSection } from '@lib/components/devices/HostedSessionsSection';
import { NearbySection } from '@lib/components/devices/NearbySection';
import { NetworkBanner } from '@lib/components/devices/NetworkBanner';
import { NoDevicesView } from '@lib/components/devices/NoDevicesView';
import { PlayLastCard } from '@lib/components/devices/PlayLastCard';
import { TryOutSection } from '@lib/components/devices/TryOutSection';
import { IconButton } from '@lib/components/IconButton';
import { PageScrollView } from '@lib/components/PageScrollView';
import { Screen } from '@lib/components/Screen';
import { showErrorToast } from '@lib/feedback/toast';
import { promptForDeviceAddress } from '@lib/flows/devices';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useDevicesStore, refreshDevices } from '@lib/stores/devices';
import { useHostingStore } from '@lib/stores/hosting';
import { useSessionStore } from '@lib/stores/session';

import { ExtensionSlot } from './extensions';

export function DevicesScreen(): ReactElement {
  const hasDevices = useDevicesStore((state) => state.devices.length > 0);
  const isDenied = useDevicesStore((state) => state.localNetworkAccess === 'denied');
  const isHosting = useHostingStore((state) => state.sessions.length > 0);
  const hasLastPlayed = useSessionStore((state) => state.lastPlayed !== undefined);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isEmpty = !hasDevices && !isHosting && !hasLastPlayed;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refreshDevices().catch((error) => showErrorToast('Couldn’t search for devices', error));
    setIsRefreshing(false);
  }

  return (
    <Screen
      title="Devices"
      trailing={
        <IconButton icon={IconPlus} label="Add a device by address" variant="filled" onPress={promptForDeviceAddress} />
      }
    >
      <PageScrollView refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}>
        {!(isEmpty && isDenied) && <NetworkBanner />}
        {isEmpty ? <NoDevicesView /> : <DeviceSections />}
        {isEmpty && <ExtensionSlot name="devicesSections" />}
      </PageScrollView>
    </Screen>
  );
}

function DeviceSections(): ReactElement {
  if (useFormFactor() === 'phoneLandscape') {
    return (
      <Columns
        first={
          <>
            <PlayLastCard />
            <HostedSessionsSection />
            <TryOutSection />
          </>
        }
        second={
          <>
            <NearbySection />
            <ExtensionSlot name="devicesSections" />
          </>
        }
      />
    );
  }
  return (
    <>
      <PlayLastCard />
      <HostedSessionsSection />
      <NearbySection />
      <ExtensionSlot name="devicesSections" />
      <TryOutSection />
    </>
  );
}
