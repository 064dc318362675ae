import type { ReactElement } from 'react';

import { useIsTextLarge } from '@lib/hooks/useIsTextLarge';
import type { IconComponent } from '@lib/types/icon';

import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export function SettingRow({ icon, ...props }: ListRowProps & { icon: IconComponent }): ReactElement {
  // Large text needs the icon's width to keep a word on one line beside a button.
  const hasIcon = !useIsTextLarge();
  return (
    <ListRow
      leading={hasIcon && <Icon icon={icon} size={22} />}
      trailing={props.onPress && <Chevron />}
      detailLineCount={0}
      {...props}
    />
  );
}
