import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@lib/components/Button';
import { ListRow } from '@lib/components/ListRow';
import { SwitchRow } from '@lib/components/SwitchRow';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { useCountdown } from '@lib/hooks/useCountdown';
import type { MidiLearn, MidiMapping } from '@lib/player/controls/midiMapping';
import type { MidiBinding } from '@lib/player/controls/records';
import { confirmAction } from '@lib/sheets/ConfirmSheet';
import { useMidiStore } from '@lib/stores/midi';

function formatBinding({ controller, channel }: MidiBinding): string {
  return `CC ${controller} on channel ${channel + 1}`;
}

async function resolveConflict(midiMapping: MidiMapping, conflict: MidiLearn & { phase: 'conflict' }): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Move it to knob ${conflict.slot + 1}?`,
    message: `${formatBinding(conflict.binding)} already turns knob ${conflict.boundSlot + 1}.`,
    confirmLabel: 'Move it',
    cancelLabel: `Keep it on knob ${conflict.boundSlot + 1}`,
  });
  if (isConfirmed) {
    midiMapping.moveBinding();
  } else {
    midiMapping.cancelLearn();
  }
}

export function MidiLearnSection({ slot }: { slot: number }): ReactElement {
  const { knobs, midiMapping } = useSessionControls();
  const learn = useStore(midiMapping.store, (state) => state.learn);
  const binding = useStore(knobs.store, (state) => state.slots[slot]?.midiBinding);
  const hasController = useMidiStore((state) => state.inputs.some((input) => input.status === 'connected'));
  const remainingSeconds = useCountdown(learn.phase === 'listening' ? learn.deadline : 0);

  useEffect(() => {
    if (learn.phase === 'conflict') {
      void resolveConflict(midiMapping, learn);
    }
  }, [midiMapping, learn]);

  useEffect(() => () => midiMapping.cancelLearn(), [midiMapping]);

  const details: Record<MidiLearn['phase'], string> = {
    idle: hasController ? 'Link a knob on your controller' : 'Connect a controller in Settings first',
    listening: `Turn a knob on your controller · ${remainingSeconds} s`,
    conflict: 'That control already turns another knob',
    timed_out: 'Nothing arrived. Check your controller.',
  };
  useAnnouncement(learn.phase === 'timed_out' ? details.timed_out : undefined);
  useAnnouncement(binding && `Linked to ${formatBinding(binding)}`);

  return (
    <View>
      <SwitchRow
        title="MIDI learn"
        detail={details[learn.phase]}
        detailColor={learn.phase === 'timed_out' ? 'warning' : 'secondaryText'}
        value={learn.phase === 'listening' || learn.phase === 'conflict'}
        onChange={(isOn) => (isOn ? midiMapping.startLearn(slot) : midiMapping.cancelLearn())}
      />
      {binding && (
        <ListRow
          title={formatBinding(binding)}
          actions={
            <Button
              label="Unlink"
              variant="secondary"
              isCompact
              onPress={() => knobs.setMidiBinding(slot, undefined)}
            />
          }
        />
      )}
    </View>
  );
}
