import IconLock from '@tabler/icons-react-native/IconLock';
import IconLockOpen from '@tabler/icons-react-native/IconLockOpen';
import IconStar from '@tabler/icons-react-native/IconStar';
import IconStarFilled from '@tabler/icons-react-native/IconStarFilled';
import { memo, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PluginEntry } from '@lib/api';
import { playHaptic } from '@lib/feedback/haptics';
import { addEffectToSession, openInstrument } from '@lib/flows/playing';
import { isFavorite, selectVariant, type PluginGroup } from '@lib/picker/pluginGroups';
import { isSessionActive, type SessionStatus } from '@lib/player/playerSession';
import { useDevicesStore } from '@lib/stores/devices';
import { setFavorite, useFavoritesStore } from '@lib/stores/favorites';
import { useSessionStore, type ActiveSession } from '@lib/stores/session';
import { joinDetails } from '@lib/text/details';
import { describeError } from '@lib/text/errors';
import { FORMAT_LABELS } from '@lib/text/plugins';
import { SESSION_STATE_LABELS } from '@lib/text/sessions';

import { Artwork } from '../Artwork';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Spinner } from '../Spinner';
import { FormatButton } from './FormatButton';
import { PluginChooserContext } from './pluginChooser';

function findStatus(active: ActiveSession | undefined, { id, deviceId }: PluginEntry): SessionStatus | undefined {
  return active?.plugin.deviceId === deviceId && active.plugin.id === id ? active.status : undefined;
}

function isEffectInChain(active: ActiveSession | undefined, { id, deviceId }: PluginEntry): boolean {
  return (
    active?.plugin.deviceId === deviceId &&
    isSessionActive(active.status.state) &&
    active.status.effects.some(({ pluginId }) => pluginId === id)
  );
}

function HelperBadge({ isHelperMissing }: { isHelperMissing: boolean }): ReactElement {
  return isHelperMissing ? (
    <Badge label="Needs helper" icon={IconLock} tone="warning" />
  ) : (
    <Badge label="Helper" icon={IconLockOpen} accessibilityLabel="Opens through the helper" />
  );
}

export const PluginRow = memo(function PluginRow({ group }: { group: PluginGroup }): ReactElement {
  const plugin = useFavoritesStore((state) => selectVariant(group, state.preferredPluginIds));
  const isStarred = useFavoritesStore((state) => isFavorite(group, state.favoritePluginIds));
  const chooser = use(PluginChooserContext);
  const status = useSessionStore(({ active }) => (chooser ? undefined : findStatus(active, plugin)));
  const isInChain = useSessionStore(({ active }) => !chooser && isEffectInChain(active, plugin));
  const isHelperMissing = useDevicesStore(
    ({ devices, ownServer }) =>
      plugin.needsHelper &&
      ![ownServer, ...devices].some((device) => device?.id === plugin.deviceId && device.helperPresent),
  );
  // Not a boolean, because the list reuses this row for other plugins.
  const [pendingPlugin, setPendingPlugin] = useState<PluginEntry>();

  const hasFormatChoice = group.variants.length > 1;
  const state = pendingPlugin === plugin ? 'loading' : status?.state;
  const isBusy = state === 'requesting' || state === 'loading';
  const failure = state === 'failed' ? status?.error : undefined;
  // The wide badge and a star together leave no room for the name.
  const hasStar = !isBusy && (isStarred || !isHelperMissing);

  function getDetail(): string {
    if (isBusy) {
      return SESSION_STATE_LABELS[state];
    }
    const stateLabel = state !== undefined && isSessionActive(state) && SESSION_STATE_LABELS[state];
    return joinDetails(
      stateLabel,
      isInChain && 'In use',
      plugin.vendor,
      !hasFormatChoice && FORMAT_LABELS[plugin.format],
    );
  }

  async function choosePlugin(): Promise<void> {
    if (!chooser && plugin.kind !== 'effect') {
      await openInstrument(plugin);
    } else if (!isBusy) {
      setPendingPlugin(plugin);
      await (chooser ?? addEffectToSession)(plugin);
      setPendingPlugin(undefined);
    }
  }

  function toggleFavorite(): void {
    playHaptic('selection');
    setFavorite(group.variants, !isStarred);
  }

  return (
    <ListRow
      title={plugin.name}
      detail={failure ? describeError(failure) : getDetail()}
      detailColor={failure ? 'danger' : 'secondaryText'}
      detailLineCount={failure ? 3 : undefined}
      aria-busy={isBusy}
      leading={<Artwork pluginId={plugin.id} kind={plugin.kind} />}
      badge={plugin.needsHelper && !failure && <HelperBadge isHelperMissing={isHelperMissing} />}
      onPress={choosePlugin}
      actions={
        <>
          {hasFormatChoice && <FormatButton variants={group.variants} selectedVariant={plugin} />}
          {isBusy && (
            <View style={styles.spinner}>
              <Spinner />
            </View>
          )}
          {hasStar && (
            <IconButton
              role="switch"
              aria-checked={isStarred}
              label={`Favorite ${plugin.name}`}
              icon={isStarred ? IconStarFilled : IconStar}
              color={isStarred ? 'primary' : 'secondaryText'}
              style={styles.star}
              onPress={toggleFavorite}
            />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  star: { marginRight: -12 },
  spinner: { width: 32, alignItems: 'flex-end' },
});
