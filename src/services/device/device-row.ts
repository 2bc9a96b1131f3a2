import type { Target } from '@/modbus/target';
import type { Identity } from '@/sunspec/identity';
import type { Device, Listing } from '@/types/device.types';

export interface DeviceRow
  extends Omit<Device, 'connection' | 'identity' | 'listing'>, Target, Identity {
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

export function fromRow(row: DeviceRow): Device {
  const {
    host,
    port,
    unitId,
    timeoutMs,
    pauseMs,
    framing,
    manufacturer,
    modelName,
    serial,
    firmware,
    kind,
    sunspecBase,
    models,
    partial,
    map,
    ...own
  } = row;
  return {
    ...own,
    connection: { host, port, unitId, timeoutMs, pauseMs, framing },
    identity: { manufacturer, modelName, serial, firmware },
    listing: {
      kind,
      base: sunspecBase,
      models: JSON.parse(models) as Listing['models'],
      partial: JSON.parse(partial) as Listing['partial'],
      map: map ?? undefined,
    },
  };
}
