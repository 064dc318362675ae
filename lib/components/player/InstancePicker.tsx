import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@lib/components/Artwork';
import { ControlText } from '@lib/components/controls/ControlText';
import { Icon } from '@lib/components/Icon';
import { Touchable } from '@lib/components/Touchable';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { useActiveSession, useSelectedInstance } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { selectOption } from '@lib/sheets/SelectSheet';
import { updatePlayerView } from '@lib/stores/playerView';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

interface InstancePickerProps {
  /** Shows only the artwork. Otherwise the picker fills its row. */
  isCompact?: boolean;
}

/** Chooses between the instrument and its effects. It is absent while there are no effects. */
export function InstancePicker({ isCompact }: InstancePickerProps): ReactNode {
  const { colors } = useTheme();
  const instances = useActiveSession((active) => active.status.instances);
  const { instanceId, pluginId, name } = useSelectedInstance();

  async function chooseInstance(): Promise<void> {
    const chosenId = await selectOption({
      title: 'Choose a plugin',
      selectedValue: instanceId,
      options: instances.map((instance, position) => ({
        value: instance.instanceId,
        label: instance.name,
        detail: position === 0 ? 'Instrument' : `Effect ${position}`,
      })),
    });
    updatePlayerView({ instanceId: chosenId ?? instanceId });
  }

  return (
    instances.length > 1 && (
      <Touchable
        aria-label={`Plugin, ${name}`}
        style={[styles.picker, !isCompact && styles.fullPicker, { backgroundColor: colors.fill }]}
        onPress={chooseInstance}
      >
        <Artwork pluginId={pluginId} kind={instanceId === MAIN_INSTANCE_ID ? 'instrument' : 'effect'} size={28} />
        {!isCompact && (
          <>
            <ControlText variant="label" align="left" style={styles.name}>
              {name}
            </ControlText>
            <Icon icon={IconChevronDown} size={16} color="secondaryText" />
          </>
        )}
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  picker: {
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  fullPicker: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingRight: 12 },
  name: { flex: 1 },
});
