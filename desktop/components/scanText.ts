import { formatCount } from '@lib/text/count';

import type { ScanReport } from '../api/desktop';

/** Returns the progress of a running scan, or else the number of plugins. */
export function describeScan({ isScanning, scannedBundleCount, totalBundleCount, pluginCount }: ScanReport): string {
  if (!isScanning) {
    return pluginCount === 0 ? 'No plugins found' : formatCount(pluginCount, 'plugin');
  }
  return scannedBundleCount < totalBundleCount
    ? `Scanning ${scannedBundleCount + 1} of ${totalBundleCount}…`
    : 'Scanning…';
}
