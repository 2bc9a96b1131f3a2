import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { reportError } from '@/hooks/useTask';
import { space } from '@/theme';
import { IconButton } from '../Button';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface Props {
  title: string;
  facts: string;
  deleteLabel: string;
  onDelete(): Promise<void>;
}

export function ImportedEntry({ title, facts, deleteLabel, onDelete }: Props): ReactNode {
  return (
    <Row style={styles.entry}>
      <Column fill gap="none">
        <Text>{title}</Text>
        <Text variant="caption" tone="muted">
          {facts}
        </Text>
      </Column>
      <IconButton
        icon="delete-outline"
        tone="error"
        label={deleteLabel}
        onPress={() => void onDelete().catch(reportError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
});
