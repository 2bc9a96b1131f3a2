import type { Role } from '@/points/roles';

/** In full, since a list or a spreadsheet has no part's heading above them. */
const roles: Partial<Record<Role, string>> = {
  power: 'Power',
  energy: 'Lifetime energy',
  'energy-exported': 'Exported energy',
  frequency: 'Frequency',
  temperature: 'Temperature',
  rating: 'Rating',
  'grid-power': 'Grid meter’s power',
  'solar-power': 'Solar power',
  'solar-energy': 'Lifetime solar energy',
  'house-power': 'House power',
  'dc-power': 'DC power',
  'dc-amps': 'DC current',
  charge: 'Charge',
  'battery-capacity': 'Battery capacity',
  'battery-power': 'Battery power',
  'battery-volts': 'Battery voltage',
  'battery-health': 'Battery health',
} satisfies Record<Role, string>;

export const events = {
  title: 'Events',
  all: 'All',
  allLabel: 'All events',
  empty: 'No events yet. Alarms, changes of state and silences are kept while you watch.',
  kept: (events: number): string =>
    `Each device keeps ${events} events. The commonest kind makes room first.`,
  cut: 'There are more events than fit here. Each device lists all of its own.',
  notStored: 'Some events and readings could not be saved. The phone’s storage may be full.',
  when: (time: string, isStartSeen: boolean): string => (isStartSeen ? time : `Before ${time}`),
  lasted: (length: string): string => `for ${length}`,
  atLeast: (length: string): string => `for at least ${length}`,
  endUnseen: 'end not seen',
  ongoing: 'still on',
  was: (name: string, value: string): string => `${name} was ${value}`,
  justBefore: 'Just before',
  gap: (length: string, isPartial: boolean): string =>
    `${isPartial ? 'Some devices not' : 'Not'} watched for ${length}`,
  units: { days: 'd', hours: 'h', minutes: 'min', seconds: 's' },
  roles,
};

export const recording = {
  title: 'Recording',
  heading: (figure: string, day: string): string => `${figure}, ${day}`,
  spoken: (heading: string, from: string, to: string, range: string): string =>
    `Recording: ${heading}, from ${from} to ${to}, ${range}`,
  key: { alarm: 'Alarm', event: 'Other event', ceiling: 'Limit', gap: 'Blank: not watched' },
  columns: { device: 'Device', time: 'Time', watchedFrom: 'Watched since', conditions: 'Events' },
  none: 'Nothing has been recorded yet. Open a device or watch the site first.',
};

export const visit = {
  since: (day: string): string => `Since ${day}`,
  all: 'All',
  allLabel: 'All yields and changes',
  total: (inverters: number): string =>
    inverters === 1 ? 'Yield' : `Yield of ${inverters} inverters`,
  typical: (energy: string, others: number): string => `The ${others} like it: ${energy}`,
  changes: { gone: 'Gone', new: 'New', firmware: 'New firmware' },
  details: {
    gone: 'No longer answers',
    new: 'Was not saved at that visit',
    firmware: (from: string, to: string): string => `Was ${from}, now ${to}`,
  },
};
