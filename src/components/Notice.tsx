import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, tint, usePalette } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  error: 'error-outline',
} satisfies Record<string, IconName>;

interface Props {
  text: string;
  title?: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** A screen reader says it as it appears, unless it only informs. */
export function Notice({ text, title, tone = 'warning', action, children }: Props): ReactNode {
  const colors = usePalette();
  const color = colors[tone];
  const isSpoken = useIsFocused() && tone !== 'primary';
  useAnnouncement(isSpoken ? [title, text].filter(Boolean).join('. ') : null);
  return (
    // On the bare gradient, the tint would cost the link its contrast.
    <View style={[styles.ground, { backgroundColor: colors.card }]}>
      <Row
        top
        role="alert"
        style={[styles.notice, { backgroundColor: tint(color), borderColor: color }]}
      >
        <Icon name={ICONS[tone]} tone={tone} size={20} />
        <Column fill gap="xs">
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="small">{text}</Text>
          {children}
          {action && <Button kind="plain" {...action} />}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.control },
  notice: { padding: space.md, borderRadius: radius.control, borderWidth: 1 },
});
