import type { Table } from '@/modbus/tables';
import { readingOf, type PointReading } from '@/points/decode';
import type { PointDefinition } from '@/points/point';
import { isText, POINT_TYPES } from '@/points/point-types';
import { RAW_WORD, type Span } from '@/points/slot';
import type { Identity } from '@/sunspec/identity';
import { spanOf } from '@/sunspec/layout';
import type { KnownDevice } from '@/types/device.types';
import { partsOf, type DeviceReading, type ModelPart, type Part } from './read-device';
import { RegisterImage } from './register-image';
import { Secrets } from './secrets';

const ADDRESS_TYPES = ['ipaddr', 'ipv6addr', 'eui48'];
const PRIVATE_NAME =
  /serial|pass(word|code|phrase)|location|\b(s\/?n|ser n(o|r|um)|ip|mac|imei|imsi|iccid|[gu]uid|ssid|url|key|cert|gps|altitude|lat(itude)?|lon(g|gitude)?|gateway|netmask)\b/i;
/** The texts of these name the product, its inputs and its alarms. Any other may name the Wi-Fi or the street. */
const MODELS_WITH_PUBLIC_TEXTS = [1, 160, 701, 714];

type Place = Span & { table: Table };

function isPrivate({ name, label, type }: PointDefinition): boolean {
  const words = `${name} ${name.replace(/([a-z])([A-Z\d])/g, '$1 $2')} ${label ?? ''}`;
  return ADDRESS_TYPES.includes(type) || PRIVATE_NAME.test(words.replace(/_/g, ' '));
}

const textsIn = ({ readings }: Part): PointReading[] =>
  readings.filter(({ slot }) => isText(POINT_TYPES[slot.point.type]));

const hasPrivateTexts = ({ model }: ModelPart): boolean =>
  !MODELS_WITH_PUBLIC_TEXTS.includes(model.id);

function search(image: RegisterImage, secrets: Secrets): Place[] {
  return image
    .blocks()
    .flatMap(({ table, start, words }) =>
      secrets
        .spansIn(words)
        .map((span) => ({ table, start: start + span.start, end: start + span.end }))
    );
}

const keysOf = ({ table, start, end }: Place): string[] =>
  Array.from({ length: end - start }, (_, offset) => `${table} ${start + offset}`);

const keysIn = (image: RegisterImage): string[] =>
  image
    .blocks()
    .flatMap(({ table, start, words }) => keysOf({ table, start, end: start + words.length }));

/** The words that no definition and no map describes. */
function unknownIn(reading: DeviceReading): string[] {
  const slots = partsOf(reading).flatMap(({ readings }) => readings.map(({ slot }) => slot));
  // A model's pads are in no reading. Words of one that failed can have come with a named value.
  const models = reading.models
    .filter(({ problem }) => !problem)
    .map(({ model }): Place => ({ table: 'holding', ...spanOf(model) }));
  const known = new Set([
    ...[...models, ...slots].flatMap(keysOf),
    ...(reading.map ? keysIn(reading.map.recognisedBy) : []),
  ]);
  const raw = new Set(slots.filter(({ point }) => point === RAW_WORD).flatMap(keysOf));
  return keysIn(reading.image).filter((key) => raw.has(key) || !known.has(key));
}

export interface AnonymousReading extends DeviceReading {
  identity: Identity;
  /** The readings whose words were set to zero. */
  withheld: ReadonlySet<PointReading>;
  /** How many words were set to zero because no point describes them. */
  unknownWords: number;
}

/**
 * The reading with zeros in place of its serial numbers, addresses, locations and logins, and of
 * every word whose meaning is unknown, since that may be any of them.
 */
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
  const unknown = unknownIn(reading).filter((key) => !frame.has(key));
  const texts = [...reading.models.filter(hasPrivateTexts), reading.namedValues ?? []]
    .flat()
    .flatMap(textsIn);
  const secrets = new Secrets(connection.host, identity.serial, named);
  const places = [
    ...[...named, ...texts].map(({ slot }) => slot),
    ...search(reading.image, secrets),
  ];
  const hidden = new Set([...unknown, ...places.flatMap(keysOf)]);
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
    ranges: reading.ranges,
    withheld,
    unknownWords: unknown.length,
  };
}
