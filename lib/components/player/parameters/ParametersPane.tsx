import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instance } from '@lib/api/types.gen';
import { Badge } from '@lib/components/Badge';
import { SearchField } from '@lib/components/SearchField';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { useSelectedInstance } from '@lib/hooks/player/useActiveSession';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { KNOB_LIMIT_MESSAGE } from '@lib/player/controls/knobs';
import { updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';
import { formatCount } from '@lib/text/count';

import { InstancePicker } from '../InstancePicker';
import { PresetStepper } from '../PresetStepper';
import { AssignKnobButton, useAreAllKnobsInUse } from './AssignKnobButton';
import { ParameterList } from './ParameterList';

export const ParametersPane = memo(function ParametersPane(): ReactElement {
  const instance = useSelectedInstance();
  // The key gives each plugin its own scroll position.
  return <InstanceParameters key={instance.instanceId} instance={instance} />;
});

function InstanceParameters({ instance: { instanceId, parameters } }: { instance: Instance }): ReactElement {
  const queries = usePlayerViewStore((view) => view.parameterQueries);
  const query = queries[instanceId] ?? '';
  const columnCount = useFormFactor() === 'phoneLandscape' ? 2 : 1;
  const areAllKnobsInUse = useAreAllKnobsInUse();

  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <InstancePicker />
        {instanceId !== MAIN_INSTANCE_ID && <PresetStepper instanceId={instanceId} style={styles.toolbarItem} />}
        {parameters.length > 0 && (
          <View style={[styles.toolbarItem, styles.search]}>
            <SearchField
              aria-label="Search parameters"
              placeholder={areAllKnobsInUse ? 'Search' : `Search ${formatCount(parameters.length, 'parameter')}`}
              value={query}
              style={styles.fill}
              onChangeText={(text) => updatePlayerView({ parameterQueries: { ...queries, [instanceId]: text } })}
            />
            {areAllKnobsInUse && <Badge label={KNOB_LIMIT_MESSAGE} tone="warning" />}
          </View>
        )}
      </View>
      <ParameterList
        instanceId={instanceId}
        parameters={parameters}
        query={query}
        columnCount={columnCount}
        Action={AssignKnobButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  toolbarItem: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  search: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
