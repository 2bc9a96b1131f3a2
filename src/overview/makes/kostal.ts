import { retyped, type Make } from './make';

export const kostal: Make = {
  title: /^Kostal/i,
  positiveBattery: 'discharging',
  hasBatteryOnDcSide: true,
  gridMeter: { positive: 'import' },
  // A Plenticore's third input takes a string or the battery, whose power it does not give.
  batteryInputOf: ({ watts }, number) =>
    number === 3 && watts?.exact === '0' ? 'unmeasured' : null,

  // Before firmware 2.6 its meter counts export below zero, and sends 8000 0000 for no value.
  correct(reading) {
    const { slot, words } = reading;
    if (!slot.path.startsWith('TotWh') || slot.point.type !== 'acc32') return reading;
    if ((words?.[0] ?? 0) < 0x8000) return reading;
    return retyped(reading, 'int32', '-1');
  },
};
