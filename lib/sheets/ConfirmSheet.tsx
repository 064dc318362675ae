import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import { Button } from '@lib/components/Button';
import { SheetFrame } from '@lib/components/SheetFrame';

import { showSheet } from './sheetStack';

export interface ConfirmPayload {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to false if the user cancels or dismisses the sheet. */
export async function confirmAction(payload: ConfirmPayload): Promise<boolean> {
  return (await showSheet('confirm', { payload })) === true;
}

export function ConfirmSheet(): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = useSheetPayload('confirm');
  const sheet = useSheetRef('confirm');
  return (
    <SheetFrame title={title} message={message}>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => sheet.current.hide(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => sheet.current.hide(false)} />
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4, gap: 10 },
});
