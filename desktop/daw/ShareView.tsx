import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@lib/components/Banner';
import { Card } from '@lib/components/Card';
import { Icon } from '@lib/components/Icon';
import { PaneMessage } from '@lib/components/player/PaneMessage';
import { Section } from '@lib/components/Section';
import { SettingRow } from '@lib/components/settings/SettingRow';
import { Text } from '@lib/components/Text';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { useTheme } from '@lib/hooks/useTheme';
import { RADII, SECTION_GAP } from '@lib/theme/theme';

import type { DawInstance } from '../api/daw';
import { chooseShareLink, chooseShareRole, renameShare } from './dawFlows';
import { getShareName, KIND_NAMES, ROLE_TEXTS } from './dawText';

export function ShareView({ instance }: { instance: DawInstance }): ReactElement {
  const { id, share, state, status } = instance;
  const isWide = usePageLayout().columnCount > 1;
  if (!share) {
    return (
      <PaneMessage icon={IconAlertTriangle} tone="warning" title="Couldn’t restore this plugin" message={status} />
    );
  }
  const isLinked = state === 'open';
  const arrow = <Icon icon={isWide ? IconArrowRight : IconArrowDown} color="secondaryText" />;
  return (
    <View style={styles.sections}>
      {isLinked ? (
        <Banner
          icon={IconCheck}
          tone="good"
          message="Your paired devices can play this channel. They find it under Plugins."
        />
      ) : (
        <Banner icon={IconAlertTriangle} tone="warning" message={status} />
      )}
      <Section title="On the track">
        <View style={[styles.chain, isWide && styles.wideChain]}>
          <ChainStep title={KIND_NAMES.share} detail={ROLE_TEXTS.notes.detail} isCurrent={share.role === 'notes'} />
          {arrow}
          <ChainStep title="Your synth" detail="With any effects after it" />
          {arrow}
          <ChainStep title={KIND_NAMES.share} detail={ROLE_TEXTS.audio.detail} isCurrent={share.role === 'audio'} />
        </View>
      </Section>
      <Section title="This Plughop Share">
        <Card>
          <SettingRow
            icon={IconPencil}
            title="Name"
            detail={getShareName(instance)}
            onPress={() => renameShare(instance, share)}
          />
          <SettingRow
            icon={IconArrowsExchange}
            title="Position"
            detail={ROLE_TEXTS[share.role].label}
            onPress={() => chooseShareRole(id, share)}
          />
          <SettingRow
            icon={IconLink}
            title="Link"
            detail={isLinked ? 'Linked to the other Plughop Share' : 'Not linked'}
            onPress={() => chooseShareLink(id, share)}
          />
        </Card>
      </Section>
    </View>
  );
}

function ChainStep({ title, detail, isCurrent }: { title: string; detail: string; isCurrent?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.step, { backgroundColor: colors.card, borderColor: isCurrent ? colors.primary : colors.card }]}
    >
      <Text variant="row" align="center">
        {isCurrent ? `This ${title}` : title}
      </Text>
      <Text variant="detail" color="secondaryText" align="center">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SECTION_GAP },
  chain: { alignItems: 'center', gap: 6 },
  wideChain: { flexDirection: 'row', gap: 10 },
  step: {
    flex: 1,
    alignSelf: 'stretch',
    padding: 14,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    justifyContent: 'center',
    gap: 2,
  },
});
