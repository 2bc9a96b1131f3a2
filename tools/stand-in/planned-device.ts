// Devices described as plain data, so that another process can serve them.
import type { Endpoint } from '@/modbus/socket';
import { StandInDevice, type Quirk } from './device';
import { MapImage } from './map-image';
import * as quirkMakers from './quirks';
import { RegisterMap } from './registers';
import { commonModel, SunSpecImage, type RawValues } from './sunspec-image';

const QUIRKS = { ...quirkMakers };
type Quirks = typeof QUIRKS;
/** A quirk by name and arguments. */
export type QuirkCall = {
  [Name in keyof Quirks]: [Name, ...Parameters<Quirks[Name]>];
}[keyof Quirks];

const sunSpec = (serial: number, id: number, values: RawValues): RegisterMap =>
  new SunSpecImage([
    commonModel({ Md: `S${id}`, SN: String(serial) }),
    { id, values: { W_SF: 0, ...values } },
    ...(id === 103 ? [120, 121, 122, 123, 160] : []).map((more) => ({ id: more })),
  ]);

const MAKES = {
  inverter: (serial, W) => sunSpec(serial, 103, { W, St: 4, Evt1: 0 }),
  meter: (serial, W) => sunSpec(serial, 203, { W }),
  huawei: (serial, power) =>
    new MapImage('huawei-sun2000', {
      'Serial number': `HV${serial}`,
      Model: 'SUN2000-10KTL-M1',
      State: 0x0200,
      'AC power': power,
    }),
  goodwe: (serial, power) =>
    new MapImage('goodwe-et', {
      'Serial number': `98000ETU${serial}`,
      'Rated power': 8000,
      Model: 'GW8K-ET',
      State: 1,
      'AC power': power,
    }),
  eastron: (serial, Power) =>
    new MapImage('eastron-sdm630', {
      'Serial number': serial,
      'Model code': 0x70,
      Frequency: 50,
      Power,
    })
      // Three phases and a neutral.
      .set('holding', 10, [0x4040, 0]),
} satisfies Record<string, (serial: number, power: number) => RegisterMap>;

export interface PlannedUnit {
  unitId: number;
  make: keyof typeof MAKES;
  /** In W. It also makes the serial number, so no two units of a site share it. */
  power: number;
}

/** Without `units`, a SunSpec inverter whose serial number is its address. */
export interface PlannedDevice extends Endpoint {
  unitId?: number;
  /** The models after its Common model. */
  modelIds?: number[];
  /** Further units, which speak Modbus without SunSpec. */
  plainUnitIds?: number[];
  units?: PlannedUnit[];
  /** The first of `units` answers on every unit ID. */
  ignoresUnitId?: boolean;
  quirks?: QuirkCall[];
}

function quirkOf([name, ...args]: QuirkCall): Quirk {
  return (QUIRKS[name] as (...args: unknown[]) => Quirk)(...args);
}

function unitsOf(device: PlannedDevice): [number, RegisterMap][] {
  const { host, unitId = 1, modelIds = [103], units, ignoresUnitId } = device;
  if (!units) {
    return [
      [unitId, new SunSpecImage([commonModel({ SN: host }), ...modelIds.map((id) => ({ id }))])],
    ];
  }
  return units.flatMap((unit) => {
    const registers = MAKES[unit.make](21000000 + unit.power, unit.power);
    const ids = ignoresUnitId ? [...Array(256).keys()] : [unit.unitId];
    return ids.map((id): [number, RegisterMap] => [id, registers]);
  });
}

export function standInFor(device: PlannedDevice): StandInDevice {
  const { plainUnitIds = [], quirks = [] } = device;
  const plain = plainUnitIds.map((id) => [id, new RegisterMap().set('holding', 40000, [1, 2])]);
  return new StandInDevice(Object.fromEntries([...plain, ...unitsOf(device)]), quirks.map(quirkOf));
}
