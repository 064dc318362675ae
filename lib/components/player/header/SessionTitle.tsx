import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@lib/components/Badge';
import { ControlText } from '@lib/components/controls/ControlText';
import { LinkChip } from '@lib/components/LinkChip';
import { Touchable } from '@lib/components/Touchable';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { showSheet } from '@lib/sheets/sheetStack';

/** The plugin, its host and the link. While the session is open, a press shows the details of the latency. */
export function SessionTitle(): ReactElement {
  const pluginName = useActiveSession((active) => active.plugin.name);
  const hostName = useActiveSession((active) => active.hostName);
  const state = useActiveSession((active) => active.status.state);

  const content = (
    <>
      <ControlText variant="section" role="heading" align="left">
        {pluginName}
      </ControlText>
      <View style={styles.details}>
        <ControlText color="secondaryText" style={styles.hostName}>
          {hostName}
        </ControlText>
        {state === 'open' && <SessionLinkChip />}
        {state === 'reconnecting' && <Badge label="No link" icon={IconPlugConnectedX} tone="warning" />}
      </View>
    </>
  );

  return state === 'open' ? (
    <Touchable accessibilityHint="Shows the latency" style={styles.title} onPress={() => showSheet('latency')}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.title}>{content}</View>
  );
}

/** A component of its own, so that a new latency renders nothing else. */
function SessionLinkChip(): ReactElement {
  const link = useActiveSession((active) => active.link);
  const latencyMs = useActiveSession((active) => active.latencyMs);
  return <LinkChip link={link} latencyMs={latencyMs} />;
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  details: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
  hostName: { flexShrink: 1 },
});
