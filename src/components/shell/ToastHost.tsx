import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/platform/screenReader';
import { dropToast, useOverlays } from '@/stores/overlays.store';
import { MAX_CONTENT_WIDTH, radius, space, themedStyles, usePalette } from '@/theme';
import { Text } from '../Text';

const SHOWN_MS = { success: 2500, error: 5000 };

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const top = useSafeAreaInsets().top + 10;
  const toast = useOverlays(({ toasts }) => toasts[0]);

  useEffect(() => {
    if (!toast) return;
    announce(toast.text);
    const timer = setTimeout(() => dropToast(toast.id), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top }]}>
      <Animated.View
        key={toast.id}
        entering={FadeInUp}
        style={[styles.toast, { borderLeftColor: colors[toast.tone] }]}
      >
        <Text variant="strong" role="alert">
          {toast.text}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // It lies over the back button, so taps pass through it.
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.rule,
    backgroundColor: colors.solid,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
