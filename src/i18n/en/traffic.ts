import type { Request } from '@/modbus/requests';
import type { Culprit, Exchange } from '@/modbus/traffic';
import { count } from './plural';
import { problems } from './problems';

const SUBJECTS = {
  readHolding: 'register',
  readInput: 'input register',
  readCoils: 'coil',
  readDiscrete: 'discrete input',
  writeCoil: 'coil',
  writeRegister: 'register',
  writeRegisters: 'register',
};

function request(asked: Request): string {
  if (asked.call === 'readIdentification') return 'Ask for the device identification';
  const subject = SUBJECTS[asked.call];
  const what =
    'count' in asked
      ? `Read ${count(asked.count, subject)}`
      : `Write ${count(asked.words.length, subject)}`;
  return `${what} at ${asked.address}`;
}

function outcome({ request: asked, outcome: seen }: Exchange): string {
  switch (seen.kind) {
    case 'ok':
      return asked ? 'Answered' : 'Connected';
    case 'cancelled':
      return 'Cancelled';
    case 'timeout':
      return 'No reply';
    case 'dropped':
      return 'Connection closed';
    case 'connect':
      return seen.reason === 'refused' ? 'Refused' : problems.fault(seen);
    default:
      return problems.fault(seen);
  }
}

export const traffic = {
  title: 'Traffic',
  hint: 'What the phone sent, and what came back',
  typical: 'Typical reply',
  failed: 'Failed',
  replies: (answered: number): string => `${answered} answered`,
  failedOf: (failed: number, counted: number): string =>
    `${failed} of ${count(counted, 'request')}`,
  share: (share: number): string =>
    share > 0 && share < 0.01 ? '<1%' : `${Math.round(share * 100)}%`,
  duration: (ms: number): string => {
    if (ms < 1) return '<1\u00a0ms';
    return ms < 1000 ? `${ms}\u00a0ms` : `${(ms / 1000).toFixed(1)}\u00a0s`;
  },
  culprits: {
    'late-replies': 'Replies come after the timeout. A longer timeout may help.',
    link: 'Connects are lost too, which points to the Wi-Fi or to a device that is off.',
    'silent-device':
      'The device takes connections but is late or silent. A longer timeout may help.',
    device: 'The device is reached, but turns requests down.',
  } satisfies Record<Culprit, string>,
  aboutProbes: 'A probe asks for something that may not be there, and is no failure.',
  otherClient: 'Another client uses this bridge, so each value is checked before it shows.',
  newestFirst: 'Newest first',
  empty:
    'Nothing has been sent to this address since the app started. Read the device, then look again.',
  action: ({ request: asked, port }: Exchange): string =>
    asked ? request(asked) : `Connect to port ${port}`,
  outcome,
  probe: (text: string): string => `Probe: ${text}`,
  port: (port: number): string => `port\u00a0${port}`,
  unit: (unitId: number): string => `unit\u00a0${unitId}`,
  framings: { tcp: 'Modbus TCP', rtu: 'RTU' },
  sent: 'Sent',
  received: 'Received',
  nothing: 'Nothing',
};
