import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusDialog } from '@/platform/dialogFocus';
import { MAX_CONTENT_WIDTH, radius, space, themedStyles } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle: string;
  onDismiss(): void;
  /** They come last and scroll with the rest, so that nothing is confirmed unseen. */
  buttons: ReactNode;
  children: ReactNode;
}

/** A form that floats over the foot of its screen, above the keyboard. The screen goes on polling. */
export function Sheet({ title, subtitle, onDismiss, buttons, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const heading = useRef<HostInstance>(null);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(
    () => (heading.current ? focusDialog(heading.current, () => dismiss()) : undefined),
    []
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so its room is not left twice.
      keyboardVerticalOffset={-bottom}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={styles.scrim}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { marginTop: top + space.sm, marginBottom: bottom + space.md }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View ref={heading} accessible role="heading">
            <Text variant="lead">{title}</Text>
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          </View>
          {children}
          <Row wrap>{buttons}</Row>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.solid,
  },
  content: { padding: space.lg, gap: space.md },
}));
