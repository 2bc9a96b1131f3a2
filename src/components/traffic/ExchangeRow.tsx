import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { hexBytes } from '@/modbus/requests';
import type { Target } from '@/modbus/target';
import type { RatedExchange, Rating } from '@/modbus/traffic';
import { space, type Tone } from '@/theme';
import { timeOfDay } from '@/utils/time';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LOOKS: Record<Rating, { icon: IconName; tone: Tone }> = {
  ok: { icon: 'check-circle-outline', tone: 'success' },
  failed: { icon: 'error-outline', tone: 'error' },
  expected: { icon: 'help-outline', tone: 'muted' },
  cancelled: { icon: 'remove-circle-outline', tone: 'muted' },
};

/** The time, and whatever was not as in the target that the screen is about. */
function captionOf({ at, request, port, framing }: RatedExchange, target: Target): string {
  const notes = [
    timeOfDay(at),
    request && port !== target.port && t.traffic.port(port),
    request && request.unitId !== target.unitId && t.traffic.unit(request.unitId),
    request && framing !== target.framing && t.traffic.framings[framing],
  ];
  return notes.filter(Boolean).join(' · ');
}

function Bytes({ label, bytes }: { label: string; bytes: Uint8Array }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="mono" selectable>
        {hexBytes(bytes) || t.traffic.nothing}
      </Text>
    </Column>
  );
}

interface Props {
  exchange: RatedExchange;
  target: Target;
  isOpen: boolean;
  onPress(): void;
}

export function ExchangeRow({ exchange, target, isOpen, onPress }: Props): ReactNode {
  const { request, rating, durationMs, sent, received } = exchange;
  const { icon, tone } = LOOKS[rating];
  const action = t.traffic.action(exchange);
  const outcome = t.traffic.outcome(exchange);
  const result = `${rating === 'expected' ? t.traffic.probe(outcome) : outcome} · ${t.traffic.duration(durationMs)}`;
  const caption = captionOf(exchange, target);
  const line = (
    <Row top gap="md" style={styles.line}>
      <Icon name={icon} tone={tone} size={20} />
      <Column fill gap="xs">
        <Text variant="strong">{action}</Text>
        <Row wrap spread>
          <Text
            variant="caption"
            tone={rating === 'failed' ? tone : 'muted'}
            style={styles.shrinks}
          >
            {result}
          </Text>
          <Text variant="caption" tone="muted" style={styles.shrinks}>
            {caption}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  if (!request) return line;
  return (
    <>
      <Touchable
        aria-label={[action, result, caption].join(', ')}
        aria-expanded={isOpen}
        onPress={onPress}
      >
        {line}
      </Touchable>
      {isOpen && (
        <Column style={styles.bytes}>
          <Bytes label={t.traffic.sent} bytes={sent} />
          <Bytes label={t.traffic.received} bytes={received} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  shrinks: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bytes: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
