import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageLayout } from '@lib/hooks/usePageLayout';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { ControlText } from './controls/ControlText';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** With it, even if it is empty, the title is smaller and may have any length. */
  subtitle?: string;
  /** Before the title, such as a back button. */
  leading?: ReactNode;
  /** After the title. */
  trailing?: ReactNode;
  /** Under the title. */
  toolbar?: ReactNode;
}

/** A fixed header above `children`, which scroll themselves. */
export function Screen({ title, subtitle, leading, trailing, toolbar, children }: ScreenProps): ReactElement {
  const { horizontalPadding, paddingTop } = usePageLayout();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, horizontalPadding, { paddingTop }]}>
        <View style={styles.titleRow}>
          {leading}
          <View style={subtitle === undefined ? styles.title : styles.flexibleTitle}>
            <ControlText variant={subtitle === undefined ? 'title' : 'section'} role="heading" align="left">
              {title}
            </ControlText>
            {subtitle ? (
              <ControlText color="secondaryText" align="left">
                {subtitle}
              </ControlText>
            ) : null}
          </View>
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
  flexibleTitle: { flex: 1 },
});
