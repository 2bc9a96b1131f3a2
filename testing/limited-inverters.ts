// Inverters of 10 kW that obey a power limit, one for each way of taking it.
import { obeysLimit, readsAs } from '@tools/stand-in/limit-quirks';
import { writeOnly } from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { huawei, sungrowSg } from './maps';

const FULL_WATTS = 10000;

function plant(image, wiring, showPower, addresses: number[]) {
  const state = { image, wiring, sun: 8000, watts: 0 };
  const produce = (share: number) => {
    state.watts = Math.round(Math.min(state.sun, share * FULL_WATTS));
    showPower(state.watts);
  };
  return Object.assign(state, {
    quirks: [obeysLimit(image, wiring, produce)],
    /** The words in the limit's registers. */
    held: () => addresses.map((address) => image.get('holding', address)[0]),
  });
}

/** `held` is the percentage, the timer and the switch. */
export function model123(values = {}, { make = 'Acme', waitsForSwitch = false } = {}) {
  const timers = { WMaxLimPct_WinTms: 0, WMaxLimPct_RvrtTms: 0, WMaxLimPct_RmpTms: 0 };
  const image = new SunSpecImage([
    commonModel({ Mn: make }),
    { id: 103, values: { W_SF: 0, St: 4 } },
    { id: 121, values: { WMax: FULL_WATTS, WMax_SF: 0 } },
    { id: 122, values: { StActCtl: 0 } },
    {
      id: 123,
      values: { WMaxLimPct: 10000, WMaxLimPct_SF: -2, WMaxLim_Ena: 0, ...timers, ...values },
    },
  ]);
  const at = image.model(123).address;
  const wiring = {
    percent: at + 5,
    full: 10000,
    timer: at + 7,
    switch: { address: at + 9, on: 1, off: 0 },
    waitsForSwitch,
  };
  return plant(image, wiring, (W) => image.write(103, { W }), [at + 5, at + 7, at + 9]);
}

export const fronius = (values = {}) =>
  model123({ WMaxLim_Ena: 1, ...values }, { make: 'Fronius', waitsForSwitch: true });

/** It reads 0% and enabled whatever it holds, and has no timer. */
export function sunnyBoy() {
  const inverter = model123({ WMaxLim_Ena: 1, WMaxLimPct_RvrtTms: 0xffff }, { make: 'SMA' });
  inverter.quirks.push(readsAs({ [inverter.wiring.percent]: 0 }));
  return inverter;
}

/** It refuses to give its percentage and its switch. */
export function writeOnly123() {
  const inverter = model123();
  inverter.quirks.push(
    writeOnly(inverter.wiring.percent),
    writeOnly(inverter.wiring.switch.address)
  );
  return inverter;
}

/** `held` is the switch, the percentage, the fallback's percentage and switch, and the timer. */
export function model704(values = {}) {
  const limit = { WMaxLimPctEna: 0, WMaxLimPct: 1000, WMaxLimPct_SF: -1 };
  const timer = { WMaxLimPctRvrt: 0, WMaxLimPctEnaRvrt: 0, WMaxLimPctRvrtTms: 0 };
  const image = new SunSpecImage([
    commonModel(),
    { id: 701, values: { W_SF: 0, InvSt: 3, ThrotSrc: 0 } },
    { id: 702, values: { WMax: FULL_WATTS, WMaxRtg: 12000, W_SF: 0 } },
    { id: 704, values: { ...limit, ...timer, ...values } },
  ]);
  const at = image.model(704).address;
  const wiring = {
    percent: at + 15,
    full: 1000,
    timer: at + 19,
    switch: { address: at + 14, on: 1, off: 0 },
    fallback: { percent: at + 16, switch: at + 17 },
  };
  return plant(
    image,
    wiring,
    (W) => image.write(701, { W }),
    [14, 15, 16, 17, 19].map((offset) => at + offset)
  );
}

/** As a Victron leaves it. */
export const FALLS_BACK_TO_ZERO = {
  WMaxLimPctRvrt: 0,
  WMaxLimPctEnaRvrt: 1,
  WMaxLimPctRvrtTms: 120,
};

export function sun2000() {
  const image = huawei().set('holding', 40125, [1000]).set('holding', 30075, [0, FULL_WATTS]);
  return plant(
    image,
    { percent: 40125, full: 1000 },
    (watts) => image.put({ 'AC power': watts }),
    [40125]
  );
}

/** `held` is the switch and the percentage. */
export function sungrow() {
  const image = sungrowSg()
    .set('holding', 5006, [0x55, 1100])
    .set('input', 5000, [FULL_WATTS / 100]);
  const wiring = { percent: 5007, full: 1000, switch: { address: 5006, on: 0xaa, off: 0x55 } };
  return plant(image, wiring, (watts) => image.put({ 'AC power': watts }), [5006, 5007]);
}
