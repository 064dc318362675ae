import { useFocusEffect } from '@react-navigation/native';
import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import IconCircleDashed from '@tabler/icons-react-native/IconCircleDashed';
import IconCircleMinus from '@tabler/icons-react-native/IconCircleMinus';
import IconCircleXFilled from '@tabler/icons-react-native/IconCircleXFilled';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@lib/feedback/toast';
import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import type { CheckStep } from '@lib/network/peerDirectory';
import { checkConnection } from '@lib/stores/devices';
import { openSystemSettings } from '@lib/stores/settings';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

const STATUS_MARKS: Record<CheckStep['status'], ReactElement> = {
  pending: <Icon icon={IconCircleDashed} size={22} color="secondaryText" />,
  running: <Spinner />,
  passed: <Icon icon={IconCircleCheckFilled} size={22} color="good" />,
  failed: <Icon icon={IconCircleXFilled} size={22} color="danger" />,
  skipped: <Icon icon={IconCircleMinus} size={22} color="fillStrong" />,
};

function describeStep({ status, title, detail }: CheckStep): string {
  return `${title}: ${status}. ${detail ?? ''}`;
}

function StepRow({ step }: { step: CheckStep }): ReactElement {
  const { status, title, detail } = step;
  const isInactive = status === 'pending' || status === 'skipped';
  return (
    <View accessible role="listitem" aria-label={describeStep(step)} style={styles.step}>
      <View style={styles.mark}>{STATUS_MARKS[status]}</View>
      <View style={styles.labels}>
        <Text variant="row" color={isInactive ? 'secondaryText' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={status === 'failed' ? 'danger' : 'secondaryText'}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** With `deviceId`, it checks that device and starts by itself. */
export function ConnectionCheck({ deviceId }: { deviceId?: string }): ReactElement {
  const [steps, setSteps] = useState<CheckStep[]>([]);
  const isRunning = steps.some(({ status }) => status === 'running' || status === 'pending');
  const isPermissionMissing = steps.some(({ name, status }) => name === 'permission' && status === 'failed');

  const idleLabel = steps.length === 0 ? 'Check the connection' : 'Check again';
  const finalStep = isRunning ? undefined : steps.findLast(({ status }) => status !== 'skipped');
  useAnnouncement(finalStep && describeStep(finalStep));

  const runCheck = useCallback(() => {
    checkConnection(setSteps, deviceId).then(setSteps, (error) => {
      setSteps([]);
      showErrorToast('Couldn’t finish the check', error);
    });
  }, [deviceId]);

  useFocusEffect(
    useCallback(() => {
      if (deviceId !== undefined) {
        runCheck();
      }
      return () => setSteps([]);
    }, [deviceId, runCheck]),
  );

  return (
    <Section title="Connection check">
      <Card>
        <View style={styles.content}>
          {steps.length === 0 ? (
            <Text color="secondaryText">
              Tests each step between this device and your other one, and says which one fails.
            </Text>
          ) : (
            <View role="list" aria-live="polite" style={styles.steps}>
              {steps.map((step) => (
                <StepRow key={step.name} step={step} />
              ))}
            </View>
          )}
          {isPermissionMissing && <Button label="Open Settings" onPress={openSystemSettings} />}
          <Button
            label={isRunning ? 'Checking…' : idleLabel}
            variant={steps.length === 0 ? 'primary' : 'secondary'}
            icon={IconStethoscope}
            isBusy={isRunning}
            onPress={runCheck}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12, gap: 14 },
  steps: { gap: 14 },
  step: { flexDirection: 'row', gap: 12 },
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1 },
});
