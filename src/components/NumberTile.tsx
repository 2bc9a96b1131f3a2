import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, usePalette } from '@/theme';
import { Text } from './Text';

/** Leads a row that goes by a number, as a model or a unit does. */
export function NumberTile({ value }: { value: number }): ReactNode {
  const backgroundColor = tint(usePalette().primary);
  return (
    <Text
      variant="strong"
      tone="primary"
      centered
      maxFontSizeMultiplier={1.3}
      style={[styles.tile, { backgroundColor }]}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
});
