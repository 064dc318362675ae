import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { startTryOut } from '@lib/flows/playing';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { navigationRef } from '@lib/navigation/routes';
import { useDevicesStore } from '@lib/stores/devices';
import { openSystemSettings } from '@lib/stores/settings';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchAnimation } from './SearchAnimation';

/** The Devices screen with nothing to list: it is still searching, or it is not allowed to. */
export function NoDevicesView(): ReactElement {
  const isDenied = useDevicesStore((state) => state.localNetworkAccess === 'denied');
  const formFactor = useFormFactor();
  const isLandscape = formFactor === 'phoneLandscape';
  const isShort = useWindowDimensions().height < 740;
  const animation = <SearchAnimation size={isShort && !isLandscape ? 140 : 210} />;
  return (
    <View style={[styles.view, formFactor !== 'phone' && styles.wideView]}>
      {isLandscape && !isDenied && animation}
      <View style={formFactor === 'phone' ? styles.view : styles.wideContent}>
        {/* Without this wrapper, Yoga stretches the message of a wide layout to the height of the screen. */}
        <View style={formFactor === 'phone' && styles.view}>
          {isDenied ? (
            <EmptyState
              icon={isLandscape ? undefined : IconShieldLock}
              tone="warning"
              title="Allow local network access"
              message="Plughop needs it to find your other devices and carry their sound. Nothing leaves your network."
            />
          ) : (
            <EmptyState
              illustration={!isLandscape && animation}
              title="Open the app on your other device"
              message={'Use the same Wi-Fi or a USB-C cable.\nIt will show up here.'}
            >
              <Button
                variant="link"
                label="Not showing up? Get help"
                style={styles.helpLink}
                onPress={() => navigationRef.navigate('Help')}
              />
            </EmptyState>
          )}
        </View>
        {isDenied && <Button label="Open Settings" style={styles.settingsButton} onPress={openSystemSettings} />}
        <Button
          label="Try it alone"
          icon={IconPiano}
          variant={isDenied ? 'secondary' : 'primary'}
          onPress={startTryOut}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
  wideView: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 48 },
  wideContent: { width: 350, flexShrink: 1 },
  settingsButton: { marginBottom: 10 },
  helpLink: { marginTop: -12 },
});
