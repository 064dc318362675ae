import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@lib/hooks/useIsTextLarge';
import { MIN_TOUCH_SIZE, type ColorName } from '@lib/theme/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  /** By default one line, and two with large text. */
  titleLineCount?: number;
  detail?: string;
  detailColor?: ColorName;
  /** 0 shows the whole of `detail`. */
  detailLineCount?: number;
  leading?: ReactNode;
  /** At the end of the row, or under `detail` with large text. */
  badge?: ReactNode;
  /** Content at the end of the row that is pressed with it, such as a chevron. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They lie outside its touch target, so a screen reader reaches them. */
  actions?: ReactNode;
}

/** A row without horizontal padding. It is a button only if it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  titleLineCount,
  detail,
  detailColor = 'secondaryText',
  detailLineCount,
  leading,
  badge,
  trailing,
  actions,
  style,
  ...props
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 2 : 1;
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text variant="row" color={titleColor} align="left" numberOfLines={titleLineCount ?? lineCount}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor} align="left" numberOfLines={detailLineCount ?? lineCount}>
            {detail}
          </Text>
        )}
        {isTextLarge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isTextLarge && badge}
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable style={styles.content} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 8,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start' },
});
