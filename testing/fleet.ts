import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

/** For model 103. */
export const GROUND_FAULT = { W: 0, St: 7, Evt1: 1 };

/** Inverters by unit ID. Unit 3 has the serial number `${series}3` and produces 5.30 kW. */
export function fleet(size: number, series = 'SN-A'): Record<number, SunSpecImage> {
  const unit = (unitId: number) =>
    new SunSpecImage([
      commonModel({ SN: `${series}${unitId}`, DA: unitId }),
      { id: 103, values: { W: 5000 + 100 * unitId, W_SF: 0, St: 4, Evt1: 0 } },
    ]);
  return Object.fromEntries(
    Array.from({ length: size }, (_, index) => [index + 1, unit(index + 1)])
  );
}
