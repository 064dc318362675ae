import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Marks a row that opens a screen or a sheet. */
export function Chevron(): ReactElement {
  return <Icon icon={IconChevronRight} size={18} color="secondaryText" />;
}

/** Marks a row that expands in place. */
export function DisclosureChevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  return <Icon icon={isExpanded ? IconChevronUp : IconChevronDown} size={18} color="secondaryText" />;
}
