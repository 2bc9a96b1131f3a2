import type { ReactNode } from 'react';
import { openValueForm } from '@/hooks/maps/useValueForm';
import { t } from '@/i18n';
import type { PointReading } from '@/points/decode';
import { useNamedValues } from '@/stores/maps.store';
import { Button } from '../Button';
import { Text } from '../Text';

/** What an opened row adds for a named value. */
export function ValueActions({
  deviceId,
  reading: { slot, words },
}: {
  deviceId: string;
  reading: PointReading;
}): ReactNode {
  const row = useNamedValues(deviceId).find(({ name }) => name === slot.path);
  if (!row) return null;
  return (
    <>
      {row.notes !== '' && (
        <Text variant="small" tone="muted">
          {row.notes}
        </Text>
      )}
      <Button
        kind="secondary"
        icon="edit"
        label={t.maps.edit}
        onPress={() => openValueForm({ deviceId, row, words, isNew: false })}
      />
    </>
  );
}
