import type { ReactElement } from 'react';

import { Columns } from '@lib/components/Columns';
import { PageScrollView } from '@lib/components/PageScrollView';
import { Screen } from '@lib/components/Screen';
import { AboutSection } from '@lib/components/settings/AboutSection';
import { HelperSection } from '@lib/components/settings/HelperSection';
import { MidiSection } from '@lib/components/settings/MidiSection';
import { PairedDevicesSection } from '@lib/components/settings/PairedDevicesSection';
import { SoundSection } from '@lib/components/settings/SoundSection';
import { ThisDeviceSection } from '@lib/components/settings/ThisDeviceSection';

import { ExtensionSlot } from './extensions';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" trailing={<ExtensionSlot name="settingsActions" />}>
      <PageScrollView>
        <Columns
          first={
            <>
              <ThisDeviceSection />
              <SoundSection />
              <MidiSection />
              <ExtensionSlot name="playerSettingsSections" />
            </>
          }
          second={
            <>
              <ExtensionSlot name="hostSettingsSections" />
              <PairedDevicesSection />
              <HelperSection />
              <AboutSection />
            </>
          }
        />
      </PageScrollView>
    </Screen>
  );
}
