import { useFocusEffect } from '@react-navigation/native';
import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconUsb from '@tabler/icons-react-native/IconUsb';
import { useCallback, type ReactElement } from 'react';

import type { MidiInput } from '@lib/midi/midiInputs';
import { getPressVerb } from '@lib/stores/computerInput';
import { useMidiStore } from '@lib/stores/midi';
import { getServices } from '@lib/stores/services';
import type { ColorName } from '@lib/theme/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Spinner } from '../Spinner';
import { MidiProblemBanner } from './MidiProblemBanner';
import { SettingRow } from './SettingRow';

const STATUS_VIEWS: Record<MidiInput['status'], { detail: string; color: ColorName; actionLabel: string }> = {
  found: { detail: 'Not connected', color: 'secondaryText', actionLabel: 'Connect' },
  connecting: { detail: 'Connecting…', color: 'secondaryText', actionLabel: 'Cancel' },
  connected: { detail: 'Connected', color: 'good', actionLabel: 'Disconnect' },
  reconnecting: { detail: 'Waiting for it…', color: 'warning', actionLabel: 'Remove' },
  failed: { detail: 'Couldn’t connect', color: 'danger', actionLabel: 'Retry' },
};

function MidiInputRow({ input }: { input: MidiInput }): ReactElement {
  const { detail, color, actionLabel } = STATUS_VIEWS[input.status];
  const { midiInputs } = getServices();
  const canConnect = input.status === 'found' || input.status === 'failed';
  return (
    <SettingRow
      icon={IconPiano}
      title={input.name}
      detail={detail}
      detailColor={color}
      actions={
        <Button
          label={actionLabel}
          aria-label={`${actionLabel} ${input.name}`}
          variant="secondary"
          isCompact
          onPress={() => (canConnect ? midiInputs.connectInput(input) : midiInputs.disconnectInput(input))}
        />
      }
    />
  );
}

export function MidiSection(): ReactElement {
  const { midiInputs } = getServices();
  const isBluetooth = midiInputs.transport.kind === 'bluetooth';
  const inputs = useMidiStore((state) => state.inputs);
  const isScanning = useMidiStore((state) => state.isScanning);
  const hasNoResults = useMidiStore((state) => state.access === 'granted' && state.inputs.length === 0);
  // A Bluetooth scan shares the radio with Wi-Fi, and so disturbs the audio.
  useFocusEffect(useCallback(() => () => midiInputs.stopScan(), [midiInputs]));

  const icon = isBluetooth ? IconBluetooth : IconUsb;
  const hint = `Play and turn knobs from a ${isBluetooth ? 'Bluetooth' : 'USB'} MIDI controller`;
  return (
    <Section title="MIDI inputs">
      <MidiProblemBanner isBluetooth={isBluetooth} />
      <Card>
        {inputs.map((input) => (
          <MidiInputRow key={input.id} input={input} />
        ))}
        {isScanning ? (
          <SettingRow
            icon={icon}
            title="Searching…"
            detail={`Switch your controller on. ${getPressVerb()} to stop.`}
            trailing={<Spinner />}
            onPress={() => midiInputs.stopScan()}
          />
        ) : (
          <SettingRow
            icon={icon}
            title="Search for controllers"
            detail={hasNoResults ? 'None found. Check that yours is on and not connected elsewhere.' : hint}
            onPress={() => midiInputs.startScan()}
          />
        )}
      </Card>
    </Section>
  );
}
