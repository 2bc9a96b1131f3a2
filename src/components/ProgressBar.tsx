import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface Props {
  label: string;
  done: number;
  total: number;
  /** Work that has begun but is not done, drawn fainter. */
  begun?: number;
}

export function ProgressBar({ label, done, total, begun = 0 }: Props): ReactNode {
  const styles = useStyles();
  const width = (amount: number): DimensionValue => `${(100 * amount) / Math.max(total, 1)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.bar, styles.begun, { width: width(begun) }]} />
      <View style={[styles.bar, { width: width(done) }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.rule },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.primaryFill },
  begun: { opacity: 0.3 },
}));
