import { retyped, type Make } from './make';

export const solaredge: Make = {
  title: /^SolarEdge/i,
  hasBatteryOnDcSide: true,
  listsAbsentBattery: true,
  gridMeter: { positive: 'export', option: /^Export\s*\+\s*Import/i },

  // Its meters count hundredths of a volt in an int16, which 400 V overflows.
  correct(reading) {
    const { slot, value } = reading;
    const isAcVolts = /^(PhV|PPV)/.test(slot.path) && slot.point.type === 'int16';
    if (!isAcVolts || value.kind !== 'present') return reading;
    return retyped(reading, 'uint16');
  },
};
