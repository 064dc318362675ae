/** The rules of session messages that the OpenAPI schema cannot express. Each function throws a PeerError. */
import type { EffectSlot, Knob } from '@lib/api';
import { MAIN_INSTANCE_ID, MAX_EFFECT_COUNT, MAX_KNOB_COUNT } from '@lib/constants/protocol';
import {
  getCommand,
  getDataByteCount,
  MAX_DATA_VALUE,
  type MidiMessage,
  NOTE_OFF,
  PITCH_BEND,
} from '@lib/midi/messages';
import { PeerError } from '@lib/network/peerError';

export function validateMidi(message: MidiMessage): void {
  const [status, ...dataBytes] = message;
  const command = getCommand(status);
  const expectedByteCount = getDataByteCount(status);
  const hasValidData = dataBytes.length === expectedByteCount && dataBytes.every((byte) => byte <= MAX_DATA_VALUE);
  if (command < NOTE_OFF || command > PITCH_BEND || !hasValidData) {
    throw new PeerError('invalid_message', `data [${message.join(', ')}] is not a MIDI channel message`);
  }
}

export function validateKnobs(knobs: Knob[]): void {
  if (knobs.length > MAX_KNOB_COUNT) {
    throw new PeerError('limit_exceeded', `${knobs.length} knobs exceed the limit of ${MAX_KNOB_COUNT} knobs`);
  }
  knobs.forEach(({ slot, min, max }, index) => {
    if (slot >= MAX_KNOB_COUNT) {
      throw new PeerError('limit_exceeded', `knob slot ${slot} exceeds the limit of ${MAX_KNOB_COUNT} knobs`);
    }
    if (knobs.findIndex((knob) => knob.slot === slot) !== index) {
      throw new PeerError('invalid_message', `knob slot ${slot} occurs twice`);
    }
    if (min > max || !Number.isFinite(max - min)) {
      throw new PeerError('invalid_message', `knob slot ${slot} has the invalid range ${min}..${max}`);
    }
  });
}

export function validateEffectSlots(slots: EffectSlot[]): void {
  if (slots.length > MAX_EFFECT_COUNT) {
    throw new PeerError('limit_exceeded', `${slots.length} effects exceed the limit of ${MAX_EFFECT_COUNT} effects`);
  }
  const instanceIds = [MAIN_INSTANCE_ID, ...slots.map(({ instanceId }) => instanceId)];
  const duplicateId = instanceIds.find((instanceId, index) => instanceIds.indexOf(instanceId) !== index);
  if (duplicateId !== undefined) {
    throw new PeerError('invalid_message', `effect instanceId ${duplicateId} is already in use`);
  }
}
