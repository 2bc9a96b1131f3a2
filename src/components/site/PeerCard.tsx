import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { describeMain } from '@/i18n/describe-overview';
import { describeInputPairs, type InputPair, type InputSide } from '@/i18n/describe-peers';
import type { Part } from '@/overview/part';
import { radius, space, themedStyles } from '@/theme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** Two figures still stand side by side on a small phone at this size. */
const MAX_TEXT_SCALE = 1.2;

function Power({ label, part }: { label: string; part: Part | undefined }): ReactNode {
  const main = part && describeMain(part);
  const text = main?.text ?? t.common.none;
  return (
    <Column fill gap="none" accessible aria-label={t.overview.spoken(label, text, part?.isOld)}>
      <Row wrap gap="xs" style={useStyles().baseline}>
        <Text
          variant="title"
          tone={part?.isOld ? 'muted' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {main?.number ?? text}
        </Text>
        <Text variant="strong" tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {main?.unit}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

function Side({ side, isLow }: { side: InputSide; isLow?: boolean }): ReactNode {
  const styles = useStyles();
  const tone = side.isOld ? 'muted' : isLow ? 'warning' : 'text';
  return (
    <Column fill gap="xs">
      <Text variant="value" tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {side.figure}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, styles[tone], { width: `${100 * side.share}%` }]} />
      </View>
      <Text variant="caption" tone="muted">
        {side.rest}
      </Text>
    </Column>
  );
}

function InputRow({ pair: { name, own, typical, isLow } }: { pair: InputPair }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" accessible style={styles.section}>
      <Row wrap>
        <Text variant="small">{name}</Text>
        {isLow && (
          <Text variant="status" tone="warning">
            {t.findings.low}
          </Text>
        )}
      </Row>
      <Row top gap="lg">
        <Side side={own} isLow={isLow} />
        <Side side={typical} />
      </Row>
    </Column>
  );
}

interface Props {
  own: Part;
  typical: Part | undefined;
  /** Heads the card. */
  children: ReactNode;
}

/** Two inverters in two columns: their AC power, and then each DC input. */
export function PeerCard({ own, typical, children }: Props): ReactNode {
  const styles = useStyles();
  const pairs = describeInputPairs(own, typical);
  return (
    <Card isTight>
      {children}
      <Row top gap="lg" style={styles.powers}>
        <Power label={t.peers.own} part={own} />
        <Power label={t.peers.typical} part={typical} />
      </Row>
      {pairs.map((pair, index) => (
        <InputRow key={index} pair={pair} />
      ))}
      {pairs.length === 0 && (
        <Text variant="small" tone="muted" style={styles.section}>
          {t.peers.noInputs}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  baseline: { alignItems: 'baseline' },
  powers: { paddingBottom: space.md },
  section: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
  track: { borderRadius: radius.pill, backgroundColor: colors.skeleton },
  bar: { height: 6, borderRadius: radius.pill },
  text: { backgroundColor: colors.bar },
  warning: { backgroundColor: colors.warningBar },
  muted: { backgroundColor: colors.outline },
}));
