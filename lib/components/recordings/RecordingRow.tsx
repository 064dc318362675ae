import IconDots from '@tabler/icons-react-native/IconDots';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeShareAction, showRecordingMenu, showShareSheet } from '@lib/flows/recordings';
import { useTheme } from '@lib/hooks/useTheme';
import type { Recording } from '@lib/player/recording/recording';
import { playRecording } from '@lib/stores/recordings';
import { describeRecording } from '@lib/text/recordings';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RecordingTransport } from './RecordingTransport';

/** How far the selected row's card reaches into the page margin. */
export const ROW_CARD_PADDING = 10;

interface RecordingRowProps {
  recording: Recording;
  isSelected: boolean;
  /** Shows the play button and waveform under the row. */
  isExpanded: boolean;
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  isSelected,
  isExpanded,
}: RecordingRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isExpanded && styles.expandedCard,
        { backgroundColor: isSelected ? colors.card : 'transparent' },
      ]}
    >
      <ListRow
        title={recording.name}
        detail={describeRecording(recording)}
        leading={<Artwork pluginId={recording.pluginId} />}
        accessibilityHint="Plays the recording"
        onPress={() => playRecording(recording)}
        onLongPress={() => showRecordingMenu(recording)}
        actions={
          <View style={styles.actions}>
            {isExpanded && (
              <IconButton
                icon={describeShareAction().icon}
                label={`${describeShareAction().label} ${recording.name}`}
                onPress={() => showShareSheet(recording)}
              />
            )}
            <IconButton
              icon={IconDots}
              label={`Options for ${recording.name}`}
              onPress={() => showRecordingMenu(recording)}
            />
          </View>
        }
      />
      {isExpanded && (
        <View style={styles.transport}>
          <RecordingTransport key={recording.id} recording={recording} waveformHeight={MIN_TOUCH_SIZE} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: ROW_CARD_PADDING, paddingVertical: 2, borderRadius: RADII.card },
  expandedCard: { paddingTop: 4, marginBottom: 4 },
  actions: { marginRight: -8, flexDirection: 'row' },
  transport: { paddingHorizontal: 3, paddingTop: 6, paddingBottom: 12 },
});
