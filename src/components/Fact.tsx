import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | null;
  variant?: 'value' | 'mono' | 'strong';
  /** Follows the value, as a copy button does. */
  children?: ReactNode;
}

export function Fact({ label, value, variant = 'value', children }: Props): ReactNode {
  return (
    <Row wrap spread>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Row gap="none" style={styles.value}>
        <Text variant={variant} selectable style={styles.text}>
          {value ?? t.common.none}
        </Text>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { marginLeft: 'auto', maxWidth: '100%' },
  text: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
