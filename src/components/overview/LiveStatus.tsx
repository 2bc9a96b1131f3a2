import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { useOverview } from '@/services/device/monitors.service';
import { useIsWatching } from '@/services/site/watch.service';
import { space, TOUCH_SIZE } from '@/theme';
import { timeAgo } from '@/utils/time';
import { IconButton } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';

const LATE_POLLS = 3;

/** Whether the figures are live and how old they are. A watch of the site is paused on Home. */
export function LiveStatus({ live: { poll, setLive } }: { live: LiveOverview }): ReactNode {
  const state = useStore(poll.store, (now) => now.state);
  const intervalMs = useStore(poll.store, (now) => now.intervalMs);
  const hasFailed = useStore(poll.store, ({ lastError }) => lastError !== null);
  const isOn = state === 'running' || state === 'paused';
  const isSiteWatched = useIsWatching();
  const now = useNow(1000);
  // Between two polls the age would only count up and start again.
  const age = useOverview(poll.deviceId, ({ readAt, parts }) => {
    const isLive = state === 'running' && !hasFailed && !parts[0]?.isOld;
    if (readAt === null || (isLive && now - readAt < LATE_POLLS * intervalMs)) return null;
    return timeAgo(readAt, now);
  });
  const word = t.overview.status[isOn ? (hasFailed ? 'failing' : age ? 'old' : 'live') : state];
  const isWarning = hasFailed || state === 'error';
  return (
    <Row gap="none" style={styles.status}>
      <Text variant="caption" tone={isWarning ? 'warning' : 'muted'} style={styles.text}>
        {age ? `${word} · ${age}` : word}
      </Text>
      {!isSiteWatched && (
        <IconButton
          icon={isOn ? 'pause' : 'play-arrow'}
          label={isOn ? t.overview.pause : t.overview.resume}
          onPress={() => setLive(!isOn)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { marginLeft: 'auto', maxWidth: '100%', minHeight: TOUCH_SIZE },
  text: { flexShrink: 1, paddingLeft: space.sm },
});
