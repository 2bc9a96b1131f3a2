import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, space, type Tone } from '@/theme';
import { CardSlice } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint?: string;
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
  value,
  leading,
  label = title,
  tone,
  isAction,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.row}>
      {typeof leading === 'string' ? (
        <IconTile name={leading as IconName} tone={tone} size={32} />
      ) : (
        leading
      )}
      <Column fill gap="none">
        <Text tone={tone}>{title}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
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

/** Rows in one card, with a rule between them. */
export function Menu({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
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
