import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  confirmAndDeleteRecording,
  describeShareAction,
  promptForRecordingName,
  showShareSheet,
} from '@lib/flows/recordings';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import type { Recording } from '@lib/player/recording/recording';
import { describeRecording, describeRecordingFormat } from '@lib/text/recordings';
import { RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RecordingTransport } from './RecordingTransport';

/** The selected recording, beside the list on a wide screen. */
export function RecordingDetail({ recording }: { recording: Recording }): ReactElement {
  const { colors } = useTheme();
  const isTablet = useFormFactor() === 'tablet';
  const align = isTablet ? 'center' : 'left';
  return (
    <View style={[styles.card, isTablet && styles.tabletCard, { backgroundColor: colors.card }]}>
      <View style={isTablet ? styles.tabletHeader : styles.header}>
        <Artwork pluginId={recording.pluginId} size={isTablet ? 160 : 62} />
        <View style={styles.labels}>
          <Text variant={isTablet ? 'title' : 'section'} align={align} numberOfLines={isTablet ? 2 : 1}>
            {recording.name}
          </Text>
          {[describeRecording(recording), describeRecordingFormat(recording)].map((line) => (
            <Text
              key={line}
              variant={isTablet ? 'body' : 'detail'}
              color="secondaryText"
              align={align}
              numberOfLines={1}
            >
              {line}
            </Text>
          ))}
        </View>
      </View>
      <RecordingTransport key={recording.id} recording={recording} waveformHeight={isTablet ? 96 : 48} />
      <View style={styles.actions}>
        <Button
          {...describeShareAction()}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => showShareSheet(recording)}
        />
        <Button
          label="Rename"
          icon={IconPencil}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => promptForRecordingName(recording)}
        />
        <IconButton
          label="Delete"
          icon={IconTrash}
          variant="filled"
          color="danger"
          style={styles.deleteButton}
          onPress={() => confirmAndDeleteRecording(recording)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADII.card, gap: 16 },
  tabletCard: { padding: 24, paddingTop: 40, borderRadius: RADII.sheet, gap: 28 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  tabletHeader: { alignItems: 'center', gap: 20 },
  labels: { flexShrink: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  deleteButton: { borderRadius: RADII.button },
});
