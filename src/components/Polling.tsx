import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LIMITS } from '@/discovery/input';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { wasDenied } from '@/services/app/network.service';
import { MAX_FAILURES, type PollSession } from '@/services/device/poll.service';
import { useEnvironment } from '@/stores/environment.store';
import { space } from '@/theme';
import { timeAgo } from '@/utils/time';
import { IconButton } from './Button';
import { NetworkNotice } from './NetworkNotice';
import { Notice } from './Notice';
import { Row } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';

const { min, max } = LIMITS.pollIntervalMs;
const INTERVALS_MS = [min, 1000, 2000, 5000, 10000, 30000, max];

interface Props<Value> {
  session: PollSession<Value>;
  onToggle?(isOn: boolean): void;
}

export function PollControls<Value>({ session, onToggle }: Props<Value>): ReactNode {
  const isOn = useStore(session.store, ({ state }) => state === 'running' || state === 'paused');
  const intervalMs = useStore(session.store, (poll) => poll.intervalMs);
  const stepTo = (next?: number): { disabled: boolean; onPress(): void } => ({
    disabled: next === undefined,
    onPress: () => session.setIntervalMs(next ?? intervalMs),
  });
  return (
    <Row wrap spread gap="none">
      <Toggle
        label={t.polling.poll}
        isOn={isOn}
        onChange={onToggle ?? ((on) => session.setPolling(on))}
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
export function useIsOld<Value>(session: PollSession<Value>): boolean {
  const online = useEnvironment((environment) => environment.online);
  return useStore(session.store, ({ lastError }) => lastError !== null) || !online;
}

/** Heads a table of values with where they are from and how old they are. */
export function TableCaption<Value>({
  title,
  session,
}: Props<Value> & { title: string }): ReactNode {
  const readAt = useStore(session.store, (poll) => poll.readAt);
  const isOld = useIsOld(session);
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

export function ReadProblem<Value>({ session }: Props<Value>): ReactNode {
  const error = useStore(session.store, (poll) => poll.lastError);
  const state = useStore(session.store, (poll) => poll.state);
  const isPhoneAtFault = useEnvironment(
    ({ online, isDenied }) => !online || (isDenied && wasDenied(error))
  );
  if (isPhoneAtFault) return <NetworkNotice />;
  if (error === null) return null;
  const reason = describeError(error);
  if (state === 'error') {
    const restart = { label: t.polling.restart, onPress: () => session.setPolling(true) };
    return <Notice tone="error" text={t.polling.stopped(MAX_FAILURES, reason)} action={restart} />;
  }
  const retry = { label: t.common.tryAgain, onPress: () => void session.read() };
  return <Notice tone="error" text={reason} action={state === 'stopped' ? retry : undefined} />;
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.xs, paddingBottom: space.sm },
});
