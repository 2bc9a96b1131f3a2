import type { Make } from './make';

export const fronius: Make = {
  title: /^Fronius/i,
  // They are modules 3 and 4 on a GEN24 and 4 and 5 on a Verto Plus, so only the names tell.
  batteryInputOf({ name = '' }) {
    if (/^StCha/i.test(name)) return 'charging';
    return /^StDisCha/i.test(name) ? 'discharging' : null;
  },
};

export const froniusSymoHybrid: Make = {
  ...fronius,
  title: /^Fronius.* Symo Hybrid/i,
  // It calls its battery "String 2".
  batteryInputOf: (_, number) => (number === 2 ? 'either' : null),
};
