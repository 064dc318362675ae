import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import IconAdjustmentsOff from '@tabler/icons-react-native/IconAdjustmentsOff';
import { type ComponentType, memo, type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type ScrollViewProps, StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Parameter } from '@lib/api/types.gen';
import { useSearchResults } from '@lib/hooks/player/useSearchResults';
import { prefetchAudio } from '@lib/stores/prefetch';

import { NoMatches } from '../NoMatches';
import { PaneMessage } from '../PaneMessage';
import { PARAMETER_ROW_HEIGHT, PARAMETER_ROW_MARGIN, type ParameterActionProps, ParameterRow } from './ParameterRow';

function getParameterName(parameter: Parameter): string {
  return parameter.name;
}

/** With React Native's own scroll view, Android cancels the keys that are held when a scroll starts. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

interface ParameterListProps {
  instanceId: number;
  parameters: Parameter[];
  query: string;
  columnCount: number;
  Action: ComponentType<ParameterActionProps>;
}

/** The parameters whose names match `query`. */
export const ParameterList = memo(function ParameterList({
  instanceId,
  parameters,
  query,
  columnCount,
  Action,
}: ParameterListProps): ReactElement {
  const matches = useSearchResults(parameters, getParameterName, query);
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (parameters.length === 0) {
    return (
      <PaneMessage
        icon={IconAdjustmentsOff}
        title="No parameters"
        message="Shape this plugin’s sound with its presets or in its own window."
      />
    );
  }
  if (matches.length === 0) {
    return <NoMatches query={query} />;
  }
  return (
    <LegendList
      ref={listRef}
      data={matches}
      numColumns={columnCount}
      recycleItems
      keyExtractor={(parameter) => String(parameter.index)}
      getItemType={(parameter) => parameter.kind}
      estimatedItemSize={PARAMETER_ROW_HEIGHT}
      drawDistance={PARAMETER_ROW_HEIGHT}
      getFixedItemSize={() => PARAMETER_ROW_HEIGHT}
      renderItem={({ item }) => <ParameterRow instanceId={instanceId} index={item.index} Action={Action} />}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.list}
      onScroll={prefetchAudio}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 4, marginHorizontal: -PARAMETER_ROW_MARGIN },
});
