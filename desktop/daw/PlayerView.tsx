import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconDevicesOff from '@tabler/icons-react-native/IconDevicesOff';
import IconPlug from '@tabler/icons-react-native/IconPlug';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@lib/components/Banner';
import { Button } from '@lib/components/Button';
import { Card } from '@lib/components/Card';
import { LinkChip } from '@lib/components/LinkChip';
import { ListRow } from '@lib/components/ListRow';
import { PaneMessage } from '@lib/components/player/PaneMessage';
import { SettingRow } from '@lib/components/settings/SettingRow';
import { Spinner } from '@lib/components/Spinner';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { useDevice } from '@lib/stores/devices';
import { formatCount } from '@lib/text/count';

import type { ChosenPlugin, DawInstance } from '../api/daw';
import { chooseLinkLatency, openPluginOnDevice } from './dawFlows';
import { showDawScreen } from './dawStore';
import { formatInstanceLatency } from './dawText';
import { InstanceEditor } from './InstanceEditor';
import { InstanceTile } from './InstanceTile';

interface InstanceProps {
  instance: DawInstance;
}

/** A Plughop Remote or a Plughop Effect. */
export function PlayerView({ instance }: InstanceProps): ReactElement {
  const { id, state, status, player } = instance;
  const device = useDevice(player?.plugin?.deviceId);
  const hasRoomForLink = usePageLayout().columnCount > 2;
  if (!player?.plugin) {
    return <NoPluginMessage instance={instance} />;
  }
  const { plugin } = player;
  return (
    <>
      <View style={styles.cards}>
        <View style={styles.card}>
          <Card>
            <ListRow
              title={plugin.name}
              detail={plugin.deviceName}
              leading={<InstanceTile instance={instance} />}
              trailing={
                hasRoomForLink &&
                device &&
                state === 'open' && <LinkChip link={device.link} latencyMs={device.latencyMs} />
              }
              actions={
                <Button label="Change" variant="secondary" isCompact onPress={() => showDawScreen('DawPicker', id)} />
              }
              style={styles.row}
            />
          </Card>
        </View>
        <View style={styles.card}>
          <Card>
            <LatencyRow key={player.linkLatencyMs} instance={instance} />
          </Card>
        </View>
      </View>
      {state === 'open' && player.hasWarning && <Banner icon={IconAlertTriangle} tone="warning" message={status} />}
      {state === 'open' && <InstanceEditor key={player.openCount} id={id} />}
      {state === 'loading' && <PaneMessage illustration={<Spinner size="large" />} title={status} />}
      {(state === 'waiting' || state === 'failed') && <InterruptionMessage instance={instance} plugin={plugin} />}
    </>
  );
}

/** Counts the dropouts since it was mounted. */
function LatencyRow({ instance }: InstanceProps): ReactElement {
  const [initialLateCount] = useState(instance.lateBlockCount);
  const dropoutCount = instance.lateBlockCount - initialLateCount;
  return (
    <SettingRow
      icon={IconClock}
      title={`Latency ${formatInstanceLatency(instance)}`}
      detail={
        dropoutCount > 0 ? `${formatCount(dropoutCount, 'dropout')}. Allow more time.` : 'Your DAW makes up for it'
      }
      detailColor={dropoutCount > 0 ? 'warning' : 'secondaryText'}

      style={styles.row}
      onPress={() => chooseLinkLatency(instance)}
    />
  );
}

function NoPluginMessage({ instance: { id, kind, state, status } }: InstanceProps): ReactElement {
  const label = kind === 'effect' ? 'Choose an effect' : 'Choose an instrument';
  const showPicker = (): void => showDawScreen('DawPicker', id);
  if (state === 'failed') {
    return (
      <PaneMessage icon={IconAlertTriangle} tone="warning" title="Couldn’t restore this plugin" message={status}>
        <Button label={label} variant="secondary" onPress={showPicker} />
      </PaneMessage>
    );
  }
  const message =
    kind === 'effect'
      ? 'This track will run through an effect on any of your devices.'
      : 'This track’s notes will play an instrument on any of your devices.';
  return (
    <PaneMessage icon={IconPlug} title="No plugin yet" message={message}>
      <Button label={label} onPress={showPicker} />
    </PaneMessage>
  );
}

function InterruptionMessage({ instance, plugin }: InstanceProps & { plugin: ChosenPlugin }): ReactElement {
  const { id, state } = instance;
  const [isRetrying, setIsRetrying] = useState(false);
  const isWaiting = state === 'waiting';

  async function retryPlugin(): Promise<void> {
    setIsRetrying(true);
    await openPluginOnDevice(id, plugin);
    setIsRetrying(false);
  }

  return (
    <PaneMessage
      icon={isWaiting ? IconDevicesOff : IconAlertTriangle}
      tone="warning"
      title={instance.status}
      message={
        isWaiting
          ? `Your sound is safe in the project. It comes back when Plughop is open on ${plugin.deviceName}.`
          : 'Your sound is safe in the project.'
      }
    >
      <Button label="Try again" variant="secondary" isBusy={isRetrying} onPress={retryPlugin} />
      <Button label="Move to another device" variant="link" onPress={() => showDawScreen('DawPicker', id)} />
    </PaneMessage>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  row: { minHeight: 64, gap: 12 },
});
