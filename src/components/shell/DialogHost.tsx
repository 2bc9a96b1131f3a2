import { useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { t } from '@/i18n';
import { answerDialog, useOverlays } from '@/stores/overlays.store';
import { CONTROL_HEIGHT, space, themedStyles } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A dialog can open under the finger, so the second half of a double tap must not confirm it. */
const ARMING_MS = 500;

export function DialogHost(): ReactNode {
  const styles = useStyles();
  const dialog = useOverlays((overlays) => overlays.dialog);
  const [armed, setArmed] = useState<typeof dialog>(null);
  useEffect(() => {
    if (!dialog) return;
    const timer = setTimeout(() => setArmed(dialog), ARMING_MS);
    return () => clearTimeout(timer);
  }, [dialog]);
  if (!dialog) return null;

  const cancel = { value: null, label: t.common.cancel, isDestructive: false };
  const isStacked = dialog.answers.length > 1;
  const answers = isStacked ? [...dialog.answers, cancel] : [cancel, ...dialog.answers];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => answerDialog(null)}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text variant="headline" role="heading" centered>
              {dialog.title}
            </Text>
            <Text variant="small" centered>
              {dialog.body}
            </Text>
          </ScrollView>
          <View style={!isStacked && styles.sideBySide}>
            {answers.map(({ value, label, isDestructive }, index) => (
              <Touchable
                key={label}
                aria-label={label}
                disabled={value !== null && armed !== dialog}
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
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '86%',
    maxWidth: 340,
    maxHeight: '84%',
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
