import IconStack2 from '@tabler/icons-react-native/IconStack2';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { EffectSlot } from '@lib/api/types.gen';
import { ControlText } from '@lib/components/controls/ControlText';
import { EmptyState } from '@lib/components/EmptyState';
import { Text } from '@lib/components/Text';
import { MAX_EFFECT_COUNT } from '@lib/constants/protocol';
import { playHaptic } from '@lib/feedback/haptics';
import { useActiveSession, useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useFormFactor } from '@lib/hooks/useFormFactor';

import { AddEffectButton } from './AddEffectButton';
import { moveEffect } from './effectActions';
import { EffectCard } from './EffectCard';

const CARD_GAP = 10;

function renderEffect({ item }: { item: EffectSlot }): ReactElement {
  return <EffectCard effect={item} />;
}

function getEffectKey(effect: EffectSlot): string {
  return String(effect.instanceId);
}

export const EffectsPane = memo(function EffectsPane(): ReactElement {
  const { session } = useSessionControls();
  const hostName = useActiveSession((active) => active.hostName);
  const chain = useActiveSession((active) => active.status.effects);
  const effects = useMemo(() => [...chain], [chain]);
  const formFactor = useFormFactor();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order by itself, so a move that the host refuses needs a new grid.
  const [refusedMoveCount, setRefusedMoveCount] = useState(0);

  async function handleDragEnd({ key, fromIndex, toIndex }: SortableGridDragEndParams<EffectSlot>): Promise<void> {
    if (fromIndex !== toIndex && !(await moveEffect(session, Number(key), toIndex))) {
      setRefusedMoveCount((count) => count + 1);
    }
  }

  return (
    <Animated.ScrollView ref={scrollRef} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <Text variant="section" role="heading">
          Effects
        </Text>
        <ControlText color="secondaryText" align="right" style={styles.summary}>
          {`${effects.length} of ${MAX_EFFECT_COUNT} · running on ${hostName}`}
        </ControlText>
      </View>
      {effects.length > 0 && (
        <Sortable.Grid
          key={refusedMoveCount}
          data={effects}
          keyExtractor={getEffectKey}
          renderItem={renderEffect}
          columns={formFactor === 'phoneLandscape' ? 2 : 1}
          rowGap={CARD_GAP}
          columnGap={CARD_GAP}
          customHandle
          dragActivationDelay={0}
          // With the default of 5 points, a finger that is already moving as it lands does not start a drag.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={1}
          inactiveItemOpacity={0.6}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          onDragStart={() => playHaptic('selection')}
          onDragEnd={(params) => void handleDragEnd(params)}
        />
      )}
      <AddEffectButton />
      {effects.length === 0 && (
        <EmptyState
          icon={formFactor === 'phone' ? IconStack2 : undefined}
          title="No effects yet"
          message="Chain up to four, such as a delay and a reverb. They run in the order shown."
        />
      )}
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: CARD_GAP, gap: CARD_GAP },
  heading: { marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 16 },
  summary: { flex: 1 },
});
