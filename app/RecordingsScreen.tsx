import { useFocusEffect } from '@react-navigation/native';
import IconVinyl from '@tabler/icons-react-native/IconVinyl';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@lib/components/Button';
import { EmptyState } from '@lib/components/EmptyState';
import { PageScrollView } from '@lib/components/PageScrollView';
import { RecordingDetail } from '@lib/components/recordings/RecordingDetail';
import { RecordingList } from '@lib/components/recordings/RecordingList';
import { ROW_CARD_PADDING } from '@lib/components/recordings/RecordingRow';
import { Screen } from '@lib/components/Screen';
import { useHasActiveSession } from '@lib/hooks/useHasActiveSession';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { navigationRef } from '@lib/navigation/routes';
import { getPressVerb } from '@lib/stores/computerInput';
import { pausePlayback, useRecordingsStore } from '@lib/stores/recordings';
import { COLUMN_GAP } from '@lib/theme/theme';

export function RecordingsScreen(): ReactElement {
  const recordings = useRecordingsStore((state) => state.recordings);
  const activeRecordingId = useRecordingsStore((state) => state.activeRecordingId);
  const hasSession = useHasActiveSession();
  const { columnCount, horizontalPadding, paddingBottom } = usePageLayout();
  // No other screen has a control that could stop the playback.
  useFocusEffect(useCallback(() => pausePlayback, []));

  if (recordings.length === 0) {
    return (
      <Screen title="Recordings">
        <PageScrollView>
          <EmptyState
            icon={IconVinyl}
            title="No recordings yet"
            message={`${getPressVerb()} the red button while you play. Each take is saved here as a 24-bit WAV.`}
          >
            <Button
              label={hasSession ? 'Back to playing' : 'Choose an instrument'}
              variant="secondary"
              onPress={() => navigationRef.navigate(hasSession ? 'Player' : 'Plugins')}
            />
          </EmptyState>
        </PageScrollView>
      </Screen>
    );
  }

  const selectedRecording = recordings.find(({ id }) => id === activeRecordingId) ?? recordings[0];
  const isWide = columnCount > 1;
  const { paddingLeft, paddingRight } = horizontalPadding;
  return (
    <Screen title="Recordings">
      <View style={styles.panes}>
        <View style={styles.pane}>
          <RecordingList
            recordings={recordings}
            selectedRecordingId={selectedRecording.id}
            expandsSelection={!isWide}
            padding={{
              paddingLeft: paddingLeft - ROW_CARD_PADDING,
              paddingRight: (isWide ? COLUMN_GAP : paddingRight) - ROW_CARD_PADDING,
              paddingBottom,
            }}
          />
        </View>
        {isWide && (
          <ScrollView style={styles.pane} contentContainerStyle={{ paddingTop: 6, paddingRight, paddingBottom }}>
            <RecordingDetail recording={selectedRecording} />
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
