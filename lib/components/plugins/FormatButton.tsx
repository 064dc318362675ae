import IconSelector from '@tabler/icons-react-native/IconSelector';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PluginEntry } from '@lib/api';
import { selectOption } from '@lib/sheets/SelectSheet';
import { setPreferredVariant } from '@lib/stores/favorites';
import { FORMAT_LABELS } from '@lib/text/plugins';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

interface FormatButtonProps {
  variants: readonly PluginEntry[];
  selectedVariant: PluginEntry;
}

export function FormatButton({ variants, selectedVariant }: FormatButtonProps): ReactElement {
  async function chooseFormat(): Promise<void> {
    const pluginId = await selectOption({
      title: selectedVariant.name,
      message: 'Each format keeps its own knobs and snapshots.',
      options: variants.map(({ id, format, needsHelper }) => ({
        value: id,
        label: FORMAT_LABELS[format],
        detail: needsHelper ? 'Needs helper' : undefined,
      })),
      selectedValue: selectedVariant.id,
    });
    if (pluginId !== undefined) {
      setPreferredVariant(variants, pluginId);
    }
  }

  const formatLabel = FORMAT_LABELS[selectedVariant.format];
  return (
    <Touchable
      aria-label={`Format of ${selectedVariant.name}: ${formatLabel}`}
      style={styles.button}
      onPress={chooseFormat}
    >
      <Badge label={formatLabel} icon={IconSelector} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
