import type { ReactNode } from 'react';
import { importMap } from '@/hooks/maps/importMap';
import { useImport } from '@/hooks/settings/useImport';
import { t } from '@/i18n';
import { deleteCustomMap } from '@/services/library/maps.service';
import { useMaps } from '@/stores/maps.store';
import { confirm } from '@/stores/overlays.store';
import { roughTimeAgo } from '@/utils/time';
import { Button } from '../Button';
import { EmptyCard, SectionTitle } from '../Card';
import { Menu } from '../Menu';
import { Notice } from '../Notice';
import { ImportedEntry } from './ImportedEntry';

async function deleteAfterAsking(id: string): Promise<void> {
  if (await confirm(t.maps.deleteTitle(id), t.maps.deleteBody, t.common.delete)) {
    await deleteCustomMap(id);
  }
}

export function CustomMaps({ now }: { now: number }): ReactNode {
  const maps = useMaps(({ customMaps }) => customMaps);
  const { isRunning, rejection, start } = useImport(importMap);
  return (
    <>
      <SectionTitle isFlush text={t.maps.custom} />
      <Button icon="file-upload" label={t.maps.import} isBusy={isRunning} onPress={start} />
      {rejection !== null && <Notice tone="error" title={t.models.rejected} text={rejection} />}
      {maps.length === 0 && <EmptyCard text={t.maps.noMaps} />}
      <Menu>
        {maps.map(({ id, rows, importedAt }) => (
          <ImportedEntry
            key={id}
            title={id}
            facts={t.maps.facts(rows.length, roughTimeAgo(importedAt, now))}
            deleteLabel={t.maps.deleteOne(id)}
            onDelete={() => deleteAfterAsking(id)}
          />
        ))}
      </Menu>
    </>
  );
}
