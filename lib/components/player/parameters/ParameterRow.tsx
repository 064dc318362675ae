import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { type ComponentType, memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Parameter, ParameterAddress, ParameterKind } from '@lib/api/types.gen';
import { ControlText } from '@lib/components/controls/ControlText';
import { Slider } from '@lib/components/controls/Slider';
import { Icon } from '@lib/components/Icon';
import { ListRow } from '@lib/components/ListRow';
import { SwitchRow } from '@lib/components/SwitchRow';
import { Touchable } from '@lib/components/Touchable';
import { useEditedSession } from '@lib/hooks/player/useEditedSession';
import { useParameter } from '@lib/hooks/player/useParameter';
import { useTheme } from '@lib/hooks/useTheme';
import { formatParameter } from '@lib/parameters/format';
import { convertPositionToValue, getTaper, quantizeValue } from '@lib/parameters/range';
import { promptForParameterValue } from '@lib/sheets/player/parameterPrompts';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { describeParameterControl } from '../parameterControl';

/** Every row has this height, so that the list measures nothing while it scrolls. */
export const PARAMETER_ROW_HEIGHT = 76;
/** Half of the gap between two columns of rows. */
export const PARAMETER_ROW_MARGIN = 14;

interface EditorProps {
  address: ParameterAddress;
  parameter: Parameter;
}

const EDITORS: Record<ParameterKind, (props: EditorProps) => ReactElement> = {
  continuous: SliderEditor,
  integer: SliderEditor,
  toggle: ToggleEditor,
  choice: ChoiceEditor,
};

export interface ParameterActionProps extends ParameterAddress {
  parameterName: string;
}

interface ParameterRowProps extends ParameterAddress {
  /** The button at the end of the row. */
  Action: ComponentType<ParameterActionProps>;
}

export const ParameterRow = memo(function ParameterRow({ Action, ...address }: ParameterRowProps): ReactNode {
  const { colors } = useTheme();
  const parameter = useParameter(address);
  if (!parameter) {
    return null;
  }
  const Editor = EDITORS[parameter.kind];
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <View style={styles.editor}>
        <Editor address={address} parameter={parameter} />
      </View>
      <Action {...address} parameterName={parameter.name} />
    </View>
  );
});

function SliderEditor({ address, parameter }: EditorProps): ReactElement {
  const { colors } = useTheme();
  const session = useEditedSession();
  const control = describeParameterControl(parameter);
  // The list renders its first rows in one task. Deferring the sliders lets React yield to audio between them.
  const isSliderMounted = useDeferredValue(true, false);

  function changePosition(position: number): void {
    session.setParameter(address, quantizeValue(parameter, convertPositionToValue(position, getTaper(parameter))));
  }

  return (
    <View style={styles.sliderEditor}>
      <Touchable
        aria-label={`${parameter.name}, ${control.valueText}`}
        accessibilityHint="Lets you type a value"
        style={styles.heading}
        onPress={() => promptForParameterValue(session, address)}
      >
        <ControlText variant="row" align="left" style={styles.name}>
          {parameter.name}
        </ControlText>
        <View style={[styles.value, { backgroundColor: colors.fill }]}>
          <ControlText weight="medium" style={styles.valueText}>
            {control.valueText}
          </ControlText>
        </View>
      </Touchable>
      {isSliderMounted && <Slider {...control} style={styles.slider} onChange={changePosition} />}
    </View>
  );
}

function ToggleEditor({ address, parameter }: EditorProps): ReactElement {
  const session = useEditedSession();
  return (
    <SwitchRow
      title={parameter.name}
      titleLineCount={1}
      value={quantizeValue(parameter, parameter.value) === parameter.max}
      prefetchesAudio={false}
      onChange={(isOn) => session.setParameter(address, isOn ? parameter.max : parameter.min)}
    />
  );
}

function ChoiceEditor({ address, parameter }: EditorProps): ReactElement {
  const { colors } = useTheme();
  const session = useEditedSession();
  const valueText = formatParameter(parameter);
  return (
    <ListRow
      aria-label={`${parameter.name}, ${valueText}`}
      title={parameter.name}
      titleLineCount={1}
      trailing={
        <View style={[styles.value, styles.choice, { backgroundColor: colors.fill }]}>
          <ControlText weight="medium" style={styles.valueText}>
            {valueText}
          </ControlText>
          <Icon icon={IconChevronDown} size={14} color="secondaryText" />
        </View>
      }
      onPress={() => promptForParameterValue(session, address)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    height: PARAMETER_ROW_HEIGHT,
    marginHorizontal: PARAMETER_ROW_MARGIN,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  editor: { flex: 1 },
  sliderEditor: { height: PARAMETER_ROW_HEIGHT - 1 },
  heading: { height: MIN_TOUCH_SIZE, paddingTop: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  value: {
    maxWidth: '55%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  valueText: { flexShrink: 1 },
  choice: { paddingLeft: 12, paddingVertical: 8, borderRadius: RADII.chip },
  slider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
