import { useNavigation } from '@react-navigation/native';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={IconChevronLeft} label="Back" variant="filled" onPress={() => navigation.goBack()} />;
}
