import { rolesOf } from '@/maps/map-roles';
import { ModbusError } from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import { readAs } from '@/modbus/tables';
import { ReadLimit } from '@/points/read-limit';
import type { PointReader } from '@/points/source';
import { Backoff } from '@/utils/backoff';
import type { Feed } from './feed';
import type { OtherUnit } from './makes/make';
import { mapFacts } from './map-facts';
import type { PartRole } from './part';

/** A unit that is not there may cost a timeout each time that it is looked for. */
const LOOK_AGAIN_MS = [10000, 5 * 60000];

/** It gives no readings, and no failure, until the unit has been found. */
function readerOf(unit: OtherUnit): PointReader {
  const looks = new Backoff(LOOK_AGAIN_MS);
  let found: PointReader | undefined;
  return {
    async read(read) {
      if (!found && looks.isDue) {
        try {
          found = (await unit.find(readAs(read, AS_PROBE)))?.open(new ReadLimit());
        } catch (error) {
          if (!(error instanceof ModbusError)) throw error;
        }
        if (!found) looks.fail();
      }
      return found?.read(read) ?? [];
    },
  };
}

/** A hybrid's grid or battery power, where it keeps them on another of its units. */
export function otherUnitFeed(unit: OtherUnit, keyOf: (role: PartRole) => string): Feed {
  return {
    source: { key: unit.name, unitIdBeside: unit.unitIdBeside, open: () => readerOf(unit) },
    model: null,
    isFixed: false,
    describe: (readings) =>
      mapFacts(rolesOf(unit.map, readings), false)
        .filter(({ provesPart }) => provesPart)
        .map((facts) => ({
          ...facts,
          key: keyOf(facts.role),
          title: null,
          provesPart: facts.role === 'meter',
        })),
  };
}
