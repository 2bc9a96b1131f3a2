import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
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
  const colors = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View aria-hidden style={styles.picture}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.outline, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.outline}
          {...Platform.select({ web: { activeThumbColor: colors.onFill, style: { height: 24 } } })}
        />
      </View>
      <Text variant="small" maxFontSizeMultiplier={1.7} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A switch as small as a button, for a crowded line. It is filled while it is on. */
export function IconToggle({
  label,
  isOn,
  onChange,
  icon,
  caption,
}: Props & { icon: IconName; caption: string }): ReactNode {
  const backgroundColor = usePalette().primaryFill;
  const tone = isOn ? 'onFill' : 'primary';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.tile, isOn && { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The row takes the tap and speaks for the switch, which alone is too small for a thumb.
  picture: { pointerEvents: 'none' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
