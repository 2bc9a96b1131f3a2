import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_SIZE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// A phone shows a press at once. The web build waits on a timer that a quick tap outruns.
const INSTANT_PRESS = Platform.select({ web: { delayPressIn: 0 } });

/** Everything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...INSTANT_PRESS}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
