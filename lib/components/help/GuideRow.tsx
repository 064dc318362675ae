import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

import { DisclosureChevron } from '../Chevron';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import type { Guide } from './guides';

/** A row that expands to the guide's numbered steps, followed by `children`. */
export function GuideRow({ guide, children }: PropsWithChildren<{ guide: Guide }>): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={guide.title}
        detail={guide.summary}
        aria-expanded={isExpanded}
        leading={<Icon icon={guide.icon} size={22} />}
        trailing={<DisclosureChevron isExpanded={isExpanded} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.steps}>
          {guide.steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={[styles.number, { backgroundColor: colors.fill }]}>
                <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
          {guide.note !== undefined && (
            <Text variant="detail" color="secondaryText" style={styles.note}>
              {guide.note}
            </Text>
          )}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { paddingTop: 6, paddingBottom: 12, gap: 12 },
  step: { flexDirection: 'row', gap: 12 },
  number: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  stepText: { flex: 1 },
  note: { marginLeft: 34 },
});
