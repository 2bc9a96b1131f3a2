import { useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FieldBinding } from '@/hooks/useForm';
import { t } from '@/i18n';
import { CONTROL_HEIGHT, radius, space, themedStyles, typography, usePalette } from '@/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

const INSET_LABEL_HEIGHT = 20;

interface Props extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  error?: string;
  /** Shows the label as the placeholder, for a search field. */
  isBare?: boolean;
  /** Holds the label inside the frame, where a form has to be short. */
  isInset?: boolean;
  /** Leaves the error's words to a row that has more room for them. */
  isNarrow?: boolean;
  onBlur?(): void;
}

export function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Text variant="caption" tone="error" role="alert">
      {text}
    </Text>
  );
}

export function Field({
  label,
  error,
  isBare,
  isInset,
  isNarrow,
  onBlur,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const [isFocused, setFocused] = useState(false);
  const frame = [styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid];
  return (
    <Column gap="xs">
      <Column gap={isInset ? 'none' : 'xs'} style={isInset && frame}>
        {!isBare && (
          <Text
            variant={isInset ? 'caption' : 'small'}
            tone="muted"
            style={isInset && styles.insetLabel}
          >
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={colors.scheme}
          placeholder={isBare ? label : undefined}
          placeholderTextColor={colors.muted}
          {...rest}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isInset ? styles.inset : frame, rest.multiline && styles.multiline]}
        />
      </Column>
      {error !== undefined && !isNarrow && <FieldError text={error} />}
    </Column>
  );
}

/** A field for a whole number or, with the decimal keypad, an IP address. */
export function NumberField({ problem, ...rest }: Omit<Props, 'error'> & FieldBinding): ReactNode {
  return (
    <Field
      keyboardType="number-pad"
      returnKeyType="done"
      {...rest}
      error={problem && t.problems.input(problem)}
    />
  );
}

/** Fields side by side, each at least as wide as `minWidths` says at the usual text size. */
export function FieldRow({
  minWidths,
  gap = 'md',
  children,
}: {
  minWidths: number[];
  gap?: 'sm' | 'md';
  children: ReactNode[];
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap top gap={gap}>
      {children.map((child, index) => (
        <View
          key={index}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: (minWidths[index] ?? 0) * fontScale }}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.body,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.md,
    color: colors.text,
  },
  // The input reaches up over its label, so that the whole frame takes a tap.
  inset: {
    minHeight: CONTROL_HEIGHT - 2,
    marginTop: -INSET_LABEL_HEIGHT,
    paddingTop: INSET_LABEL_HEIGHT - 2,
    paddingBottom: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  insetLabel: { minHeight: INSET_LABEL_HEIGHT, paddingTop: 5, paddingLeft: space.md },
  frame: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
