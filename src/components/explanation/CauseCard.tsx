import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CauseText } from '@/i18n/en/causes';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function Bullet({ mark = '•', text }: { mark?: string; text: string }): ReactNode {
  return (
    <Row top>
      <Text variant="strong" tone="primary">
        {mark}
      </Text>
      <Text variant="small" style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  text: Omit<CauseText, 'title'>;
  /** Heads the card where the screen's own title does not name the failure. */
  title?: string;
  /** Says more than the likeliest cause can, for a device that has answered before. */
  lead?: string;
  children?: ReactNode;
}

/** The likeliest cause, what was seen, and what to do next. */
export function CauseCard({ text, title, lead, children }: Props): ReactNode {
  return (
    <Card title={title}>
      <Row gap="md">
        <IconTile name="lightbulb-outline" tone="warning" />
        <Text variant="lead" role="heading" style={styles.fill}>
          {text.headline}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="strong">{text.seen}</Text>
        <Text variant="small">{lead ?? text.likely}</Text>
      </Column>
      <Column gap="sm">
        {text.next.map((step) => (
          <Bullet key={step} text={step} />
        ))}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
