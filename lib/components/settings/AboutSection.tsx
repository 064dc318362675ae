import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import type { ReactElement } from 'react';

import { navigationRef } from '@lib/navigation/routes';
import { getAppVersion } from '@lib/stores/settings';

import { Card } from '../Card';
import { Section } from '../Section';
import { SettingRow } from './SettingRow';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <Card>
        <SettingRow
          icon={IconHelpCircle}
          title="Help"
          detail="Cable set-up, Wi-Fi and connection check"
          onPress={() => navigationRef.navigate('Help')}
        />
        <SettingRow
          icon={IconShieldCheck}
          title="Privacy"
          detail="No account and no tracking. Your devices talk directly, and what you play is encrypted."
        />
        <SettingRow icon={IconInfoCircle} title="Plughop" detail={`Version ${getAppVersion()}`} />
      </Card>
    </Section>
  );
}
