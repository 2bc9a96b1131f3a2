import type { Target } from '@/modbus/target';
import { common } from './common';

const MOST_NAMES = 3;

function listOf(names: string[]): string {
  const more = names.length - MOST_NAMES;
  return names.slice(0, MOST_NAMES).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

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
    alongTitle: 'Move its other units too?',
    beside: (names: string[]): string => `Also saved on the old address: ${listOf(names)}.`,
    moveAll: (devices: number): string => (devices === 2 ? 'Move both' : `Move all ${devices}`),
    moveAlone: 'Move only this one',
  },
  many: {
    title: (devices: number, haveAllMoved: boolean): string =>
      haveAllMoved ? `Have ${devices} devices moved?` : `${devices} saved devices have changed`,
    body: ({ moved, other, unknown }: Record<'moved' | 'other' | 'unknown', string[]>): string =>
      [
        moved.length > 0 &&
          `At a new address: ${listOf(moved)}. Moving keeps names and write logs.`,
        other.length > 0 &&
          `Another device answers for: ${listOf(other)}. Replacing deletes what is saved, with its named values and write logs.`,
        unknown.length > 0 && `Answering without an identity: ${listOf(unknown)}.`,
      ]
        .filter(Boolean)
        .join('\n\n'),
    move: 'Move them here',
    moveAndReplace: 'Move and replace',
    skip: 'Skip those without an identity',
  },
  unfamiliar: {
    title: 'Is this a new site?',
    body: (site: string): string => `None of these devices is saved in ${site}.`,
    add: (site: string): string => `Add them to ${site}`,
  },
};
