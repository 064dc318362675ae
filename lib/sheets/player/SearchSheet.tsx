import { LegendList } from '@legendapp/list/react-native';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { memo, type ReactElement, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { ScrollView, useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import { Artwork } from '@lib/components/Artwork';
import { Button } from '@lib/components/Button';
import { Icon } from '@lib/components/Icon';
import { ListRow } from '@lib/components/ListRow';
import { NoMatches } from '@lib/components/player/NoMatches';
import { SearchField } from '@lib/components/SearchField';
import { SheetFrame } from '@lib/components/SheetFrame';
import { Text } from '@lib/components/Text';
import { useSearchResults } from '@lib/hooks/player/useSearchResults';
import { showSheet } from '@lib/sheets/sheetStack';
import { prefetchAudio } from '@lib/stores/prefetch';
import { formatCount } from '@lib/text/count';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

const ESTIMATED_ROW_HEIGHT = 52;
/** The rows that stay visible above the current choice when the sheet opens. */
const LEADING_ROW_COUNT = 2;

export interface SearchOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Short text at the end of the row. */
  note?: string;
  /** Shows this effect's artwork. */
  effectId?: string;
}

export interface SearchPayload<Value> {
  title: string;
  /** What one option is, such as "preset". */
  noun: string;
  options: SearchOption<Value>[];
  /** The index of the current choice; -1 if there is none. */
  selectedIndex?: number;
  /** Shown if there are no options. */
  emptyMessage?: string;
}

/** Like `selectOption`, for a list of any length. Resolves to undefined if the user dismisses the sheet. */
export async function searchOption<Value>(payload: SearchPayload<Value>): Promise<Value | undefined> {
  const result = await showSheet('search', { payload });
  return result && payload.options[result.index].value;
}

function getSearchText({ label, detail, note }: SearchOption<unknown>): string {
  return [label, detail, note].join(' ');
}

export function SearchSheet(): ReactElement {
  const { title, noun, options, emptyMessage } = useSheetPayload('search');
  const sheet = useSheetRef('search');
  return options.length > 0 ? (
    <SheetFrame title={title} isTall>
      <SearchableOptions />
    </SheetFrame>
  ) : (
    <SheetFrame title={`No ${noun}s`} message={emptyMessage}>
      <Button label="OK" variant="secondary" onPress={() => sheet.current.hide()} />
    </SheetFrame>
  );
}

function SearchableOptions(): ReactElement {
  const { noun, options } = useSheetPayload('search');
  const [query, setQuery] = useState('');
  const matches = useSearchResults(options, getSearchText, query);
  return (
    <>
      <SearchField placeholder={`Search ${formatCount(options.length, noun)}`} value={query} onChangeText={setQuery} />
      {/* The key starts a search at its first match, and returns to the current choice afterwards. */}
      {matches.length > 0 ? (
        <OptionList key={String(matches === options)} matches={matches} />
      ) : (
        <NoMatches query={query} />
      )}
    </>
  );
}

/** On a phone the sheet's pan, even a disabled one, takes every vertical drag from any other scroll view. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

const OptionList = memo(function OptionList({ matches }: { matches: SearchOption<unknown>[] }): ReactElement {
  const { options, selectedIndex = -1 } = useSheetPayload('search');
  const sheet = useSheetRef('search');

  function renderOption({ item: option }: { item: SearchOption<unknown> }): ReactElement {
    const isSelected = option === options[selectedIndex];
    return (
      <ListRow
        aria-selected={isSelected}
        title={option.label}
        titleColor={isSelected ? 'accent' : 'text'}
        detail={option.detail}
        leading={
          option.effectId !== undefined && <Artwork pluginId={option.effectId} kind="effect" size={MIN_TOUCH_SIZE} />
        }
        trailing={
          isSelected ? (
            <Icon icon={IconCheck} color="accent" />
          ) : (
            <Text variant="detail" color="secondaryText">
              {option.note}
            </Text>
          )
        }
        onPress={() => sheet.current.hide({ index: options.indexOf(option) })}
      />
    );
  }

  return (
    <LegendList
      data={matches}
      recycleItems
      keyExtractor={(_, index) => String(index)}
      extraData={matches}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      initialScrollIndex={
        matches === options && selectedIndex > LEADING_ROW_COUNT ? selectedIndex - LEADING_ROW_COUNT : undefined
      }
      renderItem={renderOption}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.list}
      onScroll={prefetchAudio}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
});
