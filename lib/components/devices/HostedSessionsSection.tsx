import type { ReactElement } from 'react';
import { View } from 'react-native';

import { confirmAndStopHostedSession } from '@lib/flows/devices';
import { useHostingStore } from '@lib/stores/hosting';
import { joinDetails } from '@lib/text/details';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { DeviceTile } from './DeviceTile';

export function HostedSessionsSection(): ReactElement | null {
  const sessions = useHostingStore((state) => state.sessions);
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Section title="Playing this device">
      <View>
        {sessions.map((session) => (
          <ListRow
            key={session.sessionId}
            title={session.player.name}
            detail={joinDetails(!session.isConnected && 'Reconnecting…', session.pluginName)}
            leading={<DeviceTile kind={session.player.kind} isDimmed={!session.isConnected} />}
            actions={
              <Button
                label="Stop"
                aria-label={`Stop ${session.player.name}`}
                variant="danger"
                isCompact
                onPress={() => confirmAndStopHostedSession(session)}
              />
            }
          />
        ))}
      </View>
    </Section>
  );
}
