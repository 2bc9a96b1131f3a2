import { commonModel, SunSpecImage } from '../../stand-in/sunspec-image';
import type { ModelSpec, RawValues } from '../../stand-in/sunspec-image';
import { addEnergy, drift, gridAt, PHASES, rounded, type Equipment } from './simulation';

const EFFICIENCY = 0.975;
const POWER_FACTOR = 0.998;
const STATE = { mppt: 4, throttled: 5, fault: 7, standby: 8 };
const OVER_TEMP = 1 << 7;
const AC_OVER_VOLT = 1 << 10;
/** Of its rating, while it is too hot. */
const HOT_SHARE = 0.4;
const STRINGS = [
  { share: 0.56, volts: 612 },
  { share: 0.44, volts: 487 },
];

// prettier-ignore
const modelsFor = (watts: number): ModelSpec[] => [
  { id: 103, values: {
    A_SF: -2, V_SF: -1, W_SF: 0, Hz_SF: -2, VA_SF: 0, VAr_SF: 0, PF_SF: -1, WH_SF: 0,
    DCA_SF: -2, DCV_SF: -1, DCW_SF: 0, Tmp_SF: -1, Evt1: 0, Evt2: 0,
  } },
  { id: 120, values: {
    DERTyp: 4, WRtg: watts, WRtg_SF: 0, VARtg: watts, VARtg_SF: 0,
    VArRtgQ1: watts * 0.6, VArRtgQ4: watts * -0.6, VArRtg_SF: 0,
    ARtg: Math.round(watts / 69), ARtg_SF: -1, PFRtgQ1: -80, PFRtgQ4: 80, PFRtg_SF: -2,
  } },
  { id: 121, values: {
    WMax: watts, WMax_SF: 0, VRef: 2300, VRef_SF: -1, VRefOfs: 0, VRefOfs_SF: -1,
    VMax: 2530, VMin: 1955, VMinMax_SF: -1, VAMax: watts, VAMax_SF: 0,
    WGra: 100, WGra_SF: -1, ClcTotVA: 1, ECPNomHz: 5000, ECPNomHz_SF: -2,
  } },
  { id: 123, values: {
    Conn: 1, Conn_WinTms: 0, Conn_RvrtTms: 0,
    WMaxLimPct: 1000, WMaxLimPct_SF: -1, WMaxLim_Ena: 0,
    WMaxLimPct_WinTms: 0, WMaxLimPct_RvrtTms: 0, WMaxLimPct_RmpTms: 0,
    OutPFSet: 1000, OutPFSet_SF: -3, OutPFSet_Ena: 0,
    VArMaxPct: 0, VArPct_SF: -1, VArPct_Mod: 2, VArPct_Ena: 0,
  } },
  { id: 160, length: 8 + 20 * STRINGS.length, values: {
    DCA_SF: -2, DCV_SF: -1, DCW_SF: 0, DCWH_SF: 0, Evt: 0, N: STRINGS.length,
    'module[0].ID': 1, 'module[0].IDStr': 'South roof', 'module[0].DCEvt': 0,
    'module[1].ID': 2, 'module[1].IDStr': 'West roof', 'module[1].DCEvt': 0,
  } },
];

/**
 * `hot` holds its power down, and gets no current from its second string. `weak` has lost that
 * string and reports nothing. `tripping` stands at the end of a long line, where L2 runs high.
 */
export type Trouble = 'hot' | 'weak' | 'tripping';

const TRIP = { everySeconds: 75, forSeconds: 6, riseSeconds: 20, riseVolts: 25 };

/** L2 climbs to the trip, and is back to normal once the inverter is off the grid. */
function tripAt(seconds: number): { isTripped: boolean; extraVolts: number } {
  const untilTrip = TRIP.everySeconds - TRIP.forSeconds - (seconds % TRIP.everySeconds);
  const rise = Math.max(0, 1 - (untilTrip / TRIP.riseSeconds) ** 2);
  return { isTripped: untilTrip <= 0, extraVolts: untilTrip > 0 ? TRIP.riseVolts * rise : 0 };
}

/** A three-phase inverter that obeys its power limit and its Conn point. */
export function inverter(identity: RawValues, ratedWatts: number, trouble?: Trouble): Equipment {
  const isHot = trouble === 'hot';
  const strings = isHot || trouble === 'weak' ? STRINGS.slice(0, 1) : STRINGS;
  const workingShare = strings.reduce((sum, { share }) => sum + share, 0);
  const arrayWatts = ratedWatts * (trouble === 'weak' ? workingShare : 1);
  const image = new SunSpecImage([commonModel(identity), ...modelsFor(ratedWatts)]);
  const setting = (model: number, path: string): number =>
    image.get('holding', image.slot(model, path).start)?.[0] ?? 0;
  let wattHours = ratedWatts * 2184.7;
  let limitedFor = 0;

  /** The timer runs while the limit is on and has one. */
  function runTimer(elapsed: number): void {
    const lifetime = setting(123, 'WMaxLim_Ena') === 1 ? setting(123, 'WMaxLimPct_RvrtTms') : 0;
    limitedFor = lifetime > 0 ? limitedFor + elapsed : 0;
    if (limitedFor > lifetime) image.write(123, { WMaxLim_Ena: 0 });
  }

  function advance(seconds: number, elapsed: number): void {
    runTimer(elapsed);
    const { isTripped, extraVolts } = tripAt(trouble === 'tripping' ? seconds : 0);
    const available = arrayWatts * (0.68 + 0.12 * drift(seconds, 90));
    const safe = isHot ? ratedWatts * (HOT_SHARE + 0.02 * drift(seconds, 40)) : available;
    const allowedShare = setting(123, 'WMaxLim_Ena') === 1 ? setting(123, 'WMaxLimPct') / 1000 : 1;
    const isConnected = setting(123, 'Conn') === 1 && !isTripped;
    const watts = isConnected ? Math.min(safe, setting(121, 'WMax') * allowedShare) : 0;
    const runningState = watts < available ? STATE.throttled : STATE.mppt;
    const state = isConnected ? runningState : isTripped ? STATE.fault : STATE.standby;
    wattHours = addEnergy(wattHours, watts, elapsed);

    const grid = gridAt(seconds);
    const voltAmps = watts / POWER_FACTOR;
    const dcWatts = watts / EFFICIENCY;
    const ac: Record<string, number> = {};
    let amps = 0;
    grid.volts.forEach((gridVolts, phase) => {
      const volts = gridVolts + (phase === 1 ? extraVolts : 0);
      const [name, next] = [PHASES[phase], PHASES[(phase + 1) % 3]];
      amps += voltAmps / 3 / volts;
      ac[`Aph${name}`] = (voltAmps / 3 / volts) * 100;
      ac[`PhVph${name}`] = volts * 10;
      ac[`PPVph${name}${next}`] = volts * Math.sqrt(3) * 10;
    });
    image.write(
      103,
      rounded({
        ...ac,
        A: amps * 100,
        W: watts,
        Hz: grid.hertz * 100,
        VA: voltAmps,
        VAr: Math.sqrt(voltAmps ** 2 - watts ** 2),
        PF: POWER_FACTOR * 1000,
        WH: wattHours,
        DCW: dcWatts,
        TmpCab: ((isHot ? 78 : 41) + drift(seconds, 400)) * 10,
        TmpSnk: ((isHot ? 94 : 52) + 2 * drift(seconds, 300)) * 10,
        St: state,
        Evt1: isHot ? OVER_TEMP : isTripped ? AC_OVER_VOLT : 0,
      })
    );

    STRINGS.forEach(({ share: usualShare, volts: usualVolts }, index) => {
      const share = index < strings.length ? usualShare / workingShare : 0;
      const volts = usualVolts + 4 * drift(seconds, 70 + 11 * index);
      image.write(
        160,
        rounded({
          [`module[${index}].DCA`]: ((dcWatts * share) / volts) * 100,
          [`module[${index}].DCV`]: volts * 10,
          [`module[${index}].DCW`]: dcWatts * share,
          [`module[${index}].DCWH`]: (wattHours * usualShare) / EFFICIENCY,
          [`module[${index}].DCSt`]: state,
        })
      );
    });
  }

  return { registers: image, advance };
}
