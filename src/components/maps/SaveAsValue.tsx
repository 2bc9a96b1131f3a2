import type { ReactNode } from 'react';
import { openValueForm } from '@/hooks/maps/useValueForm';
import { t } from '@/i18n';
import { rowAt } from '@/maps/map-row';
import type { PointReading } from '@/points/decode';
import { Button } from '../Button';

interface Props {
  deviceId: string;
  reading: PointReading;
}

export function SaveAsValue({ deviceId, reading: { slot, words } }: Props): ReactNode {
  return (
    <Button
      kind="secondary"
      icon="bookmark-border"
      label={t.maps.saveAs}
      onPress={() => openValueForm({ deviceId, row: rowAt(slot), words, isNew: true })}
    />
  );
}
