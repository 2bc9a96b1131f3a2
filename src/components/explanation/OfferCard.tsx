import type { ReactNode } from 'react';
import type { Offer } from '@/discovery/checks';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { radius, space, themedStyles, tint } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  offer: Offer;
  /** The settings that the offer differs from. */
  before: Target;
  onTake(offer: Offer): void;
}

export function OfferCard({ offer, before, onTake }: Props): ReactNode {
  const styles = useStyles();
  const text = t.explanation.offer(offer, before);
  return (
    <Touchable
      aria-label={`${text} ${t.home.connect}`}
      onPress={() => onTake(offer)}
      style={styles.offer}
    >
      <Icon name="check-circle-outline" tone="success" />
      <Text variant="strong" style={styles.text}>
        {text}
      </Text>
      <Text variant="strong" tone="onFill" style={styles.action}>
        {t.home.connect}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: tint(colors.success),
  },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 150 },
  action: {
    flexGrow: 1,
    padding: space.md,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryFill,
  },
}));
