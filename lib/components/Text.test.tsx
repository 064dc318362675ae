import { render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@lib/providers/ThemeProvider';

import { Text } from './Text';

it.each([
  ['keeps a sentence that starts with an Arabic name left-to-right', 'عود stopped.', '\u200Eعود stopped.'],
  ['leaves an Arabic name its own direction', 'عود الشرق', 'عود الشرق'],
  ['leaves a sentence that starts in Latin letters unchanged', 'Removed عود', 'Removed عود'],
])('%s', (_, text, expectedText) => {
  render(<Text>{text}</Text>, { wrapper: ThemeProvider });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
