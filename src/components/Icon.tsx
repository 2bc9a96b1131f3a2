import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, tint, usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, tone = 'primary', size = 22 }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}

const LARGE_TEXT_SCALE = 1.5;

/** It gives its room to the words beside it when those are large. */
export function IconTile({ name, tone = 'primary', size = 44 }: Props): ReactNode {
  const backgroundColor = tint(usePalette()[tone]);
  if (useWindowDimensions().fontScale >= LARGE_TEXT_SCALE) return null;
  const borderRadius = size < 40 ? radius.tile : radius.control;
  return (
    <View style={[styles.centered, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size < 40 ? 20 : 24} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
