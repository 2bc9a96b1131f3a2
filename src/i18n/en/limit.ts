import type { LimitProblem, LimitUnit } from '@/limit/input';
import type { Removal } from '@/limit/plans';
import type { Proof } from '@/limit/proof';
import type { LimitEnd } from '@/limit/record';

const PROOFS: Record<Proof['kind'], (at: string) => string> = {
  unconfirmed: () => 'Its writes stopped half-way',
  stored: () => 'Stored',
  'device-says': (at) => `In force: the device said so at ${at}`,
  'power-fell': (at) => `In force: the power fell to it at ${at}`,
  'power-above': () => 'Stored, but the power is above it',
  'was-lower': () => 'Stored. Not yet provable: the power was lower already',
  'power-below': () => 'Stored. Not yet provable: the power is below it',
};

const ENDS: Record<LimitEnd, (at: string) => string> = {
  removed: (at) => `removed ${at}`,
  changed: (at) => `changed ${at}`,
  expired: (at) => `ended by the device’s timer, seen ${at}`,
  lifted: (at) => `lifted by the device or another controller, seen ${at}`,
  replaced: (at) => `replaced by another controller, seen ${at}`,
};

const DEPARTURES: Record<Removal['departures'][number], string> = {
  'was-unknown':
    'Its earlier limit could not be read, so it is left with none. That lifts another controller’s too.',
  'would-stop': 'The limit that it held before would stop production, so it is left with none.',
  'fallback-would-stop': 'Its timer’s earlier fallback would stop production, and is not restored.',
};

export const limit = {
  title: 'Limit power',
  remove: 'Remove',
  removeLimit: 'Remove limit',
  undo: 'Undo',
  lift: 'Lift the limit',
  change: 'Change the limit',
  setTo: (percent: string): string => `Limit set to ${percent}`,
  maybe: (percent: string): string => `Limit of ${percent} may be set`,
  brief: (percent: string): string => `Limit ${percent}`,
  briefMaybe: 'Check limit',
  foreign: (percent: string): string => `Limited to ${percent}`,
  notOurs: 'Another controller may have set it',
  otherCause: 'No limit is set here. Heat, the grid or an export limit may be the cause.',
  origin: (at: string, ending: string): string => `From this phone ${at} · ${ending}`,
  at: (time: string, day: string | null): string => (day ? `on ${day} at ${time}` : `at ${time}`),
  noTimer: 'no timer',
  timer: (duration: string): string => `timer of ${duration}`,
  proofs: PROOFS,
  ends: ENDS,
  ended: (percent: string, end: string): string => `This phone’s limit of ${percent} was ${end}`,
  record: (amount: string, at: string, ending: string): string =>
    `Limit of ${amount}, set from this phone ${at}, ${ending}`,
  notRemoved: 'not removed',
  holds: (values: string[]): string => `The device holds:\n${values.join('\n')}`,
  either: (values: string[]): string => values.join(' or '),
  unreadable: 'cannot be read',
  stopped: (step: number, steps: number, name: string): string =>
    `Stopped at write ${step} of ${steps}: ${name}`,
  retry: 'Try it again',
  set: 'Set limit',
  removed: (device: string): string => `${device}: limit removed`,
  notDone: (device: string): string => `${device}: the change of limit did not finish`,
  isGone: 'This phone’s limit is no longer in the device, so nothing was written.',
  outlives: (devices: string[]): string =>
    `The power limit stays in ${devices.join(', ')}, so remove that first.`,
  unsupported: 'This device does not give its power limit’s registers.',
  now: {
    none: 'No limit now',
    unknown: 'Its limit cannot be read',
    at: (percent: string): string => `Limited to ${percent} now`,
  },
  fields: { '%': 'Limit (%)', kW: 'Limit (kW)' } satisfies Record<LimitUnit, string>,
  problems: {
    'not-a-number': () => 'Enter a number, such as 70',
    'out-of-range': (full) => `A limit is 0 to 100%${full ? `, which is ${full}` : ''}`,
    'no-rating': () => 'The device does not give its full power, so enter a percentage',
  } satisfies Record<LimitProblem, (full: string | null) => string>,
  heldAlready: 'The device holds this already',
  endsAfter: 'Ends',
  span: (seconds: number): string => {
    if (seconds === 0) return 'Never';
    return seconds < 3600 ? `${seconds / 60} min` : `${seconds / 3600} h`;
  },
  ending: {
    stays: 'It stays until it is removed.',
    unknownTimer: 'The device does not give its timer, so it may end the limit itself.',
    lifts: (after: string): string => `After ${after} the device lifts it.`,
    returns: (after: string, percent: string): string =>
      `After ${after} the device returns to ${percent}.`,
    delay: (duration: string): string => `The power may take ${duration} to follow.`,
  },
  warnings: {
    raises: (percent: string): string =>
      `This raises a limit of ${percent}, which may be the grid operator’s or an energy manager’s.`,
    replaces: (percent: string): string =>
      `This replaces a limit of ${percent}, which may be the grid operator’s or an energy manager’s.`,
    mayReplace: 'This may replace another controller’s limit, which cannot be read.',
    stops: 'This may stop production.',
  },
  departures: DEPARTURES,
  restores: (percent: string): string => `The earlier limit of ${percent} comes back.`,
  confirm: (percent: string): string => `Limit to ${percent}`,
};
