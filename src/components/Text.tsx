import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, usePalette, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
