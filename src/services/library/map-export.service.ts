import { t } from '@/i18n';
import { familyOf } from '@/maps/families';
import type { RegisterMap } from '@/maps/family';
import { writeHomeAssistant, type HomeAssistantFile } from '@/maps/lists/home-assistant-export';
import { writeMapFile } from '@/maps/map-file';
import type { MapRow } from '@/maps/map-row';
import { meaningfulSource } from '@/maps/map-source';
import { saveFile } from '@/platform/files';
import { RAW_WORD, type Span } from '@/points/slot';
import { layOut } from '@/sunspec/layout';
import type { Device } from '@/types/device.types';
import { nameOf } from '../device/devices.service';
import { readPoints } from '../device/session.service';
import { definitionOf } from './models.service';

type Saving = ReturnType<typeof saveFile>;

/** Groups that the device counts are not placed without a read, so all their words count. */
function movingSpansOf({ listing }: Device): Span[] {
  return listing.models.flatMap((model) => {
    const definition = definitionOf(model.id);
    const slots = definition ? layOut(definition, model, () => undefined).slots : [];
    return slots.filter(({ point }) => typeof point.sf === 'string' || point === RAW_WORD);
  });
}

export function homeAssistantFileOf(
  device: Device,
  map: RegisterMap,
  valueless?: string[]
): HomeAssistantFile {
  return writeHomeAssistant(map, {
    name: nameOf(device),
    connection: device.connection,
    restMs: familyOf(device.listing.map)?.restMs,
    movingSpans: movingSpansOf(device),
    valueless,
  });
}

/** A built-in map also has rows for parts that this device lacks, which only a reading shows. */
export async function readHomeAssistantFile(
  device: Device,
  map: RegisterMap,
  signal: AbortSignal
): Promise<HomeAssistantFile> {
  const readings = await readPoints(device.id, meaningfulSource(map), signal);
  const fitted = new Set(readings.map(({ slot }) => slot.path));
  const valueless = readings.flatMap(({ slot, value }) =>
    value.kind === 'present' ? [] : slot.path
  );
  const rows = map.rows.filter(({ name }) => fitted.has(name));
  return homeAssistantFileOf(device, { ...map, rows }, valueless);
}

export function exportYaml(
  device: Device,
  yaml: string,
  leftOut: HomeAssistantFile['leftOut']
): Saving {
  const comments = leftOut.map((each) => `# ${t.lists.export.comment(each)}\n`);
  const text = comments.join('') + yaml;
  // Android would add the extension of any type that it knows, as in "Roof.yaml.txt".
  return saveFile({ name: `${nameOf(device)}.yaml`, mimeType: 'application/octet-stream', text });
}

export function exportSheet(device: Device, rows: readonly MapRow[]): Saving {
  return saveFile({
    name: `${nameOf(device)}.csv`,
    mimeType: 'text/csv',
    text: writeMapFile(rows),
  });
}
