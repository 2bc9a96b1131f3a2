import { commonModel, SunSpecImage } from '../../stand-in/sunspec-image';
import type { ModelSpec, RawValues } from '../../stand-in/sunspec-image';
import { rounded, type Equipment } from './simulation';

const WATT_HOURS = 10_240;
const AMP_HOURS = 25;
const CELLS = 128;
const PEAK_WATTS = 3200;
const CYCLE_SECONDS = 4 * 3600;
const CHARGE_STATE = { discharging: 3, charging: 4 };

// prettier-ignore
const MODELS: ModelSpec[] = [
  { id: 802, values: {
    AHRtg: AMP_HOURS, AHRtg_SF: 0, WHRtg: WATT_HOURS, WHRtg_SF: 0,
    WChaRteMax: 5000, WDisChaRteMax: 5000, WChaDisChaMax_SF: 0,
    SoCMax: 1000, SoCMin: 50, SocRsvMax: 950, SoCRsvMin: 100, SoC_SF: -1,
    SoH: 978, SoH_SF: -1, NCyc: 412, LocRemCtl: 0, AlmRst: 0, Typ: 4, State: 3, Evt1: 0, Evt2: 0,
    VMax: 4608, VMin: 3584, V_SF: -1, CellV_SF: -3, A_SF: -2, W_SF: 0,
    AChaMax: 125, ADisChaMax: 125, AMax_SF: -1, SetOp: 1, SetInvState: 3,
  } },
  { id: 124, values: {
    WChaMax: 5000, WChaMax_SF: 0, WChaGra: 100, WDisChaGra: 100, WChaDisChaGra_SF: 0,
    StorCtl_Mod: 0, MinRsvPct: 100, MinRsvPct_SF: -1, ChaState_SF: -1, InBatV_SF: -1,
    OutWRte: 1000, InWRte: 1000, InOutWRte_SF: -1, ChaGriSet: 0,
  } },
  { id: 64900, words: [4, 235, 241, 238, 244, 0, 1, 0x0102] },
];

/** A battery that charges and discharges in turn, with a vendor model that has no definition. */
export function battery(identity: RawValues): Equipment {
  const image = new SunSpecImage([commonModel(identity), ...MODELS]);

  function advance(seconds: number): void {
    const angle = (2 * Math.PI * seconds) / CYCLE_SECONDS;
    // Positive watts discharge. The charge is their integral, so the two always agree.
    const watts = -PEAK_WATTS * Math.cos(angle);
    const swingWattHours = (PEAK_WATTS * CYCLE_SECONDS) / 3600 / (2 * Math.PI);
    const charge = 0.62 + (swingWattHours * Math.sin(angle)) / WATT_HOURS;
    const cellVolts = 3.2 + 0.15 * charge;
    const volts = cellVolts * CELLS;
    const ChaSt = watts > 0 ? CHARGE_STATE.discharging : CHARGE_STATE.charging;
    image.write(
      802,
      rounded({
        SoC: charge * 1000,
        ChaSt,
        Hb: seconds % 60_000,
        V: volts * 10,
        CellVMax: cellVolts * 1000 + 7,
        CellVMin: cellVolts * 1000 - 6,
        CellVAvg: cellVolts * 1000,
        A: (watts / volts) * 100,
        W: watts,
      })
    );
    image.write(124, rounded({ ChaState: charge * 1000, InBatV: volts * 10, ChaSt }));
  }

  return { registers: image, advance };
}
