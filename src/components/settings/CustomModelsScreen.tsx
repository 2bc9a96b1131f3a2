import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { importModel, useImport } from '@/hooks/settings/useImport';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { deleteCustomModel } from '@/services/library/models.service';
import { useCustomModels, type CustomModel } from '@/stores/models.store';
import { confirm } from '@/stores/overlays.store';
import { useEntitlement } from '@/stores/settings.store';
import { builtInLabel } from '@/sunspec/catalog';
import { roughTimeAgo } from '@/utils/time';
import { Button } from '../Button';
import { EmptyCard, SectionTitle } from '../Card';
import { Menu } from '../Menu';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CustomMaps } from './CustomMaps';
import { ImportedEntry } from './ImportedEntry';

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
    <ImportedEntry
      title={label}
      facts={t.models.facts(id, roughTimeAgo(importedAt, now), isReplacement)}
      deleteLabel={t.models.deleteOne(id)}
      onDelete={remove}
    />
  );
}

export function CustomModelsScreen(): ReactNode {
  const models = useCustomModels((state) => state.models);
  const hasPlus = useEntitlement(({ plus }) => plus);
  const now = useNow(30000);
  const { isRunning, rejection, start } = useImport(importModel);
  if (!hasPlus) return <Redirect href="/upgrade" />;

  return (
    <Screen title={t.models.title}>
      <SectionTitle isFlush text={t.models.section} />
      <Button icon="file-upload" label={t.models.import} isBusy={isRunning} onPress={start} />
      {rejection !== null && <Notice tone="error" title={t.models.rejected} text={rejection} />}
      {models.length === 0 && <EmptyCard text={t.models.empty} />}
      <Menu>
        {models.map((model) => (
          <ModelEntry key={model.id} model={model} now={now} />
        ))}
      </Menu>
      <CustomMaps now={now} />
    </Screen>
  );
}
