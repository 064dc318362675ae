import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import IconUsb from '@tabler/icons-react-native/IconUsb';
import IconWifi from '@tabler/icons-react-native/IconWifi';
import type { ReactElement } from 'react';

import { formatLink, type LinkName } from '@lib/text/links';

import { Badge } from './Badge';

/** Above this latency, fast parts are hard to play in time. */
const LATENCY_WARNING_MS = 50;

const LINK_ICONS = { cable: IconUsb, wifi: IconWifi, loopback: IconRepeat };

/** Compares the latency as it is displayed, in whole milliseconds. */
export function isLatencyHigh(latencyMs: number): boolean {
  return Math.round(latencyMs) > LATENCY_WARNING_MS;
}

interface LinkChipProps {
  link: LinkName;
  latencyMs?: number;
}

/** Shows a link and its latency, as a warning above `LATENCY_WARNING_MS`. */
export function LinkChip({ link, latencyMs }: LinkChipProps): ReactElement {
  const label = formatLink(link, latencyMs);
  if (latencyMs !== undefined && isLatencyHigh(latencyMs)) {
    return (
      <Badge label={label} icon={IconAlertTriangle} tone="warning" accessibilityLabel={`${label}, high latency`} />
    );
  }
  return <Badge label={label} icon={LINK_ICONS[link]} tone={link === 'wifi' ? 'neutral' : 'good'} />;
}
