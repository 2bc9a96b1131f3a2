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

/** An inverter whose DC inputs give these watts, each at 500 V, and whose AC power is their sum. */
export function stringInverter(unitId: number, inputWatts: number[]): SunSpecImage {
  const tens = inputWatts.reduce((sum, watts) => sum + watts) / 10;
  const inputs = inputWatts.flatMap((watts, index) => [
    [`module[${index}].DCV`, 500],
    [`module[${index}].DCA`, watts / 500],
    [`module[${index}].DCW`, watts],
  ]);
  const scales = { DCA_SF: 0, DCV_SF: 0, DCW_SF: 0, N: inputWatts.length };
  return new SunSpecImage([
    commonModel({ SN: `SN-S${unitId}`, DA: unitId }),
    { id: 103, values: { W: tens, W_SF: 1, St: 4, Evt1: 0 } },
    {
      id: 160,
      length: 8 + 20 * inputWatts.length,
      values: { ...scales, ...Object.fromEntries(inputs) },
    },
  ]);
}
