import type { ReactElement } from 'react';

import { Text, type TextProps } from '@lib/components/Text';
import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

/** One line of text in a control whose size is fixed. */
export function ControlText(props: TextProps): ReactElement {
  return <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...props} />;
}
