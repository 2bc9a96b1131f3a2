import { RegisterMap } from '../../stand-in/registers';
import { drift, type Equipment } from './simulation';

const BITS = 2000;
const WORDS = 200;

function series(length: number, valueAt: (address: number) => number | boolean): number[] {
  return Array.from({ length }, (_, address) => Number(valueAt(address)));
}

/** A plain Modbus device with all four tables. Its first input registers move. */
export function controller(): Equipment {
  const coils = series(BITS, (address) => address % 3 === 0);
  const contacts = series(BITS, (address) => address % 5 < 2);
  const setpoints = series(WORDS, (address) => 100 + address * 5);
  const readings = series(WORDS, (address) => (address * 37) % 1000);
  const registers = new RegisterMap()
    .set('coil', 0, coils)
    .set('discrete', 0, contacts)
    .set('input', 0, readings)
    .set('holding', 0, setpoints)
    .set('holding', 40100, [500]);

  function advance(seconds: number): void {
    const sensors = [215, 480, 1013].map((usual, index) =>
      Math.round(usual + 8 * drift(seconds, 40 + 13 * index))
    );
    registers.set('input', 0, [...sensors, Math.floor(seconds) % 0x10000]);
  }

  return { registers, advance };
}
