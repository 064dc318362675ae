import { listTextEdits } from './textEdits';

const BACKSPACE = { key: 'backspace' };

describe('listTextEdits', () => {
  it.each([
    ['types added text', 'Pa', 'Pad 2', [{ text: 'd 2' }]],
    ['deletes removed text', 'Pad', 'P', [BACKSPACE, BACKSPACE]],
    ['replaces text that an input method has converted', 'aおと', 'a音', [BACKSPACE, BACKSPACE, { text: '音' }]],
    ['deletes a surrogate pair with one backspace', 'a🎹', 'a', [BACKSPACE]],
  ])('%s', (_, previousText, text, expectedEdits) => {
    expect(listTextEdits(previousText, text)).toEqual(expectedEdits);
  });
});
