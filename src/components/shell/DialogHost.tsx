import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { focusDialog } from '@/platform/dialogFocus';
import { answerDialog, ARMING_MS, useOverlays, type Question } from '@/stores/overlays.store';
import { CONTROL_HEIGHT, space, themedStyles } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** For Android's screen reader, and for a browser's Tab key. */
const OUT_OF_REACH = { importantForAccessibility: 'no-hide-descendants', inert: true } as const;

/** What lies under a dialog or a sheet. */
export function Covered({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.covered} {...(isCovered && OUT_OF_REACH)}>
      {children}
    </View>
  );
}

/** Draws a dialog over `children` as a plain view. iOS can lose a Modal that follows another. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const dialog = useOverlays((overlays) => overlays.dialog);
  return (
    <>
      <Covered isCovered={dialog !== null}>{children}</Covered>
      {dialog && <Dialog key={dialog.id} dialog={dialog} />}
    </>
  );
}

const dismiss = (): void => answerDialog(null);

function Dialog({ dialog }: { dialog: Question & { id: number } }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const heading = useRef<HostInstance>(null);
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    const release = heading.current && focusDialog(heading.current, dismiss);
    return () => {
      clearTimeout(timer);
      release?.();
    };
  }, []);

  const cancel = { value: null, label: t.common.cancel, isDestructive: false };
  const isStacked = dialog.answers.length > 1;
  const answers = isStacked ? [...dialog.answers, cancel] : [cancel, ...dialog.answers];
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={dismiss} style={styles.scrim}>
      <View
        role="alertdialog"
        aria-label={dialog.title}
        style={[styles.dialog, { marginTop: top + space.sm, marginBottom: bottom + space.sm }]}
      >
        {/* The answers scroll with the words, so that nothing is confirmed unseen. */}
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View style={styles.words}>
            <View ref={heading} accessible role="heading">
              <Text variant="headline" centered>
                {dialog.title}
              </Text>
            </View>
            <Text variant="small" centered>
              {dialog.body}
            </Text>
          </View>
          <View style={!isStacked && styles.sideBySide}>
            {answers.map(({ value, label, isDestructive }, index) => (
              <Touchable
                key={label}
                aria-label={label}
                disabled={value !== null && !isArmed}
                onPress={() => answerDialog(value, dialog.id)}
                style={[
                  styles.answer,
                  !isStacked && styles.half,
                  !isStacked && index > 0 && styles.divided,
                ]}
              >
                <Text
                  variant="headline"
                  tone={isDestructive ? 'error' : 'primary'}
                  maxFontSizeMultiplier={1.5}
                  centered
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  covered: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '86%',
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.solid,
  },
  words: { padding: 20, gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  answer: {
    minHeight: CONTROL_HEIGHT,
    padding: space.xs,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  half: { flex: 1 },
  divided: { borderLeftWidth: 1 },
}));
