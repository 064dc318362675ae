import IconSearch from '@tabler/icons-react-native/IconSearch';
import type { ReactElement } from 'react';

import { PaneMessage } from './PaneMessage';

export function NoMatches({ query }: { query: string }): ReactElement {
  return (
    <PaneMessage
      icon={IconSearch}
      title="No matches"
      message={`Nothing is named “${query.trim()}”. Try fewer letters.`}
    />
  );
}
