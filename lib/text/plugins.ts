import type { PluginFormat } from '@lib/api';

export const FORMAT_LABELS: Record<PluginFormat, string> = {
  lv2: 'LV2',
  vst3: 'VST3',
  clap: 'CLAP',
  builtin: 'Built in',
  shared: 'Shared channel',
};
