import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { BUTTON_HEIGHT } from '@lib/theme/theme';

import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends InputBoxProps {
  label: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={error !== undefined} style={styles.box} {...props} />
      {error !== undefined && (
        <Text variant="detail" color="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: BUTTON_HEIGHT },
});
