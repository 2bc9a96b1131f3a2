import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LIMITS } from '@/discovery/input';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { wasDenied } from '@/services/app/network.service';
import { MAX_FAILURES, type Poll } from '@/services/device/poll';
import { OtherDevice } from '@/session/errors';
import { useEnvironment } from '@/stores/environment.store';
import { space } from '@/theme';
import { timeAgo } from '@/utils/time';
import { IconButton } from './Button';
import { NetworkNotice } from './NetworkNotice';
import { Notice } from './Notice';
import { OtherDeviceNotice } from './OtherDeviceNotice';
import { Row } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';

const { min, max } = LIMITS.pollIntervalMs;
const INTERVALS_MS = [min, 1000, 2000, 5000, 10000, 30000, max];

interface Props<Value> {
  poll: Poll<Value>;
  onToggle?(isOn: boolean): void;
}

export function PollControls<Value>({ poll, onToggle }: Props<Value>): ReactNode {
  const isOn = useStore(poll.store, ({ state }) => state === 'running' || state === 'paused');
  const intervalMs = useStore(poll.store, (now) => now.intervalMs);
  const stepTo = (next?: number): { disabled: boolean; onPress(): void } => ({
    disabled: next === undefined,
    onPress: () => poll.setIntervalMs(next ?? intervalMs),
  });
  return (
    <Row wrap spread gap="none">
      <Toggle
        label={t.polling.poll}
        isOn={isOn}
        onChange={onToggle ?? ((on) => poll.setPolling(on))}
      />
      <Row gap="none">
        <IconButton
          icon="remove"
          label={t.polling.faster}
          {...stepTo(INTERVALS_MS.findLast((ms) => ms < intervalMs))}
        />
        <Text variant="small">{t.polling.every(intervalMs)}</Text>
        <IconButton
          icon="add"
          label={t.polling.slower}
          {...stepTo(INTERVALS_MS.find((ms) => ms > intervalMs))}
        />
      </Row>
    </Row>
  );
}

/** Whether the values on screen may no longer be the device's. */
export function useIsOld<Value>(poll: Poll<Value>): boolean {
  const online = useEnvironment((environment) => environment.online);
  return useStore(poll.store, ({ isCurrent }) => !isCurrent) || !online;
}

/** Heads a table of values with where they are from and how old they are. */
export function TableCaption<Value>({ title, poll }: Props<Value> & { title: string }): ReactNode {
  const readAt = useStore(poll.store, (now) => now.readAt);
  const isOld = useIsOld(poll);
  const now = useNow(1000);
  return (
    <Row wrap spread style={styles.caption}>
      <Text variant="section" tone="primary">
        {title}
      </Text>
      {readAt !== null && (
        <Text variant={isOld ? 'tag' : 'caption'} tone={isOld ? 'warning' : 'muted'}>
          {(isOld ? t.polling.old : t.polling.read)(timeAgo(readAt, now))}
        </Text>
      )}
    </Row>
  );
}

export function ReadProblem<Value>({ poll }: Props<Value>): ReactNode {
  const error = useStore(poll.store, (now) => now.lastError);
  const state = useStore(poll.store, (now) => now.state);
  const isPhoneAtFault = useEnvironment(
    ({ online, isDenied }) => !online || (isDenied && wasDenied(error))
  );
  if (isPhoneAtFault) return <NetworkNotice />;
  if (error === null) return null;
  if (error instanceof OtherDevice) {
    const resume = (): void => (state === 'error' ? poll.setPolling(true) : void poll.read());
    return <OtherDeviceNotice deviceId={poll.deviceId} onStay={resume} />;
  }
  const reason = describeError(error);
  if (state === 'error') {
    const restart = { label: t.polling.restart, onPress: () => poll.setPolling(true) };
    return <Notice tone="error" text={t.polling.stopped(MAX_FAILURES, reason)} action={restart} />;
  }
  const retry = { label: t.common.tryAgain, onPress: () => void poll.read() };
  return <Notice tone="error" text={reason} action={state === 'stopped' ? retry : undefined} />;
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.xs, paddingBottom: space.sm },
});
