import type { ReactNode } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { radius, space, themedStyles, tint } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  offer: FoundDevice;
  /** The settings that the offer differs from. */
  before: Target;
  onTake(offer: FoundDevice): void;
}

export function OfferCard({ offer, before, onTake }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${t.explanation.offer(offer, before)} ${t.home.connect}`}
      onPress={() => onTake(offer)}
      style={styles.offer}
    >
      <Row gap="md">
        <Icon name="check-circle" tone="success" size={28} />
        <Column fill gap="xs">
          <Text variant="lead">{t.explanation.who(offer.finding)}</Text>
          <Text>{t.explanation.answersOn(offer.target, before)}</Text>
        </Column>
      </Row>
      <Text variant="headline" tone="onFill" centered style={styles.action}>
        {t.home.connect}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: tint(colors.success),
  },
  action: {
    padding: 14,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryFill,
  },
}));
