import * as z from 'zod';
import { parseAddress } from '@/discovery/input';
import { familyOf } from '@/maps/families';
import { FRAMINGS, type Target } from '@/modbus/target';
import { WORD_ORDERS } from '@/points/slot';
import type { Identity } from '@/sunspec/identity';
import type { Device, Listing } from '@/types/device.types';
import { fault, instant, jsonCell, optionalText, withinLimits } from '../app/cells';

interface DeviceRow extends Omit<Device, 'connection' | 'identity' | 'listing'>, Target, Identity {
  kind: Listing['kind'];
  sunspecBase: number | null;
  models: string;
  partial: string;
  map: string | null;
}

export function toRow({ connection, identity, listing, ...own }: Device): DeviceRow {
  return {
    ...own,
    ...connection,
    ...identity,
    kind: listing.kind,
    sunspecBase: listing.base,
    models: JSON.stringify(listing.models),
    partial: JSON.stringify(listing.partial),
    map: listing.map ?? null,
  };
}

const word = withinLimits('address');

const cells = z.object({
  id: z.string(),
  name: optionalText,
  host: z.string().refine((host) => parseAddress(host).ok),
  port: withinLimits('port'),
  unitId: withinLimits('unitId'),
  timeoutMs: withinLimits('timeoutMs'),
  pauseMs: withinLimits('pauseMs'),
  framing: z.enum(FRAMINGS),
  manufacturer: optionalText,
  modelName: optionalText,
  serial: optionalText,
  firmware: optionalText,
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

export const deviceRow = cells.transform((row): Device => {
  const { host, port, unitId, timeoutMs, pauseMs, framing, ...unconnected } = row;
  const { manufacturer, modelName, serial, firmware, ...unnamed } = unconnected;
  const { kind, sunspecBase, models, partial, map, ...own } = unnamed;
  return {
    ...own,
    connection: { host, port, unitId, timeoutMs, pauseMs, framing },
    identity: { manufacturer, modelName, serial, firmware },
    listing: { kind, base: sunspecBase, models, partial, map: map ?? undefined },
  };
});

/** The next refresh lists the models again, so the device and its log need not be lost with them. */
export const DEVICE_SPARES = { models: '[]', partial: '{"kind":"not-listed"}', map: null };
