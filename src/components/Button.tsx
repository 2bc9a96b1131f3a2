import type { ReactNode } from 'react';
import { CONTROL_HEIGHT, radius, space, themedStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { BusyDots } from './Pulse';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress?(): void;
  icon?: IconName;
  disabled?: boolean;
}

const TONES = { primary: 'onFill', secondary: 'primary', plain: 'primary' } satisfies Record<
  string,
  Tone
>;

interface ButtonProps extends Props {
  kind?: keyof typeof TONES;
  isBusy?: boolean;
  /** Shares a wrapping row with other buttons. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  disabled,
  kind = 'primary',
  isBusy,
  grows,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind], grows && styles.grows]}
    >
      {isBusy ? <BusyDots tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text
        variant={kind === 'plain' ? 'strong' : 'headline'}
        tone={tone}
        centered={kind !== 'plain'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  tone,
}: Props & { icon: IconName; tone?: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.iconOnly}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const filled = {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      borderRadius: radius.control,
      maxWidth: '100%',
    },
    primary: { ...filled, backgroundColor: colors.primaryFill },
    secondary: {
      ...filled,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.rule,
    },
    plain: { alignSelf: 'flex-start' },
    grows: { flexGrow: 1 },
    label: { flexShrink: 1 },
    iconOnly: { alignItems: 'center', justifyContent: 'center' },
  };
});
