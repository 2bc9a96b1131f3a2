import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HIGHLIGHT_ROOM, radius, space, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

/** A switch whose label is part of its touch target. */
export function Toggle({ label, isOn, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <Text variant="small" maxFontSizeMultiplier={1.7} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...HIGHLIGHT_ROOM, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1, minWidth: 0 },
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
