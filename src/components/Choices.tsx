import type { ReactNode } from 'react';
import { radius, space, themedStyles, tint } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  chosen: Value | null;
  onChoose(value: Value): void;
  labelOf?(value: Value): string;
}

/** One of a few options. The chosen one is outlined, tinted and ticked. */
export function Choices<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
  labelOf = String,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((value) => {
          const isChosen = value === chosen;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={labelOf(value)}
              aria-checked={isChosen}
              onPress={() => onChoose(value)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              {isChosen && <Icon name="check" size={16} />}
              <Text
                variant={isChosen ? 'strong' : 'small'}
                tone={isChosen ? 'primary' : 'text'}
                style={styles.label}
              >
                {labelOf(value)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
  label: { flexShrink: 1 },
}));
