import { commonModel, SunSpecImage, type RawValues } from '../../stand-in/sunspec-image';
import { addEnergy, drift, gridAt, PHASES, rounded, type Equipment } from './simulation';

const POWER_FACTOR = 0.97;
const FIXED = { A_SF: -2, V_SF: -1, Hz_SF: -2, W_SF: 0, VA_SF: 0, PF_SF: -1, TotWh_SF: 0, Evt: 0 };

/** A three-phase meter. Negative watts are exported. */
export function meter(identity: RawValues, usualWatts: number): Equipment {
  const image = new SunSpecImage([commonModel(identity), { id: 203, values: FIXED }]);
  let imported = 8_412_305;
  let exported = 13_907_442;

  function advance(seconds: number, elapsed: number): void {
    const grid = gridAt(seconds);
    const phases: Record<string, number> = {};
    const total = { watts: 0, amps: 0, volts: 0 };
    grid.volts.forEach((volts, phase) => {
      const [name, next] = [PHASES[phase], PHASES[(phase + 1) % 3]];
      const watts = (usualWatts / 3) * (1 + 0.25 * drift(seconds, 60 + 17 * phase));
      const amps = Math.abs(watts) / POWER_FACTOR / volts;
      total.watts += watts;
      total.amps += amps;
      total.volts += volts;
      phases[`Aph${name}`] = amps * 100;
      phases[`PhVph${name}`] = volts * 10;
      phases[`PhVph${name}${next}`] = volts * Math.sqrt(3) * 10;
      phases[`Wph${name}`] = watts;
      phases[`VAph${name}`] = amps * volts;
    });
    imported = addEnergy(imported, Math.max(total.watts, 0), elapsed);
    exported = addEnergy(exported, Math.max(-total.watts, 0), elapsed);
    image.write(
      203,
      rounded({
        ...phases,
        A: total.amps * 100,
        PhV: (total.volts / 3) * 10,
        PPV: (total.volts / 3) * Math.sqrt(3) * 10,
        Hz: grid.hertz * 100,
        W: total.watts,
        VA: Math.abs(total.watts) / POWER_FACTOR,
        PF: POWER_FACTOR * 1000,
        TotWhImp: imported,
        TotWhExp: exported,
      })
    );
  }

  return { registers: image, advance };
}
