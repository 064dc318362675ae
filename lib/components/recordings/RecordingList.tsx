import { LegendList } from '@legendapp/list/react-native';
import { useFocusEffect } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Recording } from '@lib/player/recording/recording';
import { prefetchAudio } from '@lib/stores/prefetch';
import { formatDay } from '@lib/text/time';

import { Section } from '../Section';
import { RecordingRow, ROW_CARD_PADDING } from './RecordingRow';

interface ListItem {
  recording: Recording;
  /** Set on the first recording of each day. */
  dayTitle?: string;
  isSelected: boolean;
  isExpanded: boolean;
}

interface RecordingListProps {
  /** Newest first. */
  recordings: readonly Recording[];
  selectedRecordingId: string;
  expandsSelection: boolean;
  padding: ViewStyle;
}

function renderItem({ item: { dayTitle, ...rowProps } }: { item: ListItem }): ReactElement {
  return (
    <View>
      {dayTitle !== undefined && <Section title={dayTitle} style={styles.day} />}
      <RecordingRow {...rowProps} />
    </View>
  );
}

export function RecordingList({
  recordings,
  selectedRecordingId,
  expandsSelection,
  padding,
}: RecordingListProps): ReactElement {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(useCallback(() => setNow(new Date()), []));

  const items = useMemo(
    () =>
      recordings.map((recording, index): ListItem => {
        const startsDay = index === 0 || !isSameDay(recording.createdAt, recordings[index - 1].createdAt);
        const isSelected = recording.id === selectedRecordingId;
        const dayTitle = startsDay ? formatDay(recording.createdAt, now) : undefined;
        return { recording, dayTitle, isSelected, isExpanded: isSelected && expandsSelection };
      }),
    [expandsSelection, now, recordings, selectedRecordingId],
  );

  return (
    <LegendList
      data={items}
      keyExtractor={({ recording }) => recording.id}
      renderItem={renderItem}
      estimatedItemSize={68}
      recycleItems
      style={styles.list}
      contentContainerStyle={padding}
      onScroll={prefetchAudio}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  day: { paddingHorizontal: ROW_CARD_PADDING, paddingTop: 12, paddingBottom: 8 },
});
