import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@lib/components/Artwork';
import { Button } from '@lib/components/Button';
import { Spinner } from '@lib/components/Spinner';
import { PLUGIN_FAULT_CODES, requestSession } from '@lib/flows/playing';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { isSessionActive } from '@lib/player/playerSession';
import { closeSession } from '@lib/stores/session';
import { describeErrorWithAdvice } from '@lib/text/errors';
import { PAGE_MARGIN } from '@lib/theme/theme';

import { PlayerHeader } from './header/PlayerHeader';
import { PaneMessage } from './PaneMessage';

/** The Player of a session that is not yet open, or has ended. */
export function SessionProgress(): ReactElement {
  const hasEnded = useActiveSession(({ status }) => !isSessionActive(status.state));
  return (
    <View style={styles.screen}>
      <PlayerHeader />
      {hasEnded ? <EndedMessage /> : <LoadingMessage />}
    </View>
  );
}

function LoadingMessage(): ReactElement {
  const { plugin, hostName, status } = useActiveSession((active) => active);
  return (
    <PaneMessage
      illustration={
        <View style={styles.illustration}>
          <Artwork pluginId={plugin.id} size={96} />
          <Spinner />
        </View>
      }
      title="Loading…"
      message={status.state === 'loading' ? `${hostName} is opening ${plugin.name}.` : `Waiting for ${hostName}.`}
    >
      <Button label="Cancel" variant="secondary" onPress={closeSession} />
    </PaneMessage>
  );
}

function EndedMessage(): ReactElement {
  const { peer, plugin, status } = useActiveSession((active) => active);
  const hasFailed = status.state === 'failed';
  return (
    <PaneMessage
      icon={hasFailed ? IconAlertTriangle : IconPlugConnectedX}
      tone={hasFailed ? 'danger' : 'warning'}
      title={hasFailed ? 'Couldn’t play this plugin' : 'Session closed'}
      message={status.error && describeErrorWithAdvice(status.error)}
    >
      <Button label={hasFailed ? 'Try again' : 'Open again'} onPress={() => requestSession(peer, plugin)} />
      {PLUGIN_FAULT_CODES.includes(status.error?.code ?? '') && (
        <Button
          label="Open with default sound"
          variant="secondary"
          onPress={() => requestSession(peer, plugin, true)}
        />
      )}
      <Button label="Close" variant="link" onPress={closeSession} />
    </PaneMessage>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: PAGE_MARGIN },
  illustration: { alignItems: 'center', gap: 24 },
});
