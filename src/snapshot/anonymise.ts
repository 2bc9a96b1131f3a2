import { bytesToWords, wordsToBytes } from '@/modbus/requests';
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

const ADDRESS_TYPES = ['ipaddr', 'ipv6addr', 'eui48'];
const PRIVATE_NAME =
  /serial|password|location|\b(s\/?n|ip|mac|imei|ssid|url|lat(itude)?|long(itude)?|gateway|netmask)\b/i;
/** SunSpec's models of network settings, whose texts are addresses, host names and logins. */
const NETWORK_MODELS = { first: 10, last: 19 };
/** How a serial number or an address looks among words that no definition explains. */
const CODE = /[\dA-Za-z.:-]{6,}/g;
/** Anything shorter would be found in unrelated values. */
const MIN_SERIAL_LENGTH = 4;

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

const asText = (bytes: readonly number[]): string =>
  bytes.map((byte) => String.fromCharCode(byte)).join('');

/** A 32-bit number as the text of its bytes, in both word orders. */
function bothOrders(bytes: number[]): string[] {
  const words = bytesToWords(Uint8Array.from(bytes));
  return [words, [...words].reverse()].map((each) => asText(wordsToBytes(each)));
}

/** The forms in which a device may repeat its serial number or its address. */
function secretsOf(host: string, serials: string[]): string[] {
  const numbers = serials.map(Number).filter((number) => number > 0xffff && number < 2 ** 32);
  return [
    host,
    ...serials.filter(({ length }) => length >= MIN_SERIAL_LENGTH),
    ...bothOrders(host.split('.').map(Number)),
    ...numbers.flatMap((number) => bothOrders(wordsToBytes([number >>> 16, number & 0xffff]))),
  ];
}

/** Where the secrets stand, and any text like a code that lies outside the known points. */
function search(image: RegisterImage, secrets: string[], known: Set<string>): Place[] {
  return image.blocks().flatMap(({ table, start, words }) => {
    const placeOf = (at: number, length: number): Place => ({
      table,
      start: start + (at >> 1),
      end: start + Math.ceil((at + length) / 2),
    });
    const text = asText(wordsToBytes(words));
    const found: Place[] = [];
    for (const secret of secrets) {
      for (let at = text.indexOf(secret); at >= 0; at = text.indexOf(secret, at + 1)) {
        found.push(placeOf(at, secret.length));
      }
    }
    const unknown = words.map((word, at) => (known.has(`${table} ${start + at}`) ? 0 : word));
    for (const { 0: code, index } of asText(wordsToBytes(unknown)).matchAll(CODE)) {
      if (/\d/.test(code)) found.push(placeOf(index, code.length));
    }
    return found;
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
  const serials = [
    identity.serial ?? '',
    ...named.map(({ slot, value }) =>
      slot.point.type === 'string' && value.kind === 'present' ? value.exact : ''
    ),
  ];
  // The marker and the headers stay, or the snapshot could not be served.
  const frame = new Set(
    [listing.base ?? [], listing.models.map(({ address }) => address)]
      .flat()
      .flatMap((start) => keysOf({ table: 'holding', start, end: start + 2 }))
  );
  const described = all.flatMap(({ slot }) => (slot.point === RAW_WORD ? [] : keysOf(slot)));
  const secrets = secretsOf(connection.host, serials);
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
    secrets.some((secret) => text?.includes(secret)) ? null : text;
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
