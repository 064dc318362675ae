import type { WindowKeyboardBody } from '@lib/api/types.gen';

/** Returns the keystrokes that turn `previousText` into `text` in a field whose caret is at its end. */
export function listTextEdits(previousText: string, text: string): WindowKeyboardBody[] {
  const previousCharacters = [...previousText];
  const characters = [...text];
  let commonCount = 0;
  while (commonCount < characters.length && characters[commonCount] === previousCharacters[commonCount]) {
    commonCount++;
  }
  const edits: WindowKeyboardBody[] = previousCharacters.slice(commonCount).map(() => ({ key: 'backspace' }));
  const addedText = characters.slice(commonCount).join('');
  return addedText === '' ? edits : [...edits, { text: addedText }];
}
