import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconStar from '@tabler/icons-react-native/IconStar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PickerFilter } from '@lib/picker/pickerItems';
import { getPressVerb } from '@lib/stores/computerInput';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { PageScrollView } from '../PageScrollView';

const FILTER_NOUNS: Record<PickerFilter, string> = {
  instrument: 'instruments',
  effect: 'effects',
  favorites: 'favorites',
};

interface NoMatchesViewProps {
  filter: PickerFilter;
  query: string;
  onFilterChange: (filter: PickerFilter) => void;
}

export function NoMatchesView({ filter, query, onFilterChange }: NoMatchesViewProps): ReactElement {
  const otherFilter = filter === 'instrument' ? 'effect' : 'instrument';
  const showOtherFilter = (): void => onFilterChange(otherFilter);
  return (
    <PageScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {query.trim() === '' ? (
        <EmptyState
          icon={IconStar}
          title="No favorites nearby"
          message={`${getPressVerb()} the star beside a plugin. It shows here whenever its device is around.`}
        >
          <Button label={`Browse ${FILTER_NOUNS[otherFilter]}`} variant="secondary" onPress={showOtherFilter} />
        </EmptyState>
      ) : (
        // At the top, where the system keyboard does not cover it.
        <View>
          <EmptyState
            icon={IconSearch}
            title={`No ${FILTER_NOUNS[filter]} match “${query.trim()}”`}
            message="Try a shorter name, or the maker’s."
          >
            <Button
              label={`Search ${FILTER_NOUNS[otherFilter]} instead`}
              variant="secondary"
              onPress={showOtherFilter}
            />
          </EmptyState>
        </View>
      )}
    </PageScrollView>
  );
}
