import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LfoShape, Modulation, ModulationType } from '@lib/api/types.gen';
import { Chip } from '@lib/components/Chip';
import { LabeledSlider } from '@lib/components/controls/LabeledSlider';
import { type Segment, SegmentedControl } from '@lib/components/SegmentedControl';
import { Text } from '@lib/components/Text';
import { formatPercent, formatQuantity } from '@lib/parameters/format';
import type { Taper } from '@lib/parameters/range';

import { ModulationPreview } from './ModulationPreview';

type SettingName = Exclude<keyof Modulation, 'type' | 'shape'>;

const TYPES: Segment<ModulationType>[] = [
  { value: 'none', label: 'None' },
  { value: 'lfo', label: 'LFO' },
  { value: 'random', label: 'Random' },
  { value: 'follower', label: 'Follower' },
  { value: 'swell', label: 'Swell' },
];

const SHAPES: Segment<LfoShape>[] = [
  { value: 'sine', label: 'Sine' },
  { value: 'tri', label: 'Triangle' },
  { value: 'saw', label: 'Saw' },
  { value: 'square', label: 'Square' },
];

const CAPTIONS: Partial<Record<ModulationType, string>> = {
  follower: 'Follows the sound',
  swell: 'Rises with each note',
};

const SETTING_NAMES: Record<ModulationType, SettingName[]> = {
  none: [],
  lfo: ['rateHz', 'depth'],
  random: ['rateHz', 'smoothing', 'depth'],
  follower: ['attackMs', 'releaseMs', 'depth'],
  swell: ['timeMs', 'depth'],
};

/** The ranges are those of `Modulation` in the protocol. A setting without a unit is a fraction. */
const SETTINGS: Record<SettingName, { label: string; unit?: string; taper: Taper }> = {
  rateHz: { label: 'Rate', unit: 'Hz', taper: { min: 0.01, max: 50, isLogarithmic: true } },
  smoothing: { label: 'Smoothing', taper: { min: 0, max: 1, isLogarithmic: false } },
  attackMs: { label: 'Attack', unit: 'ms', taper: { min: 1, max: 5000, isLogarithmic: true } },
  releaseMs: { label: 'Release', unit: 'ms', taper: { min: 1, max: 5000, isLogarithmic: true } },
  timeMs: { label: 'Time', unit: 'ms', taper: { min: 1, max: 20_000, isLogarithmic: true } },
  depth: { label: 'Depth', taper: { min: 0, max: 1, isLogarithmic: false } },
};

interface ModulationSectionProps {
  modulation: Modulation;
  onChange: (changes: Partial<Modulation>) => void;
}

export function ModulationSection({ modulation, onChange }: ModulationSectionProps): ReactElement {
  const { type, shape } = modulation;
  return (
    <>
      <SegmentedControl
        label="Modulation"
        options={TYPES}
        value={type}
        onChange={(value) => onChange({ type: value })}
      />
      {type === 'none' ? (
        <Text variant="detail" color="secondaryText">
          Choose a modulator, and this knob moves by itself.
        </Text>
      ) : (
        <ModulationPreview modulation={modulation} caption={CAPTIONS[type]} />
      )}
      {type === 'lfo' && (
        <View role="radiogroup" aria-label="Shape" style={styles.shapes}>
          {SHAPES.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === shape}
              style={styles.shape}
              onPress={() => onChange({ shape: value })}
            />
          ))}
        </View>
      )}
      <View>
        {SETTING_NAMES[type].map((name) => {
          const { label, unit, taper } = SETTINGS[name];
          return (
            <LabeledSlider
              key={name}
              label={label}
              value={modulation[name]}
              valueText={unit ? formatQuantity(modulation[name], unit) : formatPercent(modulation[name])}
              taper={taper}
              color="modulation"
              onChange={(value) => onChange({ [name]: value })}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shapes: { flexDirection: 'row', gap: 6 },
  shape: { flexGrow: 1, flexShrink: 1 },
});
