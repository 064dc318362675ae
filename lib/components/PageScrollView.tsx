import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { usePageLayout } from '@lib/hooks/usePageLayout';
import { SECTION_GAP } from '@lib/theme/theme';

/** The scrolling body of a `Screen`. */
export function PageScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { horizontalPadding, paddingBottom } = usePageLayout();
  return <ScrollView contentContainerStyle={[styles.content, horizontalPadding, { paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 6, gap: SECTION_GAP },
});
