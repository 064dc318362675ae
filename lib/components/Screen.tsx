import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageLayout } from '@lib/hooks/usePageLayout';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Before the title, such as a back button. */
  leading?: ReactNode;
  /** After the title. */
  trailing?: ReactNode;
  /** Under the title. */
  toolbar?: ReactNode;
}

/** A fixed header above `children`, which scroll themselves. */
export function Screen({ title, leading, trailing, toolbar, children }: ScreenProps): ReactElement {
  const { horizontalPadding, paddingTop } = usePageLayout();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, horizontalPadding, { paddingTop }]}>
        <View style={styles.titleRow}>
          {leading}
          <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        {toolbar}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingBottom: 6, gap: 8 },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flexGrow: 1 },
});
