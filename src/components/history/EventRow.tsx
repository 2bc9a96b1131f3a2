import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { describeEvent, describeGap } from '@/i18n/describe-history';
import type { Condition } from '@/overview/history/events';
import type { Gap, LoggedEvent } from '@/overview/history/timeline';
import { space } from '@/theme';
import { Fact } from '../Fact';
import { Icon, IconTile, type IconName } from '../Icon';
import { HEALTH_TONES, STATE_ICONS } from '../overview/health';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function iconOf({ kind, name }: Condition): IconName {
  if (kind === 'state') return STATE_ICONS[name];
  return kind === 'alarm' ? 'error' : 'link-off';
}

export function GapRow({ gap }: { gap: Gap }): ReactNode {
  return (
    <Text variant="caption" tone="muted" centered style={styles.row}>
      {describeGap(gap)}
    </Text>
  );
}

interface Props {
  event: LoggedEvent;
  now: number;
  /** In a list of several devices' events. */
  deviceName?: string;
}

/** A tap shows all the figures of the reading before the event. */
export function EventRow({ event, now, deviceName }: Props): ReactNode {
  // By its ID, since a list reuses a row for another event.
  const [openId, setOpenId] = useState<string | null>(null);
  const isOpen = openId === event.id;
  const { title, when, evidence, before, health } = describeEvent(event, now);
  const lines = [deviceName, when, evidence].flatMap((line) => line ?? []);
  const summary = (
    <Row gap="md" style={styles.row}>
      <IconTile name={iconOf(event.condition)} tone={HEALTH_TONES[health]} size={40} />
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
      </Column>
      {before.length > 0 && <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="muted" />}
    </Row>
  );
  if (before.length === 0) return summary;
  return (
    <>
      <Touchable
        aria-label={[title, ...lines].join(', ')}
        aria-expanded={isOpen}
        onPress={() => setOpenId(isOpen ? null : event.id)}
      >
        {summary}
      </Touchable>
      {isOpen && (
        <Column gap="xs" style={styles.before}>
          <Text variant="status" tone="muted">
            {t.events.justBefore}
          </Text>
          {before.map(({ label, text }) => (
            <Fact key={label} label={label} value={text} variant="strong" />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  before: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
