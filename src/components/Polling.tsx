import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { LIMITS } from '@/discovery/input';
import { useNow } from '@/hooks/useNow';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { wasDenied } from '@/services/app/network.service';
import { saveSettings } from '@/services/app/settings.service';
import { MAX_FAILURES, type Poll } from '@/services/device/poll';
import { OtherDevice } from '@/session/errors';
import { useEnvironment } from '@/stores/environment.store';
import { radius, space, tint, usePalette } from '@/theme';
import { timeAgo } from '@/utils/time';
import { Choices } from './Choices';
import { Icon } from './Icon';
import { NetworkNotice } from './NetworkNotice';
import { Notice } from './Notice';
import { OtherDeviceNotice } from './OtherDeviceNotice';
import { Row } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

const { min, max } = LIMITS.pollIntervalMs;
const INTERVALS_MS = [min, 1000, 2000, 5000, 10000, 30000, max];
const LEAD_WIDTH = 64;

interface Props<Value> {
  poll: Poll<Value>;
}

interface ControlsProps<Value> extends Props<Value> {
  onToggle(isOn: boolean): void;
  /** Takes the room that the line has left, as a search field does. */
  lead?: ReactNode;
  /** Further switches. */
  children?: ReactNode;
}

/** One line with Poll and its interval, which is the one in Settings. */
export function PollControls<Value>(props: ControlsProps<Value>): ReactNode {
  const { poll, onToggle, lead, children } = props;
  const { fontScale } = useWindowDimensions();
  const isOn = useStore(poll.store, ({ state }) => state === 'running' || state === 'paused');
  const intervalMs = useStore(poll.store, (now) => now.intervalMs);
  const [isChoosing, setChoosing] = useState(false);
  const choose = (ms: string): void => {
    setChoosing(false);
    void saveSettings({ pollIntervalMs: Number(ms) }).catch(reportError);
  };
  return (
    <>
      <Row wrap gap="xs" style={styles.controls}>
        {lead && <View style={[styles.lead, { flexBasis: LEAD_WIDTH * fontScale }]}>{lead}</View>}
        {children}
        <Row gap="xs" style={styles.poll}>
          <Toggle label={t.polling.poll} isOn={isOn} onChange={onToggle} />
          <Touchable
            aria-label={t.polling.every(intervalMs)}
            aria-expanded={isChoosing}
            onPress={() => setChoosing(!isChoosing)}
            style={styles.interval}
          >
            <Text variant="strong" tone="primary" maxFontSizeMultiplier={1.7}>
              {t.polling.seconds(intervalMs)}
            </Text>
            <Icon name={isChoosing ? 'arrow-drop-up' : 'arrow-drop-down'} size={18} />
          </Touchable>
        </Row>
      </Row>
      {isChoosing && (
        <Choices
          label={t.polling.interval}
          options={INTERVALS_MS.map(String)}
          labelOf={(ms) => t.polling.seconds(Number(ms))}
          chosen={String(intervalMs)}
          onChoose={choose}
        />
      )}
    </>
  );
}

/** Whether the values on screen may no longer be the device's. */
export function useIsOld<Value>(poll: Poll<Value>): boolean {
  const online = useEnvironment((environment) => environment.online);
  return useStore(poll.store, ({ isCurrent }) => !isCurrent) || !online;
}

/** Says how old the values are. It stays above the rows, however far they are scrolled. */
export function PollStatus<Value>({ poll }: Props<Value>): ReactNode {
  const colors = usePalette();
  const readAt = useStore(poll.store, (now) => now.readAt);
  const state = useStore(poll.store, (now) => now.state);
  const isOld = useIsOld(poll) && readAt !== null;
  // The reason stands below the controls, which a small screen may not reach.
  const hasFailed = useStore(poll.store, (now) => now.readAt === null && now.lastError !== null);
  const now = useNow(1000);
  const describe = isOld ? t.polling.old : state === 'running' ? t.polling.live : t.polling.read;
  const words = [
    state === 'error' ? t.polling.halted : hasFailed && t.polling.failed,
    readAt !== null && describe(timeAgo(readAt, now)),
  ];
  const isWarning = isOld || hasFailed || state === 'error';
  const isLive = !isWarning && state === 'running' && readAt !== null;
  return (
    <Row gap="xs" style={[styles.status, isWarning && { backgroundColor: tint(colors.warning) }]}>
      {isWarning && <Icon name="warning-amber" tone="warning" size={16} />}
      {isLive && <Icon name="circle" tone="success" size={8} />}
      <Text
        variant="caption"
        tone={isWarning ? 'warning' : 'muted'}
        maxFontSizeMultiplier={1.4}
        style={[styles.statusText, isWarning && styles.bold]}
      >
        {words.filter(Boolean).join('. ')}
      </Text>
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
  controls: { justifyContent: 'flex-end' },
  poll: { marginLeft: space.xs },
  lead: { flexGrow: 1, flexShrink: 1 },
  interval: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  status: {
    justifyContent: 'center',
    minHeight: space.xl,
    marginBottom: space.xs,
    marginHorizontal: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  statusText: { flexShrink: 1 },
  bold: { fontWeight: '600' },
});
