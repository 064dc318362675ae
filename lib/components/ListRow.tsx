import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorName } from '@lib/theme/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
  /** 0 shows the whole of `detail`. */
  detailLineCount?: number;
  leading?: ReactNode;
  /** Content at the end of the row that is pressed with it, such as a badge or a chevron. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They lie outside its touch target, so a screen reader reaches them. */
  actions?: ReactNode;
}

/** A row without horizontal padding. It is a button only if it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  detail,
  detailColor = 'secondaryText',
  detailLineCount = 1,
  leading,
  trailing,
  actions,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text variant="row" color={titleColor} align="left" numberOfLines={1}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={detailColor} align="left" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        )}
      </View>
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
});
