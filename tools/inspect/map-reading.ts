import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { familyOf } from '@/maps/families';
import type { RegisterMap } from '@/maps/family';
import { mapSource, wholeMapOf } from '@/maps/map-source';
import { exactValuesOf } from '@/points/exact-values';
import type { DeviceSession } from '@/session/device-session';
import type { Facts } from '@/session/facts';
import { titleOf } from '@/sunspec/identity';
import type { FileMap } from './map';
import type { Addition } from './output';
import { readingLines } from './points';

export function identityOutput({ identity }: Facts): Addition | null {
  if (Object.values(identity).every((field) => field === null)) return null;
  const lines = [
    titleOf(identity),
    `${t.device.serial}: ${identity.serial ?? t.common.none}`,
    `${t.device.firmware}: ${identity.firmware ?? t.common.none}`,
  ];
  return { data: identity, lines };
}

function mapOf({ listing }: Facts, file: FileMap | null): [string, RegisterMap] | null {
  if (file) return [file.id, file];
  const family = familyOf(listing.map);
  return family ? [family.id, wholeMapOf(family)] : null;
}

/** Names the device's map, or the file that stands in its place, and reads it if asked to. */
export async function mapOutput(
  session: DeviceSession,
  facts: Facts,
  file: FileMap | null,
  withValues: boolean
): Promise<Addition | null> {
  const [id, map] = mapOf(facts, file) ?? [];
  if (!map) return null;
  const heading = `Map: ${id}`;
  if (!withValues) return { data: { map: { id } }, lines: [heading] };
  try {
    const readings = await session.read(mapSource(map));
    return {
      data: { map: { id, ...exactValuesOf(readings) } },
      lines: [heading, ...readingLines(readings)],
    };
  } catch (thrown) {
    const error = describeError(thrown);
    return { data: { map: { id, error } }, lines: [heading, error] };
  }
}
