import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      leading={<Icon icon={IconSearch} size={17} color="secondaryText" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={IconX}
            label="Clear search"
            iconSize={17}
            color="secondaryText"
            style={styles.clearButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12 },
});
