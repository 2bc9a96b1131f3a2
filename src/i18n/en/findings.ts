import { count } from './plural';

export const findings = {
  total: (counted: number, inverters: number): string =>
    `AC power of ${counted === inverters ? '' : `${counted} of `}${count(inverters, 'inverter')}`,
  bars: { rated: 'Each against its own rating', unrated: 'Each against the strongest' },
  heading: (devices: number): string =>
    devices === 0
      ? 'None needs attention'
      : `${devices} ${devices === 1 ? 'needs' : 'need'} attention`,
  low: 'Low',
  belowPeers: (percent: number, others: number): string =>
    `${percent}% below the ${others} like it`,
  explanations: {
    'no-answer': 'It did not answer. It may be switched off, or cut off from the network.',
    unreadable: 'It answered, but gave no reading.',
    'other-device': 'Another device answered in its place.',
    alarm: (alarms: string[]): string => `It reports: ${alarms.join(', ')}.`,
    fault: 'It reports a fault.',
    limited: 'It reports that its power is being held down.',
    belowPeers: (own: string, median: string, others: number): string =>
      `It gives ${own}, where the ${others} like it typically give ${median}. Shade or a dead string can do that, and so can fewer panels or another roof.`,
  },
  notes: {
    opposed: (phase: string): string => `${phase} flows the other way`,
    idle: (inputs: number[]): string =>
      `No current on ${inputs.length === 1 ? `input ${inputs[0]}` : count(inputs.length, 'input')}`,
  },
};
