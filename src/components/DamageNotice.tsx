import type { ReactNode } from 'react';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { dismissDamage, saveDamage } from '@/services/app/rows.service';
import { nameOf } from '@/services/device/devices.service';
import { useDamage, type DamagedRow } from '@/stores/damage.store';
import { useDevices } from '@/stores/devices.store';
import { Button } from './Button';
import { FolderAdvice } from './FolderAdvice';
import { Notice } from './Notice';
import { Row } from './Stack';

/** Names the stored rows that could not be read: those that it is `about`, or all. */
export function DamageNotice({ about }: { about?(row: DamagedRow): boolean }): ReactNode {
  const rows = useDamage((damage) => damage.rows).filter((row) => about?.(row) ?? true);
  const devices = useDevices((state) => state.devices);
  const { run } = useTask();
  if (rows.length === 0) return null;
  const named = rows.map((row) => {
    const device = devices.find(({ id }) => id === row.ownerId);
    return device ? { ...row, name: nameOf(device) } : row;
  });
  return (
    <Notice title={t.damage.title} text={t.damage.body(named)}>
      <Row wrap gap="lg">
        <Button kind="plain" label={t.damage.save} onPress={() => run(() => saveDamage(rows))} />
        <Button
          kind="plain"
          label={t.damage.dismiss}
          onPress={() => run(() => dismissDamage(rows))}
        />
      </Row>
      <FolderAdvice />
    </Notice>
  );
}
