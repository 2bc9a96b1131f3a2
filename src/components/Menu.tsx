import { Children, createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, space, TOUCH_SIZE, type Tone } from '@/theme';
import { CardSlice } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const IsQuiet = createContext(false);

interface Props {
  title: string;
  hint?: string;
  /** Stands in the place of the hint, in a quiet menu too. */
  status?: string;
  /** Stands at the right. */
  value?: string;
  /** An icon's name, or what stands in its place. */
  leading: IconName | Exclude<ReactNode, string>;
  label?: string;
  tone?: Tone;
  /** Acts where it stands, so it shows no chevron. */
  isAction?: boolean;
  onPress(): void;
}

export function MenuRow({
  title,
  hint,
  status,
  value,
  leading,
  label = title,
  tone,
  isAction,
  onPress,
}: Props): ReactNode {
  const isQuiet = use(IsQuiet);
  const caption = status ?? (isQuiet ? undefined : hint);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.row, isQuiet && styles.quiet]}
    >
      {typeof leading !== 'string' ? (
        leading
      ) : isQuiet ? (
        <Icon name={leading as IconName} tone={tone ?? 'muted'} size={20} />
      ) : (
        <IconTile name={leading as IconName} tone={tone} size={32} />
      )}
      <Column fill gap="none">
        <Text variant={isQuiet ? 'small' : 'body'} tone={tone}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="value" style={styles.value}>
          {value}
        </Text>
      )}
      {!isAction && <Icon name="chevron-right" tone="muted" size={20} />}
    </Touchable>
  );
}

/** Rows in one card, with a rule between them. A quiet one is small and grey, and only speaks its hints. */
export function Menu({
  isQuiet = false,
  children,
}: {
  isQuiet?: boolean;
  children: ReactNode;
}): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
          <IsQuiet value={isQuiet}>{row}</IsQuiet>
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  quiet: { minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
});
