import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { describeAlarms } from '@/i18n/describe-overview';
import type { Part } from '@/overview/part';
import { radius, space, themedStyles, tint } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** The active alarms of every part. A screen reader says them when they change. */
export function Alarms({ parts }: { parts: readonly Part[] }): ReactNode {
  const styles = useStyles();
  const alarms = parts.flatMap(describeAlarms);
  useAnnouncement(
    alarms.length > 0 ? t.overview.spokenAlarms(alarms.map(({ title }) => title)) : null
  );
  if (alarms.length === 0) return null;
  return (
    <View style={styles.ground}>
      <Column style={styles.alarms}>
        {alarms.map(({ title, detail }, index) => (
          <Row key={index} gap="md" accessible>
            <Icon name="error" tone="error" />
            <Column fill gap="none">
              <Text variant="headline" tone="error">
                {title}
              </Text>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { borderRadius: radius.card, backgroundColor: colors.card },
  alarms: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: tint(colors.error),
  },
}));
