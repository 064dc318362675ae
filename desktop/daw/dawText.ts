import type { Tone } from '@lib/theme/theme';

import type { DawInstance, DawInstanceKind, DawInstanceState, ShareRole } from '../api/daw';

export const KIND_NAMES: Record<DawInstanceKind, string> = {
  remote: 'Plughop Remote',
  effect: 'Plughop Effect',
  share: 'Plughop Share',
};

export const STATE_BADGES: Record<DawInstanceState, { label: string; tone: Tone }> = {
  incomplete: { label: 'Set up', tone: 'neutral' },
  waiting: { label: 'Waiting', tone: 'warning' },
  loading: { label: 'Loading', tone: 'neutral' },
  open: { label: 'Ready', tone: 'good' },
  failed: { label: 'Stopped', tone: 'danger' },
};

export const ROLE_TEXTS: Record<ShareRole, { label: string; detail: string }> = {
  notes: { label: 'Before the synth', detail: 'Gives the synth the players’ notes' },
  audio: { label: 'After the synth', detail: 'Sends the channel’s sound to the players' },
};

export function getInstanceTitle({ trackName, kind }: DawInstance): string {
  return trackName || KIND_NAMES[kind];
}

export function getShareName({ share, trackName }: DawInstance): string {
  return share?.name || trackName || 'DAW channel';
}

export function formatInstanceLatency({ latencyFrames, sampleRate }: DawInstance): string {
  return `${Number(((1000 * latencyFrames) / sampleRate).toFixed(1))} ms`;
}
