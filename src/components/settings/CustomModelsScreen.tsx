import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useModelImport } from '@/hooks/settings/useModelImport';
import { useNow } from '@/hooks/useNow';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { deleteCustomModel } from '@/services/library/models.service';
import { useCustomModels, type CustomModel } from '@/stores/models.store';
import { confirm } from '@/stores/overlays.store';
import { useEntitlement } from '@/stores/settings.store';
import { builtInLabel } from '@/sunspec/catalog';
import { space } from '@/theme';
import { roughTimeAgo } from '@/utils/time';
import { Button, IconButton } from '../Button';
import { EmptyCard } from '../Card';
import { Menu } from '../Menu';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

function ModelEntry({
  model: { id, label, importedAt },
  now,
}: {
  model: CustomModel;
  now: number;
}): ReactNode {
  const isReplacement = builtInLabel(id) !== null;
  const remove = async (): Promise<void> => {
    if (
      await confirm(t.models.deleteTitle(id), t.models.deleteBody(isReplacement), t.common.delete)
    )
      await deleteCustomModel(id);
  };
  return (
    <Row style={styles.entry}>
      <Column fill gap="none">
        <Text>{label}</Text>
        <Text variant="caption" tone="muted">
          {t.models.facts(id, roughTimeAgo(importedAt, now), isReplacement)}
        </Text>
      </Column>
      <IconButton
        icon="delete-outline"
        tone="error"
        label={t.models.deleteOne(id)}
        onPress={() => void remove().catch(reportError)}
      />
    </Row>
  );
}

export function CustomModelsScreen(): ReactNode {
  const models = useCustomModels((state) => state.models);
  const hasPlus = useEntitlement(({ plus }) => plus);
  const now = useNow(30000);
  const { isRunning, rejection, start } = useModelImport();
  if (!hasPlus) return <Redirect href="/upgrade" />;

  return (
    <Screen title={t.models.title}>
      <Button icon="file-upload" label={t.models.import} isBusy={isRunning} onPress={start} />
      {rejection !== null && <Notice tone="error" title={t.models.rejected} text={rejection} />}
      {models.length === 0 && <EmptyCard text={t.models.empty} />}
      <Menu>
        {models.map((model) => (
          <ModelEntry key={model.id} model={model} now={now} />
        ))}
      </Menu>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
});
