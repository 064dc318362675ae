import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconStack2 from '@tabler/icons-react-native/IconStack2';
import IconStar from '@tabler/icons-react-native/IconStar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { PickerFilter } from '@lib/picker/pickerItems';

import { Chip } from '../Chip';

const FILTERS = [
  { value: 'instrument', label: 'Instruments', icon: IconPiano },
  { value: 'effect', label: 'Effects', icon: IconStack2 },
  { value: 'favorites', label: 'Favorites', icon: IconStar },
] as const;

/** In a narrower window the three chips fit only without their icons. */
const MIN_WIDTH_WITH_ICONS = 375;

interface FilterChipsProps {
  filter: PickerFilter;
  onChange: (filter: PickerFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={hasIcons ? icon : undefined}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6 },
});
