import type { ReactNode } from 'react';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { RegisterMap } from '@/maps/family';
import type { MapRow } from '@/maps/map-row';
import { hidesDownloadFolder } from '@/platform/folders';
import {
  exportSheet,
  exportYaml,
  homeAssistantFileOf,
  readHomeAssistantFile,
} from '@/services/library/map-export.service';
import { ask, toast } from '@/stores/overlays.store';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';

interface Props {
  device: Device;
  map: RegisterMap;
  /** The map's rows where they are the user's own, which a sheet can hold whole. */
  ownRows?: readonly MapRow[];
}

async function exportAfterAsking(
  { device, map, ownRows }: Props,
  signal: AbortSignal
): Promise<void> {
  const words = t.lists.export;
  const { text, leftOut } = ownRows
    ? homeAssistantFileOf(device, map)
    : await readHomeAssistantFile(device, map, signal);
  const missed = leftOut.filter(({ misfit }) => misfit !== 'no-value' || !text);
  const notes = [
    text && words.body,
    missed.length > 0 && words.leftOut(missed),
    hidesDownloadFolder() && t.lists.folderAdvice,
  ];
  const format = await ask({
    title: words.title,
    body: notes.filter(Boolean).join('\n\n'),
    answers: [
      ...(ownRows ? [{ value: 'csv', label: words.csv }] : []),
      ...(text ? [{ value: 'yaml', label: words.yaml }] : []),
    ],
  });
  const outcome =
    (format === 'csv' && ownRows && (await exportSheet(device, ownRows))) ||
    (format === 'yaml' && text && (await exportYaml(device, text, leftOut)));
  if (outcome === 'saved') toast('success', words.saved);
}

export function ExportButton(props: Props): ReactNode {
  const { isRunning, run } = useTask();
  return (
    <Button
      kind="plain"
      icon="file-download"
      label={t.maps.export}
      onPress={() => run((signal) => exportAfterAsking(props, signal))}
      isBusy={isRunning}
    />
  );
}
