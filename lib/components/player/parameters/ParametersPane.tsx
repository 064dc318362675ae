import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import IconAdjustmentsOff from '@tabler/icons-react-native/IconAdjustmentsOff';
import { memo, type ReactElement, type Ref, useRef, useState } from 'react';
import { Keyboard, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Instance, Parameter } from '@lib/api/types.gen';
import { Badge } from '@lib/components/Badge';
import { SearchField } from '@lib/components/SearchField';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { useSelectedInstance } from '@lib/hooks/player/useActiveSession';
import { useSearchResults } from '@lib/hooks/player/useSearchResults';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { KNOB_LIMIT_MESSAGE } from '@lib/player/controls/knobs';
import { formatCount } from '@lib/text/count';

import { InstancePicker } from '../InstancePicker';
import { NoMatches } from '../NoMatches';
import { PaneMessage } from '../PaneMessage';
import { PresetStepper } from '../PresetStepper';
import { useAreAllKnobsInUse } from './AssignKnobButton';
import { PARAMETER_ROW_HEIGHT, PARAMETER_ROW_MARGIN, ParameterRow } from './ParameterRow';

export const ParametersPane = memo(function ParametersPane(): ReactElement {
  const instance = useSelectedInstance();
  // The key gives each plugin its own search text and scroll position.
  return <InstanceParameters key={instance.instanceId} instance={instance} />;
});

function getParameterName(parameter: Parameter): string {
  return parameter.name;
}

function InstanceParameters({ instance: { instanceId, parameters } }: { instance: Instance }): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useSearchResults(parameters, getParameterName, query);
  const areAllKnobsInUse = useAreAllKnobsInUse();
  const listRef = useRef<LegendListRef>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <InstancePicker />
        {instanceId !== MAIN_INSTANCE_ID && <PresetStepper instanceId={instanceId} style={styles.toolbarItem} />}
        <View style={[styles.toolbarItem, styles.search]}>
          <SearchField
            aria-label="Search parameters"
            placeholder={areAllKnobsInUse ? 'Search' : `Search ${formatCount(parameters.length, 'parameter')}`}
            value={query}
            style={styles.fill}
            onChangeText={changeQuery}
          />
          {areAllKnobsInUse && <Badge label={KNOB_LIMIT_MESSAGE} tone="warning" />}
        </View>
      </View>
      {matches.length > 0 && <ParameterList ref={listRef} instanceId={instanceId} parameters={matches} />}
      {matches.length === 0 && parameters.length > 0 && <NoMatches query={query} />}
      {parameters.length === 0 && (
        <PaneMessage
          icon={IconAdjustmentsOff}
          title="No parameters"
          message="Shape this plugin’s sound with its presets or in its own window."
        />
      )}
    </View>
  );
}

/** With React Native's own scroll view, Android cancels the keys that are held when a scroll starts. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

interface ParameterListProps {
  ref: Ref<LegendListRef>;
  instanceId: number;
  parameters: Parameter[];
}

const ParameterList = memo(function ParameterList({ ref, instanceId, parameters }: ParameterListProps): ReactElement {
  const columnCount = useFormFactor() === 'phoneLandscape' ? 2 : 1;
  return (
    <LegendList
      ref={ref}
      data={parameters}
      numColumns={columnCount}
      recycleItems
      keyExtractor={(parameter) => String(parameter.index)}
      getItemType={(parameter) => parameter.kind}
      estimatedItemSize={PARAMETER_ROW_HEIGHT}
      drawDistance={PARAMETER_ROW_HEIGHT}
      getFixedItemSize={() => PARAMETER_ROW_HEIGHT}
      renderItem={({ item }) => <ParameterRow instanceId={instanceId} index={item.index} />}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.list}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flex: 1, marginTop: 4, marginHorizontal: -PARAMETER_ROW_MARGIN },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  toolbarItem: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  search: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
