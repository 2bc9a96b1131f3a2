import type { Target } from '@/modbus/target';
import { common } from './common';

export const conflict = {
  title: 'Another device answers here',
  body: (host: string, saved: string, found: string): string =>
    `${host} is saved as ${saved}. Now ${found} answers. Replacing deletes the saved device, its named values and its write log.`,
  keepBoth: 'Keep both',
  replace: 'Replace',
  same: 'It is the same device',
  unknown: {
    title: 'The device does not say who it is',
    body: (host: string, saved: string): string =>
      `${host} is saved as ${saved}. It answers, but without its identity, as an inverter does while it starts or stops.`,
    open: 'Open the saved device',
    saveBeside: 'Save as a new device',
    switchedOff: 'I switched its SunSpec off',
  },
  moved: {
    title: (name: string): string => `Has ${name} moved?`,
    body: (saved: string, from: Target, to: Target): string =>
      `${saved} is saved at ${common.address(from)}, and now answers at ${common.address(to)}. Moving keeps its name and its write log.`,
    move: 'Move it here',
  },
};
