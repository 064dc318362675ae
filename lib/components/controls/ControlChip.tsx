import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@lib/components/Icon';
import { useTheme } from '@lib/hooks/useTheme';
import { applyOpacity } from '@lib/theme/color';
import { RADII } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { ControlText } from './ControlText';
import { TapTarget, type TapTargetProps } from './TapTarget';

export const CONTROL_CHIP_HEIGHT = 34;

interface ControlChipProps extends Omit<TapTargetProps, 'children'> {
  /** Shown in place of `label`. */
  icon?: IconComponent;
  /** Makes the chip a switch. */
  isOn?: boolean;
  height?: number;
}

/** A small button or switch that works while other fingers play. */
export function ControlChip({ icon, isOn, height = CONTROL_CHIP_HEIGHT, ...props }: ControlChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isOn ? 'accent' : 'text';
  return (
    <TapTarget role={isOn === undefined ? 'button' : 'switch'} aria-checked={isOn} {...props}>
      <View style={[styles.chip, { height, backgroundColor: isOn ? applyOpacity(colors.accent, 0.18) : colors.fill }]}>
        {icon ? (
          <Icon icon={icon} size={18} color={foreground} />
        ) : (
          <ControlText weight="medium" color={foreground}>
            {props.label}
          </ControlText>
        )}
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
