import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTap } from '@/hooks/useTap';
import { PRESSED_OPACITY, radius, themedStyles, TOUCH_SIZE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

// A phone shows a press from the touch to the tap. The web build starts late and ends early.
const WHOLE_PRESS = Platform.select({ web: { delayPressIn: 0, delayPressOut: 50 } });

/** Everything that can be tapped: large enough for a thumb, dim while pressed, lit once taken. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  const { isTaken, take } = useTap();
  return (
    <Pressable
      role="button"
      {...WHOLE_PRESS}
      {...rest}
      onPress={() => onPress && take(onPress)}
      style={({ pressed }) => [
        styles.target,
        isTaken ? styles.taken : pressed && styles.pressed,
        style,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles(({ highlight }) => ({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  // An image lies over whatever colour the control has, and under its label.
  taken: {
    backgroundImage: `linear-gradient(${highlight}, ${highlight})`,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
}));
