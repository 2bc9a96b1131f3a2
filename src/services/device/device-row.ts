import * as z from 'zod';
import { UNASKED, type Evidence, type Fingerprint } from '@/discovery/identify/fingerprint';
import { parseAddress } from '@/discovery/input';
import { familyOf } from '@/maps/families';
import { FRAMINGS, type Target } from '@/modbus/target';
import { WORD_ORDERS } from '@/points/slot';
import type { Identity } from '@/sunspec/identity';
import type { Device, KnownDevice, Listing } from '@/types/device.types';
import { fault, instant, jsonCell, optionalText, withinLimits } from '../app/cells';

interface DeviceRow extends Omit<Device, keyof KnownDevice | 'isMapOff'>, Target, Identity {
  kind: Listing['kind'];
  sunspecBase: number | null;
  models: string;
  partial: string;
  map: string | null;
  recognition: Cells['recognition'];
  fingerprint: string;
}

export function toRow(device: Device): DeviceRow {
  const { connection, fingerprint, identity, listing, isMapOff, ...own } = device;
  return {
    ...own,
    ...connection,
    ...identity,
    kind: listing.kind,
    sunspecBase: listing.base,
    models: JSON.stringify(listing.models),
    partial: JSON.stringify(listing.partial),
    map: listing.map ?? null,
    recognition: isMapOff ? 'off' : fingerprint.fc43 === 'unasked' ? 'new' : 'asked',
    fingerprint: JSON.stringify(fingerprint),
  };
}

const word = withinLimits('address');

const identityCells = z.object({
  manufacturer: optionalText,
  modelName: optionalText,
  serial: optionalText,
  firmware: optionalText,
});

const evidenceOf = <T>(found: z.ZodType<T>): z.ZodType<Evidence<T>> =>
  z.union([z.object({ found }), z.enum(['absent', 'silent', 'unasked'])]);

const fingerprintCell = jsonCell<Fingerprint>(
  z.object({
    sunspec: evidenceOf(z.object({ base: word, identity: identityCells.nullable() })),
    map: evidenceOf(z.object({ map: z.string().refine(familyOf), identity: identityCells })),
    fc43: evidenceOf(identityCells),
    gaveData: z.boolean(),
  })
);

const cells = z.object({
  id: z.string(),
  name: optionalText,
  host: z.string().refine((host) => parseAddress(host).ok),
  port: withinLimits('port'),
  unitId: withinLimits('unitId'),
  timeoutMs: withinLimits('timeoutMs'),
  pauseMs: withinLimits('pauseMs'),
  framing: z.enum(FRAMINGS),
  ...identityCells.shape,
  fingerprint: fingerprintCell.nullish(),
  kind: z.enum(['modbus', 'sunspec']),
  sunspecBase: word.nullable(),
  models: jsonCell(
    z.array(z.looseObject({ id: word, address: word, length: word, title: z.string().optional() }))
  ),
  partial: jsonCell(
    z
      .discriminatedUnion('kind', [
        z.object({ kind: z.literal('read-failed'), fault }),
        z.object({ kind: z.enum(['too-many', 'past-end', 'unsettled', 'not-listed']) }),
      ])
      .nullable()
  ),
  map: z.string().refine(familyOf).nullable(),
  writeFunction: z.literal([6, 16]),
  recognition: z.enum(['new', 'asked', 'off']),
  wordOrder: z.enum(WORD_ORDERS).nullable(),
  lastRequest: optionalText,
  lastSeen: instant,
  createdAt: instant,
});

type Cells = z.infer<typeof cells>;

/** For a row from before schema 3, or one whose fingerprint is damaged: what the other cells show. */
function fingerprintFrom(row: Cells): Fingerprint {
  const { sunspecBase: base, map } = row;
  const identity = identityCells.parse(row);
  if (base !== null) return { ...UNASKED, sunspec: { found: { base, identity } } };
  const generic = { ...UNASKED, sunspec: row.partial ? 'silent' : 'absent' } as const;
  if (map !== null) return { ...generic, map: { found: { map, identity } } };
  if (row.recognition !== 'asked') return generic;
  const isNamed = Object.values(identity).some((field) => field !== null);
  return { ...generic, map: 'absent', fc43: isNamed ? { found: identity } : 'silent' };
}

export const deviceRow = cells.transform((row): Device => {
  const { host, port, unitId, timeoutMs, pauseMs, framing, ...unconnected } = row;
  const { manufacturer, modelName, serial, firmware, ...unnamed } = unconnected;
  const { kind, sunspecBase, models, partial, map, recognition, ...own } = unnamed;
  return {
    ...own,
    isMapOff: recognition === 'off',
    fingerprint: row.fingerprint ?? fingerprintFrom(row),
    connection: { host, port, unitId, timeoutMs, pauseMs, framing },
    identity: { manufacturer, modelName, serial, firmware },
    listing: { kind, base: sunspecBase, models, partial, map: map ?? undefined },
  };
});

/** The next refresh lists the models again, so the device and its log need not be lost with them. */
export const DEVICE_SPARES = {
  models: '[]',
  partial: '{"kind":"not-listed"}',
  map: null,
  fingerprint: null,
};
