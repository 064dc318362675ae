import { render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { useSheetAutoFocus } from './useSheetAutoFocus';

jest.useFakeTimers();

function SheetInput() {
  return <TextInput aria-label="Name" {...useSheetAutoFocus()} />;
}

it('focuses at once on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<SheetInput />);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

it('focuses only after a delay on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<SheetInput />);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  jest.runAllTimers();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
