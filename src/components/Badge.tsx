import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  /** Makes it a large badge, for a state that leads a screen. */
  icon?: IconName;
  /** Small and grey, for a fact where colour is kept for health. */
  isQuiet?: boolean;
}

export function Badge({
  text,
  isQuiet,
  tone = isQuiet ? 'muted' : 'primary',
  icon,
}: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <View
      style={[
        styles.badge,
        icon && styles.large,
        isQuiet && styles.quiet,
        { borderColor: color, backgroundColor: tint(color) },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={icon ? 'strong' : 'tag'} tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderWidth: 1,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  large: { paddingLeft: 10, paddingRight: space.md, paddingVertical: space.xs },
  quiet: { borderWidth: 0, paddingHorizontal: 6, paddingVertical: 1 },
  text: { flexShrink: 1 },
});
