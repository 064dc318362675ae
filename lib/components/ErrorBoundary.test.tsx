import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('renders its children again when the user retries after an error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFaulty = true;
  function Child() {
    if (isFaulty) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(<Child />, { wrapper: ErrorBoundary });

  isFaulty = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
