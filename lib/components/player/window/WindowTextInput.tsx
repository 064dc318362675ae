import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowKey } from '@lib/api/types.gen';
import { ControlChip } from '@lib/components/controls/ControlChip';
import { InputBox } from '@lib/components/InputBox';
import { useEditedSession } from '@lib/hooks/player/useEditedSession';
import { listTextEdits } from '@lib/player/window/textEdits';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

/** The limit of `WindowKeyboardBody.text`. */
const MAX_TEXT_LENGTH = 1024;

/** The keys that a phone's keyboard lacks. */
const EXTRA_KEYS: { key: WindowKey; label: string; icon?: IconComponent }[] = [
  { key: 'escape', label: 'Esc' },
  { key: 'tab', label: 'Tab' },
  { key: 'left', label: 'Left arrow', icon: IconArrowLeft },
  { key: 'right', label: 'Right arrow', icon: IconArrowRight },
];

/** Sends each edit to the plugin's window as it is typed. */
export function WindowTextInput(): ReactElement {
  const session = useEditedSession();
  const [text, setText] = useState('');

  // A tap may move the plugin's caret to another field, where an edit of this text would delete that field's.
  useEffect(() => session.on('windowInput', (source) => source === 'pointer' && setText('')), [session]);

  function changeText(newText: string): void {
    listTextEdits(text, newText).forEach((edit) => session.sendWindowKeyboard(edit));
    setText(newText);
  }

  /** The key may move the plugin's caret, after which the text here no longer lies before it. */
  function pressKey(key: WindowKey): void {
    session.sendWindowKeyboard({ key });
    setText('');
  }

  return (
    <View style={styles.row}>
      <InputBox
        aria-label="Text for the plugin"
        placeholder="Type here"
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        autoCapitalize="none"
        submitBehavior="submit"
        style={styles.input}
        onChangeText={changeText}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Backspace' && text === '') {
            pressKey('backspace');
          }
        }}
        onSubmitEditing={() => pressKey('enter')}
      />
      {EXTRA_KEYS.map(({ key, label, icon }) => (
        <ControlChip key={key} label={label} icon={icon} height={MIN_TOUCH_SIZE} onPress={() => pressKey(key)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  input: { flex: 1 },
});
