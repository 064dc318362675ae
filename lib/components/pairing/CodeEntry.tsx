import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAIRING_CODE_LENGTH } from '@lib/constants/protocol';
import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { useCountdown } from '@lib/hooks/useCountdown';
import { formatDuration } from '@lib/text/time';

import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { CodeField } from './CodeField';

interface CodeEntryProps {
  expiresAt: number;
  /** Set after a wrong code. */
  remainingAttemptCount?: number;
  onSubmit: (code: string) => Promise<boolean>;
}

/** Submits the code with its last digit, and clears it if it is refused. */
export function CodeEntry({ expiresAt, remainingAttemptCount, onSubmit }: CodeEntryProps): ReactElement {
  const [code, setCode] = useState('');
  const remainingSeconds = useCountdown(expiresAt);
  const isChecking = code.length === PAIRING_CODE_LENGTH;
  const isInvalid = remainingAttemptCount !== undefined && code === '';
  const errorText = `Wrong code. ${remainingAttemptCount === 1 ? '1 try' : `${remainingAttemptCount} tries`} left.`;
  useAnnouncement(isInvalid ? errorText : undefined);

  async function changeCode(newCode: string): Promise<void> {
    if (isChecking) {
      return;
    }
    setCode(newCode);
    if (newCode.length === PAIRING_CODE_LENGTH && !(await onSubmit(newCode))) {
      setCode('');
    }
  }

  return (
    <View style={styles.entry}>
      <CodeField code={code} isInvalid={isInvalid} onChange={changeCode} />
      <View style={styles.status}>
        {isChecking && <Spinner color="secondaryText" />}
        {isInvalid ? (
          <Text variant="label" color="danger" role="alert">
            {errorText}
          </Text>
        ) : (
          <Text variant="label" weight="regular" color="secondaryText" style={styles.hint}>
            {isChecking
              ? 'Checking the code…'
              : `You only do this once. Expires in ${formatDuration(remainingSeconds)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 12 },
  status: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 8 },
  hint: { flex: 1 },
});
