import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} />
  );
}

/** With `wrap`, what does not fit, as with large text, moves to the next line. */
export function Row({
  gap = 'sm',
  wrap,
  top,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
