import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import { Button } from '@lib/components/Button';
import { SheetFrame } from '@lib/components/SheetFrame';
import { TextField } from '@lib/components/TextField';
import { useSheetAutoFocus } from '@lib/hooks/useSheetAutoFocus';
import { describeError } from '@lib/text/errors';

import { confirmAction } from './ConfirmSheet';
import { showSheet } from './sheetStack';

export interface PromptPayload {
  title: string;
  message?: string;
  label: string;
  hint?: string;
  initialText?: string;
  submitLabel: string;
  inputProps?: Pick<TextInputProps, 'autoCapitalize' | 'keyboardType' | 'maxLength' | 'placeholder'>;
  /** Receives the trimmed text. If it throws, the sheet stays open and shows the error's message under the field. */
  onSubmit: (text: string) => void | Promise<void>;
}

/** Asks for one line of text. Resolves to whether `onSubmit` accepted it. */
export async function promptForText(payload: PromptPayload): Promise<boolean> {
  return (await showSheet('prompt', { payload })) === true;
}

export function PromptSheet(): ReactElement {
  const {
    title,
    message,
    label,
    hint,
    initialText = '',
    submitLabel,
    inputProps,
    onSubmit,
  } = useSheetPayload('prompt');
  const sheet = useSheetRef('prompt');
  const focusProps = useSheetAutoFocus();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function submitText(): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    try {
      await onSubmit(text.trim());
      sheet.current.hide(true);
    } catch (cause) {
      setError(describeError(cause));
      setIsBusy(false);
    }
  }

  async function confirmDiscard(): Promise<void> {
    if (
      await confirmAction({
        title: 'Discard what you typed?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
    ) {
      sheet.current.hide(false);
    }
  }

  function handleCloseRequest(): boolean {
    const hasChanges = text !== initialText && text.trim() !== '';
    if (hasChanges) {
      void confirmDiscard();
    }
    return !hasChanges;
  }

  return (
    <SheetFrame title={title} message={message} isDraggable={false} onRequestClose={handleCloseRequest}>
      <TextField
        label={label}
        hint={hint}
        error={error}
        value={text}
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={isBusy ? undefined : submitText}
        {...focusProps}
        {...inputProps}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitText} />
    </SheetFrame>
  );
}
