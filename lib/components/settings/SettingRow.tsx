import type { ReactElement } from 'react';

import type { IconComponent } from '@lib/types/icon';

import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export function SettingRow({ icon, ...props }: ListRowProps & { icon: IconComponent }): ReactElement {
  return (
    <ListRow
      leading={<Icon icon={icon} size={22} />}
      trailing={props.onPress && <Chevron />}
      detailLineCount={0}
      {...props}
    />
  );
}
