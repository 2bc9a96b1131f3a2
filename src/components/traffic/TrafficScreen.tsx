import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTraffic } from '@/hooks/traffic/useTraffic';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import type { TrafficSummary } from '@/modbus/traffic';
import type { Tone } from '@/theme';
import { Card, CardSlice, EmptyCard, SectionTitle } from '../Card';
import { ListScreen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ExchangeRow } from './ExchangeRow';
import { OtherClientNotice } from './OtherClientNotice';

interface FigureProps {
  label: string;
  value: string;
  note: string;
  tone?: Tone;
}

function Figure({ label, value, note, tone }: FigureProps): ReactNode {
  return (
    <Column accessible gap="none" style={styles.figure}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone={tone} maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </Column>
  );
}

function SummaryCard({ typicalReplyMs, counted, failed, culprit }: TrafficSummary): ReactNode {
  const words = t.traffic;
  return (
    <Card>
      <Row top wrap gap="md">
        <Figure
          label={words.typical}
          value={typicalReplyMs === null ? t.common.none : words.duration(typicalReplyMs)}
          note={words.replies(counted - failed)}
        />
        <Figure
          label={words.failed}
          value={counted === 0 ? t.common.none : words.share(failed / counted)}
          note={words.failedOf(failed, counted)}
          tone={failed > 0 ? 'error' : 'text'}
        />
      </Row>
      <Text variant="caption" tone="muted">
        {culprit ? words.culprits[culprit] : words.aboutProbes}
      </Text>
    </Card>
  );
}

/** The latest exchanges with the address of `target`, on any of its ports and units. */
export function TrafficScreen({ target }: { target: Target }): ReactNode {
  const { lines, summary, openId, toggle } = useTraffic(target);
  return (
    <ListScreen
      title={t.traffic.title}
      subtitle={t.common.address(target)}
      data={lines}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === lines.length - 1}>
          <ExchangeRow
            exchange={item}
            target={target}
            isOpen={item.id === openId}
            onPress={() => toggle(item.id)}
          />
        </CardSlice>
      )}
    >
      {lines.length === 0 ? (
        <EmptyCard text={t.traffic.empty} />
      ) : (
        <>
          <SummaryCard {...summary} />
          <OtherClientNotice endpoint={target} />
          <SectionTitle isFlush text={t.traffic.newestFirst} />
        </>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%' },
});
