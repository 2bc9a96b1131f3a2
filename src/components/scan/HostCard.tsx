import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '@/theme';
import { Badge } from '../Badge';
import { cardSurface } from '../Card';
import { Icon, IconTile, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  badge: string;
  /** Stands beside the badge. */
  note: string;
  onPress(): void;
}

export function HostCard({ icon, tone, title, subtitle, badge, note, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.spacing}>
      <Touchable
        aria-label={[title, subtitle, badge, note].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <IconTile name={icon} tone={tone} />
        <Column fill gap="xs">
          <Text variant="headline">{title}</Text>
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
          <Row wrap>
            <Badge isQuiet text={badge} />
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spacing: { paddingBottom: space.sm },
  card: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));
