import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconListSearch from '@tabler/icons-react-native/IconListSearch';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@lib/components/Button';
import { Card } from '@lib/components/Card';
import { DisclosureChevron } from '@lib/components/Chevron';
import { Section } from '@lib/components/Section';
import { SettingRow } from '@lib/components/settings/SettingRow';
import { showErrorToast, showToast } from '@lib/feedback/toast';
import { useTheme } from '@lib/hooks/useTheme';
import { selectOption } from '@lib/sheets/SelectSheet';
import { formatCount } from '@lib/text/count';
import { joinDetails } from '@lib/text/details';

import type { ScanFailure, ScanPluginsData, ScanReport, ScanScope } from '../api/local';
import { getLocalServer, useServerState } from '../windowStore';
import { describeScan } from './scanText';

/** More would push the other settings out of sight. */
const INITIAL_FAILURE_COUNT = 3;

async function chooseAndRunScan(): Promise<void> {
  const scope = await selectOption<ScanScope>({
    title: 'Rescan plugins',
    message: 'Anyone who is playing can carry on.',
    options: [
      {
        value: 'failed',
        icon: IconRefresh,
        label: 'New and failed plugins',
        detail: 'Quick. Use it after you fix a plugin.',
      },
      { value: 'all', icon: IconListSearch, label: 'Every plugin', detail: 'Slower. Use it if the list looks wrong.' },
    ],
  });
  if (scope === undefined) {
    return;
  }
  try {
    const request: ScanPluginsData = { url: '/local/v1/scan', query: { scope } };
    const report = await getLocalServer().client.sendRequest<ScanPluginsData, ScanReport>('POST', request);
    const problems = report.failures.length > 0 && formatCount(report.failures.length, 'problem');
    showToast({ message: 'Scan finished', detail: joinDetails(formatCount(report.pluginCount, 'plugin'), problems) });
  } catch (error) {
    showErrorToast('Couldn’t scan', error);
  }
}

export function PluginScanSection(): ReactElement {
  const scan = useServerState((state) => state.scan);
  const [areAllFailuresShown, setAreAllFailuresShown] = useState(false);
  const [areDirectoriesShown, setAreDirectoriesShown] = useState(false);
  const { isScanning, hostingError, searchDirectories } = scan;
  const failures = areAllFailuresShown ? scan.failures : scan.failures.slice(0, INITIAL_FAILURE_COUNT);

  return (
    <Section title="Plugins on this computer">
      <Card>
        <View>
          <SettingRow
            icon={IconPiano}
            title={describeScan(scan)}
            detail={hostingError ?? 'New LV2, VST3 and CLAP plugins show up by themselves'}
            detailColor={hostingError === undefined ? undefined : 'warning'}
            actions={
              hostingError === undefined && (
                <Button label="Rescan" variant="secondary" isCompact disabled={isScanning} onPress={chooseAndRunScan} />
              )
            }
          />
          {isScanning && <ScanProgressBar {...scan} />}
        </View>
        {failures.map((failure) => (
          <FailureRow key={failure.bundlePath} {...failure} />
        ))}
        {failures.length < scan.failures.length && (
          <SettingRow
            icon={IconDots}
            title={`Show all ${scan.failures.length} problems`}
            onPress={() => setAreAllFailuresShown(true)}
          />
        )}
        <SettingRow
          icon={IconFolder}
          title="Where Plughop looks"
          detail={areDirectoriesShown ? searchDirectories.join('\n') : formatCount(searchDirectories.length, 'folder')}
          aria-expanded={areDirectoriesShown}
          trailing={<DisclosureChevron isExpanded={areDirectoriesShown} />}
          onPress={() => setAreDirectoriesShown(!areDirectoriesShown)}
        />
      </Card>
    </Section>
  );
}

function FailureRow({ bundlePath, reason, needsHelper }: ScanFailure): ReactElement {
  return (
    <SettingRow
      icon={needsHelper ? IconLock : IconAlertTriangle}
      title={bundlePath.slice(bundlePath.lastIndexOf('/') + 1)}
      titleColor="warning"
      detail={`${needsHelper ? 'Start plughop-helper as a user who may read it' : reason}\n${bundlePath}`}
    />
  );
}

function ScanProgressBar({ scannedBundleCount, totalBundleCount }: ScanReport): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round((100 * scannedBundleCount) / Math.max(totalBundleCount, 1));
  return (
    <View
      role="progressbar"
      aria-label="Scan"
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.fillStrong }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginBottom: 10, borderRadius: 2, overflow: 'hidden' },
});
