import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Marks a row that opens a screen or a sheet. */
export function Chevron(): ReactElement {
  return <Icon icon={IconChevronRight} size={18} color="secondaryText" />;
}
