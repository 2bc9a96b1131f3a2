import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, usePalette, type Tone } from '@/theme';
import { Text } from './Text';

export function Badge({ text, tone = 'primary' }: { text: string; tone?: Tone }): ReactNode {
  const color = usePalette()[tone];
  return (
    <View style={[styles.badge, { borderColor: color, backgroundColor: tint(color) }]}>
      <Text variant="tag" tone={tone}>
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
  },
});
