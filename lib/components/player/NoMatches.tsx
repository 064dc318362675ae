import IconSearch from '@tabler/icons-react-native/IconSearch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaneMessage } from './PaneMessage';

export function NoMatches({ query }: { query: string }): ReactElement {
  return (
    // At the top, where the system keyboard does not cover it.
    <View style={styles.container}>
      <PaneMessage
        icon={IconSearch}
        title="No matches"
        message={`Nothing is named “${query.trim()}”. Try fewer letters.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, paddingTop: 16 },
});
