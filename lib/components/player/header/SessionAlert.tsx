import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@lib/components/Button';
import { Icon } from '@lib/components/Icon';
import { ListRow } from '@lib/components/ListRow';
import { Spinner } from '@lib/components/Spinner';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { resumeAudioOutput, useAudioOutputStatus } from '@lib/stores/audioOutput';
import { FLOATING_SHADOW, PAGE_MARGIN, RADII } from '@lib/theme/theme';

import { HEADER_HEIGHT } from './PlayerHeader';

/** Says why the sound has stopped. It floats below the header, so that no control moves under a finger. */
export function SessionAlert(): ReactNode {
  const isReconnecting = useActiveSession((active) => active.status.state === 'reconnecting');
  const { isInterrupted } = useAudioOutputStatus();
  useAnnouncement(isInterrupted ? 'Sound paused' : undefined);

  if (isReconnecting) {
    return (
      <AlertCard>
        <ListRow
          title="Reconnecting…"
          titleColor="warning"
          detail="Trying for 30 s. Your sound is kept."
          detailLineCount={2}
          leading={<Spinner color="warning" />}
        />
      </AlertCard>
    );
  }
  return (
    isInterrupted && (
      <AlertCard>
        <ListRow
          title="Sound paused"
          titleColor="warning"
          detail="A call or another app took over."
          detailLineCount={2}
          leading={<Icon icon={IconPlayerPause} color="warning" />}
          actions={<Button label="Resume" variant="link" isCompact onPress={resumeAudioOutput} />}
        />
      </AlertCard>
    )
  );
}

function AlertCard({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const isTablet = useFormFactor() === 'tablet';
  return (
    <View style={[styles.overlay, isTablet && styles.tabletOverlay]}>
      <View role="alert" style={[styles.card, { backgroundColor: colors.raised }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tabletOverlay: { marginTop: 24 },
  card: { width: '100%', maxWidth: 420, paddingHorizontal: 16, borderRadius: RADII.button, boxShadow: FLOATING_SHADOW },
});
