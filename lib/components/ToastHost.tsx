import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { hideToast, trackToastHost, type ToastContent } from '@lib/feedback/toast';
import { useTheme } from '@lib/hooks/useTheme';
import { FLOATING_SHADOW, RADII, TONE_COLORS } from '@lib/theme/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;

const TONE_ICONS = {
  neutral: IconInfoCircle,
  good: IconCircleCheck,
  warning: IconAlertTriangle,
  danger: IconAlertCircle,
};

function ToastCard({ message, detail, tone = 'neutral', action }: ToastContent): ReactElement {
  const { colors } = useTheme();
  // Not the library's `topOffset`, which it reads only once for each toast and so misses a rotation.
  const marginTop = useSafeAreaInsets().top;
  return (
    <Pressable
      accessible={false}
      onPress={hideToast}
      style={[styles.card, { marginTop, backgroundColor: colors.raised, borderColor: colors.border }]}
    >
      <Icon icon={TONE_ICONS[tone]} size={22} color={TONE_COLORS[tone].foreground} />
      <View role="status" style={styles.labels}>
        <Text variant="label">{message}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="secondaryText" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="link"
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

const config: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** Draws the toasts of `showToast`. The app has one host, and each sheet has another, since it covers the app's. */
export function ToastHost(): ReactElement {
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  useEffect(() => trackToastHost(), []);
  return <Toast config={config} type="notice" topOffset={8} animationConfig={{ type: 'timing', duration }} />;
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 440,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1, paddingVertical: 14 },
  action: { marginRight: -10 },
});
