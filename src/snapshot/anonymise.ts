import type { Table } from '@/modbus/tables';
import { readingOf, type PointReading } from '@/points/decode';
import type { PointDefinition } from '@/points/point';
import { RAW_WORD, type Span } from '@/points/slot';
import type { GroupDefinition } from '@/sunspec/definition';
import { fitting } from '@/sunspec/fit';
import type { Identity } from '@/sunspec/identity';
import type { KnownDevice } from '@/types/device.types';
import { partsOf, type DeviceReading, type ModelPart, type Part } from './read-device';
import { RegisterImage } from './register-image';
import { Secrets } from './secrets';

const ADDRESS_TYPES = ['ipaddr', 'ipv6addr', 'eui48'];
const PRIVATE_NAME =
  /serial|password|location|\b(s\/?n|ip|mac|imei|ssid|url|lat(itude)?|long(itude)?|gateway|netmask)\b/i;
/** SunSpec's models of network settings, whose texts are addresses, host names and logins. */
const NETWORK_MODELS = { first: 10, last: 19 };

type Place = Span & { table: Table };

function isPrivate({ name, label, type }: PointDefinition): boolean {
  return (
    ADDRESS_TYPES.includes(type) || PRIVATE_NAME.test(`${name} ${label ?? ''}`.replace(/_/g, ' '))
  );
}

function hasPrivatePoints(group: Pick<GroupDefinition, 'points' | 'groups'>): boolean {
  return group.points.some(isPrivate) || group.groups.some(hasPrivatePoints);
}

function privateIn({ model, definition, readings }: ModelPart): PointReading[] {
  // In a model of another layout they could be anywhere.
  if (definition && !fitting(definition, model) && hasPrivatePoints(definition)) return readings;
  const isNetwork = model.id >= NETWORK_MODELS.first && model.id <= NETWORK_MODELS.last;
  return readings.filter(({ slot }) => isNetwork && slot.point.type === 'string');
}

function search(image: RegisterImage, secrets: Secrets, known: Set<string>): Place[] {
  return image.blocks().flatMap(({ table, start, words }) => {
    const unknown = words.map((word, at) => (known.has(`${table} ${start + at}`) ? 0 : word));
    return secrets
      .spansIn(words, unknown)
      .map((span) => ({ table, start: start + span.start, end: start + span.end }));
  });
}

const keysOf = ({ table, start, end }: Place): string[] =>
  Array.from({ length: end - start }, (_, offset) => `${table} ${start + offset}`);

export interface AnonymousReading extends DeviceReading {
  identity: Identity;
  /** The readings whose words were set to zero. */
  withheld: ReadonlySet<PointReading>;
}

/** The reading with zeros in place of its serial numbers, addresses, locations and logins. */
export function anonymise(
  reading: DeviceReading,
  { connection, identity, listing }: KnownDevice
): AnonymousReading {
  const all = partsOf(reading).flatMap(({ readings }) => readings);
  const named = all.filter(({ slot }) => isPrivate(slot.point));
  // The marker and the headers stay, or the snapshot could not be served.
  const frame = new Set(
    [listing.base ?? [], listing.models.map(({ address }) => address)]
      .flat()
      .flatMap((start) => keysOf({ table: 'holding', start, end: start + 2 }))
  );
  const described = all.flatMap(({ slot }) => (slot.point === RAW_WORD ? [] : keysOf(slot)));
  const secrets = new Secrets(connection.host, identity.serial, named);
  const hidden = new Set(
    [
      ...[...named, ...reading.models.flatMap(privateIn)].map(({ slot }) => slot),
      ...search(reading.image, secrets, new Set([...frame, ...described])),
    ].flatMap(keysOf)
  );
  frame.forEach((key) => hidden.delete(key));

  const blank = (table: Table, start: number, words: readonly number[]): number[] =>
    words.map((word, offset) => (hidden.has(`${table} ${start + offset}`) ? 0 : word));
  const image = new RegisterImage();
  for (const { table, start, words } of reading.image.blocks()) {
    image.set(table, start, blank(table, start, words));
  }

  const withheld = new Set<PointReading>();
  function blanked(each: PointReading): PointReading {
    const { slot, words, sf } = each;
    if (!words || !keysOf(slot).some((key) => hidden.has(key))) return each;
    const replaced = readingOf(slot, blank(slot.table, slot.start, words), sf);
    withheld.add(replaced);
    return replaced;
  }
  const without = <Own extends Part>(part: Own): Own => ({
    ...part,
    readings: part.readings.map(blanked),
  });
  const unlessSecret = (text: string | null): string | null =>
    secrets.areIn(text ?? '') ? null : text;
  return {
    identity: {
      manufacturer: unlessSecret(identity.manufacturer),
      modelName: unlessSecret(identity.modelName),
      serial: null,
      firmware: unlessSecret(identity.firmware),
    },
    image,
    models: reading.models.map(without),
    map: reading.map && without(reading.map),
    namedValues: reading.namedValues && without(reading.namedValues),
    withheld,
  };
}
